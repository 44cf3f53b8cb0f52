import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Tap } from '@/components/ui/tap';
import { Type } from '@/components/ui/type';
import { corner, space } from '@/theme/metrics';
import { usePalette } from '@/theme/scheme-context';

type Props<Value extends string> = Readonly<{
  label: string;
  /** Each value with its wording, in order. */
  options: Readonly<Record<Value, string>>;
  value: Value;
  onChange: (value: Value) => void;
  isTabs?: boolean;
}>;

export function Segments<Value extends string>(props: Props<Value>): ReactElement {
  const { label, options, value, onChange, isTabs } = props;
  const palette = usePalette();
  return (
    <View
      role={isTabs ? 'tablist' : 'radiogroup'}
      aria-label={label}
      style={[styles.track, { backgroundColor: palette.well }]}
    >
      {(Object.keys(options) as Value[]).map((option) => {
        const isSelected = option === value;
        return (
          <Tap
            key={option}
            role={isTabs ? 'tab' : 'radio'}
            {...(isTabs ? { 'aria-selected': isSelected } : { 'aria-checked': isSelected })}
            onPress={() => onChange(option)}
            style={[
              styles.segment,
              isSelected && { backgroundColor: palette.raised, borderColor: palette.outline },
            ]}
          >
            <Type as="smallStrong" tone={isSelected ? 'ink' : 'inkSoft'} isCentred>
              {options[option]}
            </Type>
          </Tap>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  track: { flexDirection: 'row', borderRadius: corner.field },
  segment: {
    flex: 1,
    padding: space.xs,
    borderWidth: 1,
    borderColor: 'transparent',
    borderRadius: corner.field,
  },
});

import { Picker } from '@react-native-picker/picker';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Type } from '@/components/ui/type';
import { corner, space, typeScale } from '@/theme/metrics';
import { usePalette } from '@/theme/scheme-context';

type Props = Readonly<{
  label: string;
  from: number;
  to: number;
  step?: number;
  value: number;
  format: (value: number) => string;
  onChange: (value: number) => void;
  isInvalid?: boolean;
}>;

/** The platform's own picker: a wheel on iOS, a menu on Android. */
export function NumberPicker(props: Props): ReactElement {
  const { label, from, to, step = 1, value, format, onChange, isInvalid } = props;
  const palette = usePalette();
  const colours = { color: palette.ink, backgroundColor: palette.card };
  const borderColor = isInvalid ? palette.warning : palette.outline;
  const values = Array.from({ length: (to - from) / step + 1 }, (_, index) => from + index * step);
  return (
    <View style={styles.field}>
      <Type as="smallStrong" tone="inkSoft">
        {label}
      </Type>
      <View style={[styles.frame, { borderColor, backgroundColor: palette.card }]}>
        <Picker
          accessibilityLabel={label}
          mode="dropdown"
          selectedValue={value}
          onValueChange={(picked) => onChange(Number(picked))}
          dropdownIconColor={palette.inkSoft}
          style={[styles.picker, colours]}
          itemStyle={[styles.wheel, colours]}
        >
          {values.map((option) => (
            <Picker.Item key={option} value={option} label={format(option)} style={colours} />
          ))}
        </Picker>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  field: { flex: 1, gap: space.xs },
  frame: {
    borderWidth: 1,
    borderRadius: corner.field,
    paddingHorizontal: space.s,
    overflow: 'hidden',
  },
  picker: { minHeight: 54, borderWidth: 0, fontFamily: typeScale.strong.fontFamily, fontSize: 19 },
  wheel: { height: 128, fontSize: 19 },
});

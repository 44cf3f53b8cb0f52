import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Tap, type TapProps } from '@/components/ui/tap';
import { Type } from '@/components/ui/type';
import { corner, space } from '@/theme/metrics';
import type { Tone } from '@/theme/palette';
import { usePalette } from '@/theme/scheme-context';

type Look = 'main' | 'soft' | 'quiet' | 'danger';
type Props = TapProps & Readonly<{ label: string; look?: Look }>;

const LOOKS: Record<Look, { fill?: Tone; text: Tone }> = {
  main: { fill: 'action', text: 'onAction' },
  soft: { fill: 'accentWash', text: 'accent' },
  quiet: { text: 'accent' },
  danger: { fill: 'danger', text: 'onDanger' },
};

export function Button({ label, look = 'main', style, ...rest }: Props): ReactElement {
  const palette = usePalette();
  const { fill, text } = LOOKS[look];
  return (
    <Tap style={[styles.button, fill && { backgroundColor: palette[fill] }, style]} {...rest}>
      <Type as="strong" tone={text} isCentred>
        {label}
      </Type>
    </Tap>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: 52,
    paddingHorizontal: space.l,
    paddingVertical: space.s,
    borderRadius: corner.field,
  },
});

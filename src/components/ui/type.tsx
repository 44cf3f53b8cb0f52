import type { ReactElement, Ref } from 'react';
import { StyleSheet, Text, type TextProps } from 'react-native';

import { typeScale, type TypeStyle } from '@/theme/metrics';
import type { Tone } from '@/theme/palette';
import { usePalette } from '@/theme/scheme-context';

type Props = TextProps &
  Readonly<{
    as?: TypeStyle;
    tone?: Tone;
    /** Makes the text a heading of this rank for screen readers. */
    heading?: 1 | 2;
    isCentred?: boolean;
    ref?: Ref<Text>;
  }>;

export function Type(props: Props): ReactElement {
  const { as = 'plain', tone = 'ink', heading, isCentred, style, ...rest } = props;
  const color = usePalette()[tone];
  return (
    <Text
      role={heading && 'heading'}
      aria-level={heading}
      style={[styles[as], isCentred && styles.centred, { color }, style]}
      {...rest}
    />
  );
}

const styles = StyleSheet.create({ ...typeScale, centred: { textAlign: 'center' } });

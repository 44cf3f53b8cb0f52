import type { ReactElement } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';

import { corner, space } from '@/theme/metrics';
import { usePalette } from '@/theme/scheme-context';

/** A flush card leaves the padding to its content, for rows and strips that reach its edges. */
export function Card({
  isFlush,
  style,
  ...rest
}: ViewProps & Readonly<{ isFlush?: boolean }>): ReactElement {
  const palette = usePalette();
  const colours = { backgroundColor: palette.card, borderColor: palette.line };
  return <View style={[styles.card, !isFlush && styles.padded, colours, style]} {...rest} />;
}

export function Rule(): ReactElement {
  return <View style={[styles.rule, { backgroundColor: usePalette().line }]} />;
}

const styles = StyleSheet.create({
  card: { borderWidth: 1, borderRadius: corner.card, overflow: 'hidden' },
  padded: { padding: space.l, gap: space.m },
  rule: { height: 1 },
});

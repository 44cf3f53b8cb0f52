import { StyleSheet, useWindowDimensions } from 'react-native';

import { space } from '@/theme/metrics';

const NARROW_PHONE = 360;
const SHORT_SCREEN_MAX_HEIGHT = 700;

export function useIsNarrow(): boolean {
  return useWindowDimensions().width < NARROW_PHONE;
}

export function useIsShort(): boolean {
  return useWindowDimensions().height <= SHORT_SCREEN_MAX_HEIGHT;
}

export function useGutter(): number {
  return useIsNarrow() ? space.l : space.xl;
}

export const layout = StyleSheet.create({
  fill: { flex: 1 },
  shrink: { flexShrink: 1 },
  row: { flexDirection: 'row', alignItems: 'center', gap: space.m },
  tightRow: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  /** Two things at opposite ends, which stack when large text leaves no room for both. */
  spread: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: space.m,
  },
  stack: { gap: space.s },
});

export const space = { xs: 4, s: 8, m: 12, l: 16, xl: 24, xxl: 32 } as const;

export const corner = { field: 14, card: 20, sheet: 28, round: 999 } as const;

export const TAP_SIZE = 44;

/** A wide window keeps a phone's width. */
export const COLUMN_WIDTH = 480;

export const typeScale = {
  hero: { fontFamily: 'Figtree_600SemiBold', fontSize: 76, lineHeight: 80, letterSpacing: -3 },
  heading: { fontFamily: 'Figtree_700Bold', fontSize: 28, lineHeight: 34, letterSpacing: -0.5 },
  subheading: { fontFamily: 'Figtree_700Bold', fontSize: 19, lineHeight: 24 },
  strong: { fontFamily: 'Figtree_600SemiBold', fontSize: 16, lineHeight: 22 },
  plain: { fontFamily: 'Figtree_400Regular', fontSize: 16, lineHeight: 22 },
  smallStrong: { fontFamily: 'Figtree_600SemiBold', fontSize: 14, lineHeight: 19 },
  small: { fontFamily: 'Figtree_400Regular', fontSize: 14, lineHeight: 19 },
  fine: { fontFamily: 'Figtree_400Regular', fontSize: 12, lineHeight: 16 },
  kicker: {
    fontFamily: 'Figtree_700Bold',
    fontSize: 12,
    lineHeight: 16,
    letterSpacing: 0.8,
    textTransform: 'uppercase',
  },
} as const;

export type TypeStyle = keyof typeof typeScale;

import type { Paints } from '@/features/advice/presentation/art/paints';
import { filled, stroked, type Shape } from '@/lib/drawing';

/** Upright and seen a little from below, with the place for the hand at 0, 0. */
export function openUmbrella({ marigold, charcoal, leather }: Paints): Shape[] {
  return [
    filled(
      'M-106 -96L-70 -124H70L106 -96Q88 -94 76 -81Q52 -86 28 -74Q0 -82 -28 -74Q-52 -86 -76 -81Q-88 -94 -106 -96Z',
      marigold.shade,
    ),
    stroked('M0 -164V0', charcoal.base, 3),
    filled(
      'M-106 -96C-96 -136 -52 -157 0 -157C52 -157 96 -136 106 -96Q92 -110 72 -103Q52 -118 26 -107Q0 -120 -26 -107Q-52 -118 -72 -103Q-92 -110 -106 -96Z',
      marigold.base,
    ),
    filled(
      'M0 -157C36 -154 64 -134 72 -103Q52 -118 26 -107C24 -130 14 -149 0 -157C-14 -149 -24 -130 -26 -107Q-52 -118 -72 -103C-64 -134 -36 -154 0 -157Z',
      marigold.light,
    ),
    stroked('M0 -13V22A7 7 0 0 0 14 22', leather.base, 5),
  ];
}

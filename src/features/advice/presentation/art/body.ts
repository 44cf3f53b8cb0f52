import { attached, tube, type Limb } from '@/features/advice/presentation/art/limb';
import type { Paint, Paints } from '@/features/advice/presentation/art/paints';
import { bothLegs, bothSides } from '@/features/advice/presentation/art/pose';
import { filled, oval, softened, stroked, type Shape } from '@/lib/drawing';

const EYES = '#2A1D22';
const CHEEKS = '#E8917A';
const MOUTH = '#8A3630';

export function head({ skin, hair, cream }: Paints): Shape[] {
  return [
    filled(
      'M-21 108C-30 107 -34 99 -32 91C-38 85 -37 75 -32 70C-33 58 -23 49 -12 51C-5 43 12 43 20 52C31 52 37 63 34 72C39 79 37 87 32 92C33 100 29 107 21 108Z',
      hair.base,
    ),
    ...bothSides([
      filled(oval(25.5, 96, 5.2, 6), skin.base),
      stroked('M26 98Q26 94.5 28 94', skin.shade, 1.4),
    ]),
    filled(
      'M-25 84C-25 54 25 54 25 84V93C25 108 14 118.5 0 118.5C-14 118.5 -25 108 -25 93Z',
      skin.base,
    ),
    filled(
      'M-24 94L-28 86C-30 44 30 44 28 86L24 94C23 88 18 84 16 73C12 79 5 81 -2 80.5Q1 78 2 74.5C-4 80 -12 82 -20 81.5Q-23 87 -24 94Z',
      hair.base,
    ),
    stroked('M-22 70C-14 71 -6 67 -1 61M-8 56Q2 50 12 54M22 61Q28 66 28 74', hair.light, 1.6),
    filled(oval(-14.5, 103, 5, 3.6) + oval(16.5, 103, 4.6, 3.6), CHEEKS),
    filled(oval(-9, 94.5, 2.4, 3.1) + oval(12, 94.5, 2.4, 3.1), EYES),
    stroked('M-13 87.5Q-9.5 85.2 -6 86.6M9 86.6Q12.5 85.2 16 87.5', hair.base, 1.6),
    stroked('M2.4 96.5Q6 101.5 1.2 102', skin.shade, 1.6),
    filled('M-5.5 106Q1.5 107.6 8.5 106C7 114.5 -4 114.5 -5.5 106Z', MOUTH),
    filled('M-4.2 106.9Q1.5 108.2 7.2 106.9L6.2 109Q1.5 110.2 -3.2 109Z', cream.light),
  ];
}

export function neckAndChest(skin: Paint): Shape[] {
  return [
    filled(
      'M-8.5 110H8.5V122C8.5 132 20 133 32 137.2L28 170H-28L-32 137.2C-20 133 -8.5 132 -8.5 122Z',
      skin.base,
    ),
    filled('M-8.5 110H8.5V120Q2 127 -8.5 123Z', skin.shade),
  ];
}

export function bareLegs(skin: Paint): Shape[] {
  const cut = { from: 0.2, to: 1.04, widths: [27, 23, 18.5, 20, 14, 11.5] };
  return bothLegs((leg) => [filled(tube(leg, cut), skin.base)]);
}

export function bareArm(arm: Limb, skin: Paint): Shape {
  return filled(tube(arm, { widths: [18, 17, 15, 14, 10.5] }), skin.base);
}

export function restingHand(arm: Limb, skin: Paint): Shape[] {
  return attached(arm, 1, [
    filled(
      'M5.3 -2C6 4 8 9 7 15C6.3 20 3 25 -1 25C-3.5 25 -4.2 23 -3.6 21L-3.2 14C-4.5 16 -6 18.5 -8 17.7C-10 17 -9.3 14.5 -8.8 12C-8 7 -5.5 3 -5.3 -2Z',
      skin.base,
    ),
    stroked('M-3.2 14L-2.8 11M0.5 17.5L-0.4 22.5M3.8 17L2.8 21', skin.shade, 1),
  ]);
}

export function wavingHand(arm: Limb, skin: Paint): Shape[] {
  return attached(arm, 1, [
    filled('M-5.3 -2C-5.5 3 -8.5 7 -8.3 14L7 16C8 10 9 6 5.3 1V-2Z', skin.base),
    stroked(
      'M-6.1 13L-9.4 21.5M-2.6 14L-3.9 25.5M1.2 14L1.6 27M4.8 14L7 25M4 5Q10 8 13 13.5',
      skin.base,
      4.5,
    ),
    stroked('M4.5 11Q1 9 1 5', skin.shade, 1.1),
  ]);
}

/** Closed round an upright shaft that passes through 0, 0. */
export function fist(skin: Paint): Shape[] {
  return [
    softened('M-9 -3C-7 -8 -2 -8.5 3 -7.5Q7 -7 7 -3V4Q7 8 2 8C-3 8.5 -7 8 -10 5Z', skin.base),
    stroked('M-3 -3.5Q1 -2.5 7 -3.5M1.5 0.8H7.4M1.5 4.6H7', skin.shade, 1),
  ];
}

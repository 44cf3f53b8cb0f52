import { attached, innerShadow, tube, type Limb } from '@/features/advice/presentation/art/limb';
import type { Paint } from '@/features/advice/presentation/art/paints';
import { bothLegs } from '@/features/advice/presentation/art/pose';
import { faded, filled, stroked, transformed, type Shape } from '@/lib/drawing';

const CHEST =
  'M-8.5 110H8.5V124C8.5 131 20 133.5 33 138.9L28 170H-28L-33 138.9C-20 133.5 -8.5 131 -8.5 124Z';
const ARM = { widths: [20, 19, 14, 18, 11.5] };
const LEG = { from: 0.2, to: 1.04, widths: [29, 27, 12, 32, 13, 12] };

// Hands are drawn larger than life, or the fingers would be lost on a phone.
const HAND_SCALE = 'scale(1.12)';

export function neckAndChest(skin: Paint): Shape[] {
  return [filled(CHEST, skin.base), filled('M-8.5 110H8.5V123Q1 130 -8.5 124.5Z', skin.shade)];
}

export function bareLegs(skin: Paint): Shape[] {
  return bothLegs((leg) => [
    filled(tube(leg, LEG), skin.base),
    ...attached(leg, 0.52, [stroked('M-2 0Q1.5 3 5 0', skin.shade, 1.4)]),
  ]);
}

export function bareArm(arm: Limb, skin: Paint): Shape[] {
  return [filled(tube(arm, ARM), skin.base), faded(filled(innerShadow(arm, ARM), skin.shade), 0.4)];
}

export function restingHand(arm: Limb, skin: Paint): Shape[] {
  const hand = [
    filled(
      'M5.2 -2C5.6 4 8 9 7 15C6.3 20 3 25 -1 25C-3.5 25 -4.2 23 -3.6 21L-3.2 14C-4.5 16 -6 18.5 -8 17.7C-10 17 -9.3 14.5 -8.8 12C-8 7 -5.2 3 -5.2 -2Z',
      skin.base,
    ),
    stroked('M-3.2 14L-2.8 11M0.5 18L-0.8 24.3M3.8 17.5L2.4 22.6', skin.shade, 0.9),
  ];
  return attached(arm, 1, transformed(HAND_SCALE, hand));
}

export function wavingHand(arm: Limb, skin: Paint): Shape[] {
  const hand = [
    filled('M-5.2 -2C-5.2 3 -8 6 -8.3 14L7 16C8 10 10 6 5.2 1V-2Z', skin.base),
    stroked(
      'M-6 13L-8.6 21.5M-2.4 14L-3.4 25.5M1.2 14L1.6 27M4.8 14L6.6 25M4 5Q9 8 12.4 14',
      skin.base,
      4.6,
    ),
    stroked('M5 11.5Q1.5 9.5 1.2 5', skin.shade, 1),
  ];
  return attached(arm, 1, transformed(HAND_SCALE, hand));
}

/** Closed round an upright shaft that passes through 0, 0. */
export function fist(skin: Paint): Shape[] {
  return transformed(HAND_SCALE, [
    filled('M-11 -2C-8 -4 -7 -9.5 -1 -9.5L3 -8V9C-3 10 -6 7 -9 7.5Z', skin.base),
    stroked('M0 -6.5H4.5M0 -2H6M0 2.4H5.8M0 6.8H4.4', skin.base, 5),
    stroked('M-4.5 -3Q1 -3 2 -7.5M1.5 -4.2H6M0.5 0.2H6.6M0.5 4.6H6', skin.shade, 0.9),
  ]);
}

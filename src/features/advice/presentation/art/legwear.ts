import { attached, tube, type Cut } from '@/features/advice/presentation/art/limb';
import type { Paint, Paints } from '@/features/advice/presentation/art/paints';
import {
  bothLegs,
  EASED_LEG,
  mirrored,
  STANDING_LEG,
} from '@/features/advice/presentation/art/pose';
import { cuff, seam, shadedTube } from '@/features/advice/presentation/art/tailoring';
import { coordinates, filled, softened, stroked, transformed, type Shape } from '@/lib/drawing';

const FULL_LENGTH: Cut = { to: 0.99, widths: [37, 32, 27] };
const SHOE = 'M-8 1Q-1 5 6 -1C10 4 15 6 20 8Q26 10 26 16H-9.5Q-10.5 8 -8 1Z';
const SOLE = 'M-9 15.5H25.5Q26 18.5 23 18.5H-8.5Z';
const LACES = 'M5.5 6L8.5 3.5M10 8.5L12.5 6';

export function trousers(cloth: Paint, cut = FULL_LENGTH): Shape[] {
  return [
    filled('M-26 208H26L32 226L0 240L-34 226Z', cloth.base),
    ...shadedTube(EASED_LEG, cut, cloth),
    ...mirrored([filled(tube(STANDING_LEG, cut), cloth.base)]),
    seam('M-22 218Q-23 231 -33 236M20 218Q22 231 32.5 235', cloth.shade),
  ];
}

export function turnUps(at: number, width: number, color: string): Shape[] {
  return bothLegs((leg) => [cuff(leg, at - 0.05, at, width, color)]);
}

export function creases(cloth: Paint): Shape[] {
  return bothLegs((leg) => attached(leg, 0.7, [seam('M3 -20V34', cloth.shade)]));
}

/** Feet stay flat on the ground, whatever the slant of the leg. */
function onBothFeet(shapes: readonly Shape[]): Shape[] {
  return bothLegs((leg) => transformed(`translate(${coordinates(leg.tip.x, leg.tip.y)})`, shapes));
}

export function trainers(canvas: Paint, { cream }: Paints): Shape[] {
  return onBothFeet([
    filled(SHOE, canvas.base),
    filled('M20 8Q26 10 26 16H15Q15 10 20 8Z', cream.base),
    seam(LACES, cream.base),
    softened(SOLE, cream.light),
    seam('M-8.5 19H24', cream.shade),
  ]);
}

export function ankleBoots(hide: Paint): Shape[] {
  return onBothFeet([
    filled('M-9 -10H7C7 2 13 5 20 8Q26 10 26 16H-9.5Z', hide.base),
    seam('M13 8.5Q18 9.5 21 12', hide.light),
    softened('M-9 15.5H25.5V18.5H7L1 16.5V18.5H-9Z', hide.shade),
  ]);
}

export function snowBoots({ leather, cream }: Paints): Shape[] {
  return onBothFeet([
    filled('M-13 -18H10V-4C11 2 16 3 21 5Q28 8 28 16H-12Z', leather.base),
    seam('M3 -7H9M4 -2L10 -3M7 3.5L12 1', cream.base),
    softened('M-12 14.5H28V18.5H-12Z', leather.shade),
    stroked('M-12 -18H8.5', cream.shade, 10),
  ]);
}

export function sandals({ skin, leather }: Paints): Shape[] {
  return onBothFeet([
    filled('M-5.5 0H6C8 7 15 10 21 12Q25 13 25 17H-7Q-9 11 -5.5 0Z', skin.base),
    stroked('M-5.5 4.5L6.5 4M6 5L0 16M15.5 10.5L12 16', leather.base, 3.4),
    stroked('M-7.5 17.8H25', leather.shade, 3.2),
  ]);
}

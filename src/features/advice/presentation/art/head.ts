import type { Paints } from '@/features/advice/presentation/art/paints';
import { bothSides } from '@/features/advice/presentation/art/pose';
import { faded, filled, oval, stroked, type Shape } from '@/lib/drawing';

const EYES = '#2A1D22';
const CHEEKS = '#E57F6B';
const MOUTH = '#8A3630';

const CURLS =
  'M-17 109A10 10 0 0 1 -31 99A11 11 0 0 1 -34 80A12 12 0 0 1 -27 61A14 14 0 0 1 -8 50A15 15 0 0 1 15 51A13 13 0 0 1 31 63A12 12 0 0 1 35 82A11 11 0 0 1 31 99A10 10 0 0 1 18 109Z';
const FRINGE =
  'M-24 91L-29 86C-30 44 30 44 29 86L24.5 90Q20 87 21 79A8 8 0 0 1 12 72A9 9 0 0 1 -3 73A9.5 9.5 0 0 1 -17.5 78Q-17 88 -24 91Z';
const FACE = 'M-24.5 84C-25 54 25 54 24.5 84V92C24.5 108 15 119 2 119C-12 119 -24.5 108 -24.5 92Z';

/** Turned a little to the right, towards the raised hand. */
export function head({ skin, hair }: Paints): Shape[] {
  const ear = [
    filled(oval(25, 95, 5, 6), skin.base),
    stroked('M25.5 97Q25.5 93.5 27.5 93', skin.shade, 1.4),
  ];
  return [
    filled(CURLS, hair.base),
    ...bothSides(ear),
    filled(FACE, skin.base),
    filled(FRINGE, hair.base),
    stroked('M-25 69A6 6 0 0 0 -15 68M-6 59A6 6 0 0 1 4 57M18 60A6 6 0 0 1 25 68', hair.light, 1.6),
    faded(filled(oval(-13, 103, 5.5, 4.2) + oval(17, 102.5, 4.4, 4.2), CHEEKS), 0.5),
    filled(oval(-8, 93.5, 2.5, 3.1) + oval(13, 93.5, 2.5, 3.1), EYES),
    stroked('M-12 86Q-9 83.6 -5 85.2M10 85.2Q14 83.6 17 86', hair.shade, 1.7),
    stroked('M3.8 95.5L6 100.5Q5.5 102.2 2.5 102.2', skin.shade, 1.7),
    stroked('M-4.5 106.5Q2.5 113.5 9.5 106.2', MOUTH, 2),
  ];
}

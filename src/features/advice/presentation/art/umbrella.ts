import type { Paints } from '@/features/advice/presentation/art/paints';
import { faded, filled, stroked, type Shape } from '@/lib/drawing';

const LINING =
  'M-112 -95L-84 -124H84L112 -95Q92 -93 80 -79Q55 -84 29 -71Q0 -79 -29 -71Q-55 -84 -80 -79Q-92 -93 -112 -95Z';
const RIBS = 'M-79 -80L-44 -120M-29 -72L-14 -120M29 -72L14 -120M79 -80L44 -120';
const CANOPY =
  'M-112 -95C-102 -134 -56 -158 0 -158C56 -158 102 -134 112 -95Q97 -109 77 -103Q55 -119 28 -108Q0 -122 -28 -108Q-55 -119 -77 -103Q-97 -109 -112 -95Z';
const PALE_PANELS =
  'M0 -158C38 -155 68 -134 77 -103Q55 -119 28 -108C26 -131 15 -150 0 -158C-15 -150 -26 -131 -28 -108Q-55 -119 -77 -103C-68 -134 -38 -155 0 -158Z';

/** Upright and seen a little from below, with the place for the hand at 0, 0. */
export function openUmbrella({ marigold, charcoal, leather }: Paints): Shape[] {
  return [
    filled(LINING, marigold.shade),
    faded(stroked(RIBS, leather.base, 1.3), 0.45),
    stroked('M0 -165V0', charcoal.light, 3),
    filled(CANOPY, marigold.base),
    filled(PALE_PANELS, marigold.light),
    stroked('M0 -16V23A7 7 0 0 0 14 23', leather.base, 5),
  ];
}

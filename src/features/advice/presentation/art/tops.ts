import {
  creases,
  sandals,
  trainers,
  trousers,
  turnUps,
} from '@/features/advice/presentation/art/legwear';
import { hoops } from '@/features/advice/presentation/art/limb';
import type { Paints } from '@/features/advice/presentation/art/paints';
import { cuff, seam, shadedTube, type Costume } from '@/features/advice/presentation/art/tailoring';
import { filled, stroked } from '@/lib/drawing';

const CREW_NECK = 'M-12 128.5C-9 140 9 140 12 128.5';
const JERSEY = `${CREW_NECK}L33 135Q36 150 32.5 168Q32 196 35 223Q0 231 -35 223Q-32 196 -32.5 168Q-36 150 -33 135Z`;

export function longSleeve(paints: Paints): Costume {
  const { sky: cloth, sand, navy } = paints;
  const stripes = [156, 169, 182, 195, 208].map((y) => `M-31 ${y}Q0 ${y + 6} 31 ${y}`);
  return {
    cloth,
    span: [126, 227],
    sleeve: (arm) => [
      ...shadedTube(arm, { to: 0.95, widths: [23, 20, 15] }, cloth),
      stroked(
        hoops(arm, { to: 0.95, widths: [20, 17, 12] }, [0.2, 0.34, 0.5, 0.66, 0.8]),
        cloth.light,
        3.2,
      ),
      cuff(arm, 0.93, 0.98, 13, cloth.shade),
    ],
    torso: [
      filled(JERSEY, cloth.base),
      stroked(stripes.join(''), cloth.light, 3.2),
      stroked(CREW_NECK, cloth.shade, 3.6),
    ],
    legwear: [...trainers(navy, paints), ...trousers(sand), ...creases(sand)],
  };
}

export function tShirt(paints: Paints): Costume {
  const { teal: cloth, sand, marigold, cream, tomato } = paints;
  return {
    cloth,
    span: [126, 227],
    sleeve: (arm) => shadedTube(arm, { to: 0.32, widths: [23, 26] }, cloth),
    torso: [
      filled(JERSEY, cloth.base),
      stroked(CREW_NECK, cloth.shade, 3.6),
      filled('M-12 173A12 12 0 0 1 12 173Z', marigold.base),
      stroked('M-14 177.5H14M-8 183H8', cream.base, 2.4),
      seam('M-26 214Q-16 218 -6 217M26 200Q22 208 14 211', cloth.shade),
    ],
    legwear: [
      ...trainers(tomato, paints),
      ...trousers(sand, { to: 0.78, widths: [37, 31, 28] }),
      ...turnUps(0.79, 28, sand.light),
    ],
  };
}

export function sleeveless(paints: Paints): Costume {
  const { coral: cloth, denim } = paints;
  return {
    cloth,
    span: [129, 226],
    torso: [
      filled(
        'M-14 130C-13 155 13 155 14 130L24 133.5C23 150 25 162 31 167Q31 196 34.5 221Q0 229 -34.5 221Q-31 196 -31 167C-25 162 -23 150 -24 133.5Z',
        cloth.base,
      ),
      stroked(
        'M-14 131C-13 155 13 155 14 131M24 134.5C23 150 25 162 30 166.5M-24 134.5C-23 150 -25 162 -30 166.5',
        cloth.light,
        2.6,
      ),
      seam('M-26 212Q-16 216 -6 215M25 198Q21 206 13 209', cloth.shade),
    ],
    legwear: [
      ...sandals(paints),
      ...trousers(denim, { to: 0.36, widths: [37, 33] }),
      ...turnUps(0.38, 32, denim.light),
    ],
  };
}

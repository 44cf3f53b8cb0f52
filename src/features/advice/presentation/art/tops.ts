import {
  creases,
  sandals,
  trainers,
  trousers,
  turnUps,
} from '@/features/advice/presentation/art/legwear';
import { attached } from '@/features/advice/presentation/art/limb';
import type { Paints } from '@/features/advice/presentation/art/paints';
import { bothSides } from '@/features/advice/presentation/art/pose';
import { cuff, shadedTube, type Costume } from '@/features/advice/presentation/art/tailoring';
import { filled, stroked } from '@/lib/drawing';

const CREW_NECK = 'M-12 128.5C-9 141 9 141 12 128.5';
const SCOOP_NECK = 'M-13 129.5C-14 157 14 157 13 129.5';
const STRIPE_WIDTH = 3.6;

export function longSleeve(paints: Paints): Costume {
  const { sky: cloth, sand, navy } = paints;

  const stripes = [156, 168, 180, 192, 204].map((y) => `M-30.2 ${y}Q0 ${y + 6} 30.2 ${y}`);
  return {
    cloth,
    iconFrame: { size: 138, middle: 176 },
    sleeve: (arm) => [
      ...shadedTube(arm, { to: 0.95, widths: [24, 21, 17] }, cloth),
      ...attached(arm, 0.78, [
        stroked('M-7.5 -5Q0 -3 7.5 -5M-7 4Q0 6 7 4', cloth.light, STRIPE_WIDTH),
      ]),
      cuff(arm, 0.93, 0.98, 14, cloth.shade),
    ],
    torso: [
      filled(
        `${CREW_NECK}L13 127.5L34 137Q35 152 32 168C32 186 32 204 34.5 220Q0 230 -35.5 222C-32 204 -32 186 -32 168Q-35 152 -34 137L-13 127.5Z`,
        cloth.base,
      ),
      stroked(stripes.join(''), cloth.light, STRIPE_WIDTH),
      stroked(CREW_NECK, cloth.shade, 3.2),
    ],
    legwear: () => [...trainers(navy, paints), ...trousers(sand), ...creases(sand)],
  };
}

export function tShirt(paints: Paints): Costume {
  const { teal: cloth, sand, marigold, cream, tomato } = paints;
  return {
    cloth,
    iconFrame: { size: 122, middle: 178 },
    sleeve: (arm) => shadedTube(arm, { to: 0.3, widths: [24, 27] }, cloth),
    torso: [
      filled(
        `${CREW_NECK}L13 127.5L34 137Q35 152 32 168Q31 196 37 222Q6 234 -37 226Q-32 196 -32 168Q-35 152 -34 137L-13 127.5Z`,
        cloth.base,
      ),
      filled(
        'M-32 168Q-27 200 -27 227.6L-37 226Q-32 196 -32 168ZM32.6 194Q24 212 2 217Q22 208 32.6 194Z',
        cloth.shade,
      ),
      stroked(CREW_NECK, cloth.shade, 3.2),
      filled('M-11 173A12 12 0 0 1 13 173Z', marigold.base),
      stroked('M-13 177.5H15M-7 183H9', cream.base, 2.4),
    ],
    legwear: () => [
      ...trainers(tomato, paints),
      ...trousers(sand, { to: 0.78, widths: [37, 33, 29] }),
      ...turnUps(0.79, 29, sand.shade),
    ],
  };
}

export function sleeveless(paints: Paints): Costume {
  const { coral: cloth, denim } = paints;
  return {
    cloth,
    iconFrame: { size: 112, middle: 177 },
    torso: [
      filled(
        `${SCOOP_NECK}L23 133.5C22 150 24 163 31.5 168Q30 196 36 218Q6 230 -36 222Q-31 196 -31.5 168C-24 163 -22 150 -23 133.5Z`,
        cloth.base,
      ),
      filled(
        'M-31.5 168Q-26 198 -26 223.6L-36 222Q-31 196 -31.5 168ZM31.8 190Q24 208 2 213Q22 204 31.8 190Z',
        cloth.shade,
      ),
      stroked(SCOOP_NECK, cloth.light, 2.6),
      ...bothSides([stroked('M23 134.5C22 150 24 163 30.5 167.5', cloth.light, 2.6)]),
    ],
    legwear: () => [
      ...sandals(paints),
      ...trousers(denim, { to: 0.34, widths: [37, 34] }),
      ...turnUps(0.36, 33, denim.light),
    ],
  };
}

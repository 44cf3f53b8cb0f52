import {
  ankleBoots,
  creases,
  snowBoots,
  trousers,
} from '@/features/advice/presentation/art/legwear';
import { attached, hoops } from '@/features/advice/presentation/art/limb';
import type { Paint, Paints } from '@/features/advice/presentation/art/paints';
import { bothSides } from '@/features/advice/presentation/art/pose';
import {
  buttons,
  cuff,
  rollNeck,
  seam,
  shadedTube,
  type Costume,
} from '@/features/advice/presentation/art/tailoring';
import { filled, oval, softened, stroked, type Shape } from '@/lib/drawing';

function scarf(wool: Paint, stripe: string): Shape[] {
  return [
    softened('M-22 134L-6 138Q-7 168 -9 196L-26 194Q-25 164 -22 134Z', wool.base),
    filled('M-23 138L-5 140L-5.4 151L-23.8 146Z', wool.shade),
    filled('M-26.2 175L-6.8 177L-7 181L-26.4 179ZM-26.6 184L-7.3 186L-7.6 190L-26.8 188Z', stripe),
    stroked(
      'M-25 195L-25.5 202M-20 196L-20.5 203M-15 196L-15.5 203M-10 197L-10.5 204',
      wool.base,
      2.6,
    ),
    filled(
      'M-20 114Q0 122 20 114C28 117 29 130 24 136C12 147 -12 147 -24 136C-29 130 -28 117 -20 114Z',
      wool.base,
    ),
    seam('M-21 125Q-4 136 21 124M-4 138Q8 139 18 133', wool.shade),
  ];
}

function bobbleHat(wool: Paint, bobble: string): Shape[] {
  return [
    filled(oval(1, 35, 9), bobble),
    filled('M-34 70C-35 30 37 30 36 70Z', wool.base),
    softened('M-35 64Q1 51 37 64Q39 71 37 78Q1 66 -35 78Q-37 71 -35 64Z', wool.shade),
    seam(
      'M-28 65V72.5M-19 62.5V70.5M-9 61V69M1 60.5V68.5M11 61V69M21 62.5V70.5M30 65V72.5',
      wool.base,
    ),
  ];
}

export function paddedCoat(paints: Paints): Costume {
  const { tomato: cloth, petrol, cream, charcoal } = paints;
  const puffs = { to: 0.94, widths: [33, 37, 31, 36, 29, 34, 27, 31, 22] };
  return {
    cloth,
    span: [114, 266],
    sleeve: (arm) => [
      cuff(arm, 0.9, 1, 14, petrol.base),
      ...shadedTube(arm, puffs, cloth),
      seam(hoops(arm, puffs, [0.235, 0.47, 0.705]), cloth.shade),
    ],
    torso: [
      ...bothSides([
        filled(
          'M-1 122H16L35 130Q44 144 39 160Q45 173 40 186Q47 199 42 212Q49 225 44 237Q50 250 43 260Q22 267 -1 266Z',
          cloth.base,
        ),
        seam(
          'M0 165Q22 165 39 160M0 191Q22 191 40 186M0 217Q22 217 41.5 212M0 242Q24 242 43.5 237M36 133Q43 146 39 160',
          cloth.shade,
        ),
        stroked('M22 171L33 169M22 197L34 195M23 223L36 221M24 248L37 246', cloth.light, 3.4),
      ]),
      stroked('M0 140V264.5', cloth.shade, 3.2),
      ...scarf(petrol, cream.base),
    ],
    legwear: [
      ...trousers(charcoal, { to: 0.88, widths: [38, 34, 31, 30, 22] }),
      ...snowBoots(paints),
    ],
    hat: bobbleHat(petrol, cloth.base),
  };
}

export function woolCoat({ navy: cloth, cream, camel, charcoal, leather }: Paints): Costume {
  return {
    cloth,
    span: [119, 308],
    sleeve: (arm) => shadedTube(arm, { widths: [28, 26, 21] }, cloth),
    torso: [
      softened(
        'M-14 127H14L34 133.5Q38 150 36 170C37 210 42 260 43 302Q0 311 -43 302C-42 260 -37 210 -36 170Q-38 150 -34 133.5Z',
        cloth.base,
      ),
      ...rollNeck(cream),
      ...bothSides([
        filled('M14 130L32 153L5 193L20 193L22 170Z', cloth.base),
        filled('M14 130L31 154L0 195V172Z', cloth.shade),
        softened('M14 123L27 138L20 144L29 149L1 186V172Q12 148 14 123Z', cloth.light),
        softened('M19 229L34 228L34.5 235L19.5 236Z', cloth.shade),
      ]),
      seam('M0 188L-6 197V306', cloth.shade),
      buttons([2], [202, 222, 242], camel.light),
    ],
    legwear: [...ankleBoots(leather), ...trousers(charcoal), ...creases(charcoal)],
  };
}

export function trenchCoat({ camel: cloth, petrol, charcoal, leather }: Paints): Costume {
  return {
    cloth,
    span: [119, 294],
    sleeve: (arm) => [
      ...shadedTube(arm, { widths: [26, 24, 20] }, cloth),
      cuff(arm, 0.86, 0.9, 20, cloth.shade),
      ...attached(arm, 0.88, [filled(oval(4, 0, 1.8), leather.shade)]),
    ],
    torso: [
      softened(
        'M-14 127H14L33 134.5Q37 150 35 168Q34 190 28 206C38 228 44 260 49 285Q26 294 8 292L4 280L0 293Q-26 294 -49 285C-44 260 -38 228 -28 206Q-34 190 -35 168Q-37 150 -33 134.5Z',
        cloth.base,
      ),
      ...rollNeck(petrol),
      filled('M-20 140L0 156L20 140V190H-20Z', cloth.base),
      ...bothSides([
        stroked('M22 130L35 134.5', cloth.shade, 4),
        filled('M13 132L32 152L0 178V156Z', cloth.shade),
        softened('M14 122L27 137L18 142L30 147L1 170V156Q12 142 14 122Z', cloth.light),
        stroked('M25 228L30 245', cloth.shade, 3),
        seam('M20 212L22 220M20 200L22 193M24 258L28 288', cloth.shade),
      ]),
      seam('M4 172V280', cloth.shade),
      buttons([-10, 12], [181, 194, 224], leather.shade),
      softened(
        'M-29 202Q0 205 29 202V209Q0 212 -29 209ZM-4 209L-15 240L-21 235L-10 208Z',
        leather.base,
      ),
      stroked('M-5 202H6V212H-5Z', cloth.light, 2.2),
    ],
    legwear: [...ankleBoots(leather), ...trousers(charcoal), ...creases(charcoal)],
  };
}

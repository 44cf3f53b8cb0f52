import {
  ankleBoots,
  creases,
  snowBoots,
  trousers,
} from '@/features/advice/presentation/art/legwear';
import { attached, tube, type Limb } from '@/features/advice/presentation/art/limb';
import type { Paint, Paints } from '@/features/advice/presentation/art/paints';
import { bothSides } from '@/features/advice/presentation/art/pose';
import {
  buttons,
  cuff,
  seam,
  shadedTube,
  type Costume,
} from '@/features/advice/presentation/art/tailoring';
import {
  coordinates,
  filled,
  oval,
  softened,
  stroked,
  transformed,
  type Shape,
} from '@/lib/drawing';

function scarf(wool: Paint, stripe: string): Shape[] {
  return [
    softened('M-22 136L-6 140Q-7 168 -9 196L-26 194Q-25 164 -22 136Z', wool.base),
    filled('M-23.2 138L-5 142L-5.4 154L-24.2 148Z', wool.shade),
    filled('M-26.2 175L-6.8 177L-7 181L-26.4 179ZM-26.6 184L-7.3 186L-7.6 190L-26.8 188Z', stripe),
    stroked(
      'M-25 195L-25.5 202M-20 196L-20.5 203M-15 196L-15.5 203M-10 197L-10.5 204',
      wool.base,
      2.6,
    ),
    filled(
      'M-20 115Q0 110 20 115C28 118 29 132 24 138C12 149 -12 149 -24 138C-29 132 -28 118 -20 115Z',
      wool.base,
    ),
    filled('M-16 117.5Q0 113.5 16 117.5C10 128 -10 128 -16 117.5Z', wool.shade),
    seam('M-22 127Q-6 139 21 127M-2 141Q9 141 18 135.5', wool.shade),
  ];
}

function bobbleHat(wool: Paint, bobble: string): Shape[] {
  return [
    filled(oval(1, 32, 9), bobble),
    filled('M-35 66C-35 28 37 28 37 66Z', wool.base),
    softened('M-36 61Q1 47 38 61Q40.5 68 38.5 76Q1 61 -36.5 76Q-38.5 68 -36 61Z', wool.shade),
    seam('M-29 62V70M-19 59V67M-9 57.5V65.5M1 57V65M11 57.5V65.5M21 59V67M31 62V70', wool.base),
  ];
}

/** Pillows from the wrist up, each casting a thin shadow on the one before. */
function quiltedSleeve(arm: Limb, cloth: Paint): Shape[] {
  const pillow = 'M-17 0C-17 -10 -12 -12 0 -12S17 -10 17 0S12 12 0 12S-17 10 -17 0Z';
  const shadowed = [
    ...transformed('translate(0 2) scale(0.96 1)', [filled(pillow, cloth.shade)]),
    filled(pillow, cloth.base),
  ];
  const pillows = [0.8, 0.62, 0.42, 0.23, 0.05].flatMap((place) =>
    attached(arm, place, transformed(`scale(${coordinates(1.05 - place / 4, 1)})`, shadowed)),
  );
  return [
    filled(tube(arm, { to: 0.8, widths: [30, 30] }), cloth.base),
    ...pillows,
    filled(oval(arm.root.x, arm.root.y, 17, 16), cloth.base),
  ];
}

function rollNeck(knit: Paint): Shape[] {
  return [
    filled('M-15 128H15L12 160L0 180L-12 160Z', knit.base),
    softened('M-10.5 120Q0 123 10.5 120L12 133H-12Z', knit.base),
    seam('M-12 134Q0 140 12 134M-6 127V132.5M0 128V133.5M6 127V132.5', knit.shade),
  ];
}

function townLegwear({ leather, charcoal }: Paints): Shape[] {
  return [...ankleBoots(leather), ...trousers(charcoal), ...creases(charcoal)];
}

export function paddedCoat(paints: Paints): Costume {
  const { tomato: cloth, petrol, cream, charcoal } = paints;

  return {
    cloth,
    iconFrame: { size: 160, middle: 190 },
    sleeve: (arm) => [cuff(arm, 0.9, 1, 14, petrol.base), ...quiltedSleeve(arm, cloth)],
    torso: [
      ...bothSides([
        filled(
          'M-1 122H16L35 133Q42 146 38 160Q44 173 40 186Q47 199 42 212Q49 225 44 237Q50 250 43 260Q22 267 -1 266Z',
          cloth.base,
        ),
        seam(
          'M0 165Q22 165 38 160M0 191Q22 191 39.5 186M0 217Q22 217 41.5 212M0 242Q24 242 43.5 237M35 134.5Q42 146 38 160Q43.5 173 39.5 186Q46 199 41.5 212',
          cloth.shade,
        ),
        stroked('M22 171L32 169M22 197L34 195M23 223L36 221M24 248L37 246', cloth.light, 3.4),
      ]),
      stroked('M0 140V264.5', cloth.shade, 3.2),
      ...scarf(petrol, cream.base),
    ],
    legwear: () => [
      ...trousers(charcoal, { to: 0.88, widths: [38, 36, 30, 38, 22] }),
      ...snowBoots(paints),
    ],
    hat: bobbleHat(petrol, cloth.base),
  };
}

export function woolCoat(paints: Paints): Costume {
  const { navy: cloth, cream, camel } = paints;
  return {
    cloth,
    iconFrame: { size: 194, middle: 214 },
    sleeve: (arm) => [
      ...shadedTube(arm, { to: 0.95, widths: [28, 27, 23] }, cloth),
      cuff(arm, 0.89, 0.98, 22, cloth.light),
    ],
    torso: [
      softened(
        'M-14 127H14L34 136Q37 152 35 170C35 210 45 260 51 299Q4 315 -45 302C-44 260 -35 210 -35 170Q-37 152 -34 136Z',
        cloth.base,
      ),
      filled('M-36 172C-33 220 -31 266 -33 305.8L-46 303C-45 260 -36 210 -36 172Z', cloth.shade),
      filled('M1 186L-6 197L-5 308.5L-13 308Q-8 250 -7.5 196Z', cloth.shade),
      ...rollNeck(cream),
      ...bothSides([
        filled('M14 134L30 155L0 194V176Z', cloth.shade),
        softened(
          'M13.5 124Q22 130 26 140L19 145L28 150Q16 170 0 186V172Q12 148 13.5 124Z',
          cloth.light,
        ),
        softened('M19 229L33 227.5L34 234.5L19.5 236Z', cloth.light),
      ]),
      buttons([2], [203, 223, 243], camel.light),
    ],
    legwear: () => townLegwear(paints),
  };
}

export function trenchCoat(paints: Paints): Costume {
  const { camel: cloth, petrol, leather } = paints;
  return {
    cloth,
    iconFrame: { size: 182, middle: 209 },
    sleeve: (arm) => [
      ...shadedTube(arm, { widths: [26, 25, 21] }, cloth),
      cuff(arm, 0.86, 0.9, 21, cloth.shade),
      ...attached(arm, 0.88, [filled(oval(4, 0, 1.8), leather.shade)]),
    ],
    torso: [
      filled('M-10 260H24V294H-10Z', cloth.shade),
      softened(
        'M-14 127H14L33.5 137Q36 152 34 168Q34 190 29 206C39 224 45 258 50 288Q34 295 15 296L5 262L1 297Q-24 298 -44 292C-43 258 -40 224 -29 206Q-34 190 -34 168Q-36 152 -33.5 137Z',
        cloth.base,
      ),
      filled('M-29 209Q-33 250 -32 296L-45 293C-44 258 -41 228 -31 209Z', cloth.shade),
      ...rollNeck(petrol),
      ...bothSides([
        stroked('M22 131L34 136.5M22 228L26 245', cloth.shade, 4),
        filled('M14 134L31 154L0 181V160Z', cloth.shade),
        softened(
          'M13.5 123Q22 129 26 139L18 143L29 149Q16 163 0 173V157Q12 142 13.5 123Z',
          cloth.light,
        ),
      ]),
      seam('M4 177L5 262', cloth.shade),
      buttons([-10, 13], [182, 194], leather.shade),
      softened(
        'M-30 202Q0 205 30 202V209Q0 212 -30 209ZM-3 209Q-6 226 -12 241L-18 236Q-12 224 -10 208Z',
        leather.base,
      ),
      stroked('M-5 202H6V212H-5Z', cloth.light, 2.2),
    ],
    legwear: () => townLegwear(paints),
  };
}

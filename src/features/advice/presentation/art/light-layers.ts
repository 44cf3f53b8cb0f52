import { creases, trainers, trousers, turnUps } from '@/features/advice/presentation/art/legwear';
import type { Paint, Paints } from '@/features/advice/presentation/art/paints';
import { bothSides } from '@/features/advice/presentation/art/pose';
import {
  buttons,
  cuff,
  seam,
  shadedTube,
  type Costume,
} from '@/features/advice/presentation/art/tailoring';
import { filled, softened, stroked, type Shape } from '@/lib/drawing';

function undershirt(cotton: Paint): Shape[] {
  return [
    filled('M-12 128C-9 141 9 141 12 128L20 132V220Q0 224 -20 220V132Z', cotton.base),
    seam('M-14 132C-9 145 9 145 14 132M-16 220Q0 223 16 220', cotton.shade),
  ];
}

export function lightJacket(paints: Paints): Costume {
  const { moss: cloth, cream, denim, tomato } = paints;
  return {
    cloth,
    iconFrame: { size: 140, middle: 175 },
    sleeve: (arm) => [
      cuff(arm, 0.88, 0.98, 13, cloth.shade),
      ...shadedTube(arm, { to: 0.9, widths: [26, 26, 26, 24, 27, 18] }, cloth),
    ],
    torso: [
      ...undershirt(cream),
      ...bothSides([
        softened('M0 212H33L32.5 221Q16 225 0 225Z', cloth.shade),
        filled(
          'M-0.5 154L13 126L34.3 136Q37 152 34 168C37 184 41 204 34 213Q16 217 -0.5 217Z',
          cloth.base,
        ),
        filled('M8.5 122L13 121L12 131L8.5 133ZM13 130L27 142L15 149L10 144L0 156Z', cloth.shade),
        softened('M12 122Q21 127 26 138L15 144L11 139L1 153Q10 136 12 122Z', cloth.light),
        stroked('M21 186L26 202', cloth.shade, 3),
      ]),
      stroked('M0 154V224.5', cream.base, 2.6),
      stroked('M0 158V164', cream.base, 5.4),
    ],
    legwear: () => [
      ...trainers(tomato, paints),
      ...trousers(denim, { to: 0.95, widths: [37, 30, 24] }),
      ...turnUps(0.96, 24, denim.light),
    ],
  };
}

export function cardigan(paints: Paints): Costume {
  const { plum: cloth, cream, charcoal, camel } = paints;
  return {
    cloth,
    iconFrame: { size: 140, middle: 185 },
    sleeve: (arm) => [
      cuff(arm, 0.86, 0.99, 13, cloth.light),
      ...shadedTube(arm, { to: 0.89, widths: [24, 24, 23, 26, 33, 17] }, cloth),
    ],
    torso: [
      ...undershirt(cream),
      ...bothSides([
        softened('M14 234H37L36.5 242Q25 245 14 245Z', cloth.shade),
        filled(
          'M14 127L34 137Q36 152 33 168C35 192 43 222 38 234Q26 238 13 237C12 200 8 170 14 126Z',
          cloth.base,
        ),
        softened('M13 127L18 129C14 170 17 200 19 245H12.5C11 200 7 170 13 127Z', cloth.light),
        softened('M23 207L34 206L35 220Q35 224 30 224Q24 225 24 221Z', cloth.shade),
        seam(
          'M23 152L26 156L29 152M23 162L26 166L29 162M23 172L26 176L29 172M23.5 182L26.5 186L29.5 182M24 192L27 196L30 192',
          cloth.shade,
        ),
      ]),
      ...[176, 194, 212, 230].map((y, row) => buttons([-13 - row * 0.7], [y], cream.base)),
    ],
    legwear: () => [...trainers(camel, paints), ...trousers(charcoal), ...creases(charcoal)],
  };
}

import { creases, trainers, trousers, turnUps } from '@/features/advice/presentation/art/legwear';
import type { Paints } from '@/features/advice/presentation/art/paints';
import { bothSides } from '@/features/advice/presentation/art/pose';
import {
  buttons,
  cuff,
  seam,
  shadedTube,
  undershirt,
  type Costume,
} from '@/features/advice/presentation/art/tailoring';
import { filled, softened, stroked } from '@/lib/drawing';

export function lightJacket(paints: Paints): Costume {
  const { moss: cloth, cream, denim, tomato } = paints;
  return {
    cloth,
    span: [120, 226],
    sleeve: (arm) => [
      cuff(arm, 0.88, 0.98, 13, cloth.shade),
      ...shadedTube(arm, { to: 0.9, widths: [26, 26, 26, 25, 24, 23, 18] }, cloth),
    ],
    torso: [
      ...undershirt(cream),
      ...bothSides([
        softened('M0 212H33L32.5 221Q16 225 0 225Z', cloth.shade),
        filled(
          'M-0.5 154L13 126L34 133.5Q38 150 35 168C37 184 41 204 34 213Q16 217 -0.5 217Z',
          cloth.base,
        ),
        filled('M13 130L27 142L15 149L10 144L0 156Z', cloth.shade),
        softened('M12 122Q21 127 26 138L15 144L11 139L1 153Q10 136 12 122Z', cloth.light),
        stroked('M21 186L26 202', cloth.shade, 3),
      ]),
      stroked('M0 154V224.5', cream.base, 2.6),
      stroked('M0 158V164', cream.base, 5.4),
    ],
    legwear: [
      ...trainers(tomato, paints),
      ...trousers(denim, { to: 0.95, widths: [37, 28, 23] }),
      ...turnUps(0.96, 23, denim.light),
    ],
  };
}

export function cardigan(paints: Paints): Costume {
  const { plum: cloth, cream, charcoal, camel } = paints;
  return {
    cloth,
    span: [124, 246],
    sleeve: (arm) => [
      cuff(arm, 0.86, 0.99, 13, cloth.light),
      ...shadedTube(arm, { to: 0.89, widths: [24, 24, 24, 25, 26, 25, 17] }, cloth),
    ],
    torso: [
      ...undershirt(cream),
      ...bothSides([
        softened('M14 234H37L36.5 242Q25 245 14 245Z', cloth.shade),
        filled(
          'M14 126L34 134.6Q37 150 34 168C35 192 43 222 38 234Q26 238 13 237C12 200 8 170 14 126Z',
          cloth.base,
        ),
        softened('M13 126L18 128C14 170 17 200 19 245H12.5C11 200 7 170 13 126Z', cloth.light),
        softened('M23 207L34 206L35 220Q35 224 30 224Q24 225 24 221Z', cloth.shade),
        seam(
          'M23 152L26 156L29 152M23 162L26 166L29 162M23 172L26 176L29 172M23.5 182L26.5 186L29.5 182M24 192L27 196L30 192',
          cloth.shade,
        ),
      ]),
      ...[176, 194, 212, 230].map((y, row) => buttons([-13 - row * 0.7], [y], cream.base)),
    ],
    legwear: [...trainers(camel, paints), ...trousers(charcoal), ...creases(charcoal)],
  };
}

import { innerShadow, tube, type Cut, type Limb } from '@/features/advice/presentation/art/limb';
import type { Paint } from '@/features/advice/presentation/art/paints';
import { filled, oval, softened, stroked, type Shape } from '@/lib/drawing';

export type Costume = Readonly<{
  /** The main garment's material. */
  cloth: Paint;
  /** The top and bottom of the main garment, by which its icon is framed. */
  span: readonly [top: number, bottom: number];
  sleeve?: (arm: Limb) => Shape[];
  torso: readonly Shape[];
  legwear: readonly Shape[];
  hat?: readonly Shape[];
}>;

export function shadedTube(limb: Limb, cut: Cut, paint: Paint): Shape[] {
  return [filled(tube(limb, cut), paint.base), filled(innerShadow(limb, cut), paint.shade)];
}

export function cuff(limb: Limb, from: number, to: number, width: number, color: string): Shape {
  return softened(tube(limb, { from, to, widths: [width, width] }), color);
}

export function seam(d: string, color: string): Shape {
  return stroked(d, color, 1.7);
}

export function buttons(columns: readonly number[], rows: readonly number[], color: string): Shape {
  return filled(columns.flatMap((x) => rows.map((y) => oval(x, y, 2.6))).join(''), color);
}

export function rollNeck(knit: Paint): Shape[] {
  return [
    filled('M-14 128H14L18 186H-18Z', knit.base),
    softened('M-11 120Q0 125 11 120L13 132Q0 138 -13 132Z', knit.base),
    seam('M-12 134Q0 140 12 134M-6.5 126V131.5M0 127.5V133M6.5 126V131.5', knit.shade),
  ];
}

export function undershirt(cotton: Paint): Shape[] {
  return [
    filled('M-12 127C-9 140 9 140 12 127L20 131V222Q0 225 -20 222V131Z', cotton.base),
    seam('M-14 131C-9 144 9 144 14 131', cotton.shade),
  ];
}

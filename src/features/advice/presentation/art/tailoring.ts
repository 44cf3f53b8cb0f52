import { innerShadow, tube, type Cut, type Limb } from '@/features/advice/presentation/art/limb';
import type { Paint } from '@/features/advice/presentation/art/paints';
import { filled, oval, softened, stroked, type Shape } from '@/lib/drawing';

export type Costume = Readonly<{
  /** The main garment's material. */
  cloth: Paint;
  /** The square that the garment's icon shows: its side, and the y of its centre. */
  iconFrame: Readonly<{ size: number; middle: number }>;
  sleeve?: (arm: Limb) => Shape[];
  torso: readonly Shape[];
  /** Drawn on demand, since the many garment icons on a screen have no use for it. */
  legwear: () => Shape[];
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

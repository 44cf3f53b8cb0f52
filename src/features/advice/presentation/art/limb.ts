import { coordinates, oval, transformed, type Shape } from '@/lib/drawing';

type Point = Readonly<{ x: number; y: number }>;

/** Shoulder, elbow and wrist, or hip, knee and ankle. Places on it run from 0 (root) to 1 (tip). */
export type Limb = Readonly<{ root: Point; joint: Point; tip: Point }>;

/** A stretch of a limb, whose width follows the Bézier curve that `widths` controls. */
export type Cut = Readonly<{ from?: number; to?: number; widths: readonly number[] }>;

const BEND_START = 0.39;
const BEND_END = 1 - BEND_START;
const EDGE_STEPS = 20;

function between(a: Point, b: Point, share: number): Point {
  return { x: a.x + (b.x - a.x) * share, y: a.y + (b.y - a.y) * share };
}

function pathText({ x, y }: Point): string {
  return coordinates(x, y);
}

/** Two straight bones, joined by a curve. */
function centreAt({ root, joint, tip }: Limb, place: number): Point {
  const upper = between(root, joint, 2 * Math.min(place, BEND_START));
  const lower = between(joint, tip, 2 * Math.max(place, BEND_END) - 1);
  const bend = Math.min(1, Math.max(0, (place - BEND_START) / (BEND_END - BEND_START)));
  return between(between(upper, joint, bend), between(joint, lower, bend), bend);
}

/** Radians away from straight down. */
function headingAt(limb: Limb, place: number): number {
  const behind = centreAt(limb, place - 0.01);
  const ahead = centreAt(limb, place + 0.01);
  return Math.atan2(ahead.x - behind.x, ahead.y - behind.y);
}

function pointAt(limb: Limb, place: number, outward: number): Point {
  const { x, y } = centreAt(limb, place);
  const heading = headingAt(limb, place);
  return { x: x + outward * Math.cos(heading), y: y - outward * Math.sin(heading) };
}

function blend(
  values: readonly number[],
  share: number,
  first = 0,
  last = values.length - 1,
): number {
  if (first >= last) return values[first] ?? 0;
  return (
    blend(values, share, first, last - 1) * (1 - share) +
    blend(values, share, first + 1, last) * share
  );
}

function widthAt({ from = 0, to = 1, widths }: Cut, place: number): number {
  return blend(widths, (place - from) / (to - from));
}

/** Points down the cut. `side` runs from -1, the edge by the body, to 1, the outer edge. */
function edge(limb: Limb, cut: Cut, side: (place: number) => number): Point[] {
  const { from = 0, to = 1 } = cut;
  return Array.from({ length: EDGE_STEPS + 1 }, (_, step) => {
    const place = from + ((to - from) * step) / EDGE_STEPS;
    return pointAt(limb, place, (side(place) * widthAt(cut, place)) / 2);
  });
}

function curveThrough(points: readonly Point[]): string {
  return points
    .map((point, index) => {
      if (index === 0) return pathText(point);
      const end = between(point, points[index + 1] ?? point, 0.5);
      return `Q${pathText(point)} ${pathText(end)}`;
    })
    .join('');
}

function fromInnerEdge(limb: Limb, cut: Cut, side: (place: number) => number): string {
  const inner = edge(limb, cut, () => -1).reverse();
  return `M${curveThrough(edge(limb, cut, side))}L${curveThrough(inner)}Z`;
}

/** The outline of a cut. One that starts at the root is rounded there, like a shoulder. */
export function tube(limb: Limb, cut: Cut): string {
  const cap = cut.from ? '' : oval(limb.root.x, limb.root.y, widthAt(cut, 0) / 2);
  return fromInnerEdge(limb, cut, () => 1) + cap;
}

/** The shadow that the body casts on a cut, which swells near the root and thins to the tip. */
export function innerShadow(limb: Limb, cut: Cut): string {
  return fromInnerEdge(limb, cut, (place) => -1 + 4 * place * (1 - place) ** 2);
}

/** Moves shapes that hang down from 0, 0 to a place on the limb, and turns them along it. */
export function attached(limb: Limb, place: number, shapes: readonly Shape[]): Shape[] {
  const degrees = Math.round((-headingAt(limb, place) * 180) / Math.PI);
  return transformed(`translate(${pathText(centreAt(limb, place))}) rotate(${degrees})`, shapes);
}

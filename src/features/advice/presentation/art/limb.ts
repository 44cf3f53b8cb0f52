import { coordinates, oval, transformed, type Shape } from '@/lib/drawing';

type Point = readonly [x: number, y: number];

/** Shoulder, elbow and wrist, or hip, knee and ankle. Places on it run from 0 (root) to 1 (tip). */
export type Limb = Readonly<{ root: Point; joint: Point; tip: Point }>;

/** A stretch of a limb, with its widths spread evenly from one end to the other. */
export type Cut = Readonly<{ from?: number; to?: number; widths: readonly number[] }>;

const BEND_START = 0.32;
const BEND_END = 1 - BEND_START;
const EDGE_STEPS = 16;

function between([x1, y1]: Point, [x2, y2]: Point, share: number): Point {
  return [x1 + (x2 - x1) * share, y1 + (y2 - y1) * share];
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
  const [x1, y1] = centreAt(limb, place - 0.01);
  const [x2, y2] = centreAt(limb, place + 0.01);
  return Math.atan2(x2 - x1, y2 - y1);
}

function pointAt(limb: Limb, place: number, outward: number): Point {
  const [x, y] = centreAt(limb, place);
  const heading = headingAt(limb, place);
  return [x + outward * Math.cos(heading), y - outward * Math.sin(heading)];
}

function widthAt({ from = 0, to = 1, widths }: Cut, place: number): number {
  const position = ((place - from) / (to - from)) * (widths.length - 1);
  const weightOf = (index: number): number => Math.max(0, 1 - Math.abs(position - index));
  return widths.reduce((sum, width, index) => sum + width * weightOf(index), 0);
}

/** Points down the cut. `side` runs from -1, the edge by the body, to 1, the outer edge. */
function edge(limb: Limb, cut: Cut, side: (share: number) => number): Point[] {
  const { from = 0, to = 1 } = cut;
  return Array.from({ length: EDGE_STEPS + 1 }, (_, step) => {
    const share = step / EDGE_STEPS;
    const place = from + (to - from) * share;
    return pointAt(limb, place, (side(share) * widthAt(cut, place)) / 2);
  });
}

function curveThrough(points: readonly Point[]): string {
  return points
    .map((point, index) => {
      if (index === 0) return coordinates(...point);
      const end = between(point, points[index + 1] ?? point, 0.5);
      return `Q${coordinates(...point)} ${coordinates(...end)}`;
    })
    .join('');
}

function fromInnerEdge(limb: Limb, cut: Cut, side: (share: number) => number): string {
  const inner = edge(limb, cut, () => -1).reverse();
  return `M${curveThrough(edge(limb, cut, side))}L${curveThrough(inner)}Z`;
}

/** The outline of a cut. One that starts at the root is rounded there, like a shoulder. */
export function tube(limb: Limb, cut: Cut): string {
  const cap = cut.from ? '' : oval(...limb.root, widthAt(cut, 0) / 2);
  return fromInnerEdge(limb, cut, () => 1) + cap;
}

/** The shadow that the body casts on a cut, which thins towards the tip. */
export function innerShadow(limb: Limb, cut: Cut): string {
  return fromInnerEdge(limb, cut, (share) => -0.75 + 1.3 * (1 - share) ** 2);
}

/** Lines across a cut, bowed so that the limb looks round. */
export function hoops(limb: Limb, cut: Cut, places: readonly number[]): string {
  return places
    .map((place) => {
      const half = widthAt(cut, place) / 2;
      const start = coordinates(...pointAt(limb, place, -half));
      const bow = coordinates(...pointAt(limb, place + 0.04, 0));
      return `M${start}Q${bow} ${coordinates(...pointAt(limb, place, half))}`;
    })
    .join('');
}

/** Moves shapes that hang down from 0, 0 to a place on the limb, and turns them along it. */
export function attached(limb: Limb, place: number, shapes: readonly Shape[]): Shape[] {
  const degrees = Math.round((-headingAt(limb, place) * 180) / Math.PI);
  return transformed(
    `translate(${coordinates(...centreAt(limb, place))}) rotate(${degrees})`,
    shapes,
  );
}

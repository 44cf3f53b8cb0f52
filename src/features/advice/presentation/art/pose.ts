import type { Limb } from '@/features/advice/presentation/art/limb';
import { transformed, type Shape } from '@/lib/drawing';

// The figure stands on x = 0, with its chin at y = 118, its waist at 205 and its soles at 386.
// Every limb is drawn on the right of the picture, and mirrored to make a left one.

export const ARMS = {
  resting: { root: [30, 146], joint: [47, 189], tip: [55, 231] },
  waving: { root: [30, 146], joint: [59, 190], tip: [80, 149] },
  holding: { root: [30, 146], joint: [49, 199], tip: [79, 170] },
  laidFlat: { root: [30, 146], joint: [54, 180], tip: [63, 220] },
} as const satisfies Record<string, Limb>;

const STANDING_LEG: Limb = { root: [15, 226], joint: [17, 299], tip: [16, 367] };
const EASED_LEG: Limb = { root: [14, 227], joint: [24, 299], tip: [35, 367] };

export function mirrored(shapes: readonly Shape[]): Shape[] {
  return transformed('scale(-1 1)', shapes);
}

export function bothSides(shapes: readonly Shape[]): Shape[] {
  return [...mirrored(shapes), ...shapes];
}

export function bothLegs(draw: (leg: Limb) => Shape[]): Shape[] {
  return [...draw(EASED_LEG), ...mirrored(draw(STANDING_LEG))];
}

import type { Limb } from '@/features/advice/presentation/art/limb';
import { transformed, type Shape } from '@/lib/drawing';

// The figure stands on x = 0, with its chin at y = 122, its waist at 205 and its soles at 386.
// Every limb is drawn on the right of the picture, and mirrored to make a left one.

export const ARMS = {
  resting: { root: [29, 148], joint: [48, 190], tip: [55, 231] },
  waving: { root: [29, 148], joint: [61, 187], tip: [81, 148] },
  holding: { root: [29, 148], joint: [52, 198], tip: [79, 171] },
  laidFlat: { root: [29, 148], joint: [51, 182], tip: [58, 224] },
} as const satisfies Record<string, Limb>;

export const STANDING_LEG: Limb = { root: [16, 226], joint: [17, 299], tip: [13, 367] };
export const EASED_LEG: Limb = { root: [14, 227], joint: [28, 298], tip: [33, 367] };

export function mirrored(shapes: readonly Shape[]): Shape[] {
  return transformed('scale(-1 1)', shapes);
}

export function bothSides(shapes: readonly Shape[]): Shape[] {
  return [...mirrored(shapes), ...shapes];
}

export function bothLegs(draw: (leg: Limb) => Shape[]): Shape[] {
  return [...draw(EASED_LEG), ...mirrored(draw(STANDING_LEG))];
}

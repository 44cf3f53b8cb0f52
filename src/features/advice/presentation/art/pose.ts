import type { Limb } from '@/features/advice/presentation/art/limb';
import { transformed, type Shape } from '@/lib/drawing';

// The figure stands on x = 0, with its chin at y = 122, its waist at 205 and its soles at 386.
// Every limb is drawn on the right of the picture, and mirrored to make a left one.

export const ARMS = {
  resting: { root: { x: 29, y: 148 }, joint: { x: 48, y: 190 }, tip: { x: 55, y: 231 } },
  waving: { root: { x: 29, y: 148 }, joint: { x: 61, y: 187 }, tip: { x: 81, y: 148 } },
  holding: { root: { x: 29, y: 148 }, joint: { x: 52, y: 198 }, tip: { x: 79, y: 171 } },
  laidFlat: { root: { x: 29, y: 148 }, joint: { x: 51, y: 182 }, tip: { x: 58, y: 224 } },
} as const satisfies Record<string, Limb>;

export const STANDING_LEG: Limb = {
  root: { x: 16, y: 226 },
  joint: { x: 17, y: 299 },
  tip: { x: 13, y: 367 },
};
export const EASED_LEG: Limb = {
  root: { x: 14, y: 227 },
  joint: { x: 28, y: 298 },
  tip: { x: 33, y: 367 },
};

export function mirrored(shapes: readonly Shape[]): Shape[] {
  return transformed('scale(-1 1)', shapes);
}

export function bothSides(shapes: readonly Shape[]): Shape[] {
  return [...mirrored(shapes), ...shapes];
}

export function bothLegs(draw: (leg: Limb) => Shape[]): Shape[] {
  return [...draw(EASED_LEG), ...mirrored(draw(STANDING_LEG))];
}

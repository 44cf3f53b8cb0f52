import type { Sensitivity } from '@/features/settings/domain/settings';
import { roundDegrees } from '@/lib/temperature';

/** 1 is the warmest outfit (padded coat) and 8 the lightest (sleeveless). */
export const OUTFIT_LEVELS = [1, 2, 3, 4, 5, 6, 7, 8] as const;

export type OutfitLevel = (typeof OUTFIT_LEVELS)[number];

export const PADDED_COAT = 1;
export const LIGHT_JACKET = 4;
export const CARDIGAN = 5;
export const T_SHIRT = 7;

export const SENSITIVITY_OFFSET_C: Record<Sensitivity, number> = { cold: -3, normal: 0, hot: 3 };

const LOWEST_C = { 1: -Infinity, 2: 5, 3: 9, 4: 12, 5: 17, 6: 20, 7: 23, 8: 28 };

export function outfitLevelFor(feelsLikeC: number, sensitivity: Sensitivity): OutfitLevel {
  const effective = roundDegrees(feelsLikeC + SENSITIVITY_OFFSET_C[sensitivity]);
  return OUTFIT_LEVELS.findLast((level) => effective >= LOWEST_C[level]) ?? PADDED_COAT;
}

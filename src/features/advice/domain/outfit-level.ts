/** 1 is the warmest outfit (padded coat) and 8 the lightest (sleeveless). */
export const OUTFIT_LEVELS = [1, 2, 3, 4, 5, 6, 7, 8] as const;

export type OutfitLevel = (typeof OUTFIT_LEVELS)[number];

import { TOWNS } from '@/features/forecast/data/korea/kma/towns';
import { calculateDistanceKm } from '@/features/places/domain/distance';
import type { Position } from '@/features/places/domain/place';

/** A town's area follows from the first four characters of its code, except for these. */
const AREA_BY_PREFIX: Record<string, string> = {
  '11A': '11B00000', // Baengnyeong belongs to Incheon.
  '11B': '11B00000', // Seoul, Incheon and Gyeonggi are one area.
  '11E': '11H10000', // Ulleung and Dokdo belong to North Gyeongsang.
};

/** The mid range gives temperatures by town, and sky and rain by wider area. */
export function regionsOf(position: Position): Readonly<{ town: string; area: string }> {
  const { code } = TOWNS.reduce((nearest, town) =>
    calculateDistanceKm(position, town) < calculateDistanceKm(position, nearest) ? town : nearest,
  );
  return { town: code, area: AREA_BY_PREFIX[code.slice(0, 3)] ?? `11${code.slice(2, 4)}0000` };
}

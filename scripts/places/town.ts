import { calculateDistanceKm } from '@/features/places/domain/distance';
import type { Position } from '@/features/places/domain/place';

/** A place of the list, before it is packed. */
export type Town = Readonly<{
  name: string;
  /** Local, former and foreign names, in any script but Hangul. */
  otherNames: readonly string[];
  /** The usual one first. */
  hangulNames: readonly string[];
  /** Names that are not the town's but lead to it: its nickname, island or neighbourhoods. */
  everydayNames: readonly string[];
  country: string;
  /** As shown; empty where the country has no regions. */
  region: string;
  /** Everything that may be typed for the region. */
  regionNames: readonly string[];
  county?: string;
  lat: number;
  lon: number;
  timeZone: string;
  population: number;
  /** Weight points for being widely known, which a head count misses in a resort. */
  renown: number;
  role: 'capital' | 'regionSeat' | 'town' | 'section';
}>;

export const SAME_WEATHER_KM = 8;

export function nearest<Spot extends Position>(
  to: Position,
  spots: readonly Spot[] = [],
  withinKm = Infinity,
): Spot | undefined {
  let best: Spot | undefined;
  let bestKm = withinKm;
  for (const spot of spots) {
    const km = calculateDistanceKm(to, spot);
    if (km < bestKm) [best, bestKm] = [spot, km];
  }
  return best;
}

export function largestFirst(towns: readonly Town[]): Town[] {
  return towns.toSorted((a, b) => b.population - a.population);
}

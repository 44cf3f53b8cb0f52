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

const KM_PER_DEGREE = 111.2;

/** Treats the earth as flat, which is close enough between neighbours. */
export function kmBetween(a: Position, b: Position): number {
  const eastward = (a.lon - b.lon) * Math.cos((a.lat / 180) * Math.PI);
  return KM_PER_DEGREE * Math.sqrt(eastward ** 2 + (a.lat - b.lat) ** 2);
}

export function nearest<Spot extends Position>(
  to: Position,
  spots: readonly Spot[] = [],
  withinKm = Infinity,
): Spot | undefined {
  let best: Spot | undefined;
  let bestKm = withinKm;
  for (const spot of spots) {
    const km = kmBetween(to, spot);
    if (km < bestKm) [best, bestKm] = [spot, km];
  }
  return best;
}

export function largestFirst(towns: readonly Town[]): Town[] {
  return towns.toSorted((a, b) => b.population - a.population);
}

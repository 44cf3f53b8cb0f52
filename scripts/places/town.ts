import type { Position } from '@/features/places/domain/place';

/** A place of the list, before it is packed. */
export type Town = Readonly<{
  name: string;
  /** GeoNames' other names: any language, untagged, and of any quality. */
  otherNames: readonly string[];
  /** Korean places only. The first is the one shown. */
  hangulNames?: readonly string[];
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
  role: 'capital' | 'regionSeat' | 'town' | 'section';
}>;

const KM_PER_DEGREE = 111.2;

/** Treats the earth as flat, which is close enough between neighbours. */
export function kmBetween(a: Position, b: Position): number {
  const eastward = (a.lon - b.lon) * Math.cos((a.lat / 180) * Math.PI);
  return KM_PER_DEGREE * Math.sqrt(eastward ** 2 + (a.lat - b.lat) ** 2);
}

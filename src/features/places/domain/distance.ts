import type { Position } from '@/features/places/domain/place';

const KM_PER_DEGREE = 111.2;

/** Equirectangular approximation: accurate only when `from` and `to` are in the same region. */
export function calculateDistanceKm(from: Position, to: Position): number {
  const latitudeDelta = from.lat - to.lat;
  const scaledLongitudeDelta = (from.lon - to.lon) * Math.cos((from.lat / 180) * Math.PI);
  return KM_PER_DEGREE * Math.sqrt(scaledLongitudeDelta ** 2 + latitudeDelta ** 2);
}

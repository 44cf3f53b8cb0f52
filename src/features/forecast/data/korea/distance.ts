import type { Position } from '@/features/places/domain/place';

const KM_PER_DEGREE = 111.2;

/** Takes the ground as flat, which is close enough within one small country. */
export function kmBetween(a: Position, b: Position): number {
  const east = (a.lon - b.lon) * Math.cos((a.lat * Math.PI) / 180);
  return KM_PER_DEGREE * Math.hypot(a.lat - b.lat, east);
}

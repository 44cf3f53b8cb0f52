import type { Measurement, Station } from '@/features/forecast/data/korea/airkorea/air-reply';
import { isAirFresh } from '@/features/forecast/domain/air-grade';
import type { AirReading } from '@/features/forecast/domain/forecast';
import { calculateDistanceKm } from '@/features/places/domain/distance';
import type { Position } from '@/features/places/domain/place';
import type { Instant } from '@/lib/time';

const STATIONS_PER_PLACE = 3;
/** Roadside and harbour stations measure their own exhaust, so they count as further away. */
const EXHAUST_NETWORKS = ['도로변대기', '항만'];
const EXHAUST_HANDICAP_KM = 5;
/** How far beyond the nearest a spare station may be. The mainland cannot speak for an island. */
const SPARE_WITHIN_KM = 30;

/** The names of the stations to ask, best first. */
export function stationsFor(position: Position, stations: readonly Station[]): string[] {
  const ranked = stations
    .map((station) => {
      const handicap = EXHAUST_NETWORKS.includes(station.network) ? EXHAUST_HANDICAP_KM : 0;
      return { name: station.name, km: calculateDistanceKm(position, station) + handicap };
    })
    .sort((a, b) => a.km - b.km)
    .slice(0, STATIONS_PER_PLACE);
  const limit = (ranked[0]?.km ?? 0) + SPARE_WITHIN_KM;
  return ranked.filter(({ km }) => km <= limit).map(({ name }) => name);
}

/** A station's newest measurement that has a value, unless that is stale. */
export function freshReading(
  station: string,
  measurements: readonly Measurement[],
  now: Instant,
): AirReading | undefined {
  return measurements
    .map((measurement) => ({ station, ...measurement }))
    .sort((a, b) => b.time - a.time)
    .find((reading) => (reading.pm10 ?? reading.pm25) !== null && isAirFresh(reading, now));
}

import type { AirReading } from '@/features/forecast/domain/forecast';
import { HOUR, type Instant } from '@/lib/time';

export type AirGrade = 'good' | 'moderate' | 'bad' | 'veryBad';

/** Korea's bands in µg/m³, worst first. */
const BANDS = [
  { grade: 'veryBad', pm10Above: 150, pm25Above: 75 },
  { grade: 'bad', pm10Above: 80, pm25Above: 35 },
  { grade: 'moderate', pm10Above: 30, pm25Above: 15 },
] as const;

/** A reading can be over an hour old when it is fetched, and is then cached for another. */
const FRESH_FOR = 3 * HOUR;

/** The worse of the PM10 and PM2.5 grades. */
export function airGradeOf({ pm10, pm25 }: AirReading): AirGrade {
  const band = BANDS.find(
    ({ pm10Above, pm25Above }) => (pm10 ?? 0) > pm10Above || (pm25 ?? 0) > pm25Above,
  );
  return band?.grade ?? 'good';
}

export function isAirFresh({ time }: AirReading, now: Instant): boolean {
  return time <= now && now - time <= FRESH_FOR;
}

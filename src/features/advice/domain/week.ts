import { outfitLevelFor, type OutfitLevel } from '@/features/advice/domain/outfit-level';
import type { Situation } from '@/features/advice/domain/situation';
import { dayWeather, type DayWeather } from '@/features/forecast/domain/day-weather';
import { readingAt, stepsOverlapping } from '@/features/forecast/domain/timeline';
import { addDays, dateAt, instantAt, type Instant } from '@/lib/time';

export type DaySummary = DayWeather & Readonly<{ outfitLevel: OutfitLevel }>;

/** Seven local days from today, less any that the forecast does not reach. */
export function weekAhead(situation: Situation, now: Instant): DaySummary[] {
  const { forecast, zone } = situation;
  const today = dateAt(now, zone);
  return Array.from({ length: 7 }, (_, days) => dayWeather(forecast, addDays(today, days), zone))
    .filter((day) => day !== undefined)
    .map((day) => ({ ...day, outfitLevel: levelOf(day, situation) }));
}

/** At the usual out start, else at the first reading after it, else for the day's low. */
function levelOf(day: DayWeather, { forecast, settings, zone }: Situation): OutfitLevel {
  const start = instantAt(day.date, zone, settings.defaultOutStart);
  const reading =
    readingAt(forecast.hours, start) ??
    stepsOverlapping(forecast.hours, { start, end: instantAt(day.date, zone, 24) })[0];
  return outfitLevelFor(reading?.feelsLikeC ?? day.minC, settings.sensitivity);
}

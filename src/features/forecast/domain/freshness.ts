import type { Forecast } from '@/features/forecast/domain/forecast';
import type { ForecastUpdate } from '@/features/forecast/domain/forecast-provider';
import { presentReading, stepsOverlapping } from '@/features/forecast/domain/timeline';
import { DAY, HOUR, type Instant } from '@/lib/time';

const CACHE_MS = HOUR;
const UNATTENDED_MS = 12 * HOUR;

/** A check that lies in the future means that the clock was set back, so it proves nothing. */
export function isCacheFresh(forecast: Forecast | undefined, now: Instant): boolean {
  return forecast !== undefined && now >= forecast.fetchedAt && now < forecast.fetchedAt + CACHE_MS;
}

/** A reply about some other week is no successful check, however well it is formed. */
export function isCurrent(update: ForecastUpdate, merged: Forecast, now: Instant): boolean {
  const comingDay = { start: now, end: now + DAY };
  const isAstray =
    update.hours.length > 0 && stepsOverlapping(update.hours, comingDay).length === 0;
  return !isAstray && presentReading(merged.hours, now) !== undefined;
}

/** Alerts and widgets speak with nobody there to refresh them, so they stop giving advice here. */
export function trustedUntil(forecast: Forecast): Instant {
  return forecast.fetchedAt + UNATTENDED_MS;
}

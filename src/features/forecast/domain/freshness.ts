import type { Forecast } from '@/features/forecast/domain/forecast';
import type { FailureKind, ForecastUpdate } from '@/features/forecast/domain/forecast-provider';
import { presentReading, stepsOverlapping } from '@/features/forecast/domain/timeline';
import { DAY, HOUR, MINUTE, type Instant } from '@/lib/time';

const CACHE_MS = HOUR;
const UNATTENDED_MS = 12 * HOUR;

export type Setback = Readonly<{
  kind: FailureKind;
  at: Instant;
  /** Failures in a row. */
  count: number;
  retryAt?: Instant;
}>;

/** The first wait doubles with each failure up to the longest. A person's own retry waits less. */
const WAITS: Record<FailureKind, { first: number; longest: number; manual: number }> = {
  unreachable: { first: MINUTE, longest: 15 * MINUTE, manual: 0 },
  unavailable: { first: 5 * MINUTE, longest: HOUR, manual: 0 },
  unreadable: { first: 5 * MINUTE, longest: HOUR, manual: 0 },
  throttled: { first: 15 * MINUTE, longest: 4 * HOUR, manual: MINUTE },
  refused: { first: DAY, longest: DAY, manual: MINUTE },
};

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

export function mayTryAgain(
  setback: Setback | undefined,
  now: Instant,
  isManual: boolean,
): boolean {
  if (!setback || now < setback.at) return true;
  const { first, longest, manual } = WAITS[setback.kind];
  const wait = isManual ? manual : Math.min(first * 2 ** (setback.count - 1), longest);
  return now >= Math.max(setback.at + wait, setback.retryAt ?? 0);
}

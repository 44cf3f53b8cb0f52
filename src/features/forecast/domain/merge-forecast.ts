import type {
  DayOutlook,
  Forecast,
  ForecastSource,
  HourlyPoint,
} from '@/features/forecast/domain/forecast';
import type { ForecastUpdate } from '@/features/forecast/domain/forecast-provider';
import { endOf, stepsOverlapping, type Timeline } from '@/features/forecast/domain/timeline';
import { DAY, HOUR, type Instant } from '@/lib/time';

const HISTORY_MS = 48 * HOUR;
/** No provider sees further than this. */
const HORIZON_MS = 16 * DAY;

/**
 * Providers start at the present hour, so replacing the forecast would lose the head-out hour and
 * shrink the day's high. Held hours stay unless the update speaks of them.
 */
export function mergeForecast(
  held: Forecast | undefined,
  update: ForecastUpdate,
  source: ForecastSource,
  now: Instant,
): Forecast {
  return {
    source,
    fetchedAt: now,
    hours: mergeHours(held?.hours ?? [], update.hours).filter(
      (point) => endOf(point) > now - HISTORY_MS && point.time < now + HORIZON_MS,
    ),
    days: mergeDays(held?.days ?? [], update.days).filter(
      ({ date }) => Date.parse(date) + DAY > now - HISTORY_MS,
    ),
    air: update.air ?? held?.air,
    receipt: update.receipt,
  };
}

function mergeHours(held: Timeline, fresh: Timeline): HourlyPoint[] {
  const reach = fresh.at(-1)?.time ?? -Infinity;
  const kept = held.filter(
    (point) =>
      // A step of several hours was forecast days ago, and would make poor history.
      (point.spanHours === 1 || point.time > reach) &&
      stepsOverlapping(fresh, { start: point.time, end: endOf(point) }).length === 0,
  );
  return [...kept, ...fresh].sort((a, b) => a.time - b.time);
}

function mergeDays(held: readonly DayOutlook[], fresh: readonly DayOutlook[]): DayOutlook[] {
  const byDate = new Map<string, DayOutlook>();
  for (const day of [...held, ...fresh]) byDate.set(day.date, { ...byDate.get(day.date), ...day });
  return [...byDate.values()];
}

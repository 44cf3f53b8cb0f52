import type { DayOutlook, Forecast, HourlyPoint } from '@/features/forecast/domain/forecast';
import type { Instant, LocalDate } from '@/lib/time';

export type Layer = Pick<Forecast, 'hours' | 'days'>;

/** Joins issues, oldest first. A later one replaces whole hours, and single fields of a day. */
export function overlay(...layers: (Partial<Layer> | undefined)[]): Layer {
  const hours = new Map<Instant, HourlyPoint>();
  const days = new Map<LocalDate, DayOutlook>();
  for (const layer of layers) {
    layer?.hours?.forEach((hour) => hours.set(hour.time, hour));
    layer?.days?.forEach((day) => days.set(day.date, { ...days.get(day.date), ...day }));
  }
  return { hours: [...hours.values()].sort((a, b) => a.time - b.time), days: [...days.values()] };
}

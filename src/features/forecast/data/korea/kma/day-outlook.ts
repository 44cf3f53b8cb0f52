import type { DayOutlook } from '@/features/forecast/domain/forecast';
import type { LocalDate } from '@/lib/time';

type Fields = { [Name in Exclude<keyof DayOutlook, 'date'>]?: DayOutlook[Name] | null };

/** Unknown fields are left out, so that they do not erase what an earlier issue said. */
export function toDayOutlook(date: LocalDate, fields: Fields): DayOutlook {
  const known = Object.entries(fields).filter(([, value]) => value != null);
  return { date, ...Object.fromEntries(known) };
}

/** A day's chance of rain, from those of its parts. */
export function highestChance(percents: readonly (number | null)[]): number | null {
  const known = percents
    .filter((value) => value !== null)
    .filter((value) => value >= 0 && value <= 100);
  return known.length > 0 ? Math.max(...known) : null;
}

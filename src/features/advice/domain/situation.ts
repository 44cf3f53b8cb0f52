import { z } from 'zod';

import type { Forecast } from '@/features/forecast/domain/forecast';
import type { Span } from '@/features/forecast/domain/timeline';
import type { Place } from '@/features/places/domain/place';
import { isValidOutHours, type OutHours } from '@/features/settings/domain/out-hours';
import { usualOutHours, type Settings } from '@/features/settings/domain/settings';
import { addDays, dateAt, instantAt, type Instant, type LocalDate } from '@/lib/time';

/** Out hours for one date at one place. */
export const overrideSchema = z
  .object({ placeId: z.string(), date: z.iso.date(), start: z.int(), end: z.int() })
  .refine(isValidOutHours);

export type OutHoursOverride = Readonly<z.infer<typeof overrideSchema>>;

/** All that the advice for one place depends on, apart from the time. */
export type Situation = Readonly<{
  zone: string;
  forecast: Forecast;
  settings: Settings;
  override?: OutHoursOverride;
}>;

/** The place that alerts and widgets speak of. */
export type Followed = Readonly<{ place: Place; situation?: Situation; isOneOfSeveral: boolean }>;

export type Day = 'today' | 'tomorrow';

export function dateOf(day: Day, now: Instant, zone: string): LocalDate {
  const today = dateAt(now, zone);
  return day === 'today' ? today : addDays(today, 1);
}

export function outHoursOn({ settings, override }: Situation, date: LocalDate): OutHours {
  return override?.date === date
    ? { start: override.start, end: override.end }
    : usualOutHours(settings);
}

export function outSpanOn(situation: Situation, date: LocalDate): Span {
  const { start, end } = outHoursOn(situation, date);
  const { zone } = situation;
  return { start: instantAt(date, zone, start), end: instantAt(date, zone, end) };
}

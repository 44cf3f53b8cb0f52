import { wholeDegrees, type Unit } from '@/lib/temperature';
import { dateAt, wallMinutesAt, type Instant, type LocalDate } from '@/lib/time';
import { copy } from '@/localization/copy';

export function formatDegrees(celsius: number, unit: Unit): string {
  return `${wholeDegrees(celsius, unit)}°`;
}

/** Tenths matter in a drizzle, not in a downpour. */
export function formatRainAmount(mm: number): string {
  return String(mm < 10 ? Math.round(mm * 10) / 10 : Math.round(mm));
}

export function twoDigits(value: number): string {
  return String(value).padStart(2, '0');
}

/** "3 PM" or "2:30 PM". Hour 24 is the midnight that ends the day. */
export function formatHour(hour: number, minute = 0): string {
  if (hour === 24) return copy.calendar.midnight;
  const minutes = minute === 0 ? '' : `:${twoDigits(minute)}`;
  return `${hour % 12 || 12}${minutes} ${hour < 12 ? copy.calendar.am : copy.calendar.pm}`;
}

export function formatHourSpan({ start, end }: Readonly<{ start: number; end: number }>): string {
  return `${formatHour(start)}–${formatHour(end)}`;
}

export function formatTime(time: Instant, zone: string): string {
  const minutes = wallMinutesAt(time, zone);
  return formatHour(Math.floor(minutes / 60), minutes % 60);
}

/** The time at a place, or nothing when the phone's clock shows the same. */
export function formatLocalTime(now: Instant, zone: string, phoneZone: string): string | undefined {
  const time = formatTime(now, zone);
  const date = dateAt(now, zone);
  if (date !== dateAt(now, phoneZone)) return copy.localTime(`${formatWeekday(date)} ${time}`);
  return time === formatTime(now, phoneZone) ? undefined : copy.localTime(time);
}

export function formatWeekday(date: LocalDate): string {
  return copy.calendar.weekdays[new Date(date).getUTCDay()] ?? date;
}

/** "Updated 07:10" by the phone's clock, with the date when that is not today. */
export function formatUpdated(fetchedAt: Instant, now: Instant, phoneZone: string): string {
  const minutes = wallMinutesAt(fetchedAt, phoneZone);
  const clock = `${twoDigits(Math.floor(minutes / 60))}:${twoDigits(minutes % 60)}`;
  const date = dateAt(fetchedAt, phoneZone);
  if (date === dateAt(now, phoneZone)) return copy.updated(clock);
  const day = new Date(date);
  return copy.updated(`${day.getUTCDate()} ${copy.calendar.months[day.getUTCMonth()]}, ${clock}`);
}

type Part = string | false | undefined;

/** Joins the parts that are present with a middle dot. */
export function dotted(...parts: Part[]): string {
  return parts.filter(Boolean).join(' · ');
}

/** Joins the parts that are present as sentences, for a screen reader. */
export function spoken(...parts: Part[]): string {
  return `${parts.filter(Boolean).join('. ')}.`;
}

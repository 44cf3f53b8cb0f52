import { dateOf, outSpanOn, type Day, type Situation } from '@/features/advice/domain/situation';
import type { HourlyPoint } from '@/features/forecast/domain/forecast';
import { overlapOf, stepsOverlapping } from '@/features/forecast/domain/timeline';
import { DAY, HOUR, instantAt, type Instant } from '@/lib/time';
import { copy } from '@/localization/copy';
import { formatDegrees, formatRainAmount, formatTime } from '@/localization/format';

export type HourColumn = Readonly<{
  point: HourlyPoint;
  time: string;
  temperature: string;
  feelsLike: string;
  /** Millimetres, without the unit. Null is unknown. */
  rain: string | null;
  isOut: boolean;
}>;

/** The next 24 hours, or all of tomorrow. A step of several hours is never shown as one. */
export function hourColumns(situation: Situation, day: Day, now: Instant): HourColumn[] {
  const { forecast, settings, zone } = situation;
  const tomorrow = dateOf('tomorrow', now, zone);
  const outSpans = [dateOf('today', now, zone), tomorrow].map((date) => outSpanOn(situation, date));
  const shown =
    day === 'today'
      ? { start: now, end: now + DAY - HOUR }
      : { start: instantAt(tomorrow, zone, 0), end: instantAt(tomorrow, zone, 24) };
  return stepsOverlapping(forecast.hours, shown)
    .filter((point) => point.spanHours === 1)
    .map((point) => ({
      point,
      time: day === 'today' && point.time <= now ? copy.calendar.now : formatTime(point.time, zone),
      temperature: formatDegrees(point.tempC, settings.unit),
      feelsLike: formatDegrees(point.feelsLikeC, settings.unit),
      rain: point.precipMm === null ? null : formatRainAmount(point.precipMm),
      isOut: outSpans.some((span) => overlapOf(point, span) > 0),
    }));
}

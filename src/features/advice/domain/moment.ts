import { outfitLevelFor, type OutfitLevel } from '@/features/advice/domain/outfit-level';
import type { Situation } from '@/features/advice/domain/situation';
import type { HourlyPoint } from '@/features/forecast/domain/forecast';
import { presentReading, readingAt, type Span } from '@/features/forecast/domain/timeline';
import { HOUR, type Instant } from '@/lib/time';

/** A time, the weather then, and the outfit for it. */
export type Moment = Readonly<{ time: Instant; reading: HourlyPoint; level: OutfitLevel }>;

function toMoment({ settings }: Situation, time: Instant, reading: HourlyPoint): Moment {
  return { time, reading, level: outfitLevelFor(reading.feelsLikeC, settings.sensitivity) };
}

export function presentMoment(situation: Situation, now: Instant): Moment | undefined {
  const reading = presentReading(situation.forecast.hours, now);
  return reading && toMoment(situation, now, reading);
}

/** The held moments from the start of a span to its end, both included. */
export function momentsThrough(situation: Situation, span: Span, everyHours = 1): Moment[] {
  const moments: Moment[] = [];
  for (let time = span.start; time <= span.end; time += everyHours * HOUR) {
    const reading = readingAt(situation.forecast.hours, time);
    if (reading) moments.push(toMoment(situation, time, reading));
  }
  return moments;
}

/** The earliest of the moments that feel coldest. */
export function coldestOf(moments: readonly Moment[]): Moment | undefined {
  const lowest = Math.min(...moments.map(({ reading }) => reading.feelsLikeC));
  return moments.find(({ reading }) => reading.feelsLikeC === lowest);
}

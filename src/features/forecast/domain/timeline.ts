import { isWetCondition } from '@/features/forecast/domain/condition';
import type { HourlyPoint } from '@/features/forecast/domain/forecast';
import { HOUR, type Instant } from '@/lib/time';

const WET_MM = 0.1;

/** Ascending steps that never overlap, though there may be gaps. */
export type Timeline = readonly HourlyPoint[];
/** From `start` up to, but not including, `end`. */
export type Span = Readonly<{ start: Instant; end: Instant }>;

export function endOf(point: HourlyPoint): Instant {
  return point.time + point.spanHours * HOUR;
}

function firstEndingAfter(hours: Timeline, time: Instant): number {
  let low = 0;
  let high = hours.length;
  while (low < high) {
    const middle = (low + high) >> 1;
    const point = hours[middle];
    if (point && endOf(point) <= time) low = middle + 1;
    else high = middle;
  }
  return low;
}

/** The reading that holds at a moment. Inside a step of several hours it is interpolated. */
export function readingAt(hours: Timeline, time: Instant): HourlyPoint | undefined {
  const index = firstEndingAfter(hours, time);
  const point = hours[index];
  if (!point || point.time > time) return undefined;
  const next = hours[index + 1];
  if (point.spanHours === 1 || next?.time !== endOf(point)) return point;
  const share = (time - point.time) / (next.time - point.time);
  return {
    ...point,
    tempC: point.tempC + (next.tempC - point.tempC) * share,
    feelsLikeC: point.feelsLikeC + (next.feelsLikeC - point.feelsLikeC) * share,
  };
}

/** The present weather. The next hour will do: the phone's clock may run behind the provider's. */
export function presentReading(hours: Timeline, now: Instant): HourlyPoint | undefined {
  return readingAt(hours, now) ?? readingAt(hours, now + HOUR);
}

export function stepsOverlapping(hours: Timeline, { start, end }: Span): HourlyPoint[] {
  return hours
    .slice(firstEndingAfter(hours, start), firstEndingAfter(hours, end) + 1)
    .filter((point) => point.time < end);
}

export function overlapOf(point: HourlyPoint, { start, end }: Span): number {
  return Math.min(endOf(point), end) - Math.max(point.time, start);
}

export function coversWhole(steps: Timeline, span: Span): boolean {
  return steps.reduce((sum, step) => sum + overlapOf(step, span), 0) >= span.end - span.start;
}

/** The amount decides. Only where it is unknown does the symbol. */
export function isWet(point: HourlyPoint): boolean {
  return point.precipMm === null ? isWetCondition(point.symbol) : point.precipMm >= WET_MM;
}

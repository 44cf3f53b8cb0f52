import { fallOf, type Fall } from '@/features/forecast/domain/condition';
import {
  coversWhole,
  endOf,
  isWet,
  stepsOverlapping,
  type Span,
  type Timeline,
} from '@/features/forecast/domain/timeline';
import type { Instant } from '@/lib/time';

/** Wind that turns an umbrella inside out. */
const HOOD_WIND_MS = 10;

export type WetSpell = Readonly<{
  kind: 'wet';
  fall: Fall;
  start: Instant;
  isNow: boolean;
  /** The wet hours that touch what is left of the out hours. */
  amount?: Readonly<{ hours: number; mm: number }>;
  isOnAndOff: boolean;
  isWindy: boolean;
}>;

export type Rain = WetSpell | Readonly<{ kind: 'dry' }> | Readonly<{ kind: 'unknown' }>;

/** What falls in the rest of the out hours. Rain that is over no longer counts. */
export function rainWhileOut(timeline: Timeline, out: Span, now: Instant): Rain {
  const ahead = { start: Math.max(out.start, now), end: out.end };
  const steps = stepsOverlapping(timeline, ahead);
  const wetSteps = steps.filter(isWet);
  const [first] = wetSteps;
  if (!first) {
    const known = steps.filter((step) => step.precipMm !== null);
    return coversWhole(known, ahead) ? { kind: 'dry' } : { kind: 'unknown' };
  }

  // A total for several hours says neither how long it rains nor how much of it falls while out.
  const isHourly = wetSteps.every((step) => step.spanHours === 1 && step.precipMm !== null);
  const mm = wetSteps.reduce((sum, step) => sum + (step.precipMm ?? 0), 0);
  const start = Math.max(first.time, ahead.start);
  return {
    kind: 'wet',
    fall: fallOf(first.symbol),
    start,
    isNow: start <= now,
    amount: isHourly ? { hours: wetSteps.length, mm } : undefined,
    isOnAndOff: wetSteps.some((step, index) => endOf(step) < (wetSteps[index + 1]?.time ?? 0)),
    isWindy: wetSteps.some((step) => (step.windMs ?? 0) >= HOOD_WIND_MS),
  };
}

import { getPosition } from 'suncalc';

import { highestChance, toDayOutlook } from '@/features/forecast/data/korea/kma/day-outlook';
import type { ShortRangeRow } from '@/features/forecast/data/korea/kma/short-range-reply';
import {
  numberOf,
  periodOf,
  type Period,
  type Step,
} from '@/features/forecast/data/korea/kma/step';
import { kstDate, kstInstant } from '@/features/forecast/data/korea/kst';
import type { DayOutlook, HourlyPoint } from '@/features/forecast/domain/forecast';
import { ForecastFailure } from '@/features/forecast/domain/forecast-provider';
import { plausibleTemp, toHourlyPoint } from '@/features/forecast/domain/hourly-point';
import type { Position } from '@/features/places/domain/place';
import { HOUR, type Instant, type LocalDate } from '@/lib/time';

export type ShortRange = Readonly<{
  hours: HourlyPoint[];
  days: DayOutlook[];
  /** The hour before the first point. This issue has its rain, but not its temperature. */
  leadIn: Period & Readonly<{ time: Instant }>;
}>;

type Steps = ReadonlyMap<Instant, Step>;

const CODED_SPAN_HOURS = 3;
const DAILY_LOW_HOUR = 6;
const DAILY_HIGH_HOUR = 15;

/**
 * KMA's rain and sky are taken to cover the time that ENDS at their stamp, where the app's start
 * at theirs. KMA's guide does not say, so this is unconfirmed. See docs/korea.md.
 */
function stepCovering(steps: Steps, start: Instant, spanHours: number): Step {
  return steps.get(start + spanHours * HOUR) ?? {};
}

/** Only the spacing tells where amounts and speeds end and the last day's codes begin. */
function endOfHourlySteps(steps: Steps): Instant {
  const last = Math.max(...[...steps.keys()].filter((time) => steps.has(time - HOUR)));
  // Rounded up, in case a step is missing just before the change.
  const span = CODED_SPAN_HOURS * HOUR;
  return Math.ceil(last / span) * span;
}

function pointAt(
  steps: Steps,
  time: Instant,
  hourlyUntil: Instant,
  { lat, lon }: Position,
): HourlyPoint | null {
  const step = steps.get(time);
  const spanHours = time < hourlyUntil ? 1 : CODED_SPAN_HOURS;
  const middle = new Date(time + (spanHours * HOUR) / 2);
  return toHourlyPoint({
    time,
    spanHours,
    tempC: numberOf(step?.TMP),
    humidity: numberOf(step?.REH),
    windMs: time <= hourlyUntil ? numberOf(step?.WSD) : null,
    ...periodOf(stepCovering(steps, time, spanHours), spanHours === CODED_SPAN_HOURS),
    isNight: getPosition(middle, lat, lon).altitude < 0,
  });
}

function dayOn(steps: Steps, date: LocalDate, hours: HourlyPoint[]): DayOutlook {
  const chances = hours
    .filter(({ time }) => kstDate(time) === date)
    .map(({ time, spanHours }) => numberOf(stepCovering(steps, time, spanHours).POP));
  return toDayOutlook(date, {
    minC: plausibleTemp(numberOf(steps.get(kstInstant(date, DAILY_LOW_HOUR))?.TMN)),
    maxC: plausibleTemp(numberOf(steps.get(kstInstant(date, DAILY_HIGH_HOUR))?.TMX)),
    rainChance: highestChance(chances),
  });
}

export function toShortRange(rows: readonly ShortRangeRow[], position: Position): ShortRange {
  const steps = new Map<Instant, Step>();
  for (const { time, category, value } of rows) {
    steps.set(time, { ...steps.get(time), [category]: value });
  }
  const times = [...steps.keys()].sort((a, b) => a - b);
  const hourlyUntil = endOfHourlySteps(steps);
  // The last step only closes the period before it. As a point it would stand for a whole day.
  const hours = times
    .slice(0, -1)
    .flatMap((time) => pointAt(steps, time, hourlyUntil, position) ?? []);
  if (!hours[0]) throw new ForecastFailure('unreadable');

  const dates = new Set(hours.map(({ time }) => kstDate(time)));
  const leadInTime = hours[0].time - HOUR;
  return {
    hours,
    days: [...dates].map((date) => dayOn(steps, date, hours)),
    leadIn: { time: leadInTime, ...periodOf(stepCovering(steps, leadInTime, 1), false) },
  };
}

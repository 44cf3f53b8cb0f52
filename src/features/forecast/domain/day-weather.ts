import type { Condition } from '@/features/forecast/domain/condition';
import type { Forecast } from '@/features/forecast/domain/forecast';
import {
  coversWhole,
  endOf,
  isWet,
  overlapOf,
  stepsOverlapping,
  type Span,
  type Timeline,
} from '@/features/forecast/domain/timeline';
import { HOUR, instantAt, type Instant, type LocalDate } from '@/lib/time';

/** Less than this in a whole day does not make it a rainy day. */
const RAINY_DAY_MM = 0.5;

export type DayWeather = Readonly<{
  date: LocalDate;
  minC: number;
  maxC: number;
  /** Without a reading from 12:00 to 15:00, `maxC` may miss the day's real high. */
  hasMidday: boolean;
  /** The place was added late in the day, so the figures are for what was left of it. */
  isRestOnly: boolean;
  /** Null when part of the day is unknown. */
  precipMm: number | null;
  rainChance?: number;
  symbol?: Condition;
}>;

/** One local day summed up, or nothing if too little of it is held. */
export function dayWeather(
  { hours, days }: Pick<Forecast, 'hours' | 'days'>,
  date: LocalDate,
  zone: string,
): DayWeather | undefined {
  // A new place's first day begins with its first reading.
  const start = Math.max(instantAt(date, zone, 0), hours[0]?.time ?? -Infinity);
  const day = { start, end: instantAt(date, zone, 24) };
  const noon = instantAt(date, zone, 12);
  const middayEnd = noon + 3 * HOUR;
  const steps = stepsOverlapping(hours, day);
  const readings = steps.filter((step) => step.time >= day.start);
  const outlook = days.find((entry) => entry.date === date);

  // The forecast's last few hours say nothing of the day that they start.
  const reachesAfternoon = readings.some((reading) => reading.time >= noon);
  const stated = [outlook?.minC, outlook?.maxC].filter((tempC) => tempC !== undefined);
  if (!reachesAfternoon && stated.length < 2) return undefined;

  const temps = [...stated, ...readings.map((reading) => reading.tempC)];
  const precipMm = rainTotal(steps, day);
  return {
    date,
    minC: Math.min(...temps),
    maxC: Math.max(...temps),
    hasMidday: readings.some(({ time }) => time >= noon && time <= middayEnd),
    isRestOnly: start > middayEnd,
    precipMm,
    rainChance: outlook?.rainChance,
    symbol: (reachesAfternoon && daySymbol(steps, precipMm, noon)) || outlook?.symbol,
  };
}

/** A step that crosses midnight is split between its days, so each hour counts once. */
function rainTotal(steps: Timeline, day: Span): number | null {
  const known = steps.filter((step) => step.precipMm !== null);
  if (known.length === 0 || !coversWhole(known, day)) return null;
  return known.reduce(
    (sum, step) => sum + ((step.precipMm ?? 0) * overlapOf(step, day)) / (step.spanHours * HOUR),
    0,
  );
}

/** The wettest step's symbol on a rainy day, otherwise the one at noon. */
function daySymbol(steps: Timeline, precipMm: number | null, noon: Instant): Condition | null {
  const wetSteps = precipMm === null || precipMm >= RAINY_DAY_MM ? steps.filter(isWet) : [];
  const [wettest] = wetSteps.sort((a, b) => (b.precipMm ?? 0) - (a.precipMm ?? 0));
  return (wettest ?? steps.find((step) => endOf(step) > noon))?.symbol ?? null;
}

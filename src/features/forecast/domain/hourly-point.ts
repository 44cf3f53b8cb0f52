import { feelsLike } from '@/features/forecast/domain/feels-like';
import type { HourlyPoint } from '@/features/forecast/domain/forecast';

type Measured = 'tempC' | 'humidity' | 'windMs' | 'precipMm';
type Step = Omit<HourlyPoint, Measured | 'feelsLikeC'> &
  Readonly<Record<Measured, number | null | undefined>>;

function within(value: number | null | undefined, min: number, max: number): number | null {
  return value != null && value >= min && value <= max ? value : null;
}

/** Null beyond anything measured on Earth. */
export function plausibleTemp(tempC: number | null | undefined): number | null {
  return within(tempC, -90, 60);
}

/** A provider's step with absurd values made unknown. Without a temperature there is no point. */
export function toHourlyPoint(step: Step): HourlyPoint | null {
  const tempC = plausibleTemp(step.tempC);
  if (tempC === null) return null;
  const humidity = within(step.humidity, 0, 100);
  const windMs = within(step.windMs, 0, 115);
  return {
    time: step.time,
    spanHours: step.spanHours,
    tempC,
    feelsLikeC: feelsLike(tempC, windMs, humidity),
    humidity,
    windMs,
    precipMm: within(step.precipMm, 0, 310 * step.spanHours),
    symbol: step.symbol,
    isNight: step.isNight,
  };
}

import { parseJson } from '@/features/forecast/data/http';
import { replySchema, type StepData } from '@/features/forecast/data/norway/reply';
import { conditionOf } from '@/features/forecast/data/norway/symbols';
import type { HourlyPoint } from '@/features/forecast/domain/forecast';
import { ForecastFailure } from '@/features/forecast/domain/forecast-provider';
import { toHourlyPoint } from '@/features/forecast/domain/hourly-point';
import { HOUR, type Instant } from '@/lib/time';

export function readNorwayReply(text: string): HourlyPoint[] {
  const steps = parseJson(text, replySchema)
    .properties.timeseries.filter((step) => step !== null)
    .map(({ time, data }) => ({ time: Date.parse(time), data }))
    .filter(({ time }) => time % HOUR === 0)
    .sort((a, b) => a.time - b.time)
    .filter((step, index, sorted) => step.time !== sorted[index - 1]?.time);
  const points = steps
    .map(({ time, data }, index) => toPoint(time, data, steps[index + 1]?.time ?? Infinity))
    .filter((point) => point !== null);
  if (points.length === 0) throw new ForecastFailure('unreadable');
  return points;
}

function toPoint(time: Instant, data: StepData, nextTime: Instant): HourlyPoint | null {
  // The two periods overlap, so the long one counts only where no other step falls inside it.
  const isCoarse = !data.next_1_hours && nextTime - time >= 6 * HOUR;
  const period = isCoarse ? data.next_6_hours : data.next_1_hours;
  const symbolCode = period?.summary?.symbol_code ?? '';
  const { details } = data.instant;
  return toHourlyPoint({
    time,
    spanHours: isCoarse ? 6 : 1,
    tempC: details.air_temperature,
    humidity: details.relative_humidity,
    windMs: details.wind_speed,
    precipMm: period?.details?.precipitation_amount,
    symbol: conditionOf(symbolCode),
    isNight: /_(night|polartwilight)$/.test(symbolCode),
  });
}

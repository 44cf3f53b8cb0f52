import type { Condition } from '@/features/forecast/domain/condition';

/** The values that share one time stamp, by KMA's category. */
export type Step = Readonly<Partial<Record<string, string | null>>>;

export type Period = Readonly<{ precipMm: number | null; symbol: Condition | null }>;

/** KMA marks a missing value with ±900 or beyond. */
const MISSING_FROM = 900;

const RAIN_MM_PER_HOUR = { light: 0.1, steady: 3, heavy: 15 };
const SNOW_CM_PER_HOUR = { steady: 0.5, heavy: 1 };
const RAIN_BY_CODE = [0, RAIN_MM_PER_HOUR.light, RAIN_MM_PER_HOUR.steady, RAIN_MM_PER_HOUR.heavy];
const SNOW_BY_CODE = [0, SNOW_CM_PER_HOUR.steady, SNOW_CM_PER_HOUR.heavy];

const SKIES: Record<string, Condition> = { 1: 'clear', 3: 'mostlyCloudy', 4: 'cloudy' };

export function numberOf(text: string | null | undefined): number | null {
  const value = text?.trim() ? Number(text) : NaN;
  return Math.abs(value) < MISSING_FROM ? value : null;
}

/** Rain in mm or snow in cm. A range gives its middle, and "or more" (이상) its lower end. */
function amountOf(text: string | null | undefined): number | null {
  if (text === undefined) return null;
  if (text === null || text === '-' || text.includes('없음')) return 0;
  const [, first, second, bound] =
    /^([\d.]+)(?:~([\d.]+))?(?:mm|cm)?(미만|이상)?$/.exec(text.replace(/\s/g, '')) ?? [];
  const from = bound === '미만' ? 0 : numberOf(first);
  const to = numberOf(second ?? first);
  return from === null || to === null ? null : (from + to) / 2;
}

/** The type of precipitation outranks the sky, which KMA may call clear while it rains. */
function symbolOf({ PTY, SKY }: Step, rainMm = 0, snowCm = 0): Condition | null {
  switch (numberOf(PTY)) {
    case 1:
      if (rainMm >= RAIN_MM_PER_HOUR.heavy) return 'heavyRain';
      return rainMm >= RAIN_MM_PER_HOUR.steady ? 'rain' : 'lightRain';
    case 2:
      return 'sleet';
    case 3:
      if (snowCm >= SNOW_CM_PER_HOUR.heavy) return 'heavySnow';
      return snowCm >= SNOW_CM_PER_HOUR.steady ? 'snow' : 'lightSnow';
    case 4:
      return 'rainShowers';
    default:
      return SKIES[Number(SKY)] ?? null;
  }
}

/** What falls in the time that a step covers. A coded step has strengths in place of amounts. */
export function periodOf(step: Step, isCoded: boolean): Period {
  const rain = amountOf(step.PCP);
  const snow = amountOf(step.SNO) ?? 0;
  // Snow with no rain figure must not pass for dry: a centimetre melts to about a millimetre.
  const water = !rain && snow > 0 ? snow : rain;
  if (!isCoded) return { precipMm: water, symbol: symbolOf(step, rain ?? 0, snow) };
  return {
    precipMm: water === 0 ? 0 : null,
    symbol: symbolOf(step, RAIN_BY_CODE[rain ?? 0], SNOW_BY_CODE[snow]),
  };
}

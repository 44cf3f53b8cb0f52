import type { Condition } from '@/features/forecast/domain/condition';

/** The first pattern that fits wins. Matching by part also accepts MET's "lightss…" spellings. */
const PATTERNS: readonly (readonly [RegExp, Condition])[] = [
  [/^clearsky/, 'clear'],
  [/^cloudy/, 'cloudy'],
  [/^partlycloudy/, 'partlyCloudy'],
  [/^fair/, 'fair'],
  [/^fog/, 'fog'],
  [/rain.*thunder/, 'rainThunder'],
  [/^heavyrain/, 'heavyRain'],
  [/rainshowers/, 'rainShowers'],
  [/^lightrain/, 'lightRain'],
  [/^rain/, 'rain'],
  [/sleet.*thunder/, 'sleetThunder'],
  [/sleetshowers/, 'sleetShowers'],
  [/sleet/, 'sleet'],
  [/snow.*thunder/, 'snowThunder'],
  [/^heavysnow/, 'heavySnow'],
  [/snowshowers/, 'snowShowers'],
  [/^lightsnow/, 'lightSnow'],
  [/^snow/, 'snow'],
];

export function conditionOf(symbolCode: string): Condition | null {
  return PATTERNS.find((entry) => entry[0].test(symbolCode))?.[1] ?? null;
}

export const CONDITIONS = [
  'clear',
  'fair',
  'partlyCloudy',
  'mostlyCloudy',
  'cloudy',
  'fog',
  'lightRain',
  'rainShowers',
  'rain',
  'heavyRain',
  'rainThunder',
  'sleetShowers',
  'sleet',
  'sleetThunder',
  'lightSnow',
  'snowShowers',
  'snow',
  'heavySnow',
  'snowThunder',
] as const;

export type Condition = (typeof CONDITIONS)[number];
export type Fall = 'rain' | 'sleet' | 'snow';

/** What falls in a wet hour. An amount under a dry or unknown symbol is taken for rain. */
export function fallOf(condition: Condition | null): Fall {
  const name = condition?.toLowerCase() ?? '';
  if (name.includes('snow')) return 'snow';
  return name.includes('sleet') ? 'sleet' : 'rain';
}

export function isWetCondition(condition: Condition | null): boolean {
  return /rain|sleet|snow/i.test(condition ?? '');
}

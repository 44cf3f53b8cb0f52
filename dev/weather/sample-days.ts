import { dateAt, DAY, wallMinutesAt, type Instant, type LocalDate } from '@/lib/time';

export type SampleHour = Readonly<{
  tempC: number;
  humidity: number;
  windMs: number;
  /** In the hour that starts then. */
  precipMm: number;
  sky: 'clear' | 'partly' | 'cloudy';
  isSnow: boolean;
  pm10: number;
  pm25: number;
}>;

type SampleDay = Readonly<{
  label: string;
  /** °C by hour of the day, joined with straight lines. */
  temps: Readonly<Record<number, number>>;
  /** Millimetres by hour of the day. */
  rain?: Readonly<Record<number, number>>;
  /** How much warmer yesterday was. Without it the app has no yesterday. */
  yesterday?: number;
}> &
  Partial<Pick<SampleHour, 'humidity' | 'windMs' | 'sky' | 'pm10' | 'pm25'>>;

const days = {
  rain: {
    label: 'Rain at 3 PM',
    temps: { 0: 8, 5: 7, 8: 10, 14: 13, 19: 10, 24: 8 },
    windMs: 2.8,
    rain: { 15: 0.5, 16: 1.4, 17: 0.6 },
    yesterday: 7,
  },
  steady: {
    label: 'Steady 14°',
    temps: { 0: 12, 6: 14, 20: 14, 24: 12 },
    sky: 'cloudy',
    yesterday: 0,
  },
  warming: {
    label: 'Warms up',
    temps: { 0: 10, 6: 8, 8: 8, 12: 11, 13: 20, 16: 21, 19: 17, 24: 10 },
    sky: 'clear',
    yesterday: -3,
  },
  cooling: {
    label: 'Turns colder',
    temps: { 0: 7, 7: 10, 13: 10, 19: 3, 24: 2 },
    sky: 'cloudy',
    yesterday: 4,
  },
  evening: {
    label: 'Cool evening',
    temps: { 0: 15, 5: 15, 8: 20, 14: 25, 19: 14, 24: 13 },
    pm10: 96,
    pm25: 48,
    yesterday: -2,
  },
  first: {
    label: 'No yesterday',
    temps: { 0: 14, 5: 13, 8: 17, 14: 21, 19: 18, 24: 14 },
  },
  snow: {
    label: 'Snow',
    temps: { 0: -7, 6: -8, 14: -3, 24: -7 },
    rain: { 11: 0.3, 12: 0.8, 13: 1.1, 14: 0.9, 15: 0.4 },
    windMs: 5,
    sky: 'cloudy',
    yesterday: 5,
  },
  heat: {
    label: 'Heat',
    temps: { 0: 27, 5: 26, 8: 30, 14: 33, 19: 31, 24: 27 },
    humidity: 58,
    sky: 'clear',
    yesterday: -2,
  },
} satisfies Record<string, SampleDay>;

export type SampleName = keyof typeof days;
export const sampleDays: Readonly<Record<SampleName, SampleDay>> = days;

/** The days after the sample day, repeating weekly. */
const laterDays: readonly (Pick<SampleDay, 'rain' | 'sky'> & { shift: number })[] = [
  { shift: 3, sky: 'clear' },
  { shift: 1, sky: 'partly' },
  { shift: -2, sky: 'cloudy', rain: { 9: 1.2, 10: 2.4, 11: 1.8, 12: 0.7 } },
  { shift: -5, sky: 'cloudy' },
  { shift: -1, sky: 'partly', rain: { 17: 0.4, 18: 0.9 } },
  { shift: 2, sky: 'clear' },
  { shift: 0, sky: 'partly' },
];

function tempAt(temps: SampleDay['temps'], hour: number): number {
  const known = Object.entries(temps).map(([at, tempC]) => ({ at: Number(at), tempC }));
  const before = known.findLast(({ at }) => at <= hour);
  const after = known.find(({ at }) => at > hour);
  if (!before || !after) throw new Error('A sample day needs temperatures for hours 0 and 24');
  return (
    before.tempC + ((after.tempC - before.tempC) * (hour - before.at)) / (after.at - before.at)
  );
}

/** The weather at a local hour, `dayOffset` days after the sample day. */
function sampleHour(name: SampleName, dayOffset: number, hour: number): SampleHour {
  const day = sampleDays[name];
  const { humidity = 60, windMs = 1, pm10 = 34, pm25 = 14 } = day;
  const later = dayOffset > 0 ? laterDays[(dayOffset - 1) % laterDays.length] : undefined;
  const shift = (dayOffset < 0 ? day.yesterday : later?.shift) ?? 0;
  const { rain, sky = 'partly' } = later ?? day;
  const tempC = Math.round((tempAt(day.temps, hour) + shift) * 10) / 10;
  const precipMm = rain?.[hour] ?? 0;
  return { tempC, humidity, windMs, precipMm, sky, isSnow: tempC < 0, pm10, pm25 };
}

/** The weather at any instant, with the sample day laid on this date in this zone. */
export function sampleWeather(
  name: SampleName,
  date: LocalDate,
  zone: string,
): (time: Instant) => SampleHour {
  return (time) => {
    const dayOffset = (Date.parse(dateAt(time, zone)) - Date.parse(date)) / DAY;
    return sampleHour(name, dayOffset, Math.floor(wallMinutesAt(time, zone) / 60));
  };
}

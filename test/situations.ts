import { toHourlyPoint } from '@/features/forecast/domain/hourly-point';
import { defaultSettings } from '@/features/settings/domain/settings';
import { HOUR, instantAt } from '@/lib/time';

export const DATE = '2027-01-07';
export const ZONE = 'Europe/Oslo';

/** An hour of the test day in Oslo. Below 0 is yesterday, and from 24 tomorrow. */
export const at = (hour, minute = 0) => instantAt(DATE, ZONE, hour, minute);

/** Calm, dry and 14 °C unless told otherwise. A number is a temperature. */
export function point(time, weather = {}) {
  const base = { tempC: 14, humidity: null, windMs: 0, precipMm: 0, symbol: 'cloudy' };
  const given = typeof weather === 'number' ? { tempC: weather } : weather;
  return toHourlyPoint({ time, spanHours: 1, isNight: false, ...base, ...given });
}

/** Hourly points of the test day, both ends included. An hour that gives null is missing. */
export function hoursOf(weatherAt, from = 0, to = 47) {
  return Array.from({ length: to - from + 1 }, (_, index) => from + index)
    .filter((hour) => weatherAt(hour) !== null)
    .map((hour) => point(at(0) + hour * HOUR, weatherAt(hour)));
}

export function situationOf(hours, { zone = ZONE, override, forecast, ...settings } = {}) {
  return {
    zone,
    override,
    settings: { ...defaultSettings, ...settings },
    forecast: { source: 'norway', fetchedAt: at(6), hours, days: [], receipt: null, ...forecast },
  };
}

const match = (name, country, lat, lon, timeZone) => ({
  name,
  title: { text: name },
  country,
  lat,
  lon,
  timeZone,
});

export const OSLO = match('Oslo', 'NO', 59.9127, 10.7461, ZONE);
export const SEOUL = match('Seoul', 'KR', 37.566, 126.9784, 'Asia/Seoul');
export const LIMA = match('Lima', 'PE', -12.0432, -77.0282, 'America/Lima');
export const PUNE = match('Pune', 'IN', 18.5196, 73.8554, 'Asia/Kolkata');

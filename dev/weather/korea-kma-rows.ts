import { kstDate, kstHour, kstInstant, kstStamp } from '@/features/forecast/data/korea/kst';
import { DAY, HOUR, MINUTE, type Instant } from '@/lib/time';

import type { SampleHour } from './sample-days';

type WeatherAt = (time: Instant) => SampleHour;

const SKY_CODES = { clear: 1, partly: 3, cloudy: 4 };
const SKY_WORDS = { clear: '맑음', partly: '구름많음', cloudy: '흐림' };
const DRY_CHANCES = { clear: 0, partly: 20, cloudy: 30 };

function range(first: number, last: number, stride = 1): number[] {
  return Array.from({ length: (last - first) / stride + 1 }, (_, index) => first + index * stride);
}

function fromStamp(stamp: string): Instant {
  return Date.parse(stamp.replace(/^(\d{4})(\d\d)(\d\d)(\d\d)(\d\d)$/, '$1-$2-$3T$4:$5:00+09:00'));
}

function midnightBefore(time: Instant): Instant {
  return kstInstant(kstDate(time), 0);
}

function hoursFrom(start: Instant, count: number, weatherAt: WeatherAt): SampleHour[] {
  return range(0, count - 1).map((index) => weatherAt(start + index * HOUR));
}

function wettest(hours: SampleHour[]): SampleHour {
  return hours.reduce((most, hour) => (hour.precipMm > most.precipMm ? hour : most));
}

function extremes(midnight: Instant, weatherAt: WeatherAt): { low: number; high: number } {
  const temps = hoursFrom(midnight, 24, weatherAt).map(({ tempC }) => Math.round(tempC));
  return { low: Math.min(...temps), high: Math.max(...temps) };
}

function chanceOf({ precipMm, sky }: SampleHour): number {
  return precipMm > 0 ? 70 : DRY_CHANCES[sky];
}

function rainText(mm: number): string {
  if (mm < 0.1) return '강수없음';
  if (mm < 1) return '1mm 미만';
  if (mm < 30) return `${mm.toFixed(1)}mm`;
  return mm < 50 ? '30.0~50.0mm' : '50.0mm 이상';
}

function snowText(cm: number): string {
  if (cm < 0.1) return '적설없음';
  if (cm < 0.5) return '0.5cm 미만';
  return cm < 5 ? `${cm.toFixed(1)}cm` : '5.0cm 이상';
}

function codeOf(value: number, limits: number[]): number {
  return limits.filter((limit) => value >= limit).length;
}

/** Readings at `time`, with the rain and sky of the hours that end there. */
function stepValues(time: Instant, spanHours: number, weatherAt: WeatherAt): object {
  const { tempC, humidity, windMs } = weatherAt(time);
  const period = wettest(hoursFrom(time - spanHours * HOUR, spanHours, weatherAt));
  const snowCm = period.isSnow ? period.precipMm : 0;
  const wetType = period.isSnow ? 3 : 1;
  const isCoded = spanHours > 1;
  return {
    TMP: Math.round(tempC),
    UUU: windMs.toFixed(1),
    VVV: 0,
    VEC: 270,
    WSD: isCoded ? codeOf(windMs, [0, 4, 9]) : Number(windMs.toFixed(1)),
    SKY: SKY_CODES[period.sky],
    PTY: period.precipMm > 0 ? wetType : 0,
    POP: chanceOf(period),
    WAV: -999,
    PCP: isCoded ? codeOf(period.precipMm, [0.1, 3, 15]) : rainText(period.precipMm),
    REH: Math.round(humidity),
    SNO: isCoded ? codeOf(snowCm, [0.1, 1]) : snowText(snowCm),
    ...(kstHour(time) === 6 && { TMN: extremes(midnightBefore(time), weatherAt).low.toFixed(1) }),
    ...(kstHour(time) === 15 && { TMX: extremes(midnightBefore(time), weatherAt).high.toFixed(1) }),
  };
}

export function shortRangeRows(
  query: URLSearchParams,
  now: Instant,
  weatherAt: WeatherAt,
): object[] {
  const base = { baseDate: query.get('base_date'), baseTime: query.get('base_time') };
  const cell = { nx: Number(query.get('nx')), ny: Number(query.get('ny')) };
  const issue = fromStamp(`${base.baseDate}${base.baseTime}`);
  const isOut = now >= issue + 10 * MINUTE && kstHour(issue) % 3 === 2;
  if (!isOut) return [];

  const hourlyUntil = midnightBefore(issue) + (kstHour(issue) < 17 ? 3 : 4) * DAY;
  const times = [
    ...range(issue + HOUR, hourlyUntil, HOUR),
    ...range(hourlyUntil + 3 * HOUR, hourlyUntil + DAY, 3 * HOUR),
  ];
  return times.flatMap((time, index) => {
    const { date: fcstDate, time: fcstTime } = kstStamp(time);
    const values = Object.entries(stepValues(time, time > hourlyUntil ? 3 : 1, weatherAt));
    // An issue's first step never carries the day's low or high.
    return values
      .filter(([category]) => index > 0 || !['TMN', 'TMX'].includes(category))
      .map(([category, value]) => ({
        ...base,
        category,
        fcstDate,
        fcstTime,
        fcstValue: String(value),
        ...cell,
      }));
  });
}

function midRangeRows(
  query: URLSearchParams,
  now: Instant,
  fieldsOf: (day: number, midnight: Instant) => [string, string | number][],
): object[] {
  const issue = fromStamp(query.get('tmFc') ?? '');
  const isOut = now >= issue && kstHour(issue) % 12 === 6;
  if (!isOut) return [];
  const fields = range(kstHour(issue) === 6 ? 4 : 5, 10).flatMap((day) =>
    fieldsOf(day, midnightBefore(issue) + day * DAY),
  );
  return [{ regId: query.get('regId'), ...Object.fromEntries(fields) }];
}

export function midTemperatureRows(
  query: URLSearchParams,
  now: Instant,
  weatherAt: WeatherAt,
): object[] {
  return midRangeRows(query, now, (day, midnight) => {
    const { low, high } = extremes(midnight, weatherAt);
    return [
      [`taMin${day}`, low],
      [`taMin${day}Low`, 1],
      [`taMin${day}High`, 1],
      [`taMax${day}`, high],
      [`taMax${day}Low`, 1],
      [`taMax${day}High`, 1],
    ];
  });
}

export function midSkyRows(query: URLSearchParams, now: Instant, weatherAt: WeatherAt): object[] {
  return midRangeRows(query, now, (day, midnight) => {
    const parts = day <= 7 ? ['Am', 'Pm'] : [''];
    const length = 24 / parts.length;
    return parts.flatMap((part, index): [string, string | number][] => {
      const period = wettest(hoursFrom(midnight + index * length * HOUR, length, weatherAt));
      const wetWords = period.isSnow ? '흐리고 눈' : '흐리고 비';
      return [
        [`rnSt${day}${part}`, chanceOf(period)],
        [`wf${day}${part}`, period.precipMm > 0 ? wetWords : SKY_WORDS[period.sky]],
      ];
    });
  });
}

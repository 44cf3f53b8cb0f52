import { advise, type Advice } from '@/features/advice/domain/advise';
import {
  outHoursOn,
  outSpanOn,
  type Day,
  type Situation,
} from '@/features/advice/domain/situation';
import { listOutfitsByTime, type Slot } from '@/features/advice/domain/slots';
import {
  wordAdvice,
  wordFeelsLike,
  type FeelsLikeWords,
  type WordedAdvice,
} from '@/features/advice/domain/wording';
import type { PhoneTime } from '@/features/device/domain/device';
import { airGradeOf, isAirFresh } from '@/features/forecast/domain/air-grade';
import type { Condition } from '@/features/forecast/domain/condition';
import { dayWeather } from '@/features/forecast/domain/day-weather';
import type { AirReading } from '@/features/forecast/domain/forecast';
import { isWet, presentReading } from '@/features/forecast/domain/timeline';
import { isSameOutHours, type OutHours } from '@/features/settings/domain/out-hours';
import { usualOutHours } from '@/features/settings/domain/settings';
import { copy } from '@/localization/copy';
import {
  dotted,
  formatDegrees,
  formatLocalTime,
  formatTime,
  formatUpdated,
  formatWeekday,
} from '@/localization/format';
import { hourColumns, type HourColumn } from '@/screens/home/content/hour-columns';
import { weekRows, type WeekRow } from '@/screens/home/content/week-rows';

export type HomeContent = Readonly<{
  day: Day;
  /** When the large temperature applies, if that is not the phone's present. */
  caption?: string;
  temperature: string;
  condition: Condition | null;
  isNight: boolean;
  range?: string;
  feelsLike: FeelsLikeWords;
  advice: WordedAdvice;
  /** Why Bring may be empty. Once the out hours are over, there is no Bring. */
  outlook: 'wet' | 'dry' | 'unknown' | 'over';
  /** Whether there is precipitation in the current hour, inside the out hours or not. */
  isWetNow: boolean;
  outHours: OutHours;
  isOverridden: boolean;
  air?: string;
  slots: readonly Slot[];
  hours: readonly HourColumn[];
  week: readonly WeekRow[];
  updated: string;
  credit: string;
}>;

/** All that Home shows for a day, or nothing if the forecast no longer covers it. */
export function buildHomeContent(
  situation: Situation,
  day: Day,
  time: PhoneTime,
): HomeContent | undefined {
  const { forecast, settings, zone } = situation;
  const { now, phoneZone } = time;
  const present = presentReading(forecast.hours, now);
  const advice = advise(situation, day, now);
  if (!present || !advice) return undefined;

  const isToday = day === 'today';
  const { date, main } = advice;
  const reading = isToday ? present : main.reading;
  const outHours = outHoursOn(situation, date);
  const { air } = forecast;
  return {
    day,
    caption: isToday
      ? formatLocalTime(now, zone, phoneZone)
      : copy.calendar.at(formatWeekday(date), formatTime(main.time, zone)),
    temperature: formatDegrees(reading.tempC, settings.unit),
    condition: reading.symbol,
    isNight: reading.isNight,
    range: rangeText(advice, situation),
    feelsLike: wordFeelsLike(reading, settings.unit),
    advice: wordAdvice(advice, situation),
    outlook: advice.rain?.kind ?? 'over',
    isWetNow: isWet(present),
    outHours,
    isOverridden: !isSameOutHours(outHours, usualOutHours(settings)),
    air: isToday && air && isAirFresh(air, now) ? airText(air) : undefined,
    slots: listOutfitsByTime(situation, now, {
      from: main.time,
      through: outSpanOn(situation, date).end,
    }),
    hours: hourColumns(situation, day, now),
    week: weekRows(situation, now),
    updated: formatUpdated(forecast.fetchedAt, now, phoneZone),
    credit: copy.credits[forecast.source],
  };
}

function rangeText({ date }: Advice, { forecast, settings, zone }: Situation): string | undefined {
  const weather = dayWeather(forecast, date, zone);
  if (!weather) return undefined;
  const { unit } = settings;
  const range = copy.home.range(
    formatDegrees(weather.maxC, unit),
    formatDegrees(weather.minC, unit),
  );
  return weather.isRestOnly ? copy.home.restOfDay(range) : range;
}

function airText(air: AirReading): string {
  const { quality, grades, pm10, pm25 } = copy.air;
  return dotted(
    quality(grades[airGradeOf(air)]),
    air.pm10 !== null && pm10(air.pm10),
    air.pm25 !== null && pm25(air.pm25),
  );
}

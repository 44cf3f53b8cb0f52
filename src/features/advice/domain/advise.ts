import {
  extraLayerFor,
  extremeOf,
  firstMuchWarmer,
  type ExtraLayer,
  type Extreme,
} from '@/features/advice/domain/layers';
import { momentsThrough, presentMoment, type Moment } from '@/features/advice/domain/moment';
import { rainWhileOut, type Rain } from '@/features/advice/domain/rain';
import { dateOf, outSpanOn, type Day, type Situation } from '@/features/advice/domain/situation';
import { airGradeOf, isAirFresh, type AirGrade } from '@/features/forecast/domain/air-grade';
import { dayWeather } from '@/features/forecast/domain/day-weather';
import { addDays, type Instant, type LocalDate } from '@/lib/time';

export type Advice = Readonly<{
  day: Day;
  date: LocalDate;
  /** What `main` is for: the out start, the first out hour held, or now once the hours are over. */
  basis: 'headOut' | 'firstHeld' | 'afterHours';
  main: Moment;
  /** The present, while out, when it calls for another outfit than `main`. */
  present?: Moment;
  outerwearOff?: Moment;
  extraLayer?: ExtraLayer;
  extreme?: Extreme;
  rain?: Rain;
  /** Set when the air calls for a mask. */
  badAir?: AirGrade;
  /** The day's high less the high of the day before. */
  changeC?: number;
}>;

/** The day's advice as it stands at `now`, or nothing if the forecast holds none of its hours. */
export function advise(situation: Situation, day: Day, now: Instant): Advice | undefined {
  const date = dateOf(day, now, situation.zone);
  const out = outSpanOn(situation, date);
  const changeC = changeFromDayBefore(situation, date);
  const present = now >= out.start ? presentMoment(situation, now) : undefined;
  if (now >= out.end) return present && { day, date, basis: 'afterHours', main: present, changeC };

  const moments = momentsThrough(situation, out);
  const [main] = moments;
  if (!main) return undefined;

  const ahead = moments.filter(({ time }) => time > now);
  const muchWarmer = firstMuchWarmer(main, moments, out.end);
  return {
    day,
    date,
    basis: main.time === out.start ? 'headOut' : 'firstHeld',
    main,
    present: present?.level === main.level ? undefined : present,
    outerwearOff: muchWarmer && muchWarmer.time > now ? muchWarmer : undefined,
    extraLayer: extraLayerFor(main, ahead, out.end),
    extreme: extremeOf(present ? [present, ...ahead] : ahead),
    rain: rainWhileOut(situation.forecast.hours, out, now),
    badAir: day === 'today' ? badAirAt(situation, now) : undefined,
    changeC,
  };
}

function changeFromDayBefore({ forecast, zone }: Situation, date: LocalDate): number | undefined {
  const day = dayWeather(forecast, date, zone);
  const dayBefore = dayWeather(forecast, addDays(date, -1), zone);
  return day?.hasMidday && dayBefore?.hasMidday ? day.maxC - dayBefore.maxC : undefined;
}

function badAirAt({ forecast: { air } }: Situation, now: Instant): AirGrade | undefined {
  const grade = air && isAirFresh(air, now) ? airGradeOf(air) : undefined;
  return grade === 'bad' || grade === 'veryBad' ? grade : undefined;
}

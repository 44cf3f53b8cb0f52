import { highestChance, toDayOutlook } from '@/features/forecast/data/korea/kma/day-outlook';
import {
  firstMidRangeDay,
  MID_RANGE_INTERVAL,
} from '@/features/forecast/data/korea/kma/issue-times';
import type { MidRangeDay } from '@/features/forecast/data/korea/kma/mid-range-reply';
import { kstDate } from '@/features/forecast/data/korea/kst';
import type { Condition } from '@/features/forecast/domain/condition';
import type { DayOutlook } from '@/features/forecast/domain/forecast';
import { ForecastFailure } from '@/features/forecast/domain/forecast-provider';
import { plausibleTemp } from '@/features/forecast/domain/hourly-point';
import { addDays, type Instant } from '@/lib/time';

export type MidRange = Readonly<{ issue: Instant; days: DayOutlook[] }>;

/** The first that matches either half of a day names it. KMA's spacing varies, hence keywords. */
const SKY_WORDS: readonly (readonly [RegExp, Condition])[] = [
  [/비.*눈|눈.*비/, 'sleet'],
  [/눈/, 'snow'],
  [/비/, 'rain'],
  [/소나기/, 'rainShowers'],
  [/흐/, 'cloudy'],
  [/많/, 'mostlyCloudy'],
  [/구름/, 'partlyCloudy'],
  [/맑/, 'clear'],
];

/** For a region that it does not know, KMA reports success with zeros and empty words. */
function isBlank({ low, high, parts }: MidRangeDay): boolean {
  return !low && !high && parts.every(({ sky }) => sky === '');
}

function outlookOf({ daysAhead, low, high, parts }: MidRangeDay, issue: Instant): DayOutlook {
  const worded = parts.filter(({ sky }) => sky !== '');
  return toDayOutlook(addDays(kstDate(issue), daysAhead), {
    minC: plausibleTemp(low),
    maxC: plausibleTemp(high),
    rainChance: highestChance(worded.map(({ rainChance }) => rainChance)),
    symbol: SKY_WORDS.find(([word]) => worded.some(({ sky }) => word.test(sky)))?.[1],
  });
}

export function toMidRange(replyDays: readonly MidRangeDay[], askedIssue: Instant): MidRange {
  const given = replyDays.filter((day) => !isBlank(day));
  if (!given[0]) throw new ForecastFailure('unavailable');
  // Asked too early, KMA silently sends the issue before. Only its later start gives away last
  // evening's, whose days count from yesterday.
  const isEarlier = given[0].daysAhead > firstMidRangeDay(askedIssue);
  const issue = isEarlier ? askedIssue - MID_RANGE_INTERVAL : askedIssue;
  return { issue, days: given.map((day) => outlookOf(day, issue)) };
}

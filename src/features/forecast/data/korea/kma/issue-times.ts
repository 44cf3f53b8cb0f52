import { kstDate, kstHour, kstInstant } from '@/features/forecast/data/korea/kst';
import { addDays, HOUR, MINUTE, type Instant, type LocalDate } from '@/lib/time';

export const SHORT_RANGE_INTERVAL = 3 * HOUR;
export const MID_RANGE_INTERVAL = 12 * HOUR;

function lastIssueBy(time: Instant, firstHour: number, interval: number): Instant {
  const first = kstInstant(kstDate(time), firstHour);
  return first + Math.floor((time - first) / interval) * interval;
}

/** Issued at 02:00 and every three hours after, and ready ten minutes later. */
export function shortRangeIssueAt(now: Instant): Instant {
  return lastIssueBy(now - 10 * MINUTE, 2, SHORT_RANGE_INTERVAL);
}

/** The 06:00 mid-range issue starts four days ahead, and the 18:00 one five. */
export function firstMidRangeDay(issue: Instant): number {
  return kstHour(issue) === 6 ? 4 : 5;
}

/**
 * The newest mid-range issue, or the one before if the newest would leave a day open after the
 * short range. KMA states no delay; half an hour is a guess on the safe side.
 */
export function midRangeIssueAt(now: Instant, shortRangeEnd: LocalDate): Instant {
  const issue = lastIssueBy(now - 30 * MINUTE, 6, MID_RANGE_INTERVAL);
  const dropsNeededDay = kstHour(issue) === 18 && shortRangeEnd < addDays(kstDate(issue), 4);
  return dropsNeededDay ? issue - MID_RANGE_INTERVAL : issue;
}

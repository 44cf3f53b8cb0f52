import {
  SHORT_RANGE_INTERVAL,
  shortRangeIssueAt,
} from '@/features/forecast/data/korea/kma/issue-times';
import type { ShortRange } from '@/features/forecast/data/korea/kma/short-range';
import { requestShortRange } from '@/features/forecast/data/korea/kma/short-range-request';
import { kstDate, kstInstant } from '@/features/forecast/data/korea/kst';
import type { LoadContext } from '@/features/forecast/data/korea/load-context';
import { overlay, type Layer } from '@/features/forecast/data/korea/overlay';
import { askIfDue, type Outcome } from '@/features/forecast/data/korea/rationing';
import type { Receipt } from '@/features/forecast/data/korea/receipt';
import type { HourlyPoint } from '@/features/forecast/domain/forecast';
import { ForecastFailure } from '@/features/forecast/domain/forecast-provider';
import { HOUR, type Instant } from '@/lib/time';

/** Without a forecast when the issue is the one already held. */
type Issue = Readonly<{ issue: Instant; forecast?: ShortRange }>;

/** An issue from further back in yesterday is too old to give today its first hours. */
const DAY_START_MAX_AGE = 12 * HOUR;

async function requireIssue({ gateway, position }: LoadContext, issue: Instant): Promise<Issue> {
  const forecast = await requestShortRange(gateway, position, issue);
  if (!forecast) throw new ForecastFailure('unavailable');
  return { issue, forecast };
}

/** The issue that is due or, if it is late, the one before. */
function askForNewest(context: LoadContext): Promise<Outcome<Issue>> {
  const { gateway, position, now, receipt } = context;
  const due = shortRangeIssueAt(now);
  const previous = due - SHORT_RANGE_INTERVAL;
  return askIfDue(receipt.shortRange, due, now, async () => {
    const forecast = await requestShortRange(gateway, position, due);
    if (forecast) return { issue: due, forecast };
    return receipt.shortRange.issue === previous
      ? { issue: previous }
      : requireIssue(context, previous);
  });
}

/** An issue starts an hour ahead, so only yesterday's hold all of today. The last is at 23:00. */
async function askForDayStart(context: LoadContext, newest: Instant): Promise<Outcome<Issue>> {
  const { now, receipt } = context;
  const midnight = kstInstant(kstDate(now), 0);
  const heldIssue = [newest, receipt.shortRange.issue, receipt.dayStart.issue].find(
    (issue) => issue < midnight && issue >= midnight - DAY_START_MAX_AGE,
  );
  if (heldIssue) return { mark: { issue: heldIssue } };
  const lastNight = midnight - HOUR;
  return askIfDue(receipt.dayStart, lastNight, now, () => requireIssue(context, lastNight));
}

/** Puts an issue's first rain on the hour that an earlier issue gave. */
function withLeadIn({ hours, days, leadIn }: ShortRange, earlier: readonly HourlyPoint[]): Layer {
  const point = earlier.find(({ time, spanHours }) => time === leadIn.time && spanHours === 1);
  const isKnown = point && leadIn.precipMm !== null;
  return { hours: isKnown ? [{ ...point, ...leadIn }, ...hours] : hours, days };
}

export async function loadShortRange(
  context: LoadContext,
): Promise<Layer & Readonly<{ receipt: Pick<Receipt, 'shortRange' | 'dayStart'> }>> {
  const { now, held, receipt } = context;
  const newest = await askForNewest(context);
  if (newest.failure) throw newest.failure;
  const dayStart = await askForDayStart(context, newest.mark.issue);

  // Where last night's issue comes only at a later try, it may fill gaps but replace nothing.
  const isHeldNewer = dayStart.answer && receipt.shortRange.issue > dayStart.answer.issue;
  const earlier = overlay(now, dayStart.answer?.forecast, isHeldNewer ? held : undefined);
  const latest = newest.answer?.forecast;
  const update = overlay(
    now,
    earlier,
    latest && withLeadIn(latest, overlay(now, held, earlier).hours),
  );
  return { ...update, receipt: { shortRange: newest.mark, dayStart: dayStart.mark } };
}

import type { Mark } from '@/features/forecast/data/korea/receipt';
import { ForecastFailure } from '@/features/forecast/domain/forecast-provider';
import { HOUR, MINUTE, type Instant } from '@/lib/time';

const RETRY_PAUSE = 10 * MINUTE;
/** A new key, or a new approval for one service, can take this long to start working. */
const REFUSAL_PAUSE = 2 * HOUR;

export type Outcome<Answer> = Readonly<{ mark: Mark; answer?: Answer; failure?: ForecastFailure }>;

/**
 * All installations share one quota. So an issue is asked for only if it is not held, and a pause
 * follows a failure or an answer that is older than the one wanted.
 */
export async function askIfDue<Answer extends { issue: Instant }>(
  mark: Mark,
  wanted: Instant,
  now: Instant,
  ask: () => Promise<Answer>,
): Promise<Outcome<Answer>> {
  if (mark.issue >= wanted || now < (mark.pausedUntil ?? 0)) return { mark };
  try {
    const answer = await ask();
    const { issue } = answer;
    return { answer, mark: issue < wanted ? { issue, pausedUntil: now + RETRY_PAUSE } : { issue } };
  } catch (failure) {
    if (!(failure instanceof ForecastFailure)) throw failure;
    const pause = failure.kind === 'refused' ? REFUSAL_PAUSE : RETRY_PAUSE;
    return { failure, mark: { issue: mark.issue, pausedUntil: failure.retryAt ?? now + pause } };
  }
}

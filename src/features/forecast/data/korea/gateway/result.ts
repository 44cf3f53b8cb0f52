import { failureKindOf, type Reply } from '@/features/forecast/data/http';
import { kstDate, kstInstant } from '@/features/forecast/data/korea/kst';
import { ForecastFailure } from '@/features/forecast/domain/forecast-provider';
import type { Instant } from '@/lib/time';

const SUCCESS = 0;
const NO_DATA = 3;
const QUOTA_SPENT = 22;
/** A bad request, or a key that is unknown, suspended, expired or not approved. */
const REFUSALS = [10, 11, 12, 20, 21, 30, 31, 32, 33, 34];

/** The services and the gateway name the code differently, and either may answer in XML. */
const RESULT_CODE = /(?:resultCode|returnReasonCode)[">:\s]+(\d+)/;

/** Null for "no data". Errors often come with HTTP 200, so the text outranks the status. */
export function acceptedText({ status, text }: Reply, now: Instant): string | null {
  const code = Number(RESULT_CODE.exec(text)?.[1]);
  if (code === QUOTA_SPENT || text.includes('quota exceeded')) {
    throw new ForecastFailure('throttled', kstInstant(kstDate(now), 24));
  }
  if (REFUSALS.includes(code)) throw new ForecastFailure('refused');
  if (status !== 200) throw new ForecastFailure(failureKindOf(status));
  if (code === SUCCESS) return text;
  if (code === NO_DATA) return null;
  throw new ForecastFailure(Number.isNaN(code) ? 'unreadable' : 'unavailable');
}

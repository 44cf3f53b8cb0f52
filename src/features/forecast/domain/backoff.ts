import { z } from 'zod';

import { FAILURE_KINDS, type FailureKind } from '@/features/forecast/domain/forecast-provider';
import { DAY, HOUR, MINUTE, type Instant } from '@/lib/time';

export const failureRecordSchema = z.object({
  kind: z.enum(FAILURE_KINDS),
  failedAt: z.number(),
  consecutiveCount: z.number(),
  /** The earliest retry time that the provider allows, if its response gave one. */
  retryAt: z.number().optional(),
});

export type FailureRecord = Readonly<z.infer<typeof failureRecordSchema>>;

/** The automatic delay doubles from `initial` to `max`. A user's retry waits only for `manual`. */
const DELAYS_MS: Record<FailureKind, { initial: number; max: number; manual: number }> = {
  unreachable: { initial: MINUTE, max: 15 * MINUTE, manual: 0 },
  unavailable: { initial: 5 * MINUTE, max: HOUR, manual: 0 },
  unreadable: { initial: 5 * MINUTE, max: HOUR, manual: 0 },
  throttled: { initial: 15 * MINUTE, max: 4 * HOUR, manual: MINUTE },
  // A refusal can be temporary: a new data.go.kr key takes up to two hours to activate.
  refused: { initial: 3 * HOUR, max: DAY, manual: MINUTE },
};

export function isRetryAllowed(failure: FailureRecord, now: Instant, isManual: boolean): boolean {
  const wasClockSetBack = now < failure.failedAt;
  if (wasClockSetBack) return true;

  const { initial, max, manual } = DELAYS_MS[failure.kind];
  const automaticDelay = Math.min(initial * 2 ** (failure.consecutiveCount - 1), max);
  const delay = isManual ? manual : automaticDelay;
  return now >= Math.max(failure.failedAt + delay, failure.retryAt ?? 0);
}

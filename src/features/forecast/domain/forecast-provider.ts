import type { Forecast, ForecastSource } from '@/features/forecast/domain/forecast';
import type { Position } from '@/features/places/domain/place';
import type { Instant } from '@/lib/time';

export type ForecastRequest = Readonly<{
  position: Position;
  now: Instant;
  /** What this provider gave for this place before. */
  held?: Forecast;
  /** Receives a usable forecast early, while optional requests are still in progress. */
  onPartialUpdate?: (update: ForecastUpdate) => void;
}>;

/**
 * Only what is new; empty lists mean that the held forecast still stands. Hours replace those at
 * the same instants, and a day's fields replace the same fields of that date.
 */
export type ForecastUpdate = Pick<Forecast, 'hours' | 'days' | 'air' | 'receipt'>;

export type ForecastProvider = Readonly<{
  source: ForecastSource;
  /** Rejects only with a ForecastFailure. */
  load: (request: ForecastRequest) => Promise<ForecastUpdate>;
}>;

export const FAILURE_KINDS = [
  // A network error or a timeout.
  'unreachable',
  // A server error; a retry may succeed.
  'unavailable',
  // The response is not a valid, current forecast.
  'unreadable',
  // A rate limit or quota is exceeded.
  'throttled',
  // The request or its key is rejected.
  'refused',
] as const;

export type FailureKind = (typeof FAILURE_KINDS)[number];

/** Carries no URL, reply text or cause, since any of them may hold a service key. */
export class ForecastFailure extends Error {
  constructor(
    readonly kind: FailureKind,
    /** When the provider allows the next request, if it says. */
    readonly retryAt?: Instant,
  ) {
    super(`Forecast ${kind}`);
    this.name = 'ForecastFailure';
  }
}

import type { Forecast, ForecastSource } from '@/features/forecast/domain/forecast';
import type { Position } from '@/features/places/domain/place';
import type { Instant } from '@/lib/time';

export type ForecastRequest = Readonly<{
  position: Position;
  now: Instant;
  /** What this provider gave for this place before. */
  held?: Forecast;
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

export type FailureKind =
  /** No network, or no answer in time. */
  | 'unreachable'
  /** The provider is at fault; a later try may work. */
  | 'unavailable'
  /** The reply is not a usable forecast. */
  | 'unreadable'
  /** Too many requests. */
  | 'throttled'
  /** The request or its key is rejected; asking again will not help. */
  | 'refused';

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

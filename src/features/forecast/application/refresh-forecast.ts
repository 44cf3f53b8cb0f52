import type { Thunk, WithDevice } from '@/features/device/application/device-slice';
import type { Clock } from '@/features/device/domain/device';
import {
  forecastChecked,
  refreshFailed,
  type WithForecasts,
} from '@/features/forecast/application/forecast-slice';
import { refreshEnded, refreshStarted } from '@/features/forecast/application/loading-slice';
import { chooseProvider, type ProviderAccess } from '@/features/forecast/data/choose-provider';
import { isRetryAllowed } from '@/features/forecast/domain/backoff';
import { ForecastFailure, type ForecastUpdate } from '@/features/forecast/domain/forecast-provider';
import { isCacheFresh, isCurrent } from '@/features/forecast/domain/freshness';
import { mergeForecast } from '@/features/forecast/domain/merge-forecast';
import type { WithPlaces } from '@/features/places/application/places-slice';
import type { Place } from '@/features/places/domain/place';

export type ForecastServices = ProviderAccess & Readonly<{ clock: Clock }>;

type State = WithDevice & WithPlaces & WithForecasts;
type Refresh = Thunk<State, ForecastServices, Promise<void>>;

// A saved place never changes, so the object itself identifies it.
const inFlight = new WeakMap<Place, Promise<void>>();

/**
 * Checks a place's forecast if it is due; a manual refresh is always due. Overlapping calls share
 * one request. Never rejects: a failure is recorded and leaves the cached forecast unchanged.
 */
export function refreshForecast(place: Place, { isManual = false } = {}): Refresh {
  return async (dispatch, getState, { clock }) => {
    if (inFlight.has(place)) return inFlight.get(place);

    const { device, forecasts } = getState();
    const now = clock.now();
    const isDue = isManual || !isCacheFresh(forecasts.byPlace[place.id], now);
    if (!isDue || !device.isOnline) return;
    const lastFailure = forecasts.failuresByPlace[place.id];
    if (lastFailure && !isRetryAllowed(lastFailure, now, isManual)) return;

    const request = dispatch(fetchForecast(place)).finally(() => inFlight.delete(place));
    inFlight.set(place, request);
    return request;
  };
}

function fetchForecast(place: Place): Refresh {
  return async (dispatch, getState, services) => {
    const placeId = place.id;
    const isStillSaved = (): boolean => getState().places.saved.some(({ id }) => id === placeId);
    const provider = chooseProvider(place, services);
    const cachedForecast = getState().forecasts.byPlace[placeId];
    const now = services.clock.now();

    function applyUpdate(update: ForecastUpdate): void {
      const forecast = mergeForecast(cachedForecast, update, provider.source, now);
      if (!isCurrent(update, forecast, now)) throw new ForecastFailure('unreadable');
      if (isStillSaved()) dispatch(forecastChecked({ placeId, forecast }));
    }

    dispatch(refreshStarted(placeId));
    try {
      const update = await provider.load({
        position: place,
        now,
        held: cachedForecast?.source === provider.source ? cachedForecast : undefined,
        onPartialUpdate: applyUpdate,
      });
      applyUpdate(update);
    } catch (error) {
      const { kind, retryAt } =
        error instanceof ForecastFailure ? error : new ForecastFailure('unreadable');
      if (isStillSaved()) dispatch(refreshFailed({ placeId, kind, retryAt, failedAt: now }));
    } finally {
      dispatch(refreshEnded(placeId));
    }
  };
}

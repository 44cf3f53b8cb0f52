import { endPastOverrides } from '@/features/advice/application/overrides-slice';
import { connectionChanged, readClock } from '@/features/device/application/device-slice';
import { refreshForecast } from '@/features/forecast/application/refresh-forecast';
import type { AppThunk } from '@/store/reducers';

export function followClock(): AppThunk {
  return (dispatch) => {
    dispatch(readClock());
    dispatch(endPastOverrides());
  };
}

/** Takes in what changed while the app was not running. */
export function wakeUp(): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { connectivity }) => {
    dispatch(followClock());
    dispatch(connectionChanged(await connectivity.isOnline()));
  };
}

/** Every saved place, so that each has a yesterday to compare with and opens at once. */
export function refreshDuePlaces(): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    await Promise.all(getState().places.saved.map((place) => dispatch(refreshForecast(place))));
  };
}

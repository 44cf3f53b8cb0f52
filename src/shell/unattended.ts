import { selectFollowed } from '@/features/advice/application/select-situation';
import { readClock } from '@/features/device/application/device-slice';
import { refreshForecast } from '@/features/forecast/application/refresh-forecast';
import { selectFollowedPlace } from '@/features/places/application/places-slice';
import { isAnyAlertOn } from '@/features/settings/domain/settings';
import type { WidgetHost } from '@/features/widgets/domain/home-widgets';
import { buildWidgetModel } from '@/features/widgets/domain/widget-model';
import type { StoreOpener } from '@/shell/store-opener';
import { wakeUp } from '@/store/catch-up';
import type { AppThunk } from '@/store/reducers';

/**
 * The app with no screen, for the background task and for widgets. Both calls reject, and touch
 * nothing, while stored data cannot be read.
 */
export function createUnattendedApp(open: StoreOpener): WidgetHost {
  return {
    async currentModel() {
      const store = await open();
      return buildWidgetModel(selectFollowed(store.getState()), store.dispatch(readClock()));
    },
    async refresh({ isManual }) {
      const store = await open();
      await store.dispatch(wakeUp());
      await store.dispatch(refreshFollowedPlace(isManual));
      await store.save();
      await store.publish();
    },
  };
}

function refreshFollowedPlace(isManual: boolean): AppThunk<Promise<void>> {
  return async (dispatch, getState, { alerts, widgets }) => {
    const hasActiveAlert =
      isAnyAlertOn(getState().settings) && (await alerts.permissionStatus()) === 'granted';
    const isNeeded = hasActiveAlert || (await widgets.mayBeShowing());
    const place = selectFollowedPlace(getState());
    if (place && isNeeded) await dispatch(refreshForecast(place, { isManual }));
  };
}

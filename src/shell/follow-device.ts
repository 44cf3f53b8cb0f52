import { AppState } from 'react-native';

import { connectionChanged } from '@/features/device/application/device-slice';
import type { Unsubscribe } from '@/features/device/domain/device';
import { followClock, refreshDuePlaces, wakeUp } from '@/store/catch-up';
import type { AppStore } from '@/store/open-store';
import type { Services } from '@/store/services';

/** Keeps the open app in step with the clock, the network and its own comings and goings. */
export function followDevice(store: AppStore, { clock, connectivity }: Services): Unsubscribe {
  const { dispatch } = store;

  function refreshIfInUse(): void {
    // MET Norway's terms allow no polling by an app that is not in use.
    if (AppState.currentState !== 'background') void dispatch(refreshDuePlaces());
  }

  async function resume(): Promise<void> {
    await dispatch(wakeUp());
    refreshIfInUse();
    await store.publish({ shouldRescheduleAll: true });
  }

  const appState = AppState.addEventListener('change', (status) => {
    void store.save();
    // Timers stop in the background, so a change made just before leaving is published now.
    void (status === 'active' ? resume() : store.publish());
  });
  const stopTicks = clock.onTick(() => {
    dispatch(followClock());
    refreshIfInUse();
  });
  const stopWatchingNetwork = connectivity.onChange((isOnline) => {
    if (isOnline === store.getState().device.isOnline) return;
    dispatch(connectionChanged(isOnline));
    refreshIfInUse();
  });
  void resume();

  return () => {
    appState.remove();
    stopTicks();
    stopWatchingNetwork();
  };
}

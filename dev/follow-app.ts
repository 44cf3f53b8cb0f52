import type { Unsubscribe } from '@/features/device/domain/device';
import { selectActivePlace } from '@/features/places/application/places-slice';
import type { AppStore } from '@/store/open-store';

import { controls, isLive, knownPlaces } from './controls';
import { supplyYesterday } from './weather/supply-yesterday';

/** Ties the stand-ins to the running app. */
export function followApp(store: AppStore): Unsubscribe {
  function fitSamplesToPlaces(): void {
    const { saved } = store.getState().places;
    const active = selectActivePlace(store.getState());
    const known = knownPlaces.get();
    if (saved !== known.saved || active !== known.active) knownPlaces.set({ saved, active });
    if (!isLive) supplyYesterday(store);
  }

  fitSamplesToPlaces();
  const stopFitting = store.subscribe(fitSamplesToPlaces);
  // On a phone, coming back from the system's settings has the app read its permission again.
  const stopRereading = controls.subscribe(() => void store.publish());
  return () => {
    stopFitting();
    stopRereading();
  };
}

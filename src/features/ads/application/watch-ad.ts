import type { ComponentType } from 'react';

import { AD_FREE_MS, type AdOutcome, type RewardedAds } from '@/features/ads/domain/ad-free';
import type { Thunk, WithClock } from '@/features/device/application/device-slice';
import { settingsChanged } from '@/features/settings/application/settings-slice';

/** Without `ads` the app shows neither a banner nor the offer to remove it. */
export type AdServices = Readonly<{ ads?: { rewarded: RewardedAds; Banner: ComponentType } }>;

export function watchAd(rewarded: RewardedAds): Thunk<unknown, WithClock, Promise<AdOutcome>> {
  return async (dispatch, _getState, { clock }) => {
    const outcome = await rewarded
      .load()
      .then(rewarded.show)
      .catch((): AdOutcome => 'failed');
    if (outcome === 'completed') {
      dispatch(settingsChanged({ adFreeUntil: new Date(clock.now() + AD_FREE_MS).toISOString() }));
    }
    return outcome;
  };
}

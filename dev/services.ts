import AsyncStorage from '@react-native-async-storage/async-storage';
import { randomUUID } from 'expo-crypto';

import { systemClock } from '@/features/device/data/system-clock';
import { loadPlaceSearch } from '@/features/places/data/load-place-search';
import { KEYS } from '@/store/persistence/stored-format';
import type { Services } from '@/store/services';

import { isLive } from './controls';
import { AdBanner, rewardedAds } from './stand-ins/ads';
import { createRecordingScheduler } from './stand-ins/alerts';
import { browserConnectivity, switchableConnectivity } from './stand-ins/connectivity';
import { sampleClock } from './stand-ins/sample-clock';
import { previewedWidgets } from './stand-ins/widgets';
import { sampleFetch } from './weather/sample-fetch';

const weather = isLive
  ? {
      clock: systemClock,
      connectivity: browserConnectivity,
      fetch: (url: string, init: RequestInit) => fetch(url, init),
      koreaKey: process.env.EXPO_PUBLIC_DATA_GO_KR_KEY,
    }
  : {
      clock: sampleClock,
      connectivity: switchableConnectivity,
      fetch: sampleFetch,
      koreaKey: 'sample',
    };

// Sample weather is kept apart, so that it never becomes a live forecast's history.
const keyFor = (key: string): string => (key === KEYS.forecasts && !isLive ? `${key}:sample` : key);

export const devServices: Services = {
  ...weather,
  storage: {
    getItem: (key) => AsyncStorage.getItem(keyFor(key)),
    setItem: (key, text) => AsyncStorage.setItem(keyFor(key), text),
    removeItem: (key) => AsyncStorage.removeItem(keyFor(key)),
  },
  deviceUnit: 'C',
  newId: randomUUID,
  loadPlaceSearch,
  alerts: createRecordingScheduler(weather.clock),
  widgets: previewedWidgets,
  ads: { rewarded: rewardedAds, Banner: AdBanner },
};

import type { Connectivity } from '@/features/device/domain/device';

import { controls } from '../controls';

export const switchableConnectivity: Connectivity = {
  isOnline: async () => !controls.get().isOffline,
  onChange: (listener) => controls.subscribe(() => listener(!controls.get().isOffline)),
};

/** For live weather. NetInfo reports an offline browser as 'unknown', which the app treats as online. */
export const browserConnectivity: Connectivity = {
  isOnline: async () => navigator.onLine,
  onChange(listener) {
    const controller = new AbortController();
    addEventListener('online', () => listener(true), { signal: controller.signal });
    addEventListener('offline', () => listener(false), { signal: controller.signal });
    return () => controller.abort();
  },
};

import type { Connectivity } from '@/features/device/domain/device';

import { controls } from '../controls';

export const switchableConnectivity: Connectivity = {
  isOnline: async () => !controls.get().isOffline,
  onChange: (listener) => controls.subscribe(() => listener(!controls.get().isOffline)),
};

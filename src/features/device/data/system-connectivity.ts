import NetInfo, { type NetInfoState } from '@react-native-community/netinfo';

import type { Connectivity } from '@/features/device/domain/device';

// At startup, native code can report type 'unknown' with `isConnected: false`.
function isOnline(state: NetInfoState): boolean {
  return state.type === 'unknown' || state.isConnected;
}

export function createSystemConnectivity(): Connectivity {
  // Left alone, NetInfo tests the connection by calling Google every minute.
  NetInfo.configure({ reachabilityShouldRun: () => false });
  return {
    isOnline: async () => isOnline(await NetInfo.refresh()),
    onChange: (listener) => NetInfo.addEventListener((state) => listener(isOnline(state))),
  };
}

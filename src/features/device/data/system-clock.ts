import { getCalendars } from 'expo-localization';

import type { Clock } from '@/features/device/domain/device';

// Counted from launch, not from the full minute, so installations do not all refresh in one second.
const TICK_MS = 5_000;

export const systemClock: Clock = {
  now: () => Date.now(),
  // Asked of the system each time: the JavaScript engine keeps the zone that it started in.
  timeZone: () => getCalendars()[0].timeZone ?? 'UTC',
  onTick(listener) {
    const timer = setInterval(listener, TICK_MS);
    return () => clearInterval(timer);
  },
};

import { systemClock } from '@/features/device/data/system-clock';
import type { Clock } from '@/features/device/domain/device';
import { dateAt, instantAt, type Instant } from '@/lib/time';

import { controls, knownPlaces } from '../controls';

/** Just before the default alert, with the whole day still ahead. */
export const MORNING = [6, 50] as const;

function startingTime(): Instant {
  const { clockSetTo, sampledAt } = controls.get();
  const zone = knownPlaces.get().active?.timeZone;
  return clockSetTo ?? (zone ? instantAt(dateAt(sampledAt, zone), zone, ...MORNING) : sampledAt);
}

let run = { from: startingTime(), since: Date.now() };

/** Runs on from the open place's morning, or from where the panel set it. */
export const sampleClock: Clock = {
  now() {
    const from = startingTime();
    if (from !== run.from) run = { from, since: Date.now() };
    return from + Date.now() - run.since;
  },
  // The phone is taken to be in the first place.
  timeZone: () => knownPlaces.get().saved[0]?.timeZone ?? systemClock.timeZone(),
  onTick(listener) {
    const stops = [systemClock.onTick, controls.subscribe, knownPlaces.subscribe].map((start) =>
      start(listener),
    );
    return () => stops.forEach((stop) => stop());
  },
};

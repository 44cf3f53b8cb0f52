import type { AdOutcome } from '@/features/ads/domain/ad-free';
import type { AlertPermission } from '@/features/alerts/domain/alert-scheduler';
import type { Place } from '@/features/places/domain/place';
import type { Instant } from '@/lib/time';

import { observable } from './observable';
import type { SampleName } from './weather/sample-days';

type Controls = Readonly<{
  isLive: boolean;
  sample: SampleName;
  /** The real time at which the sample was chosen. Its date at each place is the sample day. */
  sampledAt: Instant;
  /** Where the clock was last set by hand. Until then it opens in each place's morning. */
  clockSetTo: Instant | null;
  isOffline: boolean;
  permission: AlertPermission;
  adOutcome: AdOutcome;
}>;

/** What the dev panel switches. */
export const controls = observable<Controls>(
  {
    isLive: false,
    sample: 'rain',
    sampledAt: Date.now(),
    clockSetTo: null,
    isOffline: false,
    permission: 'undetermined',
    adOutcome: 'completed',
  },
  'coatcheck-dev',
);

// The router drops the query as it navigates, so a reload keeps the mode that the tab had.
const [navigation] = performance.getEntriesByType('navigation') as PerformanceNavigationTiming[];
const asksForLive = new URLSearchParams(location.search).get('weather') === 'live';

export const isLive = asksForLive || (navigation?.type === 'reload' && controls.get().isLive);

controls.set({ isLive });

/** The app's places, which sample days are fitted to. */
export const knownPlaces = observable<{ saved: readonly Place[]; active?: Place }>(
  { saved: [] },
  'coatcheck-dev-places',
);

import { saveMatch } from '@/features/places/application/save-match';
import { refreshDuePlaces } from '@/store/catch-up';
import { openStore } from '@/store/open-store';

import { answerKorea } from '../dev/weather/korea-replies';
import { norwayHeaders, norwayReply } from '../dev/weather/norway-reply';
import { sampleWeather } from '../dev/weather/sample-days';
import { at, DATE, ZONE } from './situations';

/** What the providers would answer at this time, on the sample day with rain at 3 PM. */
export function sampleResponse(url, now) {
  const weather = sampleWeather('rain', DATE, ZONE);
  return url.includes('api.met.no')
    ? new Response(norwayReply(now, ZONE, weather), { headers: norwayHeaders(now) })
    : answerKorea(new URL(url), now, weather);
}

/** Services that a test can steer, and the rows that the app has stored through them. */
export function createWorld(overrides = {}) {
  const rows = new Map();
  const listeners = { tick: () => {}, network: (_isOnline) => {} };
  let ids = 0;
  const world = {
    now: at(6, 30),
    isOnline: true,
    rows,
    services: {
      clock: {
        now: () => world.now,
        timeZone: () => ZONE,
        onTick: (listener) => ((listeners.tick = listener), () => {}),
      },
      connectivity: {
        isOnline: async () => world.isOnline,
        onChange: (listener) => ((listeners.network = listener), () => {}),
      },
      storage: {
        getItem: jest.fn(async (key) => rows.get(key) ?? null),
        setItem: jest.fn(async (key, text) => void rows.set(key, text)),
        removeItem: async (key) => void rows.delete(key),
      },
      fetch: jest.fn(async (url) => sampleResponse(url, world.now)),
      userAgent: 'Coatcheck/test',
      deviceUnit: 'C',
      newId: () => `place-${(ids += 1)}`,
      alerts: { permissionStatus: async () => 'undetermined', scheduled: async () => [] },
      widgets: { mayBeShowing: async () => false, show: async () => {} },
      ...overrides,
    },
    /** Opens the app and adds these places, with their forecasts. */
    async open(...matches) {
      const store = await openStore(world.services);
      matches.forEach((match) => store.dispatch(saveMatch(match)));
      if (matches.length > 0) await store.dispatch(refreshDuePlaces());
      return store;
    },
    async tick(now) {
      world.now = now;
      listeners.tick();
      await settle();
    },
    async connect(isOnline) {
      world.isOnline = isOnline;
      listeners.network(isOnline);
      await settle();
    },
  };
  return world;
}

/** Lets promises and short timers finish. Needs Jest's fake timers. */
export const settle = () => jest.advanceTimersByTimeAsync(500);

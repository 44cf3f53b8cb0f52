import { setTodaysHours } from '@/features/advice/application/overrides-slice';
import { refreshForecast } from '@/features/forecast/application/refresh-forecast';
import { placeDeleted } from '@/features/places/application/places-slice';
import { saveMatch } from '@/features/places/application/save-match';
import { DAY, HOUR, MINUTE } from '@/lib/time';
import { followDevice } from '@/shell/follow-device';
import { refreshDuePlaces } from '@/store/catch-up';

import { createWorld, sampleResponse, settle } from '../../test/fake-world';
import { at, LIMA, OSLO, SEOUL } from '../../test/situations';

jest.useFakeTimers();

/** The app open on Oslo at 06:30, with one request made. */
async function openApp() {
  const world = createWorld();
  const store = await world.open(OSLO);
  followDevice(store, world.services);
  await settle();
  const [oslo] = store.getState().places.saved;
  return {
    world,
    store,
    oslo,
    fetch: world.services.fetch,
    forecast: () => store.getState().forecasts.byPlace[oslo.id],
    refresh: () => store.dispatch(refreshForecast(oslo, { isManual: true })),
  };
}

test('the cache lasts an hour, across a restart too', async () => {
  const { world, store, fetch } = await openApp();
  await store.save();
  followDevice(await world.open(), world.services);
  await world.tick(at(7, 29));
  expect(fetch).toHaveBeenCalledTimes(1);
  await world.tick(at(7, 30));
  expect(fetch).toHaveBeenCalledTimes(2);
});

test('before Expires a manual refresh counts as a check online, and not offline', async () => {
  const { world, fetch, forecast, refresh } = await openApp();
  world.now = at(6, 40);
  await refresh();
  await world.connect(false);
  world.now = at(6, 50);
  await refresh();
  expect(forecast().fetchedAt).toBe(at(6, 40));
  expect(fetch).toHaveBeenCalledTimes(1);
});

test('fast repeated refreshes share one request', async () => {
  const { world, fetch, refresh } = await openApp();
  world.now = at(7, 10);
  await Promise.all([refresh(), refresh(), refresh()]);
  expect(fetch).toHaveBeenCalledTimes(2);
});

test('a late reply lands neither on a deleted place nor on the one that took its turn', async () => {
  const { world, store, oslo, fetch, refresh } = await openApp();
  let arrive;
  fetch.mockImplementation(
    (url) => new Promise((resolve) => (arrive ??= () => resolve(sampleResponse(url, world.now)))),
  );
  world.now = at(7, 10);
  const late = refresh();
  store.dispatch(placeDeleted(oslo.id));
  store.dispatch(saveMatch(LIMA));
  arrive();
  await late;
  expect(store.getState().forecasts.byPlace).toEqual({});
  expect(store.getState().loadingPlaceIds).toEqual(['place-2']);
});

test('nothing is asked while offline, and reconnecting refreshes at once', async () => {
  const { world, fetch, forecast } = await openApp();
  await world.connect(false);
  await world.tick(at(9));
  expect(fetch).toHaveBeenCalledTimes(1);
  await world.connect(true);
  expect(forecast().fetchedAt).toBe(at(9));
});

test.each([
  ['a dropped connection', () => Promise.reject(new TypeError('Network request failed')), 15],
  ['a 403', async () => new Response('', { status: 403 }), 1],
  ['a 429', async () => new Response('', { status: 429 }), 4],
  ['a 503', async () => new Response('', { status: 503 }), 6],
  ['an empty reply', async () => new Response(''), 6],
  ['a reply with no steps', async () => new Response('{"properties":{"timeseries":[]}}'), 6],
  ['an HTML page', async () => new Response('<html>Sign in to Wi-Fi</html>'), 6],
  [
    'a truncated reply',
    async (url) => new Response((await sampleResponse(url, at(8)).text()).slice(0, 9000)),
    6,
  ],
  ['a reply about last month', async (url) => sampleResponse(url, at(8) - 30 * DAY), 6],
])(
  '%s leaves the forecast alone, and is tried a few times in three hours',
  async (_, fail, tries) => {
    const { world, fetch, forecast } = await openApp();
    const before = forecast();
    fetch.mockClear().mockImplementation(fail);
    for (let now = at(8); now < at(11); now += MINUTE) await world.tick(now);
    expect(forecast()).toBe(before);
    expect(fetch).toHaveBeenCalledTimes(tries);
  },
);

test('tapping Retry over and over does not add to a 429', async () => {
  const { world, fetch, refresh } = await openApp();
  fetch.mockClear().mockImplementation(async () => new Response('', { status: 429 }));
  world.now = at(7, 10);
  for (let taps = 0; taps < 5; taps += 1) await refresh();
  expect(fetch).toHaveBeenCalledTimes(1);
});

test.each([403, 429])('the backoff after a %i survives a restart', async (status) => {
  const world = createWorld();
  world.services.fetch.mockImplementation(async () => new Response('', { status }));
  const store = await world.open(OSLO);
  await store.save();

  world.now += 10 * MINUTE;
  const restartedStore = await world.open();
  await restartedStore.dispatch(refreshDuePlaces());

  expect(world.services.fetch).toHaveBeenCalledTimes(1);
});

test('a clock set back does not leave the cache fresh for longer', async () => {
  const { world, forecast } = await openApp();
  await world.tick(at(2));
  expect(forecast().fetchedAt).toBe(at(2));
});

test('an override ends when its date has passed at the place, not on the phone', async () => {
  const { world, store } = await openApp();
  store.dispatch(saveMatch(LIMA));
  store.dispatch(setTodaysHours(store.getState().places.saved[1], { start: 8, end: 14 }));
  await world.tick(at(24) + 6 * HOUR - MINUTE);
  expect(store.getState().overrides).toHaveLength(1);
  await world.tick(at(24) + 6 * HOUR);
  expect(store.getState().overrides).toEqual([]);
});

test.each([
  ['a-key', 'korea'],
  [undefined, 'norway'],
  [' ', 'norway'],
])('with the Korean key %j, Seoul’s forecast comes from %s', async (koreaKey, source) => {
  const store = await createWorld({ koreaKey }).open(SEOUL);
  expect(store.getState().forecasts.byPlace['place-1'].source).toBe(source);
});

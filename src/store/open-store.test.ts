import { setTodaysHours } from '@/features/advice/application/overrides-slice';
import { placeDeleted } from '@/features/places/application/places-slice';
import { saveMatch } from '@/features/places/application/save-match';
import { settingsChanged } from '@/features/settings/application/settings-slice';
import { DAY } from '@/lib/time';
import { refreshDuePlaces } from '@/store/catch-up';
import { openStore } from '@/store/open-store';
import { KEYS } from '@/store/persistence/stored-format';

import { createWorld, settle } from '../../test/fake-world';
import version1 from '../../test/fixtures/stored-version-1.json';
import { LIMA, OSLO, SEOUL } from '../../test/situations';

jest.useFakeTimers();

/** Storage as a user with two places and one changed setting left it. */
async function usedWorld() {
  const world = createWorld();
  const store = await world.open(OSLO, LIMA);
  store.dispatch(settingsChanged({ sensitivity: 'cold' }));
  await store.save();
  await settle();
  return world;
}

function expectNothingLost(store) {
  const { places, settings } = store.getState();
  expect([places.saved.map(({ name }) => name), settings.sensitivity]).toEqual([
    ['Oslo', 'Lima'],
    'cold',
  ]);
}

function setField({ rows }, key, field, text) {
  rows.set(key, JSON.stringify({ ...JSON.parse(rows.get(key)), [field]: text }));
}

async function expectBlocked(world, error) {
  const before = new Map(world.rows);
  await expect(world.open()).rejects.toThrow(error);
  await settle();
  expect(world.rows).toEqual(before);
}

test('the unit comes from the phone at first, and never again', async () => {
  const world = createWorld({ deviceUnit: 'F' });
  await (await world.open()).save();
  world.services.deviceUnit = 'C';
  expect((await world.open()).getState().settings.unit).toBe('F');
});

test('slow storage is waited for', async () => {
  const world = await usedWorld();
  world.services.storage.getItem.mockImplementation(
    (key) => new Promise((resolve) => setTimeout(() => resolve(world.rows.get(key)), 30_000)),
  );
  const opening = world.open();
  await jest.advanceTimersByTimeAsync(61_000);
  expectNothingLost(await opening);
});

test('a failed read writes nothing, and a retry finds everything', async () => {
  const world = await usedWorld();
  world.services.storage.getItem.mockRejectedValueOnce(new Error('Disk busy'));
  await expectBlocked(world, 'Disk busy');
  expectNothingLost(await world.open());
});

test.each([
  ['cut short', ({ rows }) => rows.set(KEYS.user, rows.get(KEYS.user).slice(0, 90))],
  ['empty', ({ rows }) => rows.set(KEYS.user, '')],
  ['gone', ({ rows }) => rows.delete(KEYS.user)],
  ['of the wrong shape', (world) => setField(world, KEYS.user, 'places', '{"saved":7}')],
])('a row that is %s is restored from its copy', async (_, damage) => {
  const world = await usedWorld();
  damage(world);
  const store = await world.open();
  await store.save();
  expectNothingLost(store);
  expect(world.rows.get(KEYS.user)).toBe(world.rows.get(KEYS.userCopy));
});

test('with both rows damaged it waits for consent, then keeps their text and all it can read', async () => {
  const world = await usedWorld();
  for (const key of [KEYS.user, KEYS.userCopy]) setField(world, key, 'overrides', '[{"pla');
  await expectBlocked(world, 'damaged');
  expectNothingLost(await openStore(world.services, true));
  expect(world.rows.get(KEYS.damaged)).toContain('Lima');
});

test('data from a newer version is left untouched', async () => {
  const world = await usedWorld();
  setField(world, KEYS.user, '_persist', '{"version":2}');
  await expectBlocked(world, 'newer');
  await expect(openStore(world.services, true)).rejects.toThrow('newer');
});

test.each([
  ['cut short', ({ rows }) => rows.set(KEYS.forecasts, '{"byPl'), 2],
  [
    'wrong for one place',
    ({ rows }) => rows.set(KEYS.forecasts, rows.get(KEYS.forecasts).replace('tempC', 'x')),
    1,
  ],
])('a forecast cache that is %s is fetched again', async (_, damage, requests) => {
  const world = await usedWorld();
  damage(world);
  world.services.fetch.mockClear();
  const store = await world.open();
  await store.dispatch(refreshDuePlaces());
  expectNothingLost(store);
  expect(world.services.fetch).toHaveBeenCalledTimes(requests);
  expect(Object.keys(store.getState().forecasts.byPlace)).toHaveLength(2);
});

test('full storage is reported, and the change is written once there is room', async () => {
  const world = await usedWorld();
  const { setItem } = world.services.storage;
  const write = setItem.getMockImplementation();
  const store = await world.open();
  setItem.mockRejectedValue(new Error('Disk full'));
  store.dispatch(settingsChanged({ theme: 'dark' }));
  await settle();
  expect(store.getState().device.hasUnsavedData).toBe(true);

  setItem.mockImplementation(write);
  await store.save();
  expect(store.getState().device.hasUnsavedData).toBe(false);
  const reopened = await world.open();
  expectNothingLost(reopened);
  expect(reopened.getState().settings.theme).toBe('dark');
});

test('a write failure that corrupts the user row leaves its copy intact', async () => {
  const world = await usedWorld();
  const store = await world.open();
  await store.save();
  world.services.storage.setItem.mockImplementation(async (key) => {
    world.rows.set(key, '{');
    throw new Error('Disk full');
  });

  store.dispatch(settingsChanged({ theme: 'dark' }));
  await store.save();

  expectNothingLost(await world.open());
});

test('an app killed during a refresh keeps the place and asks again', async () => {
  const world = createWorld();
  world.services.fetch.mockReturnValueOnce(new Promise(() => {}));
  (await world.open()).dispatch(saveMatch(OSLO));
  await settle();
  const store = await world.open();
  await store.dispatch(refreshDuePlaces());
  expect(store.getState().forecasts.byPlace['place-1'].fetchedAt).toBe(world.now);
});

test('stored data stops growing', async () => {
  const world = createWorld({ koreaKey: 'a-key' });
  const store = await world.open(OSLO, SEOUL);
  const sizeAfterAWeek = async () => {
    for (let day = 0; day < 7; day += 1) {
      world.now += DAY;
      await store.dispatch(refreshDuePlaces());
    }
    await store.save();
    return [...world.rows.values()].join('').length;
  };
  const first = await sizeAfterAWeek();
  expect(await sizeAfterAWeek()).toBe(first);
});

test('what version 1 stored opens whole', async () => {
  const world = createWorld();
  Object.entries(version1).forEach(([key, text]) => world.rows.set(key, text));
  const state = (await world.open()).getState();
  const stored = (key, field) => JSON.parse(JSON.parse(version1[key])[field]);

  expect(state.places.saved.map(({ name }) => name)).toEqual(['Tromsø', '서울', 'Lima']);
  for (const slice of ['settings', 'places', 'overrides']) {
    expect(state[slice]).toMatchObject(stored('coatcheck:user', slice));
  }
  for (const field of ['byPlace', 'failuresByPlace']) {
    expect(state.forecasts[field]).toEqual(stored('coatcheck:forecasts', field));
  }
});

test('deleting a place removes its id from every storage row', async () => {
  const world = createWorld();
  const store = await world.open(OSLO, LIMA);
  const [keptPlace, deletedPlace] = store.getState().places.saved;
  store.dispatch(setTodaysHours(deletedPlace, { start: 9, end: 12 }));

  store.dispatch(placeDeleted(deletedPlace.id));
  await store.save();

  const storedText = [...world.rows.values()].join();
  expect(storedText).toContain(keptPlace.id);
  expect(storedText).not.toContain(deletedPlace.id);
});

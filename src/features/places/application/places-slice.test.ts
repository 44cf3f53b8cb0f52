import {
  placeDeleted,
  placeMoved,
  placeOpened,
  selectActivePlace,
} from '@/features/places/application/places-slice';
import { saveMatch, saveOnlyMatch } from '@/features/places/application/save-match';

import { createWorld } from '../../../../test/fake-world';
import { LIMA, OSLO, PUNE, SEOUL } from '../../../../test/situations';

jest.useFakeTimers();

const names = (store) => store.getState().places.saved.map(({ name }) => name);
const active = (store) => selectActivePlace(store.getState());

test('holds three places at most', async () => {
  const store = await createWorld().open(OSLO, SEOUL, LIMA, PUNE);
  expect(names(store)).toEqual(['Oslo', 'Seoul', 'Lima']);
  expect(store.getState().places.saved.map(({ isKorea }) => isKorea)).toEqual([false, true, false]);
});

test('a saved place is selected and not added again, in whatever script it is found', async () => {
  const store = await createWorld().open(SEOUL, OSLO);
  store.dispatch(saveMatch({ ...SEOUL, title: { text: '서울' } }));
  expect([names(store), active(store).name]).toEqual([['Seoul', 'Oslo'], 'Seoul']);
});

test('picking again during setup replaces the place', async () => {
  const store = await createWorld().open(OSLO);
  store.dispatch(saveOnlyMatch(LIMA));
  expect(names(store)).toEqual(['Lima']);
});

test('reordering leaves the active place alone', async () => {
  const store = await createWorld().open(OSLO, SEOUL, LIMA);
  store.dispatch(placeMoved({ id: 'place-1', to: 1 }));
  expect([names(store), active(store).name]).toEqual([['Seoul', 'Oslo', 'Lima'], 'Lima']);
});

test('deleting the active place selects the next, and after the last comes the first', async () => {
  const store = await createWorld().open(OSLO, SEOUL, LIMA);
  store.dispatch(placeOpened('place-2'));
  const next = () => (store.dispatch(placeDeleted(active(store).id)), active(store)?.name);
  expect([next(), next(), next()]).toEqual(['Lima', 'Oslo', undefined]);
});

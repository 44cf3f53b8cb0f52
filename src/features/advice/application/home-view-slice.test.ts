import { selectViewedDay, showDay } from '@/features/advice/application/home-view-slice';
import { readClock } from '@/features/device/application/device-slice';
import { placeOpened } from '@/features/places/application/places-slice';

import { createWorld } from '../../../../test/fake-world';
import { at, LIMA, OSLO } from '../../../../test/situations';

jest.useFakeTimers();

test('Tomorrow stays selected after switching to a place with a different local date', async () => {
  const world = createWorld();
  world.now = at(1);
  const store = await world.open(LIMA, OSLO);
  const [lima, oslo] = store.getState().places.saved;
  store.dispatch(showDay(oslo, 'tomorrow'));

  store.dispatch(placeOpened(lima.id));

  expect(selectViewedDay(store.getState())).toBe('tomorrow');
});

test('Tomorrow becomes Today at local midnight', async () => {
  const world = createWorld();
  const store = await world.open(OSLO);
  const [oslo] = store.getState().places.saved;
  store.dispatch(showDay(oslo, 'tomorrow'));

  world.now = at(24);
  store.dispatch(readClock());

  expect(selectViewedDay(store.getState())).toBe('today');
});

import { watchAd } from '@/features/ads/application/watch-ad';
import { adFreeTimeLeft } from '@/features/ads/domain/ad-free';
import { HOUR, MINUTE } from '@/lib/time';

import { createWorld } from '../../../../test/fake-world';

jest.useFakeTimers();

const endingIn = (outcome) => ({ load: async () => {}, show: async () => outcome });

test('a completed ad gives 72 hours from now, and a second does not add to them', async () => {
  const world = createWorld();
  const store = await world.open();
  await store.dispatch(watchAd(endingIn('completed')));
  await store.dispatch(watchAd(endingIn('completed')));
  const leftAfter = (time) => adFreeTimeLeft(store.getState().settings, world.now + time);
  expect([0, 72 * HOUR - MINUTE, 72 * HOUR].map(leftAfter)).toEqual([
    '72 hours',
    '1 minute',
    undefined,
  ]);
});

test.each([
  ['closedEarly', endingIn('closedEarly')],
  ['failed', endingIn('failed')],
  ['failed', { ...endingIn('completed'), load: () => Promise.reject(new Error('No fill')) }],
])('an ad that ends as %s changes nothing', async (outcome, ads) => {
  const store = await createWorld().open();
  expect(await store.dispatch(watchAd(ads))).toBe(outcome);
  expect(store.getState().settings.adFreeUntil).toBeUndefined();
});

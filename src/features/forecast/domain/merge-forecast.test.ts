import { mergeForecast } from '@/features/forecast/domain/merge-forecast';

import { at, hoursOf, point } from '../../../../test/situations';

const merge = (held, hours, now, days = []) => mergeForecast(held, { hours, days }, 'norway', now);

test('a reply replaces the hours it covers and keeps the earlier ones', () => {
  const morning = merge(
    undefined,
    hoursOf(() => 5, 6, 9),
    at(6),
  );
  const { hours } = merge(
    morning,
    hoursOf(() => 9, 8, 10),
    at(8),
  );
  expect(hours.map(({ tempC }) => tempC)).toEqual([5, 5, 9, 9, 9]);
});

test('history is kept for 48 hours', () => {
  const held = merge(
    undefined,
    hoursOf(() => 5, 0, 50),
    at(0),
  );
  expect(
    merge(
      held,
      hoursOf(() => 5, 50, 60),
      at(50),
    ).hours[0].time,
  ).toBe(at(2));
});

test('a six-hour step gives way to hourly ones and never becomes history', () => {
  const coarse = [1, 7, 13].map((hour) => point(at(hour), { spanHours: 6, precipMm: 6 }));
  const { hours } = merge(
    merge(undefined, coarse, at(0)),
    hoursOf(() => 5, 9, 20),
    at(9),
  );
  expect(hours).toEqual(hoursOf(() => 5, 9, 20));
});

test('a check that brings nothing new changes only the time of the check', () => {
  const held = merge(undefined, [point(at(6)), point(at(7), { spanHours: 6 })], at(6));
  expect(merge(held, [], at(7))).toEqual({ ...held, fetchedAt: at(7) });
});

test('a day keeps the low that a later reply leaves out', () => {
  const held = merge(undefined, [], at(2), [{ date: '2027-01-07', minC: 1, maxC: 8 }]);
  const { days } = merge(held, [], at(8), [{ date: '2027-01-07', maxC: 9 }]);
  expect(days).toEqual([{ date: '2027-01-07', minC: 1, maxC: 9 }]);
});

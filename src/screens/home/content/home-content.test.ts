import { HOUR, instantAt } from '@/lib/time';
import { buildHomeContent } from '@/screens/home/content/home-content';

import { at, hoursOf, point, situationOf, ZONE } from '../../../../test/situations';

function show(hours, { now = at(7, 10), phoneZone = ZONE, day = 'today', ...options } = {}) {
  return buildHomeContent(situationOf(hours, options), day, { now, phoneZone });
}

/** Two hourly days, then steps at 01, 07, 13 and 19 local time, as MET sends them to Oslo. */
function withCoarse(weatherAt) {
  const later = Array.from({ length: 24 }, (_, index) => 49 + index * 6);
  return [
    ...hoursOf(() => 14, 0, 48),
    ...later.map((hour) => point(at(hour), { spanHours: 6, ...weatherAt(hour) })),
  ];
}

test('the large number is the air temperature now, and at the out start for tomorrow', () => {
  const hours = hoursOf((hour) => ({ tempC: hour / 4, windMs: 6 }));
  expect(show(hours)).toMatchObject({
    temperature: '2°',
    feelsLike: ['Feels like -3°', 'in the wind'],
    range: 'H 6°  L 0°',
    caption: undefined,
  });
  expect(show(hours, { day: 'tomorrow' })).toMatchObject({
    temperature: '8°',
    caption: 'Fri at 8 AM',
  });
});

test('"Updated" follows the phone, and the place’s time shows when the two differ', () => {
  const hours = hoursOf(() => 14);
  expect(show(hours, { phoneZone: 'Asia/Seoul' })).toMatchObject({
    updated: 'Updated 14:00',
    caption: '7:10 AM local time',
  });
  expect(show(hours, { phoneZone: 'Pacific/Honolulu' }).caption).toBe('Thu 7:10 AM local time');
  expect(show(hours, { now: at(25) }).updated).toBe('Updated 7 Jan, 06:00');
});

test('a place added in the evening does not pass off its last hours as the day’s range', () => {
  expect(
    show(
      hoursOf(() => 5, 22),
      { now: at(22) },
    ).range,
  ).toBe('H 5°  L 5° from now');
});

test('a forecast that no longer covers the present shows nothing', () => {
  expect(
    show(
      hoursOf(() => 14),
      { now: at(48) },
    ),
  ).toBeUndefined();
});

test('a phone clock a little behind the provider’s still finds the present', () => {
  expect(
    show(
      hoursOf((hour) => hour, 8),
      { now: at(7, 58) },
    ).temperature,
  ).toBe('8°');
});

test('the strip runs every three hours from the out start, or from now', () => {
  const times = (options) =>
    show(
      hoursOf(() => 14),
      options,
    ).slots.map(({ time }) => time);
  expect(times()).toEqual(['8 AM', '11 AM', '2 PM', '5 PM', '8 PM']);
  expect(times({ now: at(15, 20) })).toEqual(['Now', '6 PM', '9 PM', '12 AM', '3 AM']);
  expect(times({ defaultOutEnd: 24 }).at(-1)).toBe('11 PM');
});

test('the hourly list shades the out hours and never shows a six-hour total', () => {
  const shaded = show(hoursOf(() => 14)).hours.filter(({ isOut }) => isOut);
  expect([shaded[0].time, shaded.at(-1).time]).toEqual(['8 AM', '6 PM']);
  const { hours } = show(
    withCoarse(() => ({ precipMm: 6 })),
    { now: at(46) },
  );
  expect(hours.map(({ rain }) => rain)).toEqual(['0', '0', '0']);
});

test.each([
  ['2027-03-27', 23],
  ['2027-10-30', 25],
])('the day after %s has %i hours', (date, count) => {
  const now = instantAt(date, ZONE, 23);
  const hours = Array.from({ length: 40 }, (_, index) =>
    point(now + index * HOUR, { precipMm: 1 }),
  );
  const content = show(hours, { now, day: 'tomorrow' });
  expect(content.hours).toHaveLength(count);
  expect(content.advice.when).toBe('Wear at 8 AM');
  expect(content.week[1].rain).toBe(`${count} mm`);
});

describe('the week', () => {
  test('has seven local days, with a block across midnight split between two', () => {
    const { week } = show(withCoarse((hour) => ({ precipMm: hour === 67 ? 6 : 0 })));
    expect(week.map(({ day, rain }) => `${day} ${rain}`).join(', ')).toBe(
      'Today 0 mm, Fri 0 mm, Sat 5 mm, Sun 1 mm, Mon 0 mm, Tue 0 mm, Wed 0 mm',
    );
  });

  test('takes the level at the usual out start, between coarse readings', () => {
    const hours = withCoarse((hour) => ({ tempC: hour === 55 ? 7 : 19 }));
    expect(show(hours).week[2].outfit).toBe('Trench coat');
    expect(show(hours, { sensitivity: 'cold' }).week[2].outfit).toBe('Wool coat');
  });

  test('with only a low and a high, takes the low’s level and never claims 0 mm', () => {
    const days = [
      { date: '2027-01-09', minC: 6, maxC: 20, rainChance: 60 },
      { date: '2027-01-10', minC: 6, maxC: 20 },
    ];
    expect(
      show(
        hoursOf(() => 14, 0, 48),
        { forecast: { days } },
      ).week.slice(2),
    ).toMatchObject([{ outfit: 'Wool coat', low: '6°', high: '20°', rain: '60%' }, { rain: null }]);
  });

  test('leaves out a day of which only the night is held', () => {
    expect(show(hoursOf(() => 14, 0, 52)).week).toHaveLength(2);
  });
});

import { advise } from '@/features/advice/domain/advise';
import { outfitLevelFor } from '@/features/advice/domain/outfit-level';
import { wordAdvice } from '@/features/advice/domain/wording';
import { HOUR, instantAt } from '@/lib/time';

import { at, DATE, hoursOf, point, situationOf } from '../../../../test/situations';

const text = ({ title, reason, detail }) => [title, reason, detail].filter(Boolean).join(' / ');

function say(weatherAt, { now = at(6), day = 'today', from = 0, ...options } = {}) {
  const hours = Array.isArray(weatherAt) ? weatherAt : hoursOf(weatherAt, from);
  const situation = situationOf(hours, options);
  const advice = advise(situation, day, now);
  const words = wordAdvice(advice, situation);
  return { ...words, advice, notes: words.notes.map(text), bring: words.bring.map(text) };
}

const wetAt = (hours, extra) => (hour) => (hours.includes(hour) ? { precipMm: 0.5, ...extra } : {});

describe('the outfit', () => {
  test.each([
    [4.4, 'Padded coat'],
    [4.5, 'Wool coat'],
    [8.5, 'Trench coat'],
    [11.5, 'Light jacket'],
    [16.5, 'Cardigan'],
    [19.5, 'Thin long sleeve'],
    [22.4, 'Thin long sleeve'],
    [22.5, 'T-shirt'],
    [27.5, 'Sleeveless'],
  ])('%d° is %s', (tempC, outfit) => {
    expect(say(() => tempC).outfit).toBe(outfit);
  });

  test('each band ends just under the half', () => {
    const tops = [4.49, 8.49, 11.49, 16.49, 19.49, 22.49, 27.49];
    expect(tops.map((tempC) => outfitLevelFor(tempC, 'normal'))).toEqual([1, 2, 3, 4, 5, 6, 7]);
  });

  test('sensitivity moves the level and never the temperature', () => {
    expect(say(() => 14, { sensitivity: 'cold' })).toMatchObject({
      level: 3,
      reason: 'Feels like 14° at 8 AM · you run cold',
    });
    expect(say(() => 14, { sensitivity: 'hot' }).level).toBe(5);
  });

  test.each([
    [{ tempC: 9, windMs: 8 }, 'Wool coat', 'Feels like 5° in the wind at 8 AM'],
    [{ tempC: 30, humidity: 80 }, 'Sleeveless', 'Feels like 38° with the humidity at 8 AM'],
    [{ tempC: 38, humidity: 5 }, 'Sleeveless', 'Feels like 34° in the dry air at 8 AM'],
    [{ tempC: 9, windMs: 3 }, 'Wool coat', 'Feels like 7° at 8 AM'],
    [{ tempC: -0.3 }, 'Padded coat', 'Feels like 0° at 8 AM'],
  ])('%j goes by feels-like and names a large gap’s cause', (weather, outfit, reason) => {
    expect(say(() => weather)).toMatchObject({ outfit, reason });
  });

  test('an override counts on its own date only', () => {
    const options = { override: { date: DATE, start: 12, end: 14 } };
    expect(say(() => 14, options).when).toBe('Wear at 12 PM');
    expect(say(() => 14, { ...options, day: 'tomorrow' }).when).toBe('Wear at 8 AM');
  });

  test('an out start that was never stored gives way to the first out hour held', () => {
    expect(say((hour) => hour, { from: 15, now: at(15, 20) })).toMatchObject({
      when: 'From 3 PM',
      outfit: 'Light jacket',
    });
  });
});

describe('layers', () => {
  const turning = (before, hour, after) => (now) => (now < hour ? before : after);

  test('outerwear comes off at the first hour two levels warmer', () => {
    expect(say(turning(8, 13, 14)).notes).toEqual([
      'Outerwear can come off by 1 PM / A light jacket is enough by then',
    ]);
    expect(say(turning(8, 13, 11)).notes).toEqual([]);
  });

  test('the out end is never that hour', () => {
    expect(say(turning(8, 19, 20)).notes).toEqual([]);
  });

  test('long sleeves have nothing to take off', () => {
    expect(say(turning(21, 13, 29)).notes).toEqual([
      'Short sleeves will do by 1 PM / Feels like 29° by 1 PM',
    ]);
  });

  test('a chill on the walk home calls for a jacket', () => {
    expect(say(turning(21, 19, 14)).bring).toEqual([
      'Jacket for the evening / Feels like 14° by 7 PM',
    ]);
    expect(say(turning(21, 20, 14)).bring).toEqual([]);
  });

  test('only the last three out hours count as the evening', () => {
    expect(say((hour) => (hour === 15 ? 14 : 21)).bring).toEqual([]);
    expect(say((hour) => (hour === 16 ? 14 : 21)).bring).toHaveLength(1);
  });

  test('a short window uses the hours it has, and a morning has no evening', () => {
    expect(say(turning(21, 9, 18), { defaultOutEnd: 9 }).bring).toEqual([
      'Jacket for later / Feels like 18° by 9 AM',
    ]);
  });

  test('midnight is still the evening', () => {
    expect(say(turning(21, 24, 14), { defaultOutEnd: 24 }).bring).toEqual([
      'Jacket for the evening / Feels like 14° by 12 AM',
    ]);
  });

  test('a fall from 32° to 26° is not a chilly evening', () => {
    expect(say(turning(32, 17, 26)).bring).toEqual([]);
  });

  test('a chilly day that gets colder keeps the outfit and brings a warmer layer', () => {
    expect(say(turning(10, 17, 3))).toMatchObject({
      outfit: 'Trench coat',
      bring: ['Warmer layer / Feels like 3° by 7 PM / A padded coat suits that hour'],
    });
  });

  test('in a padded coat it takes a fall of 5°', () => {
    expect(say(turning(3.3, 17, -1.6)).bring).toEqual([]);
    expect(say(turning(3.3, 17, -1.7)).bring).toEqual([
      'Warmer layer / Feels like -2° by 7 PM / An extra knit suits that hour',
    ]);
  });

  test.each([
    [-10, ['Add a hat and gloves / Feels like -10° while you’re out']],
    [-9, []],
    [34, []],
    [35, ['Find shade and carry water / Feels like 35° while you’re out']],
  ])('%i° while out adds %j', (tempC, notes) => {
    expect(say(() => tempC).notes).toEqual(notes);
  });
});

describe('rain', () => {
  test('says when, how long and how much', () => {
    expect(say(wetAt([15, 16])).bring).toEqual(['Umbrella / Rain from 3 PM / 1 mm over 2 hours']);
    expect(say(wetAt([9, 16])).bring[0]).toContain('1 mm over 2 hours, on and off');
  });

  test('starts at 0.1 mm', () => {
    expect(say(wetAt([15], { precipMm: 0.1 })).rain).toBe('Rain from 3 PM');
    expect(say(wetAt([15], { precipMm: 0.09, symbol: 'rain' })).rain).toBeUndefined();
  });

  test('counts only hours that overlap the out hours', () => {
    expect(say(wetAt([7, 19])).advice.rain).toEqual({ kind: 'dry' });
    expect(say(wetAt([18])).rain).toBe('Rain from 6 PM');
    expect(say(wetAt([6, 7, 8])).rain).toBe('Rain from 8 AM');
  });

  test('is "now" inside a wet hour, and no longer counts once it is over', () => {
    const rainAt = (now) => say(wetAt([10, 16]), { now }).rain;
    expect([at(10, 59), at(11), at(17)].map(rainAt)).toEqual([
      'Rain now',
      'Rain from 4 PM',
      undefined,
    ]);
  });

  test.each([
    ['lightSnow', 'Snow'],
    ['sleetShowers', 'Sleet'],
  ])('%s keeps the umbrella under its own name', (symbol, name) => {
    expect(say(wetAt([15], { symbol })).bring[0]).toContain(`Umbrella / ${name} from 3 PM`);
  });

  test('suggests a hood from 10 m/s', () => {
    expect(say(wetAt([15], { windMs: 10 })).bring[0]).toContain('a hood will serve better');
    expect(say(wetAt([15], { windMs: 9.9 })).bring[0]).not.toContain('hood');
  });

  test('a missing hour or amount is unknown, never dry', () => {
    expect(say((hour) => (hour === 12 ? null : {})).advice.rain.kind).toBe('unknown');
    expect(say(wetAt([12], { precipMm: null })).advice.rain.kind).toBe('unknown');
  });

  test('a six-hour total brings the umbrella, without posing as an hour’s amount', () => {
    const hours = [7, 13, 19].map((hour) => point(at(hour), { spanHours: 6, precipMm: hour - 7 }));
    expect(say(hours).bring).toEqual(['Umbrella / Rain from 1 PM']);
  });

  test('in Mumbai, 08:00 takes the 07:30 reading and rain starts on the half hour', () => {
    const zone = 'Asia/Kolkata';
    const first = instantAt(DATE, zone, 7, 30);
    const hours = Array.from({ length: 14 }, (_, index) =>
      point(first + index * HOUR, { tempC: index === 0 ? 18 : 21, precipMm: index === 7 ? 1 : 0 }),
    );
    expect(say(hours, { zone, now: first })).toMatchObject({
      outfit: 'Cardigan',
      rain: 'Rain from 2:30 PM',
    });
  });
});

describe('as the day goes on', () => {
  const warming = (hour) => ({ tempC: hour < 13 ? 8 : 18, precipMm: hour === 22 ? 1 : 0 });

  test('at 15:00 the card keeps the head-out outfit, adds the present, and drops what is past', () => {
    expect(say(warming, { now: at(15) })).toMatchObject({
      when: 'Wear at 8 AM',
      outfit: 'Wool coat',
      notes: ['Now: Cardigan / Feels like 18°'],
    });
  });

  test('at 22:00 it gives the present outfit and nothing else', () => {
    expect(say(warming, { now: at(22) })).toMatchObject({
      when: 'Right now',
      outfit: 'Cardigan',
      notes: [],
      bring: [],
    });
  });
});

describe('compared with yesterday', () => {
  const highs = (yesterday, today, tomorrow) => (hour) =>
    ({ [-10]: yesterday, 14: today, 38: tomorrow })[hour] ?? 0;
  const compare = (weather, options) => say(weather, { from: -24, ...options }).comparison?.text;

  test('compares the highs, at any time of day', () => {
    expect(compare(highs(19, 12))).toBe('7° colder than yesterday');
    expect(compare(highs(10, 12), { now: at(22) })).toBe('2° warmer than yesterday');
    expect(compare(highs(12.3, 12))).toBe('Same as yesterday');
    expect(compare(highs(19, 12, 15), { day: 'tomorrow' })).toBe('3° warmer than today');
  });

  test('a difference in °F is scaled and not offset', () => {
    expect(compare(highs(19, 12), { unit: 'F' })).toBe('13° colder than yesterday');
    expect(say(() => 14.4, { unit: 'F' }).reason).toBe('Feels like 58° at 8 AM');
  });

  test('needs a reading from 12:00 to 15:00 on both days', () => {
    expect(compare(highs(19, 12), { from: -9 })).toBe('12° warmer than yesterday');
    expect(compare(highs(19, 12), { from: -8 })).toBeUndefined();
    expect(compare(highs(19, 12), { from: 0 })).toBeUndefined();
    expect(compare(highs(19, 12, 15), { from: 22, now: at(22), day: 'tomorrow' })).toBeUndefined();
  });
});

test('bad air brings a mask, today and while the reading is fresh', () => {
  const bring = (air, day) =>
    say(() => 14, { day, forecast: { air: { time: at(6), pm10: null, ...air } } }).bring;
  expect(bring({ pm25: 36 })).toEqual(['Mask / Air quality is bad']);
  expect(bring({ pm25: 35 })).toEqual([]);
  expect(bring({ pm25: 90, time: at(1) })).toEqual([]);
  expect(bring({ pm25: 90 }, 'tomorrow')).toEqual([]);
});

import fc from 'fast-check';

import { advise } from '@/features/advice/domain/advise';
import { dayWeather } from '@/features/forecast/domain/day-weather';
import { mergeForecast } from '@/features/forecast/domain/merge-forecast';
import { HOUR, instantAt, MINUTE } from '@/lib/time';
import { buildHomeContent } from '@/screens/home/content/home-content';

import { point, situationOf } from '../../../../test/situations';

// Half- and quarter-hour zones, both sides of the date line, and clock changes in both directions.
const DAYS = [
  ['Asia/Kolkata', '2027-01-07'],
  ['Asia/Kathmandu', '2027-12-31'],
  ['Pacific/Kiritimati', '2027-01-07'],
  ['Pacific/Pago_Pago', '2027-01-07'],
  ['Europe/Oslo', '2027-03-28'],
  ['Europe/Oslo', '2027-10-31'],
  ['America/St_Johns', '2027-03-14'],
  ['America/Santiago', '2027-09-05'],
  ['Pacific/Chatham', '2027-04-04'],
  ['Australia/Lord_Howe', '2027-10-03'],
];

const tenths = (min, max) => fc.integer({ min: min * 10, max: max * 10 }).map((n) => n / 10);
const weather = fc.record({
  tempC: tenths(-25, 40),
  windMs: tenths(0, 14),
  humidity: fc.nat(100),
  precipMm: fc.constantFrom(0, 0, 0, 0, 0.1, 2.4, null),
});
const threeDays = fc.array(weather, { minLength: 76, maxLength: 76 });

const scenes = fc
  .record({
    day: fc.constantFrom(...DAYS),
    weathers: threeDays,
    start: fc.nat(23),
    length: fc.integer({ min: 1, max: 24 }),
    minute: fc.nat(23 * 60 - 1),
    sensitivity: fc.constantFrom('cold', 'normal', 'hot'),
  })
  .map(({ day: [zone, date], weathers, start, length, minute, sensitivity }) => {
    const end = Math.min(24, start + length);
    const midnight = instantAt(date, zone, 0);
    const first = midnight - (midnight % HOUR) - 24 * HOUR;
    const settings = { zone, sensitivity, defaultOutStart: start, defaultOutEnd: end };
    return {
      zone,
      date,
      midnight,
      now: midnight + minute * MINUTE,
      out: { start: instantAt(date, zone, start), end: instantAt(date, zone, end) },
      hours: weathers.map((hour, index) => point(first + index * HOUR, hour)),
      with: (hours, extra) => situationOf(hours, { ...settings, ...extra }),
    };
  });

test('a colder day never gives a lighter outfit', () => {
  fc.assert(
    fc.property(scenes, tenths(0, 20), (scene, fall) => {
      const colder = scene.hours.map((hour) => ({ ...hour, feelsLikeC: hour.feelsLikeC - fall }));
      const levelFor = (hours) => advise(scene.with(hours), 'today', scene.now).main.level;
      expect(levelFor(colder)).toBeLessThanOrEqual(levelFor(scene.hours));
    }),
  );
});

test('weather outside the out hours never changes what to wear or bring', () => {
  fc.assert(
    fc.property(scenes, threeDays, (scene, others) => {
      const { hours, now, out, zone } = scene;
      fc.pre(now < out.end);
      const changed = hours.map((hour, index) => {
        if (hour.time + HOUR <= out.start || hour.time > out.end)
          return point(hour.time, others[index]);
        // The reading at the out end is the walk home, but its rain falls afterwards.
        return hour.time === out.end ? { ...hour, precipMm: others[index].precipMm } : hour;
      });
      const wordsFor = (timeline) => ({
        ...buildHomeContent(scene.with(timeline), 'today', { now, phoneZone: zone }).advice,
        comparison: undefined,
      });
      expect(wordsFor(changed)).toEqual(wordsFor(hours));
    }),
  );
});

test('the phone’s zone and the unit never change the advice', () => {
  fc.assert(
    fc.property(scenes, fc.constantFrom(...DAYS), (scene, [phoneZone]) => {
      const { hours, now, zone } = scene;
      const wordsIn = (where) =>
        buildHomeContent(scene.with(hours), 'today', { now, phoneZone: where }).advice;
      const adviceIn = (unit) => advise(scene.with(hours, { unit }), 'today', now);
      expect(wordsIn(phoneZone)).toEqual(wordsIn(zone));
      expect(adviceIn('F')).toEqual(adviceIn('C'));
    }),
  );
});

test('refreshing an unchanged forecast never changes the head-out outfit or the day’s high', () => {
  fc.assert(
    fc.property(scenes, ({ hours, now, midnight, zone, date, ...scene }) => {
      const held = mergeForecast(undefined, { hours, days: [] }, 'norway', midnight);
      const rest = hours.filter(({ time }) => time + HOUR > now);
      const refreshed = mergeForecast(held, { hours: rest, days: [] }, 'norway', now);
      const adviceFrom = (forecast) => advise(scene.with(forecast.hours), 'today', now);
      expect(adviceFrom(refreshed)).toEqual(adviceFrom(held));
      expect(dayWeather(refreshed, date, zone).maxC).toBe(dayWeather(held, date, zone).maxC);
    }),
  );
});

test('no text holds NaN, undefined or -0, even with hours missing', () => {
  const choices = [fc.constantFrom('C', 'F'), fc.constantFrom('today', 'tomorrow')];
  fc.assert(
    fc.property(scenes, fc.array(fc.nat(75)), ...choices, (scene, gaps, unit, day) => {
      const hours = scene.hours.filter((_, index) => !gaps.includes(index));
      const content = buildHomeContent(scene.with(hours, { unit }), day, {
        now: scene.now,
        phoneZone: 'UTC',
      });
      fc.pre(content !== undefined);
      const texts = JSON.stringify(content, (_key, value) => (Number.isNaN(value) ? 'NaN' : value));
      expect(texts).not.toMatch(/NaN|undefined|Infinity|-0°/);
    }),
  );
});

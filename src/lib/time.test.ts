import fc from 'fast-check';

import { addDays, dateAt, HOUR, instantAt, wallMinutesAt } from '@/lib/time';

const iso = (time) => new Date(time).toISOString();

test.each([
  ['Asia/Kolkata', '2027-01-07T02:30:00.000Z'],
  ['Asia/Kathmandu', '2027-01-07T02:15:00.000Z'],
  ['America/St_Johns', '2027-01-07T11:30:00.000Z'],
  ['Pacific/Kiritimati', '2027-01-06T18:00:00.000Z'],
  ['Pacific/Pago_Pago', '2027-01-07T19:00:00.000Z'],
])('08:00 on 7 January in %s is %s', (zone, expected) => {
  expect(iso(instantAt('2027-01-07', zone, 8))).toBe(expected);
});

test.each([
  ['2027-03-28', 'Europe/Oslo', 23],
  ['2027-10-31', 'Europe/Oslo', 25],
  ['2027-09-05', 'America/Santiago', 23],
])('%s in %s has %i hours', (date, zone, hours) => {
  expect(instantAt(date, zone, 24) - instantAt(date, zone, 0)).toBe(hours * HOUR);
});

test('a skipped time moves on with the clocks, and a repeated one takes its first instant', () => {
  expect(iso(instantAt('2027-03-28', 'Europe/Oslo', 2, 30))).toBe('2027-03-28T01:30:00.000Z');
  expect(iso(instantAt('2027-10-31', 'Europe/Oslo', 2, 30))).toBe('2027-10-31T00:30:00.000Z');
});

test('dates step across month and year ends', () => {
  expect(addDays('2027-12-31', 1)).toBe('2028-01-01');
  expect(addDays('2028-03-01', -1)).toBe('2028-02-29');
});

test('the local date and time agree with Intl', () => {
  const zones = ['Europe/Oslo', 'Australia/Lord_Howe', 'Pacific/Chatham', 'America/St_Johns'];
  const times = fc.integer({ min: Date.UTC(2027, 0), max: Date.UTC(2028, 0) });
  fc.assert(
    fc.property(fc.constantFrom(...zones), times, (timeZone, time) => {
      const [date, hour, minute] = new Date(time).toLocaleString('sv', { timeZone }).split(/[ :]/);
      expect(dateAt(time, timeZone)).toBe(date);
      expect(wallMinutesAt(time, timeZone)).toBe(hour * 60 + Number(minute));
    }),
  );
});

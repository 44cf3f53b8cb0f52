import { planAlerts } from '@/features/alerts/domain/plan-alerts';
import { HOUR, instantAt, wallMinutesAt } from '@/lib/time';

import { at, DATE, hoursOf, OSLO, situationOf, ZONE } from '../../../../test/situations';

const place = { ...OSLO, id: 'oslo' };
const rainyAndColder = hoursOf(
  (hour) => ({ tempC: hour < 0 ? 17 : 10, precipMm: hour === 15 ? 0.5 : 0 }),
  -24,
);

function plan({
  hours = rainyAndColder,
  now = at(6),
  phoneZone = ZONE,
  isOneOfSeveral,
  ...options
} = {}) {
  const situation = situationOf(hours, { alertEnabled: true, ...options });
  return planAlerts({ place, situation, isOneOfSeveral }, situation.settings, { now, phoneZone });
}

const text = ({ title, body }) => `${title} / ${body}`;

test('the morning alert names the rain, the change and the outfit', () => {
  const [first] = plan();
  expect(first).toMatchObject({ id: 'morning-2027-01-07', fireAt: at(7), placeDate: DATE });
  expect(text(first)).toBe('Rain from 3 PM · 7° colder than yesterday / Trench coat · Umbrella');
});

test('missing parts are left out, and a layer follows the umbrella', () => {
  expect(text(plan({ hours: hoursOf(() => 18) })[0])).toBe("Today's outfit / Cardigan");
  const hours = hoursOf((hour) => ({ tempC: hour < 17 ? 10 : 3, precipMm: 1 }));
  expect(plan({ hours })[0].body).toBe('Trench coat · Umbrella · Warmer layer');
});

test('the title reports a missing rain value as unknown', () => {
  const hours = hoursOf((hour) => ({ precipMm: hour === 12 ? null : 0 }));

  expect(plan({ hours })[0].title).toBe('Rain unknown');
});

test('the place is named when several are saved', () => {
  expect(plan({ isOneOfSeveral: true })[0].title).toMatch(/^Oslo: Rain from 3 PM/);
});

test('the 9 PM alert speaks of tomorrow, in the usual hours', () => {
  const hours = hoursOf((hour) => ({ tempC: hour < 24 ? 10 : 13, precipMm: hour === 41 ? 1 : 0 }));
  const override = { date: DATE, start: 8, end: 12 };
  const [first] = plan({
    hours,
    override,
    now: at(20),
    tomorrowAlertEnabled: true,
    forecast: { fetchedAt: at(20) },
  });
  expect(first).toMatchObject({ fireAt: at(21), placeDate: '2027-01-08' });
  expect(text(first)).toBe(
    'Tomorrow · Rain from 5 PM · 3° warmer than today / Light jacket · Umbrella',
  );
});

test('advice needs a forecast that is under 12 hours old when the alert fires', () => {
  const bodyIfFetchedAt = (fetchedAt) => plan({ now: fetchedAt, forecast: { fetchedAt } })[0].body;
  expect(bodyIfFetchedAt(at(19, 1))).toBe('Trench coat');
  expect(bodyIfFetchedAt(at(19))).toBe("Open to see today's outfit");
  expect(plan({ tomorrowAlertEnabled: true })[1].body).toBe("Open to see tomorrow's outfit");
});

test('both alerts make 60 different ones, nearest first, and none makes none', () => {
  const alerts = plan({ now: at(12), tomorrowAlertEnabled: true });
  expect(new Set(alerts.map(({ id }) => id)).size).toBe(60);
  expect(alerts.slice(0, 2).map(({ id }) => id)).toEqual([
    'evening-2027-01-07',
    'morning-2027-01-08',
  ]);
  expect(plan({ alertEnabled: false })).toEqual([]);
});

test('alerts keep their wall time across a clock change', () => {
  const alerts = plan({ now: instantAt('2027-03-27', ZONE, 6) });
  expect(new Set(alerts.map(({ fireAt }) => wallMinutesAt(fireAt, ZONE)))).toEqual(new Set([420]));
  expect(alerts[1].fireAt - alerts[0].fireAt).toBe(23 * HOUR);
});

test('the time follows the phone, and the day follows the place', () => {
  const [first] = plan({ phoneZone: 'Pacific/Auckland' });
  expect(first).toMatchObject({ phoneDate: '2027-01-08', fireAt: at(19), placeDate: DATE });
});

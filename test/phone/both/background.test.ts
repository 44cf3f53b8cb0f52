import { DAY } from '@/lib/time';
import { KEYS } from '@/store/persistence/stored-format';

import { at } from '../../situations';
import { createPhone } from '../fake-phone';
import { storedUser } from '../stored-user';

const isAndroid = process.env.EXPO_OS === 'android';
const [SUCCESS, FAILED] = [1, 2];
const TODAY = 'morning-2027-01-07';

const withAlerts = () =>
  createPhone(storedUser({ alertEnabled: true, tomorrowAlertEnabled: true }));

test('a cold background start fetches the first place, saves it and plans the alerts', async () => {
  const phone = withAlerts();
  await phone.runBackgroundTask();

  expect([phone.task.options, phone.taskResult]).toEqual([{ minimumInterval: 60 }, SUCCESS]);
  expect(phone.requests.map(({ url }) => url)).toEqual([expect.stringContaining('lat=59.9127')]);
  expect(phone.rows.get(KEYS.forecasts)).toContain('Oslo');
  expect(phone.pending.size).toBe(60);
  expect(phone.log).not.toContain('ask permission');
  expect(phone.pending.get(TODAY)).toMatchObject({
    content: { title: 'Oslo: Rain from 3 PM', body: 'Trench coat · Umbrella' },
    trigger: isAndroid
      ? { type: 'date', timestamp: at(7), channelId: 'daily-outfit' }
      : { type: 'calendar', year: 2027, month: 1, day: 7, hour: 7, minute: 0, repeats: false },
  });
});

test('a run with nothing new fetches and schedules nothing', async () => {
  const phone = withAlerts();
  await phone.runBackgroundTask();
  phone.log = [];
  await phone.runBackgroundTask(at(6, 45));
  expect([phone.requests.length, phone.log]).toEqual([1, []]);
});

test('today’s overdue alert is left to arrive, unless the user has changed it', async () => {
  const phone = withAlerts();
  await phone.runBackgroundTask();
  await phone.runBackgroundTask(at(7, 20));
  expect(phone.pending.has(TODAY)).toBe(true);

  phone.rows = storedUser({ alertEnabled: true, alertTime: '06:00' });
  await phone.runBackgroundTask();
  expect([phone.pending.has(TODAY), phone.pending.size]).toEqual([false, 30]);
});

test('with permission denied, nothing stays scheduled', async () => {
  const phone = withAlerts();
  await phone.runBackgroundTask();
  phone.permission = 'denied';
  await phone.runBackgroundTask();
  expect(phone.pending.size).toBe(0);
});

test('a change of zone moves the alerts to the new wall clock', async () => {
  const phone = withAlerts();
  await phone.runBackgroundTask();
  phone.zone = 'Europe/London';
  await phone.runBackgroundTask();
  expect([phone.pending.get(TODAY).content.data.fireAt, phone.pending.size]).toEqual([at(8), 60]);
});

test('the alert stays at 07:00 when the clocks go forward', async () => {
  const phone = withAlerts();
  await phone.runBackgroundTask(Date.UTC(2027, 2, 27));
  expect(phone.pending.get('morning-2027-03-28').trigger).toMatchObject(
    isAndroid ? { timestamp: Date.UTC(2027, 2, 28, 5) } : { day: 28, hour: 7 },
  );
});

test('over 30 unopened days no alert repeats old advice, and the next run starts afresh', async () => {
  const phone = withAlerts();
  await phone.runBackgroundTask();
  const withAdvice = () =>
    [...phone.pending.values()]
      .filter(({ content }) => !content.body.startsWith('Open to see'))
      .map(({ identifier }) => identifier);
  expect(withAdvice()).toEqual([TODAY]);
  expect(phone.pending.has('morning-2027-02-05')).toBe(true);

  await phone.runBackgroundTask(at(6) + 30 * DAY);
  expect([withAdvice(), phone.pending.size]).toEqual([['morning-2027-02-06'], 60]);
});

test('unreadable storage stops the task before it changes anything', async () => {
  const phone = withAlerts();
  await phone.runBackgroundTask();
  const before = new Map(phone.rows);
  phone.isStorageBroken = true;
  await phone.runBackgroundTask(at(12));
  expect([phone.taskResult, phone.pending.size, phone.rows]).toEqual([FAILED, 60, before]);
  expect(phone.requests).toHaveLength(1);
});

test.each([
  ['unknown', 1],
  ['none', 0],
])('with network type %j, the task makes %i requests', async (type, expectedRequestCount) => {
  const phone = withAlerts();
  phone.networkState = { type, isConnected: false };

  await phone.runBackgroundTask();

  expect(phone.requests).toHaveLength(expectedRequestCount);
});

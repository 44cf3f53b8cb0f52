import 'react-native-gesture-handler/jestSetup';

import { settle } from '../../fake-world';
import { createPhone } from '../fake-phone';
import { storedUser } from '../stored-user';

jest.mock('react-native-worklets', () => jest.requireActual('react-native-worklets/src/mock'));
jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);
// Metro uses this module's source. In the CommonJS build, Babel does not detect the worklets.
jest.mock('react-native-gesture-handler/ReanimatedSwipeable', () =>
  jest.requireActual('react-native-gesture-handler/src/components/ReanimatedSwipeable'),
);
// Jest does not support dynamic import().
jest.mock('@/features/places/data/load-place-search', () => ({
  loadPlaceSearch: async () =>
    jest.requireActual('@/features/places/data/bundled-places').searchBundledPlaces,
}));

// Each boot loads React afresh, so Testing Library is loaded after it and cleaned up by hand.
process.env.RNTL_SKIP_AUTO_CLEANUP = 'true';
globalThis.IS_REACT_ACT_ENVIRONMENT = true;
let screen;

afterEach(() => screen?.unmount());

async function launchOn(phone) {
  await phone.boot();
  const bootTime = Date.now();
  const { act, fireEvent, render } = jest.requireActual('@testing-library/react-native/pure');
  // Importing Testing Library reinstalls the fake timers at the real system time.
  jest.setSystemTime(bootTime);
  screen = render(jest.requireActual('react').createElement(phone.Root));
  await act(settle);
  await act(settle);
  return async (element, ...event) => {
    fireEvent(element, ...(event.length > 0 ? event : ['press']));
    await act(settle);
  };
}

test('the only hosts that the app contacts are the weather providers', async () => {
  process.env.EXPO_PUBLIC_CONTACT = 'team@example.org';
  process.env.EXPO_PUBLIC_DATA_GO_KR_KEY = 'a-key';
  const phone = createPhone(storedUser({ alertEnabled: true }));
  await launchOn(phone);
  expect(screen.getByTestId('air')).toBeTruthy();

  const hosts = new Set(phone.requests.map(({ url }) => new URL(url).host));
  expect(hosts).toEqual(new Set(['api.met.no', 'apis.data.go.kr']));
  for (const { headers } of phone.requests) {
    expect(headers['User-Agent']).toBe('Coatcheck/9.9.9 team@example.org');
  }
});

test('the release shows no ad, and asks for permission only when an alert is switched on', async () => {
  const phone = createPhone(storedUser());
  const fire = await launchOn(phone);
  await fire(screen.getByLabelText('Settings'));
  expect(screen.queryByText(/\bad\b/i)).toBeNull();
  expect(phone.log).toEqual([]);

  phone.permission = 'denied';
  await fire(screen.getByLabelText('Morning alert'), 'valueChange', true);
  const channelFirst = process.env.EXPO_OS === 'android' ? ['channel daily-outfit'] : [];
  expect(phone.log).toEqual([...channelFirst, 'ask permission']);
  expect(screen.getByText('Enable in system settings')).toBeTruthy();
});

test('a tap on the 9 PM alert launches on its place and on Tomorrow', async () => {
  const phone = createPhone(storedUser({ tomorrowAlertEnabled: true }));
  await phone.runBackgroundTask();
  phone.launchTap = { notification: { request: phone.pending.get('evening-2027-01-07') } };
  await launchOn(phone);
  for (const name of ['Oslo', 'Tomorrow']) {
    expect(screen.getByRole('tab', { name, selected: true })).toBeTruthy();
  }
});

test('a new installation opens on setup, in the phone’s unit', async () => {
  const phone = createPhone();
  await launchOn(phone);
  expect(screen.getByText('Add your first place')).toBeTruthy();
  expect(JSON.parse(JSON.parse(phone.rows.get('coatcheck:user')).settings).unit).toBe('F');
  expect([phone.log, phone.requests]).toEqual([[], []]);
});

test('unreadable storage shows a retry and not the setup', async () => {
  const phone = createPhone(storedUser());
  phone.isStorageBroken = true;
  const fire = await launchOn(phone);
  expect(screen.queryByText('Add your first place')).toBeNull();
  phone.isStorageBroken = false;
  await fire(screen.getByText('Retry'));
  expect(screen.getByRole('tab', { name: 'Seoul', selected: true })).toBeTruthy();
});

test('a screen that crashes can be retried', async () => {
  const draw = jest.fn(() => {
    throw new Error('Broken');
  });
  jest.doMock('@/screens/home/hero', () => ({ Hero: draw }));
  const quiet = jest.spyOn(console, 'error').mockImplementation(() => {});
  const fire = await launchOn(createPhone(storedUser()));
  expect(screen.getByText('Something went wrong')).toBeTruthy();
  draw.mockImplementation(() => null);
  await fire(screen.getByText('Retry'));
  expect(screen.getByTestId('outfit-card')).toBeTruthy();
  quiet.mockRestore();
});

test('a foreground launch reschedules unchanged alerts', async () => {
  const phone = createPhone(storedUser({ alertEnabled: true }));
  await phone.runBackgroundTask();
  phone.log = [];

  await launchOn(phone);

  expect(phone.log.filter((entry) => entry.startsWith('schedule'))).toHaveLength(30);
});

test('Settings shows no permission warning while both alerts are off', async () => {
  const phone = createPhone(storedUser());
  phone.permission = 'denied';
  const fireEvent = await launchOn(phone);

  await fireEvent(screen.getByLabelText('Settings'));

  expect(screen.getByText('Morning alert')).toBeTruthy();
  expect(screen.queryByText('Enable in system settings')).toBeNull();
});

test('setup leads from a search to the advice', async () => {
  const fireEvent = await launchOn(createPhone());

  await fireEvent(screen.getByTestId('place-search'), 'changeText', 'Oslo');
  await fireEvent(screen.getAllByTestId('place-result')[0]);
  await fireEvent(screen.getByTestId('setup-continue'));
  await fireEvent(screen.getByTestId('setup-skip'));

  expect(screen.getByTestId('outfit-card')).toBeTruthy();
});

test('Places lists the saved places', async () => {
  const fireEvent = await launchOn(createPhone(storedUser()));

  await fireEvent(screen.getByLabelText('Add or manage places'));

  expect(screen.getAllByTestId('saved-place')).toHaveLength(2);
});

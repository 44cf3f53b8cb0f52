// A phone made of fakes of the native modules alone. The release entry runs on it unchanged.
import { randomUUID } from 'node:crypto';

import { sampleResponse } from '../fake-world';
import { at, ZONE } from '../situations';

// Jest lacks Metro's require.context.
jest.mock('@/shell/route-files', () => {
  const load = (file) => jest.requireActual(`../../src/app/${file}`);
  const keys = () =>
    jest
      .requireActual('node:fs')
      .readdirSync('src/app')
      .map((file) => `./${file}`);
  return { routeFiles: Object.assign(load, { keys }) };
});

function notificationModules(phone) {
  const permission = async () => ({ status: phone.permission, granted: true });
  return {
    ExpoNotificationScheduler: {
      async scheduleNotificationAsync(identifier, content, trigger) {
        phone.log.push(`schedule ${identifier}`);
        phone.pending.set(identifier, JSON.parse(JSON.stringify({ identifier, content, trigger })));
      },
      cancelScheduledNotificationAsync: async (identifier) => void phone.pending.delete(identifier),
      getAllScheduledNotificationsAsync: async () => [...phone.pending.values()],
    },
    ExpoNotificationPermissionsModule: {
      getPermissionsAsync: permission,
      requestPermissionsAsync: () => (phone.log.push('ask permission'), permission()),
    },
    ExpoNotificationChannelManager: {
      setNotificationChannelAsync: async (id) => void phone.log.push(`channel ${id}`),
    },
    ExpoNotificationsEmitter: {
      getLastNotificationResponse: () => phone.launchTap,
      clearLastNotificationResponse: () => (phone.launchTap = null),
    },
  };
}

function expoModules(phone) {
  return {
    ...notificationModules(phone),
    ExpoGo: null,
    ExpoCrypto: { randomUUID },
    ExpoLocalization: {
      getCalendars: () => [{ timeZone: phone.zone }],
      getLocales: () => [{ temperatureUnit: 'fahrenheit' }],
    },
    ExponentConstants: {
      manifest: { version: '9.9.9', scheme: 'coatcheck' },
      executionEnvironment: 'bare',
    },
    ExpoTaskManager: {
      EVENT_NAME: 'executeTask',
      __expo_module_name__: 'ExpoTaskManager',
      addListener: (_event, listener) => (phone.executeTask = listener),
      isTaskRegisteredAsync: async () => false,
      notifyTaskFinishedAsync: async (_name, { result }) => void (phone.taskResult = result),
    },
    ExpoBackgroundTask: {
      getStatusAsync: async () => 2,
      registerTaskAsync: async (name, options) => void (phone.task = { name, options }),
    },
    ExpoWidgets: {
      Widget: class {
        constructor(name, layout) {
          phone.iosWidget = { name, layout };
        }
        updateTimeline(entries) {
          phone.iosWidget.entries = entries;
        }
      },
    },
  };
}

function reactNativeModules(phone) {
  return {
    RNCAsyncStorage: {
      multiGet(keys, done) {
        if (phone.isStorageBroken) done([{ message: 'Disk busy' }]);
        else
          done(
            null,
            keys.map((key) => [key, phone.rows.get(key) ?? null]),
          );
      },
      multiSet(pairs, done) {
        pairs.forEach(([key, text]) => phone.rows.set(key, text));
        done(null);
      },
    },
    RNCNetInfo: {
      configure() {},
      addListener() {},
      removeListeners() {},
      getCurrentState: async () => phone.networkState,
    },
    AndroidWidget: {
      getWidgetInfo: async (name) => phone.placed.filter(({ widgetName }) => widgetName === name),
      drawWidgetById: (trees, name) => phone.drawn.push({ name, ...trees }),
    },
  };
}

export function createPhone(rows = new Map()) {
  jest.useFakeTimers({ now: at(6, 30) });
  const phone = {
    rows,
    zone: ZONE,
    permission: 'granted',
    networkState: { type: 'wifi', isConnected: true },
    pending: new Map(),
    launchTap: null,
    placed: [],
    drawn: [],
    log: [],
    requests: [],

    /** Starts a new process, as the system does for a task or a widget. Storage stays. */
    async boot(time = Date.now()) {
      jest.clearAllTimers();
      jest.setSystemTime(time);
      jest.resetModules();
      const { AppRegistry, NativeModules } = jest.requireActual('react-native');
      installExpoModules(expoModules(phone));
      Object.defineProperties(
        NativeModules,
        Object.getOwnPropertyDescriptors(reactNativeModules(phone)),
      );
      // Expo installs its own fetch as it loads.
      jest.requireActual('expo');
      globalThis.fetch = async (url, { headers }) => {
        phone.requests.push({ url, headers });
        return sampleResponse(url, Date.now());
      };
      jest
        .spyOn(AppRegistry, 'registerComponent')
        .mockImplementation((_name, get) => (phone.Root = get()));
      jest
        .spyOn(AppRegistry, 'registerHeadlessTask')
        .mockImplementation((_name, get) => (phone.wakeWidget = get()));
      jest.requireActual('../../index');
      await jest.advanceTimersByTimeAsync(0);
    },

    async runBackgroundTask(time) {
      await phone.boot(time);
      await phone.executeTask({ executionInfo: { eventId: '1', taskName: phone.task.name } });
    },
  };
  return phone;
}

/** Lays the fakes over jest-expo's empty mocks. Null is a module that the phone does not have. */
function installExpoModules(fakes) {
  const core = jest.requireMock('expo-modules-core');
  const findMock = core.requireOptionalNativeModule;
  const find = (name) =>
    name in fakes
      ? fakes[name] && Object.assign(findMock(name) ?? new core.NativeModule(), fakes[name])
      : findMock(name);
  Object.assign(core, { requireNativeModule: find, requireOptionalNativeModule: find });
}

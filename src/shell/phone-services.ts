import AsyncStorage from '@react-native-async-storage/async-storage';
import Constants from 'expo-constants';
import { randomUUID } from 'expo-crypto';
import { getLocales } from 'expo-localization';

import { createNotificationScheduler } from '@/features/alerts/data/notification-scheduler';
import { systemClock } from '@/features/device/data/system-clock';
import { createSystemConnectivity } from '@/features/device/data/system-connectivity';
import { loadPlaceSearch } from '@/features/places/data/load-place-search';
import { createPhoneWidgets } from '@/features/widgets/data/phone-widgets';
import type { WidgetHost } from '@/features/widgets/domain/home-widgets';
import type { Services } from '@/store/services';

export function createPhoneServices(widgetHost: WidgetHost): Services {
  const app = `Coatcheck/${Constants.expoConfig?.version}`;
  // metro.config.js fails the build if EXPO_PUBLIC_CONTACT is unset.
  const contact = process.env.EXPO_PUBLIC_CONTACT?.trim();
  return {
    clock: systemClock,
    connectivity: createSystemConnectivity(),
    storage: AsyncStorage,
    fetch: (url, init) => fetch(url, init),
    userAgent: `${app} ${contact}`,
    koreaKey: process.env.EXPO_PUBLIC_DATA_GO_KR_KEY,
    deviceUnit: getLocales()[0].temperatureUnit === 'fahrenheit' ? 'F' : 'C',
    newId: randomUUID,
    loadPlaceSearch,
    alerts: createNotificationScheduler(),
    widgets: createPhoneWidgets(widgetHost),
  };
}

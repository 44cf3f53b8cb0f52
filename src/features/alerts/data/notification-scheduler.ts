import * as Notifications from 'expo-notifications';
import { Linking, Platform } from 'react-native';

import {
  plannedAlertSchema,
  type AlertScheduler,
  type PlannedAlert,
} from '@/features/alerts/domain/alert-scheduler';
import { copy } from '@/localization/copy';

const CHANNEL_ID = 'daily-outfit';
const ANDROID_12 = 31;

export function createNotificationScheduler(): AlertScheduler {
  // Without a handler, an alert that fires while the app is open shows nothing.
  Notifications.setNotificationHandler({
    handleNotification: async () => ({
      shouldShowBanner: true,
      shouldShowList: true,
      shouldPlaySound: true,
      shouldSetBadge: false,
    }),
  });

  return {
    async schedule(alert) {
      await Notifications.scheduleNotificationAsync({
        identifier: alert.id,
        content: { title: alert.title, body: alert.body, sound: true, data: alert },
        trigger: triggerFor(alert),
      });
    },
    cancel: Notifications.cancelScheduledNotificationAsync,
    async scheduled() {
      const requests = await Notifications.getAllScheduledNotificationsAsync();
      return requests.map(alertIn).filter((alert) => alert !== undefined);
    },
    // `status`, unlike `granted`, also tells when notifications are switched off for the app.
    permissionStatus: async () => (await Notifications.getPermissionsAsync()).status,
    async requestPermission() {
      // Android shows its prompt only to an app that has a channel.
      if (Platform.OS === 'android') {
        await Notifications.setNotificationChannelAsync(CHANNEL_ID, {
          name: copy.alerts.channel,
          importance: Notifications.AndroidImportance.DEFAULT,
        });
      }
      const ios = { allowAlert: true, allowSound: true, allowBadge: false };
      return (await Notifications.requestPermissionsAsync({ ios })).status;
    },
    openSystemSettings: () => void Linking.openSettings(),
    openExactTimingSettings:
      Platform.OS === 'android' && Platform.Version >= ANDROID_12
        ? () => void Linking.sendIntent('android.settings.REQUEST_SCHEDULE_EXACT_ALARM')
        : undefined,
    onTapped(listener) {
      const report = (response: Notifications.NotificationResponse | null): void => {
        const alert = response && alertIn(response.notification.request);
        if (!alert) return;
        Notifications.clearLastNotificationResponse();
        listener(alert);
      };
      report(Notifications.getLastNotificationResponse());
      const subscription = Notifications.addNotificationResponseReceivedListener(report);
      return () => subscription.remove();
    },
  };
}

function alertIn(request: Notifications.NotificationRequest): PlannedAlert | undefined {
  return plannedAlertSchema.safeParse(request.content.data).data;
}

/** iOS takes a wall-clock time, which follows a traveller. Android takes only an instant. */
function triggerFor(alert: PlannedAlert): Notifications.NotificationTriggerInput {
  const { CALENDAR, DATE } = Notifications.SchedulableTriggerInputTypes;
  if (Platform.OS === 'android') return { type: DATE, date: alert.fireAt, channelId: CHANNEL_ID };
  const [year, month, day] = alert.phoneDate.split('-').map(Number);
  return {
    type: CALENDAR,
    year,
    month,
    day,
    hour: alert.hour,
    minute: alert.minute,
    repeats: false,
  };
}

import { dateOf, type Day, type Followed } from '@/features/advice/domain/situation';
import type { PlannedAlert } from '@/features/alerts/domain/alert-scheduler';
import { buildAlertText } from '@/features/alerts/domain/alert-text';
import type { PhoneTime } from '@/features/device/domain/device';
import { alertClockTime, type Settings } from '@/features/settings/domain/settings';
import { addDays, dateAt, instantAt, type LocalDate } from '@/lib/time';

/** Two alerts a day make 60, within the 64 that iOS holds. */
const DAYS_AHEAD = 30;

type DailyAlert = Readonly<{ name: string; day: Day; hour: number; minute: number }>;

function dailyAlerts(settings: Settings): DailyAlert[] {
  const morning: DailyAlert = { name: 'morning', day: 'today', ...alertClockTime(settings) };
  const evening: DailyAlert = { name: 'evening', day: 'tomorrow', hour: 21, minute: 0 };
  return [settings.alertEnabled && morning, settings.tomorrowAlertEnabled && evening].filter(
    (daily) => daily !== false,
  );
}

function idOf({ name }: DailyAlert, phoneDate: LocalDate): string {
  return `${name}-${phoneDate}`;
}

/** Dated one-shots, nearest first. A repeating alert would announce Monday's rain all week. */
export function planAlerts(
  followed: Followed,
  settings: Settings,
  { now, phoneZone }: PhoneTime,
  days = DAYS_AHEAD,
): PlannedAlert[] {
  const today = dateAt(now, phoneZone);
  return dailyAlerts(settings)
    .flatMap((daily) => {
      const { day, hour, minute } = daily;
      const firstDay = instantAt(today, phoneZone, hour, minute) > now ? 0 : 1;
      return Array.from({ length: days }, (_, index) => {
        const phoneDate = addDays(today, firstDay + index);
        const fireAt = instantAt(phoneDate, phoneZone, hour, minute);
        return {
          id: idOf(daily, phoneDate),
          fireAt,
          phoneDate,
          hour,
          minute,
          ...buildAlertText(followed, day, fireAt),
          placeId: followed.place.id,
          placeDate: dateOf(day, fireAt, followed.place.timeZone),
        };
      });
    })
    .sort((a, b) => a.fireAt - b.fireAt);
}

/** Android may deliver an alert late. Today's is left to arrive, unless the user has changed it. */
export function isStillWanted(
  alert: PlannedAlert,
  followed: Followed,
  settings: Settings,
  { now, phoneZone }: PhoneTime,
): boolean {
  const today = dateAt(now, phoneZone);
  return (
    alert.placeId === followed.place.id &&
    dailyAlerts(settings).some(
      (daily) =>
        alert.id === idOf(daily, today) &&
        alert.hour === daily.hour &&
        alert.minute === daily.minute,
    )
  );
}

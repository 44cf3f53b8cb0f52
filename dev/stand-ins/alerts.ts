import type { AlertScheduler, PlannedAlert } from '@/features/alerts/domain/alert-scheduler';
import type { Clock } from '@/features/device/domain/device';
import { MINUTE } from '@/lib/time';

import { controls, isLive } from '../controls';
import { observable } from '../observable';

type Tray = { pendingCount: number; shown?: PlannedAlert; onTap?: (alert: PlannedAlert) => void };

export const alertTray = observable<Tray>({ pendingCount: 0 });

/** Records alerts, and puts one in the tray when the clock reaches it. */
export function createRecordingScheduler(clock: Clock): AlertScheduler {
  const pending = new Map<string, PlannedAlert>();

  async function cancel(id: string): Promise<void> {
    pending.delete(id);
    alertTray.set({ pendingCount: pending.size });
  }

  clock.onTick(() => {
    const now = clock.now();
    // Opening another place moves the sample clock to its morning; that is not time passing.
    const isTimePassing = isLive || controls.get().clockSetTo !== null;
    const due = [...pending.values()].filter(({ fireAt }) => fireAt <= now);
    for (const alert of due.sort((a, b) => a.fireAt - b.fireAt)) {
      void cancel(alert.id);
      if (isTimePassing || now - alert.fireAt < MINUTE) alertTray.set({ shown: alert });
    }
  });

  return {
    async schedule(alert) {
      pending.set(alert.id, alert);
      alertTray.set({ pendingCount: pending.size });
    },
    cancel,
    scheduled: async () => [...pending.values()],
    permissionStatus: async () => controls.get().permission,
    async requestPermission() {
      if (controls.get().permission === 'undetermined') controls.set({ permission: 'granted' });
      return controls.get().permission;
    },
    // As if the user allowed notifications there and came back.
    openSystemSettings: () => controls.set({ permission: 'granted' }),
    onTapped(onTap) {
      alertTray.set({ onTap });
      return () => alertTray.set({ onTap: undefined });
    },
  };
}

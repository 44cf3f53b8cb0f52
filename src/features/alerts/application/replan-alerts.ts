import { shallowEqual } from 'react-redux';

import { selectFollowed, type AdviceState } from '@/features/advice/application/select-situation';
import { permissionRead, type AlertServices } from '@/features/alerts/application/permission-slice';
import { isStillWanted, planAlerts } from '@/features/alerts/domain/plan-alerts';
import { readClock, type Thunk, type WithClock } from '@/features/device/application/device-slice';

export type ReplanOptions = Readonly<{
  /**
   * Also schedules unchanged alerts. Android still lists an alert after a force-stop has cancelled
   * its alarm, and applies the exact-alarm permission only at scheduling time.
   */
  shouldRescheduleAll?: boolean;
}>;

/** Changes only what differs, nearest first, so a run that is cut short leaves working alerts. */
export function replanAlerts({ shouldRescheduleAll }: ReplanOptions = {}): Thunk<
  AdviceState,
  AlertServices & WithClock,
  Promise<void>
> {
  return async (dispatch, getState, { alerts }) => {
    const [permission, scheduled] = await Promise.all([
      alerts.permissionStatus(),
      alerts.scheduled(),
    ]);
    dispatch(permissionRead(permission));

    const time = dispatch(readClock());
    const { settings } = getState();
    const followed = permission === 'granted' ? selectFollowed(getState()) : undefined;
    const plan = followed ? planAlerts(followed, settings, time) : [];

    for (const alert of scheduled) {
      const isPlanned = plan.some(({ id }) => id === alert.id);
      const isKept = isPlanned || (followed && isStillWanted(alert, followed, settings, time));
      if (!isKept) await alerts.cancel(alert.id);
    }
    for (const alert of plan) {
      const isUnchanged = scheduled.some((existing) => shallowEqual(existing, alert));
      if (shouldRescheduleAll || !isUnchanged) await alerts.schedule(alert);
    }
  };
}

import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { AlertPermission, AlertScheduler } from '@/features/alerts/domain/alert-scheduler';
import type { Thunk } from '@/features/device/application/device-slice';
import { settingsChanged } from '@/features/settings/application/settings-slice';

export type AlertServices = Readonly<{ alerts: AlertScheduler }>;

/** What the system last said. Never stored, since it can change while the app is closed. */
export const permissionSlice = createSlice({
  name: 'alertPermission',
  initialState: 'undetermined' as AlertPermission,
  reducers: {
    permissionRead: (_state, { payload }: PayloadAction<AlertPermission>) => payload,
  },
});

export const { permissionRead } = permissionSlice.actions;

/**
 * The only place that asks for permission. The choice is kept if it is refused, so that alerts
 * start as soon as they are allowed in the system's settings.
 */
export function switchAlert(
  setting: 'alertEnabled' | 'tomorrowAlertEnabled',
  isOn: boolean,
): Thunk<unknown, AlertServices, Promise<void>> {
  return async (dispatch, _getState, { alerts }) => {
    dispatch(settingsChanged({ [setting]: isOn }));
    if (isOn) dispatch(permissionRead(await alerts.requestPermission()));
  };
}

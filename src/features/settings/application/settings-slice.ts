import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import { isValidOutHours, type OutHours } from '@/features/settings/domain/out-hours';
import { defaultSettings, type Settings } from '@/features/settings/domain/settings';

export type WithSettings = Readonly<{ settings: Settings }>;

type Change = Partial<Omit<Settings, 'defaultOutStart' | 'defaultOutEnd'>>;

export const settingsSlice = createSlice({
  name: 'settings',
  initialState: defaultSettings,
  reducers: {
    settingsChanged(state, { payload }: PayloadAction<Change>) {
      Object.assign(state, payload);
    },
    usualHoursChanged(state, { payload }: PayloadAction<OutHours>) {
      if (!isValidOutHours(payload)) return;
      state.defaultOutStart = payload.start;
      state.defaultOutEnd = payload.end;
    },
  },
});

export const { settingsChanged, usualHoursChanged } = settingsSlice.actions;

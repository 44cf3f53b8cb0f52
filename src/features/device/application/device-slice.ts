import {
  createSlice,
  type PayloadAction,
  type ThunkAction,
  type UnknownAction,
} from '@reduxjs/toolkit';

import type { Clock, PhoneTime } from '@/features/device/domain/device';
import { MINUTE } from '@/lib/time';

/** A thunk that names only the state and the services that it needs. */
export type Thunk<State, Services, Result = void> = ThunkAction<
  Result,
  State,
  Services,
  UnknownAction
>;

export type WithClock = Readonly<{ clock: Clock }>;

const initialState = { time: { now: 0, phoneZone: 'UTC' }, isOnline: true, hasUnsavedData: false };

export type WithDevice = Readonly<{ device: typeof initialState }>;

export const deviceSlice = createSlice({
  name: 'device',
  initialState,
  reducers: {
    clockRead(state, { payload }: PayloadAction<PhoneTime>) {
      // Nothing on screen is finer than a minute, so the ticks within one redraw nothing.
      const isSameMinute = Math.floor(payload.now / MINUTE) === Math.floor(state.time.now / MINUTE);
      if (!isSameMinute || payload.phoneZone !== state.time.phoneZone) state.time = payload;
    },
    connectionChanged(state, { payload }: PayloadAction<boolean>) {
      state.isOnline = payload;
    },
    saveFinished(state, { payload }: PayloadAction<{ isSaved: boolean }>) {
      state.hasUnsavedData = !payload.isSaved;
    },
  },
});

export const { connectionChanged, saveFinished } = deviceSlice.actions;

export function readClock(): Thunk<unknown, WithClock, PhoneTime> {
  return (dispatch, _getState, { clock }) => {
    const time = { now: clock.now(), phoneZone: clock.timeZone() };
    dispatch(deviceSlice.actions.clockRead(time));
    return time;
  };
}

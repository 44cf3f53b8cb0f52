import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import { connectionChanged } from '@/features/device/application/device-slice';
import { forecastChecked } from '@/features/forecast/application/forecast-slice';
import type { Setback } from '@/features/forecast/domain/freshness';
import { placeDeleted } from '@/features/places/application/places-slice';

/** Each place's request in progress or last failure. Never stored. */
type Requests = Record<string, { isLoading: boolean; setback?: Setback }>;
export type WithRequests = Readonly<{ requests: Requests }>;

const initialState: Requests = {};

export const requestsSlice = createSlice({
  name: 'requests',
  initialState,
  reducers: {
    refreshStarted(state, { payload: placeId }: PayloadAction<string>) {
      state[placeId] = { ...state[placeId], isLoading: true };
    },
    refreshFailed(state, action: PayloadAction<{ placeId: string } & Omit<Setback, 'count'>>) {
      const { placeId, ...failure } = action.payload;
      const count = (state[placeId]?.setback?.count ?? 0) + 1;
      state[placeId] = { isLoading: false, setback: { ...failure, count } };
    },
  },
  extraReducers: (builder) =>
    builder
      .addCase(forecastChecked, (state, { payload }) => {
        delete state[payload.placeId];
      })
      .addCase(placeDeleted, (state, { payload: placeId }) => {
        delete state[placeId];
      })
      .addCase(connectionChanged, (state, { payload: isOnline }) => {
        for (const request of Object.values(state)) {
          if (isOnline && request.setback?.kind === 'unreachable') delete request.setback;
        }
      }),
});

export const { refreshStarted, refreshFailed } = requestsSlice.actions;

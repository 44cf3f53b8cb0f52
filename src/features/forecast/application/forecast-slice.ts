import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import { connectionChanged } from '@/features/device/application/device-slice';
import type { FailureRecord } from '@/features/forecast/domain/backoff';
import type { Forecast } from '@/features/forecast/domain/forecast';
import { placeDeleted } from '@/features/places/application/places-slice';

type Forecasts = {
  byPlace: Record<string, Forecast>;
  /** Persisted, because each background run can be a new process and must still back off. */
  failuresByPlace: Record<string, FailureRecord>;
};
export type WithForecasts = Readonly<{ forecasts: Forecasts }>;

type FailurePayload = { placeId: string } & Omit<FailureRecord, 'consecutiveCount'>;

const initialState: Forecasts = { byPlace: {}, failuresByPlace: {} };

export const forecastSlice = createSlice({
  name: 'forecasts',
  initialState,
  reducers: {
    forecastChecked(state, { payload }: PayloadAction<{ placeId: string; forecast: Forecast }>) {
      state.byPlace[payload.placeId] = payload.forecast;
      delete state.failuresByPlace[payload.placeId];
    },
    refreshFailed(state, { payload }: PayloadAction<FailurePayload>) {
      const { placeId, ...failure } = payload;
      const previousCount = state.failuresByPlace[placeId]?.consecutiveCount ?? 0;
      state.failuresByPlace[placeId] = { ...failure, consecutiveCount: previousCount + 1 };
    },
  },
  extraReducers: (builder) =>
    builder
      .addCase(placeDeleted, (state, { payload: placeId }) => {
        delete state.byPlace[placeId];
        delete state.failuresByPlace[placeId];
      })
      .addCase(connectionChanged, (state, { payload: isOnline }) => {
        if (!isOnline) return;
        for (const [placeId, failure] of Object.entries(state.failuresByPlace)) {
          if (failure.kind === 'unreachable') delete state.failuresByPlace[placeId];
        }
      }),
});

export const { forecastChecked, refreshFailed } = forecastSlice.actions;

import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { Forecast } from '@/features/forecast/domain/forecast';
import { placeDeleted } from '@/features/places/application/places-slice';

type Forecasts = { byPlace: Record<string, Forecast> };
export type WithForecasts = Readonly<{ forecasts: Forecasts }>;

const initialState: Forecasts = { byPlace: {} };

export const forecastSlice = createSlice({
  name: 'forecasts',
  initialState,
  reducers: {
    forecastChecked(state, { payload }: PayloadAction<{ placeId: string; forecast: Forecast }>) {
      state.byPlace[payload.placeId] = payload.forecast;
    },
  },
  extraReducers: (builder) =>
    builder.addCase(placeDeleted, (state, { payload: placeId }) => {
      delete state.byPlace[placeId];
    }),
});

export const { forecastChecked } = forecastSlice.actions;

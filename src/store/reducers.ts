import type { StateFromReducersMapObject, ThunkDispatch, UnknownAction } from '@reduxjs/toolkit';

import { homeViewSlice } from '@/features/advice/application/home-view-slice';
import { overridesSlice } from '@/features/advice/application/overrides-slice';
import { permissionSlice } from '@/features/alerts/application/permission-slice';
import { deviceSlice, type Thunk } from '@/features/device/application/device-slice';
import { forecastSlice } from '@/features/forecast/application/forecast-slice';
import { loadingSlice } from '@/features/forecast/application/loading-slice';
import { placesSlice } from '@/features/places/application/places-slice';
import { settingsSlice } from '@/features/settings/application/settings-slice';
import type { Services } from '@/store/services';

export const reducers = {
  device: deviceSlice.reducer,
  settings: settingsSlice.reducer,
  places: placesSlice.reducer,
  forecasts: forecastSlice.reducer,
  loadingPlaceIds: loadingSlice.reducer,
  overrides: overridesSlice.reducer,
  homeView: homeViewSlice.reducer,
  alertPermission: permissionSlice.reducer,
};

export type RootState = StateFromReducersMapObject<typeof reducers>;
export type AppDispatch = ThunkDispatch<RootState, Services, UnknownAction>;
export type AppThunk<Result = void> = Thunk<RootState, Services, Result>;

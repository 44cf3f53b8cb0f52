import {
  combineReducers,
  configureStore,
  createListenerMiddleware,
  type Reducer,
  type Store,
} from '@reduxjs/toolkit';
import { persistReducer, persistStore, type Persistor } from 'redux-persist';

import { readClock, saveFinished } from '@/features/device/application/device-slice';
import { defaultSettings } from '@/features/settings/domain/settings';
import { startListeners } from '@/store/listeners';
import { FORECAST_FIELDS, readForecasts } from '@/store/persistence/read-forecasts';
import { readUserData, USER_SLICES } from '@/store/persistence/read-user-data';
import { createRowWriter } from '@/store/persistence/row-writer';
import { KEYS, STORED_VERSION } from '@/store/persistence/stored-format';
import { createPublisher, type Publisher } from '@/store/publish';
import { reducers, type AppDispatch, type RootState } from '@/store/reducers';
import type { Services, TextStorage } from '@/store/services';

export type AppStore = Store<RootState> &
  Readonly<{
    dispatch: AppDispatch;
    /** Writes all that is not yet on disk. */
    save: () => Promise<void>;
    /** Brings alerts and widgets in line with the state. */
    publish: Publisher;
  }>;

/**
 * Reads storage first, and makes a store only if that succeeds. redux-persist's own reading falls
 * back to defaults when storage is slow or fails, and then saves them over the user's places.
 */
export async function openStore(services: Services, acceptsLoss = false): Promise<AppStore> {
  const user = await readUserData(services.storage, acceptsLoss);
  const forecasts = await readForecasts(services.storage, user.places?.saved ?? []);
  const settings = user.settings ?? { ...defaultSettings, unit: services.deviceUnit };

  const writer = createRowWriter(services.storage, (isSaved) => {
    store.dispatch(saveFinished({ isSaved }));
  });
  const rootReducer = combineReducers({
    ...reducers,
    forecasts: savedIn(writer.storage, KEYS.forecasts, FORECAST_FIELDS, reducers.forecasts),
  });
  const listeners = createListenerMiddleware();
  const store: Store<RootState> & { dispatch: AppDispatch } = configureStore({
    reducer: savedIn(writer.storage, KEYS.user, USER_SLICES, rootReducer),
    preloadedState: { ...user, settings, forecasts },
    middleware: (defaults) =>
      defaults({
        thunk: { extraArgument: services },
        // Both checks would walk every stored hour on each action.
        serializableCheck: false,
        immutableCheck: false,
      }).prepend(listeners.middleware),
  });
  const persistor = await new Promise<Persistor>((resolve) => {
    const starting = persistStore(store, null, () => resolve(starting));
  });

  const publish = createPublisher(store.dispatch);
  store.dispatch(readClock());
  startListeners(listeners.startListening.withTypes<RootState, AppDispatch>(), publish);
  return { ...store, publish, save: () => persistor.flush().then(writer.retry) };
}

/** Has redux-persist write these fields to one row, and read nothing. */
function savedIn<Saved extends Reducer>(
  storage: TextStorage,
  key: string,
  fields: readonly string[],
  reducer: Saved,
): Saved {
  const config = {
    key,
    keyPrefix: '',
    version: STORED_VERSION,
    whitelist: [...fields],
    storage,
    timeout: 0,
    getStoredState: async () => undefined,
  };
  return persistReducer(config, reducer) as Saved;
}

import { configureStore, type Store } from '@reduxjs/toolkit';
import { Mutex } from 'async-mutex';

import { api } from '../api/api';
import { createHttpClient } from '../api/httpClient';
import { getLondonDate } from '../domain/dates';
import type { Services } from '../services/types';
import { syncDevice } from './device/thunks';
import { createListeners } from './listeners';
import { rootReducer } from './rootReducer';
import { todayChanged } from './session/slice';
import { createPersistence } from './storage/persistence';
import type { AppDispatch, RootState, ThunkContext } from './types';

export type AppStore = Store<RootState> & { dispatch: AppDispatch };

export function createAppStore(services: Services): AppStore {
  const context: ThunkContext = {
    services,
    httpClient: createHttpClient(services.apiBaseUrl, services.httpAdapter),
    persistence: createPersistence(services.storage, () => store.getState()),
    mutexes: {
      rehydration: new Mutex(),
      device: new Mutex(),
      alerts: new Mutex(),
      saved: new Mutex(),
      records: new Mutex(),
    },
    getInstallId: () => store.getState().device.stored?.installId ?? null,
    getIsOnline: services.network.getIsOnline,
    syncDevice: (mode) => store.dispatch(syncDevice(mode)),
  };
  const store: AppStore = configureStore({
    reducer: rootReducer,
    middleware: (getDefaultMiddleware) =>
      getDefaultMiddleware({
        thunk: { extraArgument: context },
        // Both checks walk the whole state on every action, which stalls a long saved list.
        immutableCheck: false,
        serializableCheck: false,
      })
        .prepend(createListeners(context))
        .concat(api.middleware),
    // The default waits for an animation frame, and the background task draws none.
    enhancers: (getDefaultEnhancers) => getDefaultEnhancers({ autoBatch: { type: 'tick' } }),
  });
  store.dispatch(todayChanged(getLondonDate(services.clock.now())));
  return store;
}

const storesByServices = new WeakMap<Services, AppStore>();

/**
 * The screens and the background task can run in one JavaScript runtime. They share a store,
 * because two would overwrite each other's stored data.
 */
export function getAppStore(services: Services): AppStore {
  const store = storesByServices.get(services) ?? createAppStore(services);
  storesByServices.set(services, store);
  return store;
}

import { configureStore, type Reducer } from '@reduxjs/toolkit';
import { persistReducer, persistStore, type Persistor } from 'redux-persist';
import type { KeyValueStorage } from '../core/devices';
import {
  getDriverKeyPrefix,
  STORE_VERSION,
} from '../core/storage/store-format';
import { itemsStored } from '../modules/sync/store/outbox.slice';
import { loadStoredState, type StoredState } from './load-stored-state';
import { PERSISTED_REDUCERS, UNPERSISTED_REDUCERS } from './slices';

function createPersistedReducers(
  driverId: string,
  { slices, writeBuffer }: StoredState,
) {
  const entries = Object.entries<Reducer>(PERSISTED_REDUCERS).map(
    ([name, reducer]) => [
      name,
      persistReducer(
        {
          key: name,
          keyPrefix: getDriverKeyPrefix(driverId),
          version: STORE_VERSION,
          storage: writeBuffer,
          getStoredState: async () => slices[name],
          // After a timeout, redux-persist would write the initial state over the stored one.
          timeout: 0,
        },
        reducer,
      ),
    ],
  );
  return Object.fromEntries(entries) as typeof PERSISTED_REDUCERS;
}

/** Resolves with the driver's rehydrated store. It writes nothing if the stored state cannot be loaded. */
export async function openDriverStore(
  storage: KeyValueStorage,
  driverId: string,
) {
  const storedState = await loadStoredState(storage, driverId);
  const store = configureStore({
    reducer: {
      ...createPersistedReducers(driverId, storedState),
      ...UNPERSISTED_REDUCERS,
    },
    // Both checks traverse the whole outbox on every action.
    middleware: getDefaultMiddleware =>
      getDefaultMiddleware({ immutableCheck: false, serializableCheck: false }),
  });
  const persistor = await new Promise<Persistor>(resolve => {
    const startedPersistor: Persistor = persistStore(store, null, () =>
      resolve(startedPersistor),
    );
  });
  store.dispatch(itemsStored(storedState.outboxItems));

  return {
    ...store,
    async flushState(): Promise<void> {
      await persistor.flush();
      await storedState.writeBuffer.flushWrites();
    },
  };
}

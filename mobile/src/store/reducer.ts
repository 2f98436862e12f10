/** The store's parts, and where each is saved. Each has its own entry, so a full cache cannot cost the outbox. */
import AsyncStorage from '@react-native-async-storage/async-storage';
import { combineReducers, type Reducer } from '@reduxjs/toolkit';
import { type PersistConfig, persistReducer } from 'redux-persist';
import { vault } from '../services/adapters/vault';
import { api } from './api';
import { deviceSlice } from './device';
import { createCacheStorage } from './offlineCache';
import { outboxSlice } from './outbox/slice';
import { secretsSlice, sessionSlice } from './session';

/** Raise it, and add a redux-persist migration, when the shape of anything saved changes. */
const SAVED_VERSION = 1;

function saved<State>(key: string, reducer: Reducer<State>, options: Partial<PersistConfig<State>> = {}) {
  // With a time-out, a slow read would be taken for an empty one and overwritten.
  const config = {
    key,
    keyPrefix: 'saved.',
    version: SAVED_VERSION,
    storage: AsyncStorage,
    timeout: 0,
    ...options,
  };
  return persistReducer(config, reducer) as unknown as Reducer<State>;
}

export const createReducer = () =>
  combineReducers({
    session: saved('session', sessionSlice.reducer),
    secrets: saved('secrets', secretsSlice.reducer, { storage: vault }),
    device: saved('device', deviceSlice.reducer, { blacklist: ['online', 'linkHeld'] }),
    outbox: saved('outbox', outboxSlice.reducer),
    api: saved('cache', api.reducer, {
      whitelist: ['queries'],
      storage: createCacheStorage(),
      serialize: false,
      throttle: 500,
    }),
  });

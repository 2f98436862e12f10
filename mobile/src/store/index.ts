import { configureStore, createListenerMiddleware, isAnyOf } from '@reduxjs/toolkit';
import { persistStore } from 'redux-persist';
import { eraseSharedFiles } from '../services/adapters/sharing';
import { api } from './api';
import './features';
import { holdKeptReplies } from './offlineCache';
import { createSender, wakesSender } from './outbox/sender';
import { onAction, runReactions } from './reactions';
import { createReducer } from './reducer';
import { sessionLost, signedOut } from './session';

onAction(isAnyOf(sessionLost, signedOut), (_, { dispatch }) => {
  dispatch(api.util.resetApiState());
  eraseSharedFiles();
});

export function createAppStore() {
  const listeners = createListenerMiddleware();
  const store = configureStore({
    reducer: createReducer(),
    middleware: (defaults) =>
      defaults({ serializableCheck: false, immutableCheck: false })
        .prepend(listeners.middleware)
        .concat(holdKeptReplies, api.middleware, runReactions),
  });

  const persistor = persistStore(store);
  const read = new Promise<void>((resolve) =>
    persistor.subscribe(() => persistor.getState().bootstrapped && resolve()),
  );
  const sender = createSender(store, persistor.flush);
  listeners.startListening({ predicate: wakesSender, effect: sender.wake });

  const restored = read.then(() => {
    // An iPhone's Keychain outlives a reinstall, and a phone's backup holds the session without its token.
    const { session, secrets } = store.getState();
    if (Boolean(session.accountId) !== Boolean(secrets.token)) store.dispatch(sessionLost());
    void sender.wake();
  });

  async function stop() {
    sender.stop();
    await persistor.flush();
    persistor.pause();
  }

  return { store, restored, stop };
}

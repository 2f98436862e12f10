/** Ties the store to the outside: the network's state, and a stream that is open while the app is in front. */
import { SECOND } from '@music-social/core';
import { AppState, Platform } from 'react-native';
import { watchNetwork } from '../services/adapters/network';
import { keepStreamOpen } from '../services/stream';
import { api, TOPICS } from './api';
import { clockOffsetMeasured, networkChanged } from './device';
import { HEARD_EVENTS, onAction, onStreamEvent, streamEvent, streamOpened } from './reactions';
import { sessionLost } from './session';
import type { StoreAccess } from './types';

onStreamEvent('ping', ({ now }, { dispatch, getState }) => {
  const offset = Date.parse(now) - Date.now();
  if (Math.abs(offset - getState().device.clockOffset) > 2 * SECOND) dispatch(clockOffsetMeasured(offset));
});

onAction(streamOpened.match, (_, { dispatch }) => dispatch(api.util.invalidateTags([...TOPICS])));

export function startLiveUpdates(
  store: StoreAccess & { subscribe(listener: () => void): () => void },
): () => void {
  const { dispatch, getState } = store;
  let current: { token: string; close(): void } | undefined;
  let wasOnline = true;
  let opening = false;

  const open = (token: string) =>
    keepStreamOpen(token, {
      names: [...HEARD_EVENTS],
      onOpen() {
        opening = true;
        dispatch(networkChanged(true));
        opening = false;
        dispatch(streamOpened());
      },
      onEvent: (name, data) => dispatch(streamEvent({ name, data })),
      onRefused: () => dispatch(sessionLost()),
    });

  function update() {
    const { session, secrets, device } = getState();
    // Phones cut a background app's sockets; a browser keeps a hidden tab's.
    const awake = Platform.OS === 'web' || AppState.currentState !== 'background';
    const token = (session.me && awake && secrets.token) || undefined;
    const signalReturned = device.online && !wasOnline && !opening;
    wasOnline = device.online;
    if (token === current?.token && !signalReturned) return;
    current?.close();
    current = token ? { token, close: open(token) } : undefined;
  }

  const appState = AppState.addEventListener('change', update);
  const stops = [
    store.subscribe(update),
    watchNetwork((online) => dispatch(networkChanged(online))),
    () => appState.remove(),
  ];
  update();
  return () => {
    for (const stop of stops) stop();
    current?.close();
  };
}

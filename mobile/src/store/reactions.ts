/** How features react to what happens: stream events, catching up, and any other action. */
import type { StreamEventName, StreamEvents } from '@music-social/core';
import { createAction, type Middleware, type UnknownAction } from '@reduxjs/toolkit';
import type { StoreAccess } from './types';

export const streamEvent = createAction<{ name: StreamEventName; data: unknown }>('live/event');

/** The stream has opened, for the first time or after a gap. Watched queries refetch by themselves. */
export const streamOpened = createAction('live/opened');

const reactions: ((action: UnknownAction, store: StoreAccess) => void)[] = [];

export const HEARD_EVENTS = new Set<StreamEventName>();

export function onAction<Action>(
  matches: (action: unknown) => action is Action,
  react: (action: Action, store: StoreAccess) => unknown,
): void {
  reactions.push((action, store) => matches(action) && react(action, store));
}

export function onStreamEvent<Name extends StreamEventName>(
  name: Name,
  react: (data: StreamEvents[Name], store: StoreAccess) => unknown,
): void {
  HEARD_EVENTS.add(name);
  onAction(
    streamEvent.match,
    ({ payload }, store) => payload.name === name && react(payload.data as StreamEvents[Name], store),
  );
}

export const runReactions: Middleware = (store) => (next) => (action) => {
  const result = next(action);
  for (const react of reactions) react(action as UnknownAction, store as StoreAccess);
  return result;
};

/** Declares the kinds of write that can wait for signal. */
import { SECOND } from '@music-social/core';
import { addListener, createSelector, isAnyOf } from '@reduxjs/toolkit';
import { randomUUID } from 'expo-crypto';
import type { Failure, HttpRequest } from '../../services/http';
import type { StoreAccess, Thunk } from '../types';
import { type Queued, selectOutbox, writeQueued, writeRefused, writesDelayed, writeSent } from './slice';

const PATIENCE = 3 * SECOND;

/** Blocks, removals and reports go first, then scans, since they expire. */
export const URGENCY = { safety: 0, scan: 1, normal: 2 } as const;

interface WriteKind<Payload = unknown, Reply = unknown> {
  /** Stored with the item, as is its payload, so neither may change without a migration. */
  kind: string;
  urgency?: keyof typeof URGENCY;
  key?(payload: Payload): string;
  request(payload: Payload, id: string): HttpRequest;
  /** Names the write in the list of unsent items: "Message to Sam". */
  describe(payload: Payload): string;
  /** The person's own words, shown in that list so that a refusal never costs them. */
  typed?(payload: Payload): string | null | undefined;
  /** Puts the reply in the cache. Runs just before the item leaves the queue. */
  onSent?(reply: Reply, item: Queued<Payload>, store: StoreAccess): void;
  /** Shows the refusal. Without it, a toast does. The item stays queued until it is discarded. */
  onRefused?(refusal: Failure, item: Queued<Payload>, store: StoreAccess): void;
}

type Submitted<Reply> = { id: string } & (
  { state: 'sent'; reply: Reply } | { state: 'refused'; refusal: Failure } | { state: 'queued' }
);

export const WRITE_KINDS = new Map<string, WriteKind>();

export const describeWrite = (item: Queued) =>
  WRITE_KINDS.get(item.kind)?.describe(item.payload) ?? 'A change';

export const typedIn = (item: Queued) => WRITE_KINDS.get(item.kind)?.typed?.(item.payload);

export function defineWrite<Payload, Reply = unknown>(write: WriteKind<Payload, Reply>) {
  WRITE_KINDS.set(write.kind, write);

  /** Queues the write. Resolves with the server's answer, or as `queued` if none comes in a few seconds. */
  const submit =
    (payload: Payload): Thunk<Promise<Submitted<Reply>>> =>
    (dispatch, getState) =>
      new Promise((resolve, reject) => {
        const { session, device } = getState();
        if (!session.accountId) return reject(new Error('Only a signed-in account can queue a write.'));
        const id = randomUUID();
        const settle = (result: Submitted<Reply>) => {
          clearTimeout(timer);
          stopListening();
          resolve(result);
        };
        const timer = setTimeout(() => settle({ id, state: 'queued' }), device.online ? PATIENCE : 0);
        const stopListening = dispatch(
          addListener({
            matcher: isAnyOf(writeSent, writeRefused, writesDelayed),
            effect(action) {
              if (writesDelayed.match(action)) settle({ id, state: 'queued' });
              if (writeSent.match(action) && action.payload.id === id)
                settle({ id, state: 'sent', reply: action.payload.reply as Reply });
              if (writeRefused.match(action) && action.payload.id === id)
                settle({ ...action.payload, state: 'refused' });
            },
          }),
        );
        const key = write.key?.(payload);
        dispatch(
          writeQueued({
            id,
            accountId: session.accountId,
            kind: write.kind,
            payload,
            key,
            queuedAt: Date.now(),
            delayed: !device.online,
          }),
        );
      });

  /** This kind's unsent items. Screens lay them over cached data, so a refusal rolls back by itself. */
  const selectQueued = createSelector(
    [selectOutbox],
    (items) => items.filter(({ kind }) => kind === write.kind) as Queued<Payload>[],
  );

  return { submit, selectQueued };
}

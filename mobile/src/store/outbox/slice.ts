/** Writes that have taken effect on the phone and wait for the server. */
import { createSelector, createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { Failure } from '../../services/http';
import { signedOut } from '../session';

export interface Queued<Payload = unknown> {
  /** Made on the phone and sent with the write, so that a retry never doubles it. */
  id: string;
  accountId: string;
  kind: string;
  payload: Payload;
  /** A later write with the same key replaces this one. */
  key?: string;
  queuedAt: number;
  /** Set once it has failed to get through, which is when screens show a retry marker. */
  delayed?: boolean;
  /** Set once the server has said no. It then waits for the person to retry or discard it. */
  refusal?: Failure;
}

const withId = (items: Queued[], id: string) => items.find((item) => item.id === id);

export const outboxSlice = createSlice({
  name: 'outbox',
  initialState: { items: [] as Queued[] },
  reducers: {
    writeQueued(state, { payload: item }: PayloadAction<Queued>) {
      const replaced = ({ accountId, kind, key }: Queued) =>
        key && key === item.key && kind === item.kind && accountId === item.accountId;
      state.items = [...state.items.filter((other) => !replaced(other)), item];
    },
    writeSent(state, { payload }: PayloadAction<{ id: string; reply: unknown }>) {
      state.items = state.items.filter(({ id }) => id !== payload.id);
    },
    writesDelayed(state) {
      for (const item of state.items) item.delayed = true;
    },
    writeRefused(state, { payload }: PayloadAction<{ id: string; refusal: Failure }>) {
      const item = withId(state.items, payload.id);
      if (item) item.refusal = payload.refusal;
    },
    writeRetried(state, { payload: id }: PayloadAction<string>) {
      delete withId(state.items, id)?.refusal;
    },
    writeDiscarded(state, { payload }: PayloadAction<string>) {
      state.items = state.items.filter(({ id }) => id !== payload);
    },
  },
  extraReducers: (builder) =>
    builder.addCase(signedOut, (state, { payload }) => {
      state.items = state.items.filter(({ accountId }) => accountId !== payload.accountId);
    }),
});

export const { writeQueued, writeSent, writesDelayed, writeRefused, writeRetried, writeDiscarded } =
  outboxSlice.actions;

type OutboxState = { outbox: { items: Queued[] }; session: { accountId: string | null } };

/** The signed-in account's writes, oldest first. */
export const selectOutbox = createSelector(
  [(state: OutboxState) => state.outbox.items, (state: OutboxState) => state.session.accountId],
  (items, accountId) => items.filter((item) => item.accountId === accountId),
);

/** Sends the outbox: saved first, one at a time, backing off while the server is out of reach. */
import { isAnyOf } from '@reduxjs/toolkit';
import type { Failure } from '../../services/http';
import { toast } from '../../services/toasts';
import { backOff } from '../../utils/backOff';
import { callServer } from '../callServer';
import { networkChanged } from '../device';
import { signedIn } from '../session';
import type { StoreAccess } from '../types';
import {
  type Queued,
  selectOutbox,
  writeQueued,
  writeRefused,
  writeRetried,
  writesDelayed,
  writeSent,
} from './slice';
import { describeWrite, URGENCY, WRITE_KINDS } from './writes';

// A write that keeps crashing the server is set aside, so that it cannot hold up the rest.
const MAX_SERVER_ERRORS = 5;

const mayPass = ({ status }: Failure) => status === 0 || status === 408 || status === 429 || status >= 500;
const urgencyOf = (item: Queued) => URGENCY[WRITE_KINDS.get(item.kind)?.urgency ?? 'normal'];

export const wakesSender = (action: unknown) =>
  isAnyOf(writeQueued, writeRetried, signedIn)(action) || (networkChanged.match(action) && action.payload);

export function createSender(store: StoreAccess, save: () => Promise<unknown>) {
  const { dispatch, getState } = store;
  const serverErrors = new Map<string, number>();
  let [sending, wokenMeanwhile, stopped, failures] = [false, false, false, 0];
  let timer: ReturnType<typeof setTimeout> | undefined;

  const next = () =>
    selectOutbox(getState())
      .filter((item) => !item.refusal && WRITE_KINDS.has(item.kind))
      .sort((a, b) => urgencyOf(a) - urgencyOf(b))[0];

  /** Resolves to false when the item should be tried again later. */
  async function attempt(item: Queued): Promise<boolean> {
    const { id } = item;
    const write = WRITE_KINDS.get(item.kind);
    if (!write) return false;
    const { data, error } = await callServer(write.request(item.payload, id), store);
    if (stopped || error?.status === 401) return true;
    // The answer may arrive after another account has signed in, and must not reach its cache.
    const stillSignedIn = getState().session.accountId === item.accountId;
    if (!error) {
      if (stillSignedIn) write.onSent?.(data, item, store);
      dispatch(writeSent({ id, reply: data }));
      return true;
    }
    if (!stillSignedIn) return true;
    if (error.status === 500) serverErrors.set(id, (serverErrors.get(id) ?? 0) + 1);
    if (mayPass(error) && (serverErrors.get(id) ?? 0) < MAX_SERVER_ERRORS) return false;
    serverErrors.delete(id);
    dispatch(writeRefused({ id, refusal: error }));
    if (write.onRefused) write.onRefused(error, item, store);
    else toast(`${describeWrite(item)}: ${error.message}`, 'danger');
    return true;
  }

  async function wake() {
    wokenMeanwhile = sending;
    if (sending) return;
    sending = true;
    clearTimeout(timer);
    try {
      while (next()) {
        await save();
        const item = next();
        if (!item || stopped) return;
        wokenMeanwhile = false;
        if (await attempt(item)) failures = 0;
        else {
          dispatch(writesDelayed());
          if (wokenMeanwhile) continue;
          timer = setTimeout(wake, backOff(++failures));
          return;
        }
      }
    } finally {
      sending = false;
    }
  }

  function stop() {
    stopped = true;
    clearTimeout(timer);
  }

  return { wake, stop };
}

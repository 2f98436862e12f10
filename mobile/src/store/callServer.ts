import type { Dispatch } from '@reduxjs/toolkit';
import { type HttpRequest, type Outcome, send } from '../services/http';
import { networkChanged } from './device';
import { sessionLost } from './session';

interface StoreAccess {
  dispatch: Dispatch;
  getState(): unknown;
}

type Known = { secrets: { token: string | null }; device: { online: boolean } };

/** Sends a request as whoever is signed in, and learns from the answer whether we are online and still signed in. */
export async function callServer<Data>(
  request: HttpRequest,
  { dispatch, getState }: StoreAccess,
): Promise<Outcome<Data>> {
  const state = () => getState() as Known;
  const { token } = state().secrets;
  const outcome = await send<Data>(request, token ?? undefined);
  const online = outcome.error?.status !== 0;
  if (online !== state().device.online && !request.signal?.aborted) dispatch(networkChanged(online));
  if (outcome.error?.status === 401 && token && token === state().secrets.token) dispatch(sessionLost());
  return outcome;
}

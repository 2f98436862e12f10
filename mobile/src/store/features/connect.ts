/** Your code's key, whose a link is, and the scans that wait for signal. */
import {
  type Connection,
  type ConnectKey,
  type Link,
  type MissedScan,
  type Page,
  parseLink,
  type Profile,
  type ScanInput,
} from '@music-social/core';
import { buzz } from '../../services/adapters/haptics';
import { serverUrl } from '../../services/adapters/serverUrl';
import { toast } from '../../services/toasts';
import type { PersonLink } from '../../utils/linkStanding';
import { api, PAGED } from '../api';
import { callServer } from '../callServer';
import { serverNow } from '../device';
import { type Queued, writeDiscarded } from '../outbox/slice';
import { defineWrite } from '../outbox/writes';
import { onStreamEvent } from '../reactions';
import { connectKeyReceived } from '../session';
import type { RootState, Thunk } from '../types';
import { connectionReceived } from './people';

const connected =
  (connection: Connection): Thunk =>
  (dispatch) => {
    buzz('success');
    dispatch(connectionReceived(connection));
    dispatch(api.util.invalidateTags(['Notices', 'Plans', 'Shows']));
  };

export const connectApi = api.injectEndpoints({
  endpoints: (build) => ({
    // The key goes to the vault. Returned as data, it would be saved with the rest of the cache.
    connectKey: build.query<null, void>({
      async queryFn(_, store) {
        const session = () => (store.getState() as { secrets: { token: string | null } }).secrets.token;
        const askedAs = session();
        const { data, error } = await callServer<ConnectKey>({ url: '/connect/key' }, store);
        if (error) return { error };
        if (session() === askedAs) store.dispatch(connectKeyReceived(data));
        return { data: null };
      },
      providesTags: ['Tag'],
    }),
    linkOwner: build.query<Profile, string>({ query: (path) => path }),
    missedScans: build.infiniteQuery<Page<MissedScan>, void, string | null>({
      infiniteQueryOptions: PAGED,
      query: ({ pageParam: cursor }) => ({ url: '/missed-scans', params: { cursor } }),
      providesTags: ['Notices'],
    }),
  }),
});

/** Reads a link that names either the server's public address or the one that this app calls. */
export const readLink = (text: string, publicOrigin?: string): Link | undefined =>
  parseLink(text, publicOrigin ?? serverUrl()) ?? parseLink(text, serverUrl());

export const selectPublicOrigin = (state: RootState) => state.secrets.connectKey?.origin;

export interface QueuedScan {
  input: Omit<ScanInput, 'id'>;
  /** As well as the phone knew it: a name, a handle or "the tag's owner". */
  name: string;
}

/** While a scan's own Confirm sheet is open, that tells the result. */
function isOnSheet({ payload: { input } }: Queued<QueuedScan>, { device }: RootState): boolean {
  return Boolean(device.openedLink?.includes(input.token ?? input.tagId ?? ''));
}

export const scanWrite = defineWrite<QueuedScan, Connection>({
  kind: 'scan',
  urgency: 'scan',
  request: ({ input }, id) => ({ method: 'POST', url: '/connections', data: { id, ...input } }),
  describe: ({ name }) => `Connect with ${name}`,
  typed: ({ input }) => input.note,
  onSent(connection, scan, { dispatch, getState }) {
    dispatch(connected(connection));
    if (!isOnSheet(scan, getState())) toast(`You're connected with ${connection.person.displayName}.`);
  },
  onRefused(refusal, scan, { dispatch, getState }) {
    if (!isOnSheet(scan, getState())) {
      if (refusal.fields?.showId) return dispatch(resendWithoutShow(scan));
      toast(refusal.message, 'warning');
    }
    if (refusal.status !== 410) return;
    // The server now holds the show and the note, as a missed scan.
    dispatch(writeDiscarded(scan.id));
    dispatch(api.util.invalidateTags(['Notices']));
  },
});

/** A show that was postponed or deleted while the scan waited must not cost the connection. */
const resendWithoutShow =
  ({ id, payload }: Queued<QueuedScan>): Thunk =>
  (dispatch) => {
    void dispatch(scanWrite.submit({ ...payload, input: { ...payload.input, showId: null } }));
    dispatch(writeDiscarded(id));
  };

/** What a link says to the server. A token carries its own time, and a tag has none. */
export const codeOf =
  (link: PersonLink): Thunk<QueuedScan['input']> =>
  (_, getState) =>
    link.kind === 'tag'
      ? { tagId: link.tagId, tappedAt: serverNow(getState()).toISOString() }
      : { token: link.token, handle: link.handle };

type MissedScanChoice = { scanId: string; name: string };

const dropMissedScan = (scanId: string) =>
  connectApi.util.updateQueryData('missedScans', undefined, ({ pages }) => {
    for (const page of pages) page.items = page.items.filter(({ id }) => id !== scanId);
  });

export const dismissMissedScan = defineWrite<MissedScanChoice>({
  kind: 'dismissMissedScan',
  request: ({ scanId }) => ({ method: 'DELETE', url: `/missed-scans/${scanId}` }),
  describe: ({ name }) => `Dismiss the missed scan of ${name}`,
  onSent: (_, { payload }, { dispatch }) => dispatch(dropMissedScan(payload.scanId)),
});

export const connectMissedScan = defineWrite<MissedScanChoice, Connection>({
  kind: 'connectMissedScan',
  urgency: 'scan',
  key: ({ scanId }) => scanId,
  request: ({ scanId }) => ({ method: 'POST', url: `/missed-scans/${scanId}/connect?orConnected=true` }),
  describe: ({ name }) => `Connect with ${name}`,
  onSent(connection, { payload }, { dispatch }) {
    dispatch(dropMissedScan(payload.scanId));
    dispatch(connected(connection));
  },
});

onStreamEvent('missedScan', (_, { dispatch }) => dispatch(api.util.invalidateTags(['Notices'])));

// A removal raises the key's edition, and erases the pair's missed scans.
onStreamEvent('connectionEnded', (_, { dispatch }) => dispatch(api.util.invalidateTags(['Tag', 'Notices'])));

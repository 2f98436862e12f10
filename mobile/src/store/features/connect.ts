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
import { api, PAGED } from '../api';
import { callServer } from '../callServer';
import { writeDiscarded } from '../outbox/slice';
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

export const scanWrite = defineWrite<QueuedScan, Connection>({
  kind: 'scan',
  urgency: 'scan',
  request: ({ input }, id) => ({ method: 'POST', url: '/connections', data: { id, ...input } }),
  describe: ({ name }) => `Connect with ${name}`,
  onSent(connection, _, { dispatch, getState }) {
    dispatch(connected(connection));
    // While the Confirm sheet is open, it tells the result itself.
    if (!getState().device.openedLink) toast(`You're connected with ${connection.person.displayName}.`);
  },
  onRefused(refusal, { id }, { dispatch, getState }) {
    if (!getState().device.openedLink) toast(refusal.message, 'warning');
    if (refusal.status !== 410) return;
    // The server now holds the show and the note, as a missed scan.
    dispatch(writeDiscarded(id));
    dispatch(api.util.invalidateTags(['Notices']));
  },
});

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
  request: ({ scanId }) => ({ method: 'POST', url: `/missed-scans/${scanId}/connect` }),
  describe: ({ name }) => `Connect with ${name}`,
  onSent(connection, { payload }, { dispatch }) {
    dispatch(dropMissedScan(payload.scanId));
    dispatch(connected(connection));
  },
});

onStreamEvent('missedScan', (_, { dispatch }) => dispatch(api.util.invalidateTags(['Notices'])));

// A removal raises the key's edition, and erases the pair's missed scans.
onStreamEvent('connectionEnded', (_, { dispatch }) => dispatch(api.util.invalidateTags(['Tag', 'Notices'])));

/** Who has scanned you. A notice stays until you have seen it, on any of your devices. */
import type { Connection, Page } from '@music-social/core';
import { buzz } from '../../services/adapters/haptics';
import { api } from '../api';
import { defineWrite } from '../outbox/writes';
import { onStreamEvent } from '../reactions';

export const noticesApi = api.injectEndpoints({
  endpoints: (build) => ({
    // One page is enough: seeing a notice fetches the list again.
    notices: build.query<Page<Connection>, void>({ query: () => '/notices', providesTags: ['Notices'] }),
  }),
});

const replaceNotice = (id: string, ...notice: Connection[]) =>
  noticesApi.util.updateQueryData('notices', undefined, (page) => {
    page.items = [...notice, ...page.items.filter((other) => other.id !== id)];
  });

export const seeNotice = defineWrite<{ connectionId: string; name: string }>({
  kind: 'seeNotice',
  key: ({ connectionId }) => connectionId,
  request: ({ connectionId }) => ({ method: 'DELETE', url: `/notices/${connectionId}` }),
  describe: ({ name }) => `Mark the notice about ${name} as seen`,
  onSent(_, { payload }, { dispatch }) {
    dispatch(replaceNotice(payload.connectionId));
    dispatch(api.util.invalidateTags(['Notices']));
  },
});

onStreamEvent('connection', (connection, { dispatch, getState }) => {
  if (connection.unseen) {
    const { data } = noticesApi.endpoints.notices.select()(getState());
    const earlier = data?.items.find(({ id }) => id === connection.id);
    if (earlier?.meetings[0]?.id !== connection.meetings[0]?.id) buzz('success');
    dispatch(replaceNotice(connection.id, connection));
  }
  // A reply already on its way may be older than this event, and connecting uses up missed scans.
  dispatch(api.util.invalidateTags(['Notices']));
});

onStreamEvent('noticeSeen', ({ id }, { dispatch }) => dispatch(replaceNotice(id)));
onStreamEvent('connectionEnded', ({ id }, { dispatch }) => dispatch(replaceNotice(id)));

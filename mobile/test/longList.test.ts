import AsyncStorage from '@react-native-async-storage/async-storage';
import { waitFor } from '@testing-library/react-native';
import { connect, ok } from '../../server/test/support/client';
import { createAppStore } from '../src/store';
import { api, itemsOf } from '../src/store/api';
import { EVERYONE, peopleApi, selectEveryone } from '../src/store/features/people';
import { streamOpened } from '../src/store/reactions';
import { signedIn } from '../src/store/session';
import { freshPhone, server } from './support/app';

test('a long list catches up on removals, blocks, deletions, edits and moves that it never heard of', async () => {
  const sam = await server.signUp('Sam');
  const fans = await Promise.all(Array.from({ length: 56 }, () => server.signUp('Fan')));
  const connections = [];
  for (const fan of fans) connections.push(await connect(fan, sam));
  async function serversRows() {
    const first = await ok(sam.get('/connections'));
    return [...first.items, ...(await ok(sam.get(`/connections?cursor=${first.next}`))).items];
  }

  await freshPhone();
  const { store, restored, stop } = createAppStore();
  await restored;
  store.dispatch(signedIn({ token: sam.token, accountId: sam.id, user: null }));
  const list = () => selectEveryone(store.getState());
  await store.dispatch(peopleApi.endpoints.people.initiate(EVERYONE));
  await store.dispatch(peopleApi.endpoints.people.initiate(EVERYONE, { direction: 'forward' }));
  expect(itemsOf(list().data)).toEqual(await serversRows());

  const savedCache = () => AsyncStorage.getItem('saved.cache');
  await store.dispatch(peopleApi.endpoints.connection.initiate(connections[55].id, { subscribe: false }));
  await waitFor(async () => expect(await savedCache()).toContain('connection('));

  await ok(fans[1].delete(`/connections/${connections[1].id}`));
  await ok(fans[20].put(`/blocks/${sam.id}`));
  await ok(fans[55].delete('/me'));
  await ok(fans[2].put('/me', { handle: fans[2].handle, displayName: 'Renamed', cityId: sam.city.id }));
  await connect(fans[0], sam);
  store.dispatch(streamOpened());
  const rows = await serversRows();
  expect(rows).toHaveLength(53);
  await waitFor(() => expect(itemsOf(list().data)).toEqual(rows));
  await waitFor(async () => expect(await savedCache()).not.toContain(fans[55].handle));

  // A refresh that is asked for during another is not dropped, since the first may have read too early.
  store.dispatch(streamOpened());
  const { requestId, isLoading } = list();
  expect(isLoading).toBe(true);
  store.dispatch(streamOpened());
  await waitFor(() => expect(list().isSuccess && list().requestId !== requestId).toBe(true));
  expect(itemsOf(list().data)).toEqual(rows);

  store.dispatch(api.util.resetApiState());
  await stop();
});

import { waitFor } from '@testing-library/react-native';
import { addShow, ok } from '../../server/test/support/client';
import { createAppStore } from '../src/store';
import { api, itemsOf } from '../src/store/api';
import { showsApi } from '../src/store/features/shows';
import { streamOpened } from '../src/store/reactions';
import { signedIn } from '../src/store/session';
import { freshPhone, server } from './support/app';

test('a crowd that was scrolled through refreshes with one page', async () => {
  const sam = await server.signUp('Sam');
  const { id } = await addShow(sam);
  async function join() {
    const fan = await server.signUp('Fan');
    await ok(fan.patch('/me/settings', { listedAtShows: true }));
    await ok(fan.put(`/shows/${id}/attendance`, { status: 'going' }));
  }
  await Promise.all(Array.from({ length: 51 }, join));

  await freshPhone();
  const { store, restored, stop } = createAppStore();
  await restored;
  store.dispatch(signedIn({ token: sam.token, accountId: sam.id, user: null }));
  const { attendees } = showsApi.endpoints;
  const listed = () => itemsOf(attendees.select(id)(store.getState()).data);
  await store.dispatch(attendees.initiate(id));
  await store.dispatch(attendees.initiate(id, { direction: 'forward' }));
  expect(listed()).toHaveLength(51);
  store.dispatch(streamOpened());
  await waitFor(() => expect(listed()).toHaveLength(50));

  store.dispatch(api.util.resetApiState());
  await stop();
});

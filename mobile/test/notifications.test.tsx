import notifee from '@notifee/react-native';
import { act, screen, waitFor } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { connect, ok } from '../../server/test/support/client';
import { planMeetup } from '../../server/test/support/meetups';
import { createAppStore } from '../src/store';
import { streamEvent } from '../src/store/reactions';
import { freshPhone, launch, relaunch, server, setSignal, tap, type } from './support/app';

const { tray } = notifee;
const shown = (id) => waitFor(() => expect(tray.shown.get(id)).toBeDefined()).then(() => tray.shown.get(id));

async function pair() {
  const [ana, ben] = await Promise.all([server.signUp('Ana'), server.signUp('Ben')]);
  const { id } = await connect(ana, ben);
  return { ana, ben, id, benSays: (body) => ok(ben.post(`/connections/${id}/messages`, { body })) };
}

test('news notifies as the switches allow, a tap opens its screen, and permission waits for a first message', async () => {
  const { ana, ben, id, benSays } = await pair();
  await launch(ana);
  // What is sent before the stream opens raises no notification.
  await waitFor(
    async () => {
      await benSays('<b>Front</b> & left');
      expect(tray.shown.has(`chat-${id}`)).toBe(true);
    },
    { interval: 500 },
  );
  expect(tray.shown.get(`chat-${id}`)).toMatchObject({
    title: 'Ben',
    body: Platform.OS === 'android' ? '&lt;b>Front&lt;/b> &amp; left' : '<b>Front</b> & left',
  });
  expect(notifee.requestPermission).not.toHaveBeenCalled();

  const { seq } = await benSays('Read on the tablet');
  await waitFor(() => expect(tray.shown.get(`chat-${id}`).body).toBe('Read on the tablet'));
  await ok(ana.put(`/connections/${id}/read`, { seq }));
  await waitFor(() => expect(tray.shown.size).toBe(0));

  await benSays('Where are you?');
  await shown(`chat-${id}`);
  await act(() => notifee.tap(`chat-${id}`));
  await screen.findByLabelText('Send');
  await benSays('Seen as it arrives');
  await screen.findByText('Seen as it arrives');
  expect(tray.shown.size).toBe(0);
  await type('Message', 'On my way');
  await tap('Send');
  await waitFor(() => expect(notifee.requestPermission).toHaveBeenCalledTimes(1));

  await tap('Back');
  await tap('Settings');
  await tap('Send a test message');
  await shown('test');
  await tap('Messages');
  await waitFor(() => expect(screen.queryByLabelText('Send a test message')).toBeNull());
  await benSays('Muted');
  const meetup = await planMeetup(ben, [ana]);
  expect(await shown(`invitation-${meetup.id}`)).toMatchObject({
    title: 'Ben invited you',
    data: { screen: 'Meetup', id: meetup.id },
  });
  expect(tray.shown.has(`chat-${id}`)).toBe(false);

  const met = await connect(await server.signUp('Cy'), ana);
  expect((await shown(`connection-${met.id}`)).data).toEqual({ screen: 'Connection', id: met.id });
  await ok(ana.post('/auth/sign-out'));
  await waitFor(() => expect(tray.shown.size).toBe(0));
});

test('a tap that starts the app opens its chat, where an unsent reply gets a retry marker', async () => {
  const { ana, id, benSays } = await pair();
  await benSays('Doors at eight');
  await freshPhone(ana);
  const notification = { id: 'cold', data: { screen: 'Chat', id } };
  if (Platform.OS === 'android') tray.launchedBy = notification;
  else {
    await notifee.displayNotification(notification);
    await notifee.tap('cold');
  }
  relaunch();
  expect(await screen.findByText('Doors at eight')).toBeOnTheScreen();

  await type('Message', 'In the queue');
  setSignal(false);
  await tap('Send');
  await screen.findByLabelText('Retry message');
  // A browser draws words outside a Text, but React Native reports an error.
  const strayWords = screen.UNSAFE_root.findAll(({ type: host }) => host === 'View').flatMap(({ children }) =>
    children.filter((child) => typeof child === 'string'),
  );
  expect(strayWords).toEqual([]);
});

test('a message that the operator removes leaves the tray', async () => {
  await freshPhone();
  const { store, restored, stop } = createAppStore();
  await restored;
  await notifee.displayNotification({ id: 'chat-1', body: 'Rude', android: { channelId: 'notifyMessages' } });
  store.dispatch(streamEvent({ name: 'messageDeleted', data: { id: '2', connectionId: '1' } }));
  expect(tray.shown.has('chat-1')).toBe(false);
  await stop();
});

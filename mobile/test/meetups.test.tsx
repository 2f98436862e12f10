import notifee from '@notifee/react-native';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { phone } from 'expo-calendar';
import Constants from 'expo-constants';
import { files } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import MapView from 'react-native-maps';
import { addVenue, connect, ok } from '../../server/test/support/client';
import { launch, relaunch, server, setSignal, tap, type } from './support/app';

jest.mock('expo-location', () => {
  const deny = async () => ({ granted: false });
  return { requestForegroundPermissionsAsync: deny, getForegroundPermissionsAsync: deny };
});

const DAY = new Date(Date.now() + 3 * 86_400_000).toISOString().slice(0, 10);
const PLAN = {
  title: 'Warm-up',
  lat: 40.7222,
  lng: -73.9575,
  placeLabel: 'Sound desk',
  startsAt: `${DAY}T20:00`,
  endsAt: `${DAY}T21:00`,
};

async function openMeetup(as, details = {}) {
  const [host, guest] = await Promise.all([server.signUp('Ana'), server.signUp('Ben')]);
  await connect(host, guest);
  const meetup = await ok(host.post('/meetups', { ...PLAN, ...details, inviteeIds: [guest.id] }));
  await launch({ host, guest }[as]);
  await tap(/^Shows/);
  await tap(/^Warm-up/);
  return { host, guest, meetup };
}

beforeEach(() => {
  phone.granted = true;
  phone.events.clear();
  Constants.expoConfig.extra.googleMaps = undefined;
});

test('Add to Calendar makes one event, or with access denied a file, which needs no signal', async () => {
  const { meetup } = await openMeetup('guest');
  await screen.findByLabelText('Add to Calendar');
  setSignal(false);
  phone.granted = false;
  await tap('Add to Calendar');
  await screen.findByText(/^Calendar access is off, so/);
  expect(files.get(shareAsync.mock.lastCall[0])).toContain('SUMMARY:Warm-up');
  expect(files.get(shareAsync.mock.lastCall[0])).toContain(`UID:${meetup.id}`);
  expect(phone.events.size).toBe(0);

  phone.granted = true;
  await tap('Add to Calendar');
  await screen.findByText('Added to your calendar.');
  await tap('Add to Calendar');
  await screen.findByText(/already in your calendar/);
  expect([...phone.events]).toMatchObject([
    {
      calendarId: 'own',
      title: 'Warm-up',
      location: 'Sound desk',
      timeZone: 'America/New_York',
      startDate: new Date(meetup.startsAt),
      notes: expect.stringContaining(meetup.shareUrl),
    },
  ]);
});

test('an added event follows edits and cancelling, with no prompt, and keeps what you wrote in it', async () => {
  const { host, meetup } = await openMeetup('guest');
  const dentist = {
    calendarId: 'own',
    startDate: new Date(meetup.startsAt),
    endDate: new Date(meetup.endsAt),
  };
  phone.events.add({ ...dentist });
  await tap('Add to Calendar');
  await screen.findByText('Added to your calendar.');
  const [, event] = phone.events;
  event.notes += '\nBring earplugs';
  phone.prompts = 0;

  const moved = await ok(
    host.put(`/meetups/${meetup.id}`, { ...PLAN, placeLabel: 'Merch stand', startsAt: `${DAY}T19:00` }),
  );
  await waitFor(() =>
    expect(event).toMatchObject({ location: 'Merch stand', startDate: new Date(moved.startsAt) }),
  );
  expect(event.notes).toMatch(/Bring earplugs$/);
  await ok(host.post(`/meetups/${meetup.id}/cancel`));
  await waitFor(() => expect([...phone.events]).toEqual([dentist]));
  expect(phone.prompts).toBe(0);
});

test('an event goes with an invitation that was withdrawn while the app was closed', async () => {
  const { host, guest, meetup } = await openMeetup('guest');
  await tap('Add to Calendar');
  await screen.findByText('Added to your calendar.');
  screen.unmount();
  await ok(host.delete(`/meetups/${meetup.id}/invites/${guest.id}`));
  expect(phone.events.size).toBe(1);
  relaunch();
  await waitFor(() => expect(phone.events.size).toBe(0));
});

test('an open meetup goes when you are uninvited, and comes back with a new invitation', async () => {
  const { host, guest, meetup } = await openMeetup('guest');
  await screen.findByLabelText("I'm Going");
  await ok(host.delete(`/meetups/${meetup.id}/invites/${guest.id}`));
  await screen.findByText(/not on this meetup's guest list any more/);
  await ok(host.post(`/meetups/${meetup.id}/invites`, { inviteeIds: [guest.id] }));
  await screen.findByLabelText("I'm Going");
  expect(screen.queryByText(/guest list any more/)).toBeNull();
});

test('the reminder is 30 minutes before, and follows answers, edits and cancelling', async () => {
  const { host, meetup } = await openMeetup('guest');
  const minutesBefore = () =>
    [...notifee.tray.scheduled.values()]
      .filter(({ data }) => data.id === meetup.id)
      .map(({ trigger }) => (Date.parse(meetup.startsAt) - trigger.timestamp) / 60_000);
  await waitFor(() => expect(minutesBefore()).toEqual([30]));
  await tap("Can't Go");
  await waitFor(() => expect(minutesBefore()).toEqual([]));
  await tap("I'm Going");
  await ok(host.put(`/meetups/${meetup.id}`, { ...PLAN, startsAt: `${DAY}T19:00` }));
  await waitFor(() => expect(minutesBefore()).toEqual([90]));
  await ok(host.post(`/meetups/${meetup.id}/cancel`));
  await waitFor(() => expect(minutesBefore()).toEqual([]));
});

test('the picker works with no map key and no location, and by tapping when there is a key', async () => {
  const { host, meetup } = await openMeetup('host', { placeLabel: 'Brooklyn Bowl' });
  await addVenue(host, { name: 'Brooklyn Bowl', lat: PLAN.lat, lng: PLAN.lng });
  const saved = () => ok(host.get(`/meetups/${meetup.id}`));
  const venue = await addVenue(host, { lat: 52.4, lng: 13.3 });
  await tap('Edit Meetup');
  await tap('Move the Pin');
  await screen.findByText('At Brooklyn Bowl');
  await tap('Use My Location');
  await screen.findByText(/^Location is off for this app\. Search/);
  await type('Search venues', venue.name);
  await tap(new RegExp(`^${venue.name}`));
  await tap('Move 10 metres east');
  await screen.findByText(`10 m east of ${venue.name}`);
  expect(screen.queryByTestId('google-map', { includeHiddenElements: true })).toBeNull();
  await tap('Use This Spot');
  await tap('Save Changes');
  await waitFor(async () =>
    expect(await saved()).toMatchObject({ lat: 52.4, timeZone: 'Europe/Berlin', placeLabel: venue.name }),
  );
  await waitFor(() => expect(screen.queryByLabelText('Save Changes')).toBeNull());

  Constants.expoConfig.extra.googleMaps = { ios: true, android: true };
  await tap('Edit Meetup');
  await tap('Move the Pin');
  await tap('Satellite');
  const map = await waitFor(() => screen.UNSAFE_getByProps({ testID: 'google-map', mapType: 'hybrid' }));
  expect(map.props.provider).toBe('google');
  await tap('Move 10 metres north');
  // The spot moved before the map had loaded, so the map has to catch up.
  const google = screen.UNSAFE_getAllByType(MapView).find(({ props }) => props.mapType === 'hybrid').instance;
  act(() => google.load());
  expect(google.middle.latitude).toBeCloseTo(52.40009, 5);
  fireEvent.press(map, { nativeEvent: { coordinate: { latitude: 52.41, longitude: 13.31 } } });
  expect(google.middle).toEqual({ latitude: 52.41, longitude: 13.31 });
  await type('Name this spot', 'The big oak');
  await tap('Use This Spot');
  await tap('Save Changes');
  await waitFor(async () => expect(await saved()).toMatchObject({ lat: 52.41, lng: 13.31 }));
});

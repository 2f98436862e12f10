import { act, screen, waitFor } from '@testing-library/react-native';
import { addShow, connect, ok } from '../../server/test/support/client';
import { launch, server, tap, type } from './support/app';

const isControl = ({ type: host, props }) =>
  typeof host === 'string' && (host === 'TextInput' || Boolean(props.onClick));

/** The navigators' own lists of routes, so that no new screen can be left out. */
function routesOf(name) {
  const { navigation } = screen.UNSAFE_root.findAll(
    ({ props }) => props.route?.name === name && props.navigation,
  )[0].props;
  return { navigation, names: navigation.getState().routeNames };
}

/** Waits for the screen's data, then expects controls that all have a label and, unless they are fields, a role. */
async function expectLabels(name) {
  await waitFor(() => expect(screen.queryAllByLabelText(/^(Loading|Refreshing)$/).length).toBe(0));
  expect(screen.queryByText('Something broke')).toBeNull();
  const controls = screen.UNSAFE_root.findAll(isControl);
  const faulty = controls.filter(
    ({ type: host, props }) =>
      !(props.accessibilityLabel ?? props['aria-label']) ||
      !(host === 'TextInput' || props.role || props.accessibilityRole),
  );
  expect(controls.length).toBeGreaterThan(0);
  expect({ name, faulty: faulty.map(({ props }) => Object.keys(props).join()) }).toEqual({
    name,
    faulty: [],
  });
}

test('every control on the way in has a label', async () => {
  const email = `joiner-${Math.random()}@example.com`;
  await launch();
  expect(routesOf('Welcome').names).toEqual(['Welcome']);
  await expectLabels('Welcome');
  await type('Email', email);
  await tap('Send Code');
  await screen.findByLabelText('Six-digit code');
  await expectLabels('Code');
  await type('Six-digit code', await server.latestCode(email));
  await tap('Sign In');
  await screen.findByLabelText('Handle');
  expect(routesOf('Onboarding').names).toEqual(['Onboarding']);
  await expectLabels('Onboarding');
});

test("every control on every member's screen has a label", async () => {
  const [sam, kim] = [await server.signUp('Sam'), await server.signUp('Kim')];
  const show = await addShow(sam);
  const { id } = await connect(sam, kim, { showId: show.id });
  await ok(kim.post('/posts', { kind: 'text', body: 'What a night' }));
  await ok(kim.post(`/connections/${id}/messages`, { body: 'Hello' }));
  const [startsAt, endsAt] = [2, 3].map((hours) => new Date(Date.now() + hours * 3_600_000).toISOString());
  const spot = { lat: show.lat, lng: show.lng, placeLabel: 'Sound desk' };
  const meetup = await ok(
    kim.post('/meetups', { title: 'Before', ...spot, startsAt, endsAt, inviteeIds: [sam.id] }),
  );
  const own = await ok(sam.post('/meetups', { title: 'After', ...spot, startsAt, endsAt }));
  const params = {
    Connection: { id },
    Show: { id: show.id },
    Meetup: { id: meetup.id },
    PlanMeetup: { showId: show.id },
    Chat: { connectionId: id },
  };

  await launch(sam);
  for (const tab of routesOf('Shows').names) {
    await tap(new RegExp(`^${tab}(,|$)`));
    await expectLabels(tab);
  }
  const { navigation, names } = routesOf('Tabs');
  const visits = [
    ...names.filter((name) => name !== 'Tabs').map((name) => [name, params[name]]),
    // Routes that draw another screen for other parameters.
    ['Meetup', { slug: 'replaced' }],
    ['PlanMeetup', { editId: own.id }],
    ['AddShow', { editId: show.id }],
  ];
  for (const [name, given] of visits) {
    act(() => navigation.navigate(name, given));
    expect(navigation.getState().routes.at(-1).name).toBe(name);
    await expectLabels(name);
    act(() => navigation.popToTop());
  }
}, 300_000);

import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, screen, waitFor } from '@testing-library/react-native';
import * as Brightness from 'expo-brightness';
import * as Camera from 'expo-camera';
import * as Haptics from 'expo-haptics';
import * as KeepAwake from 'expo-keep-awake';
import { Linking, Modal, Platform } from 'react-native';
import { Provider } from 'react-redux';
import { connect, ok } from '../../server/test/support/client';
import { itemsOf, linkTag } from '../../server/test/support/connecting';
import { linkOpened } from '../src/store/device';
import { freshPhone, launch, relaunch, server, setSignal, tap, type } from './support/app';

const openSheets = () => screen.queryAllByText('Save this connection').length;

beforeEach(() => Object.assign(Camera.permission, { status: 'granted', granted: true, canAskAgain: true }));

test('a camera that reports one code many times opens one sheet, without waiting for the server', async () => {
  const [ana, ben] = [await server.signUp('Ana'), await server.signUp('Ben')];
  const { url } = await ok(ben.get('/connect/code'));
  await server.misbehave({ route: 'GET /users/:handle', token: ana.token, drop: 'request', times: 5 });
  await launch(ana);
  await tap('Connect');
  await tap('Scan');
  await tap('Turn Torch On');
  const { onBarcodeScanned, enableTorch } = (await screen.findByTestId('camera')).props;
  expect(enableTorch).toBe(true);
  const report = (data) =>
    act(() => {
      for (let frame = 0; frame < 20; frame++) onBarcodeScanned({ data });
    });

  report('https://elsewhere.example/menu');
  expect(screen.getByText(/isn't a Music Social code/)).toBeOnTheScreen();
  report(url);
  await waitFor(() => expect(openSheets()).toBe(1));
  expect(screen.getByText(`@${ben.handle}`)).toBeOnTheScreen();
  await tap('Save');
  await waitFor(() => expect(openSheets()).toBe(0));
  report(url);
  expect(openSheets()).toBe(0);
  await waitFor(async () => expect(await itemsOf(ben, '/notices')).toMatchObject([{ meetings: [{}] }]));
});

test('with the camera denied, Scan gives way to Settings and your code still connects you', async () => {
  Object.assign(Camera.permission, { status: 'denied', granted: false, canAskAgain: false });
  const openSettings = jest.spyOn(Linking, 'openSettings').mockResolvedValue();
  const ana = await server.signUp('Ana');
  await launch(ana);
  await tap('Connect');
  await tap('Open Settings');
  expect(openSettings).toHaveBeenCalled();
  expect(screen.getByLabelText('Scan')).toBeDisabled();

  await screen.findByLabelText('Your QR code');
  const light = () => [Brightness.display.brightness, KeepAwake.holds.size];
  await waitFor(() => expect(light()).toEqual([1, 1]));
  const { secret } = await ok(ana.get('/connect/key'));
  await waitFor(async () => expect(await AsyncStorage.getItem('saved.cache')).toContain('connectKey'));
  expect(await AsyncStorage.getItem('saved.cache')).not.toContain(secret);

  const ben = await server.signUp('Ben');
  Haptics.notificationAsync.mockClear();
  await connect(ben, ana);
  await screen.findByText('Ben connected with you');
  expect(Haptics.notificationAsync).toHaveBeenCalledTimes(1);

  const page = await ok(server.get((await ok(ana.get('/connect/code'))).url));
  const [, pass] = /name="pass" value="(.*?)"/.exec(page);
  const form = { owner: ana.id, pass, visitorName: 'Vic', visitorEmail: `vic.${ana.email}` };
  await fetch(`${server.url}/pending`, {
    method: 'POST',
    headers: { 'content-type': 'application/x-www-form-urlencoded' },
    body: String(new URLSearchParams(form)),
  });
  await screen.findByText('Vic left their details. Find them in People.');
  await tap(/^People/);
  await waitFor(() => expect(light()).toEqual([0.3, 0]));
});

test('a link opened while signed out waits through sign-in, and then for Save', async () => {
  const [ana, ben] = [await server.signUp('Ana'), await server.signUp('Ben')];
  const { url } = await ok(ben.get('/connect/code'));
  await freshPhone();
  await AsyncStorage.setItem('saved.device', JSON.stringify({ openedLink: JSON.stringify(url) }));
  relaunch();
  await type('Email', ana.email);
  await tap('Send Code');
  await screen.findByLabelText('Six-digit code');
  await type('Six-digit code', await server.latestCode(ana.email));
  await tap('Sign In');

  await screen.findByText('Ben');
  expect(await itemsOf(ben, '/connections')).toEqual([]);
  await tap('Save');
  await waitFor(async () => expect(await itemsOf(ben, '/connections')).toHaveLength(1));
});

test('a link that arrives while a note is being typed waits its turn', async () => {
  const [ana, ben, cem] = [
    await server.signUp('Ana'),
    await server.signUp('Ben'),
    await server.signUp('Cem'),
  ];
  await launch(ana);
  const { store } = screen.UNSAFE_getByType(Provider).props;
  async function openLinkOf(owner) {
    const { url } = await ok(owner.get('/connect/code'));
    act(() => void store.dispatch(linkOpened(url)));
  }
  await openLinkOf(ben);
  await type('Private note', 'Green jacket');
  await openLinkOf(cem);
  expect(screen.queryByText(`@${cem.handle}`)).toBeNull();
  await tap('Save');
  await screen.findByText(`@${cem.handle}`);
  const [saved] = await itemsOf(ana, '/connections');
  expect(await ok(ana.get(`/connections/${saved.id}`))).toMatchObject({
    person: { id: ben.id },
    note: 'Green jacket',
  });
});

test('with no signal your own tag is known, and a long queue folds to its latest scan', async () => {
  const ana = await server.signUp('Ana');
  const ownTag = await linkTag(ana);
  await launch(ana);
  const { store } = screen.UNSAFE_getByType(Provider).props;
  const open = (url) => act(() => void store.dispatch(linkOpened(url)));
  await tap('Connect');
  await screen.findByText('Your tag is active');
  setSignal(false);

  open(`${server.url}/t/${ownTag}`);
  await screen.findByText("That's your own code.");
  await tap('Done');

  const rows = [];
  for (const owner of [await server.signUp('Ben'), await server.signUp('Cem')]) {
    open((await ok(owner.get('/connect/code'))).url);
    await type('Private note', `About ${owner.displayName}`);
    await tap('Save');
    rows.unshift(`Connect with @${owner.handle}`);
    await waitFor(() => expect(store.getState().device.openedLink).toBeNull());
  }
  const shown = () => screen.getAllByText(/^Connect with @/).map(({ children }) => children.join(''));
  expect(shown()).toEqual(rows.slice(0, 1));
  await tap('Show 1 earlier scan');
  expect(shown()).toEqual(rows);
  await tap(/2 waiting to send/);
  expect(await screen.findByText('About Ben')).toBeOnTheScreen();
});

test('a link that arrives over another sheet opens at once, and that sheet returns as it was', async () => {
  const [ana, ben] = [await server.signUp('Ana'), await server.signUp('Ben')];
  const { url } = await ok(ben.get('/connect/code'));
  await connect(ana, await server.signUp('Cem'));
  await launch(ana);
  const { store } = screen.UNSAFE_getByType(Provider).props;
  await tap(/^People/);
  await tap(/^Cem/);
  await tap(/^Add a Note/);
  await type('Your note', 'half typed');
  act(() => void store.dispatch(linkOpened(url)));
  await screen.findByText(`@${ben.handle}`);
  expect(screen.getByLabelText('Your note')).toBeOnTheScreen();

  // Android stacks native modals. iOS would refuse the second, so its sheets stack in the window.
  const modals = screen.UNSAFE_queryAllByType(Modal).filter(({ props }) => props.visible);
  const layers = screen.UNSAFE_queryAllByType('RNSFullWindowOverlay');
  expect([modals.length, layers.length]).toEqual(Platform.OS === 'ios' ? [0, 2] : [2, 0]);

  await tap('Save');
  await screen.findByText("You're connected.");
  // Nothing is left over the new connection to take its touches.
  await waitFor(() =>
    expect(screen.UNSAFE_queryAllByProps({ accessibilityViewIsModal: true }).length).toBe(0),
  );
  expect(screen.UNSAFE_queryAllByType('RNSFullWindowOverlay')).toHaveLength(0);
  await tap('Back');
  expect(await screen.findByLabelText('Your note')).toHaveDisplayValue('half typed');
});

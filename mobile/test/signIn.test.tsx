import AsyncStorage from '@react-native-async-storage/async-storage';
import NetInfo from '@react-native-community/netinfo';
import { act, screen, waitFor } from '@testing-library/react-native';
import { files } from 'expo-file-system';
import * as SecureStore from 'expo-secure-store';
import { DeviceEventEmitter, Linking, Platform } from 'react-native';
import { Provider } from 'react-redux';
import { ok } from '../../server/test/support/client';
import { launch, relaunch, server, setSignal, tap, type } from './support/app';

test('signing in keeps the token in the keychain alone, and a start with no signal stays signed in', async () => {
  const { email } = await server.signUp();
  await launch();
  await type('Email', email);
  await tap('Send Code');
  await screen.findByLabelText('Six-digit code');
  await type('Six-digit code', ` ${await server.latestCode(email)}`);
  await tap('Sign In');
  await screen.findByLabelText('Settings');
  const token = () => JSON.parse(JSON.parse(SecureStore.keychain.get('saved.secrets')).token);
  await waitFor(() => expect(token()).toBeTruthy());
  expect(JSON.stringify(await AsyncStorage.multiGet(await AsyncStorage.getAllKeys()))).not.toContain(token());

  screen.unmount();
  setSignal(false);
  relaunch();
  expect(await screen.findByText('No signal')).toBeOnTheScreen();
  expect(screen.getByLabelText('Settings')).toBeOnTheScreen();
});

test('a new code clears the old one, and going back keeps the email to correct', async () => {
  await launch();
  await type('Email', 'smaa@example.com');
  await tap('Send Code');
  await type('Six-digit code', '123');
  await tap('Send a New Code');
  await waitFor(() => expect(screen.getByLabelText('Six-digit code')).toHaveDisplayValue(''));
  if (Platform.OS === 'android') act(() => void DeviceEventEmitter.emit('hardwareBackPress'));
  else await tap('Use Another Email');
  expect(await screen.findByLabelText('Email')).toHaveDisplayValue('smaa@example.com');
});

test("Welcome opens the operator's terms and privacy pages, and says so when no app takes them", async () => {
  const openURL = jest.spyOn(Linking, 'openURL').mockResolvedValue(true);
  await launch();
  await tap('Terms');
  openURL.mockRejectedValueOnce(new Error('No Activity found to handle Intent'));
  await tap('Privacy');
  await screen.findByText("Couldn't open https://fans.example/privacy");
  expect(openURL.mock.calls).toEqual([['https://fans.example/terms'], ['https://fans.example/privacy']]);
});

test("our server's answer counts as signal, whatever Android makes of the wider internet", async () => {
  await launch(await server.signUp());
  const [hear] = NetInfo.addEventListener.mock.lastCall;
  const [{ reachabilityTest, reachabilityUrl }] = NetInfo.configure.mock.lastCall;
  const answer = await fetch(reachabilityUrl, { method: 'HEAD' });
  act(() => hear({ isConnected: true, isInternetReachable: false }));
  expect(screen.UNSAFE_getByType(Provider).props.store.getState().device.online).toBe(false);
  act(() => void reachabilityTest(answer));
  expect(screen.UNSAFE_getByType(Provider).props.store.getState().device.online).toBe(true);
});

test('a session that the server has ended returns to Welcome, and leaves no export behind', async () => {
  const sam = await server.signUp();
  await launch(sam);
  await tap('Settings');
  await tap(/^Export your data/);
  await waitFor(() => expect([...files.values()]).toEqual([expect.stringContaining(sam.email)]));
  await ok(sam.post('/auth/sign-out'));
  expect(await screen.findByText('Keep the people you meet.')).toBeOnTheScreen();
  expect(files.size).toBe(0);
});

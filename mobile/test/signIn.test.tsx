import AsyncStorage from '@react-native-async-storage/async-storage';
import { screen, waitFor } from '@testing-library/react-native';
import * as SecureStore from 'expo-secure-store';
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

test('a session that the server has ended returns to Welcome', async () => {
  const sam = await server.signUp();
  await launch(sam);
  await ok(sam.post('/auth/sign-out'));
  expect(await screen.findByText('Keep the people you meet.')).toBeOnTheScreen();
});

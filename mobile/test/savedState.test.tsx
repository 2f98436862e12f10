import AsyncStorage from '@react-native-async-storage/async-storage';
import { screen } from '@testing-library/react-native';
import * as SecureStore from 'expo-secure-store';
import { createAppStore } from '../src/store';
import { selectOutbox } from '../src/store/outbox/slice';
import { WRITE_KINDS } from '../src/store/outbox/writes';
import saved from './fixtures/0.1.0.json';
import { freshPhone, relaunch, setSignal, tap } from './support/app';

test('what version 0.1.0 saved on a phone opens whole, with no signal', async () => {
  await freshPhone();
  await AsyncStorage.multiSet(Object.entries(saved.storage));
  for (const [key, value] of Object.entries(saved.keychain)) SecureStore.keychain.set(key, value);
  setSignal(false);

  const phone = createAppStore();
  await phone.restored;
  await phone.stop();
  const state = phone.store.getState();
  expect(
    selectOutbox(state).map(({ kind, payload, id }) => WRITE_KINDS.get(kind).request(payload, id)),
  ).toEqual(saved.requests);
  expect(state.secrets.connectKey.secret).toBeTruthy();
  expect([state.session.me.displayName, state.device.appearance]).toEqual(['Sam Okafor', 'light']);

  relaunch();
  expect(await screen.findByText('Velvet Static')).toBeOnTheScreen();
  await tap(/^People/);
  expect(await screen.findByText('Kim Sato')).toBeOnTheScreen();
  // Their removal is still in the queue.
  expect(screen.queryByText('Lee Park')).toBeNull();
  await tap('Journal');
  expect(await screen.findByText('Glass Harbour')).toBeOnTheScreen();
});

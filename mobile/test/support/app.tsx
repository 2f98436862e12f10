/** Launches the whole app against the test server. */
import AsyncStorage from '@react-native-async-storage/async-storage';
import NetInfo from '@react-native-community/netinfo';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import * as SecureStore from 'expo-secure-store';
import { Visitor } from '../../../server/test/support/client';
import { App } from '../../App';
import { savedSession } from '../../../e2e/support/savedSession';

export const server = new Visitor(process.env.TEST_SERVER_URL);

/** A phone with nothing on it but, if one is given, this member's session. */
export async function freshPhone(member?) {
  // Lets the last test's app finish saving.
  await new Promise((resolve) => setTimeout(resolve, 50));
  await AsyncStorage.clear();
  SecureStore.keychain.clear();
  if (!member) return;
  const saved = savedSession(member);
  await AsyncStorage.setItem('saved.session', saved['saved.session']);
  SecureStore.keychain.set('saved.secrets', saved['saved.secrets']);
}

/** Starts the app on whatever the phone holds. */
export const relaunch = () => render(<App />);

export async function launch(member?) {
  await freshPhone(member);
  relaunch();
  await screen.findByLabelText(member ? 'Settings' : 'Email');
}

/** Presses the control with that label, once it is there. Where several match, the topmost. */
export async function tap(label) {
  fireEvent.press((await screen.findAllByLabelText(label)).at(-1));
}

export async function type(label, text) {
  fireEvent.changeText(await screen.findByLabelText(label), text);
}

const { XMLHttpRequest: Connected } = globalThis.nodeNetworking;

/** Airplane mode: the app's requests fail, and NetInfo says so. Tests' own calls still get through. */
export function setSignal(online) {
  Connected.prototype.sendOnline ??= Connected.prototype.send;
  Connected.prototype.send = online
    ? Connected.prototype.sendOnline
    : function fail() {
        setTimeout(() => this.onerror?.({}));
      };
  const listener = NetInfo.addEventListener.mock.calls.at(-1)?.[0];
  act(() => void listener?.({ isConnected: online, isInternetReachable: online }));
}

afterEach(() => {
  Connected.prototype.send = Connected.prototype.sendOnline ?? Connected.prototype.send;
});

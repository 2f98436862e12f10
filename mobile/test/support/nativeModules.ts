/** Fakes for the native modules that the whole app touches. Each feature's own are in ./fakes. */
import 'react-native-gesture-handler/jestSetup';
import { configure } from '@testing-library/react-native';

configure({ asyncUtilTimeout: 20_000 });

Object.assign(globalThis, globalThis.nodeNetworking);

jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('@react-native-community/netinfo', () =>
  jest.requireActual('@react-native-community/netinfo/jest/netinfo-mock'),
);
jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);
jest.mock('expo-crypto', () => ({
  randomUUID: () => jest.requireActual('node:crypto').randomUUID(),
  getRandomBytes: (count) => new Uint8Array(jest.requireActual('node:crypto').randomBytes(count)),
}));
jest.mock('expo-secure-store', () => {
  const keychain = new Map();
  return {
    keychain,
    getItemAsync: async (key) => keychain.get(key) ?? null,
    setItemAsync: async (key, value) => void keychain.set(key, value),
    deleteItemAsync: async (key) => void keychain.delete(key),
  };
});
jest.mock('expo-constants', () => ({
  __esModule: true,
  ...jest.requireActual('expo-constants'),
  default: { expoConfig: { scheme: 'musicsocial', extra: { serverUrl: process.env.TEST_SERVER_URL } } },
}));
jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => {
  const sized = (height) => () => ({ x: 0, y: 0, width: 390, height });
  return {
    ...jest.requireActual('@shopify/flash-list/dist/recyclerview/utils/measureLayout'),
    measureParentSize: sized(844),
    measureFirstChildLayout: sized(844),
    measureItemLayout: sized(70),
  };
});

// Replies from the real server arrive outside act(), as they do on a phone.
const report = console.error;
console.error = (...args) =>
  /not wrapped in act|not configured to support act/.test(String(args[0])) || report(...args);

// react-native-modal sets this off with every first sheet, and its stack would bury a real failure.
const { warn } = console;
console.warn = (...args) => /^InteractionManager has been deprecated/.test(args[0]) || warn(...args);

for (const fake of jest.requireActual('node:fs').readdirSync(`${__dirname}/fakes`))
  jest.requireActual(`./fakes/${fake}`);

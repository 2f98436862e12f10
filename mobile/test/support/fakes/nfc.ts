/** The native half of react-native-nfc-manager, answering as its Java and Swift do. The JavaScript half is real. */
import { DeviceEventEmitter, Linking, NativeModules, Platform } from 'react-native';

const IOS = Platform.OS === 'ios';
const ndef = () => jest.requireActual('react-native-nfc-manager').Ndef;
const LOST = IOS ? 'NFCError:100' : 'android.nfc.TagLostException';

const idle = () => ({
  supported: true,
  enabled: true,
  registered: false,
  request: undefined,
  settingsOpened: 0,
  sheetError: undefined,
});

function recordsOn({ bytes }) {
  const records = bytes.length ? ndef().decodeMessage([...bytes]) : [];
  return records.map(({ tnf, type, payload }) => ({ tnf, type: [...Buffer.from(type)], payload }));
}

export const reader = {
  ...idle(),
  /** Holds a tag against the phone. */
  present(tag) {
    if (reader.registered) DeviceEventEmitter.emit('NfcManagerDiscoverTag', { ndefMessage: recordsOn(tag) });
    if (!reader.request || reader.request.tag) return;
    reader.request.tag = tag;
    reader.request.answer(null, !IOS && (!tag.formatted || tag.lostAt === 'connect') ? null : 'Ndef');
  },
  /** iOS closes its sheet with an NFCReaderError code. */
  endSession(code) {
    const { request } = reader;
    reader.request = undefined;
    if (request && !request.tag) request.answer(IOS ? `NFCError:${code}` : 'cancelled');
    if (request && IOS) DeviceEventEmitter.emit('NfcManagerSessionClosed', { error: `NFCError:${code}` });
  },
  switchNfc(enabled) {
    reader.enabled = enabled;
    DeviceEventEmitter.emit('NfcManagerStateChanged', { state: enabled ? 'on' : 'off' });
  },
};

/** An NTAG213. `lostAt` is the step at which it leaves the field, and a `forgetful` one drops what is written. */
export const chip = ({ link = '', ...traits } = {}) => ({
  bytes: link ? ndef().encodeMessage([ndef().uriRecord(link)]) : [],
  capacity: 137,
  writable: true,
  formatted: true,
  ...traits,
});

export const linksOn = (tag) => recordsOn(tag).map(({ payload }) => ndef().uri.decodePayload(payload));

const held = () => reader.request.tag;

NativeModules.NfcManager = {
  addListener() {},
  removeListeners() {},
  start: (answer) => answer(reader.supported ? null : 'no nfc support'),
  isEnabled: (answer) => answer(null, reader.enabled),
  goToNfcSetting: (answer) => answer(null, ++reader.settingsOpened > 0),
  hasTagEventRegistration: (answer) => answer(null, reader.registered),
  registerTagEvent(_options, answer) {
    reader.registered = true;
    answer();
  },
  unregisterTagEvent(answer) {
    reader.registered = false;
    answer();
  },
  requestTechnology(_technologies, _options, answer) {
    if (!IOS && !reader.registered) return answer('you should requestTagEvent first');
    if (reader.request)
      return answer(IOS ? 'Duplicated registration' : 'You can only issue one request at a time');
    reader.request = { answer };
  },
  cancelTechnologyRequest(answer) {
    if (IOS && !reader.request) return answer('Not even registered');
    reader.endSession(200);
    answer();
  },
  invalidateSessionWithError(message, answer) {
    if (!reader.request) return answer('No active session');
    reader.sheetError = message;
    reader.endSession(200);
    answer();
  },
  queryNdefStatus(answer) {
    const { formatted, writable, capacity, lostAt } = held();
    if (IOS && ['connect', 'status'].includes(lostAt)) return answer(LOST);
    if (IOS) return answer(null, { status: formatted ? (writable ? 2 : 3) : 1, capacity });
    if (!formatted) return answer('java.lang.NullPointerException');
    if (lostAt === 'status') return answer('java.lang.SecurityException: Tag is out of date');
    answer(null, { isWritable: writable, maxSize: capacity });
  },
  getTag: (_readNdef, answer) =>
    answer(null, { techTypes: [`android.nfc.tech.${held().formatted ? 'Ndef' : 'NdefFormatable'}`] }),
  getNdefMessage(answer) {
    const { lostAt, written, bytes } = held();
    if (lostAt === 'idle') return answer(IOS ? 'NFCError:104' : 'no tech request available');
    if (lostAt === (written ? 'readBack' : 'read')) return answer(LOST);
    if (IOS && !bytes.length) return answer('NFCError:403');
    answer(null, { ndefMessage: recordsOn(held()) });
  },
  writeNdefMessage(bytes, _options, answer) {
    if (!reader.request) return answer(IOS ? 'No ndef available' : 'no tech request available');
    if (held().lostAt === 'write') return answer(LOST);
    Object.assign(held(), { written: true }, !held().forgetful && { bytes });
    answer();
  },
};

beforeEach(() => {
  Object.assign(reader, idle());
  // React Native's own mock returns no promise.
  Linking.getInitialURL.mockResolvedValue(null);
});

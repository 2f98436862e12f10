import { SECOND } from '@music-social/core';
import { AppState, Platform } from 'react-native';
import NfcManager, {
  Ndef,
  NdefStatus,
  NfcAdapter,
  NfcError,
  NfcEvents,
  NfcTech,
  type TagEvent,
} from 'react-native-nfc-manager';
import { TagProblem, type TagProblemKind } from '../tagProblems';
import type { HeldTag, NfcReader, NfcState, TagContent } from './nfcTypes';

const ANDROID = Platform.OS === 'android';
// Android would wait for ever.
const PATIENCE = 30 * SECOND;

const READER_OPTIONS = {
  alertMessage: 'Hold the top of your iPhone against the tag.',
  // Android's other mode pauses the app for every tap.
  isReaderModeEnabled: true,
  readerModeFlags:
    NfcAdapter.FLAG_READER_NFC_A |
    NfcAdapter.FLAG_READER_NFC_B |
    NfcAdapter.FLAG_READER_NFC_F |
    NfcAdapter.FLAG_READER_NFC_V,
};

const NATIVE_ERRORS: [new () => Error, TagProblemKind][] = [
  [NfcError.UserCancel, 'cancelled'],
  [NfcError.Timeout, 'timedOut'],
  [NfcError.SystemBusy, 'busy'],
  [NfcError.RadioDisabled, 'nfcOff'],
  [NfcError.UnsupportedFeature, 'noNfc'],
  [NfcError.TagConnectionLost, 'pulledAway'],
  [NfcError.TagNotConnected, 'pulledAway'],
  [NfcError.RetryExceeded, 'pulledAway'],
  [NfcError.TagNotWritable, 'readOnly'],
  [NfcError.TagSizeTooSmall, 'tooSmall'],
  [NfcError.TagUpdateFailure, 'notKept'],
];

function explain(error: unknown): unknown {
  if (!(error instanceof NfcError.NfcErrorBase)) return error;
  // Android passes on the text of a Java exception.
  const lost = /TagLostException|IOException|out of date/.test(error.message);
  const known = NATIVE_ERRORS.find(([type]) => error instanceof type)?.[1];
  return new TagProblem(known ?? (lost ? 'pulledAway' : 'failed'));
}

function contentOf(tag: TagEvent | null): TagContent {
  const records = (tag?.ndefMessage ?? []).filter(({ tnf }) => tnf !== Ndef.TNF_EMPTY);
  const [first] = records;
  const isLink = first && Ndef.isType(first, Ndef.TNF_WELL_KNOWN, Ndef.RTD_URI);
  return {
    link: isLink ? Ndef.uri.decodePayload(Uint8Array.from(first.payload)) : undefined,
    fingerprint: records.map(({ payload }) => `[${payload.join()}]`).join(),
  };
}

/** Asks the chip. `getTag` would give Android's cached copy, and on iOS would pass a failed read off as blank. */
const read = () =>
  NfcManager.ndefHandler.getNdefMessage().then(contentOf, (error) => {
    if (error instanceof NfcError.ZeroLengthMessage) return contentOf(null);
    throw error;
  });

function waitForTag(signal?: AbortSignal) {
  let timer: ReturnType<typeof setTimeout>;
  return new Promise((resolve, reject) => {
    if (signal?.aborted) throw new TagProblem('cancelled');
    signal?.addEventListener('abort', () => reject(new TagProblem('cancelled')));
    timer = setTimeout(() => reject(new TagProblem('timedOut')), PATIENCE);
    NfcManager.requestTechnology(NfcTech.Ndef, READER_OPTIONS).then(resolve, reject);
  }).finally(() => clearTimeout(timer));
}

async function holdTag(signal?: AbortSignal): Promise<HeldTag> {
  const technology = await waitForTag(signal);
  const { status, capacity } = await NfcManager.ndefHandler.getNdefStatus();
  if (status === NdefStatus.NotSupported) throw new TagProblem('unformatted');
  // Android's answer for a tag that it saw and could not connect to.
  if (technology === null) throw new TagProblem('pulledAway');
  return {
    ...(await read()),
    async write(link) {
      const bytes = Ndef.encodeMessage([Ndef.uriRecord(link)]);
      if (status === NdefStatus.ReadOnly) throw new TagProblem('readOnly');
      if (bytes.length > capacity) throw new TagProblem('tooSmall');
      if (signal?.aborted) throw new TagProblem('cancelled');
      await NfcManager.ndefHandler.writeNdefMessage(bytes);
      if ((await read()).link !== link) throw new TagProblem('notKept');
    },
  };
}

let lastTurn: Promise<unknown> = Promise.resolve();

/** The reader refuses overlapping requests. */
function inTurn<Result>(job: () => Promise<Result>): Promise<Result> {
  const turn = lastTurn.then(job);
  lastTurn = turn.catch(() => undefined);
  return turn;
}

async function state(): Promise<NfcState> {
  try {
    // Fails on a phone with no NFC, and is safe to repeat.
    await NfcManager.start();
    return (await NfcManager.isEnabled()) ? 'on' : 'off';
  } catch {
    return 'missing';
  }
}

const watchers = new Set<(state: NfcState) => void>();
const tellWatchers = () => void state().then((now) => watchers.forEach((watcher) => watcher(now)));
NfcManager.setEventListener(NfcEvents.StateChanged, tellWatchers);

const listeners = new Set<(tag: TagContent) => void>();
NfcManager.setEventListener(NfcEvents.DiscoverTag, (tag: TagEvent) =>
  listeners.forEach((listener) => listener(contentOf(tag))),
);

const updateListening = () =>
  void inTurn(() =>
    listeners.size ? NfcManager.registerTagEvent(READER_OPTIONS) : NfcManager.unregisterTagEvent(),
  );

export const nfc: NfcReader = {
  canListen: ANDROID,

  watchState(onChange) {
    watchers.add(onChange);
    const returning = AppState.addEventListener('change', (now) => now === 'active' && tellWatchers());
    tellWatchers();
    return () => {
      watchers.delete(onChange);
      returning.remove();
    };
  },

  openSettings: () => void NfcManager.goToNfcSetting(),

  withTag: (work, signal) =>
    inTurn(async () => {
      const now = await state();
      if (now !== 'on') throw new TagProblem(now === 'off' ? 'nfcOff' : 'noNfc');
      try {
        return await work(await holdTag(signal));
      } catch (error) {
        const problem = explain(error);
        // Closed the usual way, an iPhone's sheet shows a tick.
        if (!ANDROID && problem instanceof TagProblem)
          await NfcManager.invalidateSessionWithErrorIOS(problem.message).catch(() => undefined);
        throw problem;
      } finally {
        await NfcManager.cancelTechnologyRequest();
      }
    }),

  listen(onTag) {
    listeners.add(onTag);
    updateListening();
    return () => {
      listeners.delete(onTag);
      updateListening();
    };
  },
};

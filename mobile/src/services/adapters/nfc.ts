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
import { takeTurns } from '../../utils/turns';
import { TAG_PROBLEMS, TagProblem } from '../tagProblems';
import { explain } from './nfcErrors';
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
  if (status === NdefStatus.NotSupported) {
    // Android gives this answer for any failure, but it remembers what the tag could do.
    const formatted = ANDROID && (await NfcManager.getTag())?.techTypes?.includes('android.nfc.tech.Ndef');
    throw new TagProblem(formatted ? 'pulledAway' : 'unformatted');
  }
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

// The reader refuses overlapping requests.
const inTurn = takeTurns();

/** Why an iPhone last closed its sheet. The library reports the Cancel button as no error at all. */
let sheetClosedBy: unknown;
NfcManager.setEventListener(NfcEvents.SessionClosed, (error?: unknown) => {
  sheetClosedBy = error ?? new TagProblem('cancelled');
});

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
      sheetClosedBy = undefined;
      try {
        return await work(await holdTag(signal));
      } catch (error) {
        // Once the sheet has closed, every call fails with the same words, whatever closed it.
        const problem = explain(error instanceof NfcError.NfcErrorBase ? (sheetClosedBy ?? error) : error);
        const message = problem instanceof TagProblem ? problem.message : TAG_PROBLEMS.failed;
        // Closed the usual way, an iPhone's sheet shows a tick.
        if (!ANDROID) await NfcManager.invalidateSessionWithErrorIOS(message).catch(() => undefined);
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

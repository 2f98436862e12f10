/** What the NFC library's failures mean to a person. */
import { NfcError } from 'react-native-nfc-manager';
import { TagProblem, type TagProblemKind } from '../tagProblems';

const NATIVE_ERRORS: [new () => Error, TagProblemKind][] = [
  [NfcError.UserCancel, 'cancelled'],
  [NfcError.Timeout, 'timedOut'],
  [NfcError.SystemBusy, 'busy'],
  [NfcError.RadioDisabled, 'nfcOff'],
  [NfcError.UnsupportedFeature, 'noNfc'],
  [NfcError.TagConnectionLost, 'pulledAway'],
  [NfcError.TagNotConnected, 'pulledAway'],
  [NfcError.SessionInvalidated, 'pulledAway'],
  [NfcError.RetryExceeded, 'pulledAway'],
  [NfcError.TagNotWritable, 'readOnly'],
  [NfcError.TagSizeTooSmall, 'tooSmall'],
  [NfcError.TagUpdateFailure, 'notKept'],
];

// Android passes on the text of a Java exception, and the library has a few words of its own.
const NATIVE_WORDS: [RegExp, TagProblemKind][] = [
  [/TagLostException|IOException|out of date|no tech request available/, 'pulledAway'],
  [/one request at a time|Duplicated registration/, 'busy'],
];

/** Errors that are not the library's pass through. */
export function explain(error: unknown): unknown {
  if (!(error instanceof NfcError.NfcErrorBase)) return error;
  const [, kind] =
    NATIVE_ERRORS.find(([type]) => error instanceof type) ??
    NATIVE_WORDS.find(([words]) => words.test(error.message)) ??
    [];
  return new TagProblem(kind ?? 'failed');
}

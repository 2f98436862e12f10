/** Everything that can go wrong between a phone and a tag, each with its remedy. */
import { APP_NAME } from '@music-social/core';

export const TAG_PROBLEMS = {
  noNfc: "This device has no NFC reader, so you'll write your tag with another.",
  nfcOff: 'NFC is off. Turn it on in Settings, then try again.',
  readOnly: "That tag is locked, so it can't be written. Try a blank one.",
  tooSmall: 'That tag is too small for your link. Use an NTAG213 or larger.',
  unformatted: "That tag isn't formatted for links. Use one sold as NDEF-formatted.",
  pulledAway: 'The tag moved away too soon. Hold it still and try again.',
  timedOut: 'No tag found. Slide it slowly over the back of your phone and try again.',
  cancelled: 'Cancelled. Nothing has changed.',
  busy: 'The NFC reader is busy. Wait a moment and try again.',
  notKept: "The tag didn't keep your link. Try again, or use another tag.",
  someoneElses: 'That tag belongs to someone else. Use a blank one.',
  notOurs: `That tag holds no ${APP_NAME} link. Ask for their code instead.`,
  notYours: "That isn't your linked tag. Tapping it won't connect anyone with you.",
  notActivated: "Your tag is written, but isn't active yet. Link it again when you have signal.",
  failed: "Couldn't use that tag. Try again.",
};

export type TagProblemKind = keyof typeof TAG_PROBLEMS;

export class TagProblem extends Error {
  constructor(readonly kind: TagProblemKind) {
    super(TAG_PROBLEMS[kind]);
  }
}

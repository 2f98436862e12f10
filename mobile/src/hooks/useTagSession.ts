import type { Tag } from '@music-social/core';
import { useEffect, useState } from 'react';
import { buzz } from '../services/adapters/haptics';
import { nfc } from '../services/adapters/nfc';
import type { TagContent } from '../services/adapters/nfcTypes';
import { TagProblem } from '../services/tagProblems';
import { linkHeldTag, tagErrorMessage, tagIdOn } from '../store/features/tag';
import { useAppDispatch } from '../store/hooks';
import { useNfcState } from './useNfcState';

export type TagStep =
  | { name: 'idle' }
  | { name: 'waiting'; reading: AbortController }
  | { name: 'occupied'; content: TagContent }
  | { name: 'done' | 'failed'; message: string };

/** Linking and testing your own tag, one step at a time. */
export function useTagSession() {
  const dispatch = useAppDispatch();
  const nfcState = useNfcState();
  const [step, setStep] = useState<TagStep>({ name: 'idle' });
  const reading = step.name === 'waiting' ? step.reading : undefined;

  useEffect(() => () => reading?.abort(), [reading]);
  // Between steps, Android would open whatever is on a tag that still rests against the phone.
  useEffect(() => (nfcState === 'on' && nfc.canListen ? nfc.listen(() => undefined) : undefined), [nfcState]);

  const fail = (error: unknown) => setStep({ name: 'failed', message: tagErrorMessage(error) });

  function done(message: string) {
    buzz('success');
    setStep({ name: 'done', message });
  }

  function begin(): AbortSignal {
    const next = new AbortController();
    setStep({ name: 'waiting', reading: next });
    return next.signal;
  }

  const link = (overwrite?: TagContent) =>
    dispatch(linkHeldTag(begin(), overwrite)).then(
      (content) =>
        content ? setStep({ name: 'occupied', content }) : done('Your tag is linked and ready to tap.'),
      fail,
    );

  const test = ({ tagId, paused }: Tag) =>
    nfc
      .withTag(async (held) => {
        if (tagIdOn(held) !== tagId) throw new TagProblem('notYours');
      }, begin())
      .then(
        () => done(paused ? "That's your tag, but it's paused." : "That's your tag, and it works."),
        fail,
      );

  return {
    nfcState,
    step,
    link,
    test,
    done,
    fail,
    cancel: () => reading?.abort(),
    reset: () => setStep({ name: 'idle' }),
  };
}

import { type MyTag, parseLink, type Tag, tagLink, type TagStatus } from '@music-social/core';
import { isAnyOf } from '@reduxjs/toolkit';
import { getRandomBytes } from 'expo-crypto';
import { nfc } from '../../services/adapters/nfc';
import type { TagContent } from '../../services/adapters/nfcTypes';
import { serverUrl } from '../../services/adapters/serverUrl';
import { asFailure } from '../../services/http';
import { TagProblem } from '../../services/tagProblems';
import { api } from '../api';
import { linkOpened } from '../device';
import { onAction } from '../reactions';
import type { Thunk } from '../types';

export const tagApi = api.injectEndpoints({
  endpoints: (build) => ({
    myTag: build.query<MyTag, void>({ query: () => '/me/tag', providesTags: ['Tag'] }),
    // A mutation, so that the answer is never a cached one.
    checkTagId: build.mutation<TagStatus, string>({ query: (tagId) => `/tags/${tagId}/status` }),
    activateTag: build.mutation<Tag, string>({
      query: (tagId) => ({ method: 'PUT', url: '/me/tag', data: { tagId } }),
      invalidatesTags: ['Tag'],
    }),
    setTagPaused: build.mutation<Tag, boolean>({
      query: (paused) => ({ method: 'PATCH', url: '/me/tag', data: { paused } }),
      invalidatesTags: ['Tag'],
    }),
    unlinkTag: build.mutation<null, void>({
      query: () => ({ method: 'DELETE', url: '/me/tag' }),
      invalidatesTags: ['Tag'],
    }),
  }),
});

const { checkTagId, activateTag, setTagPaused, unlinkTag } = tagApi.endpoints;

onAction(
  isAnyOf(activateTag.matchFulfilled, setTagPaused.matchFulfilled, unlinkTag.matchFulfilled),
  ({ payload: tag }, { dispatch }) =>
    dispatch(tagApi.util.updateQueryData('myTag', undefined, () => ({ tag }))),
);

export const newTagId = () =>
  Array.from(getRandomBytes(12), (byte) => byte.toString(16).padStart(2, '0')).join('');

export function tagIdOn({ link = '' }: TagContent): string | undefined {
  const parsed = parseLink(link, serverUrl());
  return parsed?.kind === 'tag' ? parsed.tagId : undefined;
}

/**
 * Writes a fresh link, reads it back, and only then activates it, so a failure leaves the old tag working.
 * A tag with other content is left alone and its content returned, unless `overwrite` is that content.
 */
export const linkHeldTag =
  (signal: AbortSignal, overwrite?: TagContent): Thunk<Promise<TagContent | undefined>> =>
  async (dispatch) => {
    const found = await nfc.withTag<string | TagContent>(async (tag) => {
      const heldId = tagIdOn(tag);
      if (heldId) {
        const { status } = await dispatch(checkTagId.initiate(heldId)).unwrap();
        if (status === 'taken') throw new TagProblem('someoneElses');
        // An ID that has been yours gets a fresh one, so that copies of the old link stay dead.
        if (status === 'free') return heldId;
      } else if (tag.fingerprint && tag.fingerprint !== overwrite?.fingerprint) return tag;
      const tagId = newTagId();
      await tag.write(tagLink(serverUrl(), tagId));
      return tagId;
    }, signal);
    if (typeof found !== 'string') return found;

    const { error } = await dispatch(activateTag.initiate(found));
    if (error) throw asFailure(error).status ? error : new TagProblem('notActivated');
    return undefined;
  };

/** A tapped tag goes the way of a scanned code. */
export const openTappedTag =
  ({ link = '' }: TagContent): Thunk =>
  (dispatch) => {
    if (!parseLink(link, serverUrl())) throw new TagProblem('notOurs');
    dispatch(linkOpened(link));
  };

export const tagErrorMessage = (error: unknown) =>
  (error instanceof TagProblem ? error : asFailure(error)).message;

/** Blocks, ended connections, and taking your data or your account away. */
import { type BlockedPerson, type EndedConnection, MINUTE, type Page } from '@music-social/core';
import { isAnyOf } from '@reduxjs/toolkit';
import { shareFile } from '../../services/adapters/sharing';
import type { Failure } from '../../services/http';
import { api, PAGED, TOPICS } from '../api';
import { callServer } from '../callServer';
import { onAction, onStreamEvent } from '../reactions';
import { signedOut } from '../session';
import type { Thunk } from '../types';
import { accountApi } from './account';

const ENDED = { type: 'Blocks', id: 'ended' } as const;

export const settingsApi = api.injectEndpoints({
  endpoints: (build) => ({
    blocked: build.infiniteQuery<Page<BlockedPerson>, void, string | null>({
      infiniteQueryOptions: PAGED,
      query: ({ pageParam }) => ({ url: '/blocks', params: { cursor: pageParam } }),
      providesTags: ['Blocks'],
    }),
    ended: build.infiniteQuery<Page<EndedConnection>, void, string | null>({
      infiniteQueryOptions: PAGED,
      query: ({ pageParam }) => ({ url: '/ended-connections', params: { cursor: pageParam } }),
      providesTags: [ENDED],
    }),
    unblock: build.mutation<null, string>({
      query: (personId) => ({ method: 'DELETE', url: `/blocks/${personId}` }),
      invalidatesTags: (_reply, error) => (error ? [] : [...TOPICS]),
    }),
  }),
});

// Connecting again takes someone off the list of ended connections.
onStreamEvent('connection', (_connection, { dispatch }) => dispatch(api.util.invalidateTags([ENDED])));

const { me, saveProfile, saveSettings } = accountApi.endpoints;

// Settings fetches the profile as it opens, and that reply may be older than a change made there.
onAction(isAnyOf(saveProfile.matchFulfilled, saveSettings.matchFulfilled), (_, { dispatch, getState }) => {
  if (me.select()(getState()).isLoading) dispatch(api.util.invalidateTags(['Me']));
});

/** Hands the member's data to the share sheet. It bypasses the cache, which would keep a copy. */
export const exportData =
  (handle: string): Thunk<Promise<Failure | undefined>> =>
  async (dispatch, getState) => {
    const { data, error } = await callServer(
      { url: '/me/export', timeout: 2 * MINUTE },
      { dispatch, getState },
    );
    if (error) return error;
    await shareFile({
      name: `${handle}.json`,
      mimeType: 'application/json',
      text: JSON.stringify(data, null, 2),
    });
  };

export const deleteAccount =
  (accountId: string): Thunk<Promise<Failure | undefined>> =>
  async (dispatch, getState) => {
    const { error } = await callServer(
      { method: 'DELETE', url: '/me', timeout: MINUTE },
      { dispatch, getState },
    );
    if (!error) dispatch(signedOut({ accountId }));
    return error;
  };

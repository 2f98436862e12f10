import type {
  City,
  Me,
  Page,
  Point,
  ProfileInput,
  ServerInfo,
  SettingsInput,
  SignedIn,
} from '@music-social/core';
import { MINUTE } from '@music-social/core';
import { isAnyOf } from '@reduxjs/toolkit';
import { send } from '../../services/http';
import { api } from '../api';
import { onAction } from '../reactions';
import { meChanged, signedIn, signedOut } from '../session';
import type { Thunk } from '../types';

export const accountApi = api.injectEndpoints({
  endpoints: (build) => ({
    requestCode: build.mutation<null, { email: string }>({
      query: (data) => ({ method: 'POST', url: '/auth/code', data }),
    }),
    verifyCode: build.mutation<SignedIn, { email: string; code: string }>({
      query: (data) => ({ method: 'POST', url: '/auth/verify', data }),
    }),
    me: build.query<Me, void>({ query: () => '/me', providesTags: ['Me'] }),
    saveProfile: build.mutation<Me, ProfileInput>({
      query: (data) => ({ method: 'PUT', url: '/me', data }),
      invalidatesTags: (saved) => (saved ? ['Connections'] : []),
    }),
    saveSettings: build.mutation<Me, SettingsInput>({
      query: (data) => ({ method: 'PATCH', url: '/me/settings', data }),
    }),
    myPhoto: build.query<Pick<Me, 'photoUrl'>, void>({ query: () => '/me/photo', providesTags: ['Me'] }),
    uploadPhoto: build.mutation<{ photoUrl: string }, FormData>({
      query: (data) => ({ method: 'PUT', url: '/me/photo', data, timeout: 2 * MINUTE }),
      invalidatesTags: ['Me'],
    }),
    removePhoto: build.mutation<null, void>({
      query: () => ({ method: 'DELETE', url: '/me/photo' }),
      invalidatesTags: ['Me'],
    }),
    handleAvailability: build.query<{ available: boolean }, { q: string }>({
      query: ({ q }) => `/handles/${q}`,
    }),
    cities: build.query<Page<City>, { q: string }>({ query: (params) => ({ url: '/cities', params }) }),
    nearestCity: build.mutation<City, Point>({
      query: (data) => ({ method: 'POST', url: '/cities/nearest', data }),
    }),
    serverInfo: build.query<ServerInfo, void>({ query: () => '/info', providesTags: ['Me'] }),
  }),
});

const { verifyCode, me, saveProfile, saveSettings } = accountApi.endpoints;

onAction(verifyCode.matchFulfilled, ({ payload }, { dispatch }) => dispatch(signedIn(payload)));

onAction(
  isAnyOf(me.matchFulfilled, saveProfile.matchFulfilled, saveSettings.matchFulfilled),
  ({ payload }, { dispatch }) => dispatch(meChanged(payload)),
);

/** Leaves at once, signal or not. The server revokes the session and its connect code if it can be reached. */
export const signOut = (): Thunk => (dispatch, getState) => {
  const { session, secrets } = getState();
  if (secrets.token) void send({ method: 'POST', url: '/auth/sign-out' }, secrets.token);
  if (session.accountId) dispatch(signedOut({ accountId: session.accountId }));
};

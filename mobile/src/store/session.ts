import type { ConnectKey, Me, SignedIn } from '@music-social/core';
import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

interface SessionState {
  accountId: string | null;
  /** Null until onboarding ends. */
  me: Me | null;
}

const NOBODY: SessionState = { accountId: null, me: null };

export const sessionSlice = createSlice({
  name: 'session',
  initialState: NOBODY,
  reducers: {
    signedIn: (_, { payload }: PayloadAction<SignedIn>) => ({
      accountId: payload.accountId,
      me: payload.user,
    }),
    meChanged(state, { payload }: PayloadAction<Me>) {
      if (payload.id === state.accountId) state.me = payload;
    },
    /** The server refused the session. The account's unsent writes wait for it to sign in again. */
    sessionLost: () => NOBODY,
    /** The person chose to leave, and their unsent writes go too. */
    signedOut: (_state, _action: PayloadAction<{ accountId: string }>) => NOBODY,
  },
});

export const { signedIn, meChanged, sessionLost, signedOut } = sessionSlice.actions;

interface Secrets {
  token: string | null;
  /** What the rotating connect code is derived from. */
  connectKey: ConnectKey | null;
}

const NO_SECRETS: Secrets = { token: null, connectKey: null };

/** Kept in the vault, apart from everything else. */
export const secretsSlice = createSlice({
  name: 'secrets',
  initialState: NO_SECRETS,
  reducers: {
    connectKeyReceived(state, { payload }: PayloadAction<Secrets['connectKey']>) {
      state.connectKey = payload;
    },
  },
  extraReducers: (builder) =>
    builder
      .addCase(signedIn, (_, { payload }) => ({ ...NO_SECRETS, token: payload.token }))
      .addCase(sessionLost, () => NO_SECRETS)
      .addCase(signedOut, () => NO_SECRETS),
});

export const { connectKeyReceived } = secretsSlice.actions;

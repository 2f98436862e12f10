/** What belongs to this phone, whoever is signed in. */
import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

export type AppearanceChoice = 'system' | 'light' | 'dark';

export const deviceSlice = createSlice({
  name: 'device',
  initialState: {
    appearance: 'system' as AppearanceChoice,
    online: true,
    /** The server's clock minus the phone's, when we last heard. */
    clockOffset: 0,
    /** A scanned, tapped or opened link that waits to be handled, through sign-in if need be. */
    openedLink: null as string | null,
    /** While a note is being typed for the opened link, other links wait their turn. */
    linkHeld: false,
    laterLinks: [] as string[],
  },
  reducers: {
    appearanceChosen: (state, { payload }: PayloadAction<AppearanceChoice>) =>
      void (state.appearance = payload),
    networkChanged: (state, { payload }: PayloadAction<boolean>) => void (state.online = payload),
    clockOffsetMeasured: (state, { payload }: PayloadAction<number>) => void (state.clockOffset = payload),
    linkOpened(state, { payload: url }: PayloadAction<string>) {
      if (!state.linkHeld) state.openedLink = url;
      else if (url !== state.openedLink && !state.laterLinks.includes(url)) state.laterLinks.push(url);
    },
    linkHoldChanged: (state, { payload }: PayloadAction<boolean>) => void (state.linkHeld = payload),
    linkHandled: (state) => void (state.openedLink = state.laterLinks.shift() ?? null),
  },
});

export const {
  appearanceChosen,
  networkChanged,
  clockOffsetMeasured,
  linkOpened,
  linkHoldChanged,
  linkHandled,
} = deviceSlice.actions;

export const serverNow = ({ device }: { device: { clockOffset: number } }) =>
  new Date(Date.now() + device.clockOffset);

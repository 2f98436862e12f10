/** Connections: the list, each one's detail, and private notes. */
import {
  type Connection,
  type ConnectionRow,
  joinNotes,
  type MeetingInput,
  MINUTE,
  notesAddedTo,
  type Page,
} from '@music-social/core';
import { createSelector, original } from '@reduxjs/toolkit';
import { api, itemsOf } from '../api';
import { serverNow } from '../device';
import { longList } from '../longList';
import { defineWrite } from '../outbox/writes';
import { onAction, onStreamEvent } from '../reactions';
import type { RootState, Thunk } from '../types';

/** The arguments of the whole list, which is kept for offline use. */
export const EVERYONE = { q: '' };

export const peopleApi = api.injectEndpoints({
  endpoints: (build) => ({
    people: build.infiniteQuery<Page<ConnectionRow>, { q: string }, string | null>({
      ...longList<ConnectionRow, { q: string }>('/connections', ({ q }) => !q),
      providesTags: ['Connections'],
    }),
    connection: build.query<Connection, string>({
      query: (id) => `/connections/${id}`,
      providesTags: (_result, _error, id) => [{ type: 'Connections', id }],
    }),
    setMeetingShow: build.mutation<Connection, MeetingInput & { id: string; meetingId: string }>({
      query: ({ id, meetingId, showId }) => ({
        method: 'PUT',
        url: `/connections/${id}/meetings/${meetingId}`,
        data: { showId },
      }),
      invalidatesTags: (saved) => (saved ? ['Shows', 'Plans'] : []),
    }),
  }),
});

export const selectEveryone = peopleApi.endpoints.people.select(EVERYONE);

/** The connections whose detail is on the phone, by ID. */
export const selectCachedConnections = createSelector(
  [(state: RootState) => state.api.queries],
  (queries) => {
    const details = Object.values(queries).flatMap((entry) =>
      entry?.endpointName === 'connection' && entry.data ? [entry.data as Connection] : [],
    );
    return new Map(details.map((connection) => [connection.id, connection]));
  },
);

/** Changes the cached list without asking the server. `edit` may replace rows, but not alter them. */
export const editPeople =
  (edit: (pages: Page<ConnectionRow>[]) => void): Thunk =>
  (dispatch, getState) => {
    dispatch(
      peopleApi.util.updateQueryData('people', EVERYONE, (list) => {
        // Searching a draft would make a proxy of each of thousands of rows.
        const pages = (original(list) ?? list).pages.map((page) => ({ ...page, items: [...page.items] }));
        edit(pages);
        list.pages = pages;
      }),
    );
    // A reply on its way may be older than this change.
    const { isLoading, data } = selectEveryone(getState());
    if (isLoading || !data) dispatch(api.util.invalidateTags(['Connections']));
  };

export function dropRow(pages: Page<ConnectionRow>[], personId: string): void {
  for (const page of pages) page.items = page.items.filter(({ person }) => person.id !== personId);
}

const cacheDetail = (connection: Connection) =>
  peopleApi.util.upsertQueryEntries([{ endpointName: 'connection', arg: connection.id, value: connection }]);

/** An unsent edit replaces the whole note, so it must take in what a scan has added since it was typed. */
const updateUnsentNote =
  ({ id, note }: Connection): Thunk =>
  (dispatch, getState) => {
    const edit = noteWrite.selectQueued(getState()).find(({ key }) => key === id)?.payload;
    if (edit?.replaces === undefined) return;
    const text = joinNotes(edit.text, notesAddedTo(edit.replaces, note)) ?? '';
    if (text !== edit.text) void dispatch(noteWrite.submit({ ...edit, text, replaces: note ?? '' }));
  };

/** Puts a new or changed connection in the list and the detail cache. */
export const connectionReceived =
  (connection: Connection): Thunk =>
  (dispatch, getState) => {
    const { id, person, sharedArtists, shows, meetings } = connection;
    const row = { id, person, sharedArtistCount: sharedArtists.length, lastShow: shows[0] ?? null };
    const now = serverNow(getState()).getTime();
    const justMet = meetings.some(({ metAt }) => now - Date.parse(metAt) < MINUTE);
    dispatch(cacheDetail(connection));
    dispatch(updateUnsentNote(connection));
    dispatch(
      editPeople((pages) => {
        for (const { items } of justMet ? [] : pages) {
          const place = items.findIndex((other) => other.id === id);
          if (place >= 0) return void (items[place] = row);
        }
        dropRow(pages, person.id);
        pages[0]?.items.unshift(row);
      }),
    );
    dispatch(api.util.invalidateTags(['Journal']));
  };

interface NoteEdit {
  connectionId: string;
  name: string;
  text: string;
  /** The server's note as the phone knew it when this was typed. */
  replaces?: string;
}

export const noteWrite = defineWrite<NoteEdit, Connection>({
  kind: 'note',
  key: ({ connectionId }) => connectionId,
  request: ({ connectionId, text }) => ({
    method: 'PUT',
    url: `/connections/${connectionId}/note`,
    data: { text },
  }),
  describe: ({ name }) => `Note about ${name}`,
  typed: ({ text }) => text,
  onSent: (connection, _item, { dispatch }) => dispatch(cacheDetail(connection)),
});

onStreamEvent('connection', (connection, { dispatch }) => dispatch(connectionReceived(connection)));

onAction(peopleApi.endpoints.setMeetingShow.matchFulfilled, ({ payload }, { dispatch }) =>
  dispatch(connectionReceived(payload)),
);

// A connection may have ended while the phone was away. Its 404 takes the saved page with it.
onAction(peopleApi.endpoints.people.matchFulfilled, (_, { dispatch, getState }) => {
  const { data, hasNextPage } = selectEveryone(getState());
  if (!data || hasNextPage) return;
  const listed = new Set(itemsOf(data).map(({ id }) => id));
  const { connection } = peopleApi.endpoints;
  for (const id of selectCachedConnections(getState()).keys())
    if (!listed.has(id) && connection.select(id)(getState()).isSuccess)
      void dispatch(connection.initiate(id, { subscribe: false, forceRefetch: true }));
});

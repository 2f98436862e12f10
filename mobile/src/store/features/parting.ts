/** Remove and Block. Both take effect on the phone at once, and go first when there is signal. */
import type { Person } from '@music-social/core';
import { createAction, createSelector } from '@reduxjs/toolkit';
import { api, itemsOf, TOPICS } from '../api';
import { serverNow } from '../device';
import { forget } from '../offlineCache';
import { defineWrite } from '../outbox/writes';
import { onAction, onStreamEvent } from '../reactions';
import type { Thunk } from '../types';
import { dropRow, editPeople, selectEveryone } from './people';

export interface Parting {
  action: 'remove' | 'block';
  person: Pick<Person, 'id' | 'displayName'>;
  /** Absent when blocking someone who is no longer a connection. */
  connectionId?: string;
}

/** This member chose to remove or block someone. */
export const partingChosen = createAction<Parting>('people/partingChosen');

/** The server has ended a connection, at either person's wish. Features erase what they cached of it. */
export const connectionEnded = createAction<{ id?: string; personId: string }>('people/connectionEnded');

export const partingWrite = defineWrite<Parting & { chosenAt?: string }>({
  kind: 'parting',
  urgency: 'safety',
  key: ({ action, person }) => `${action} ${person.id}`,
  request: ({ action, person, connectionId, chosenAt }) =>
    action === 'block'
      ? { method: 'PUT', url: `/blocks/${person.id}` }
      : {
          method: 'DELETE',
          url: `/connections/${connectionId}`,
          params: chosenAt ? { chosenAt } : undefined,
        },
  describe: ({ action, person }) => `${action === 'block' ? 'Block' : 'Remove'} ${person.displayName}`,
  onSent: (_reply, { payload }, { dispatch }) =>
    dispatch(connectionEnded({ id: payload.connectionId, personId: payload.person.id })),
});

/** People whose removal or block is still on its way. Every list of people leaves them out. */
export const selectHiddenPeople = createSelector(
  [partingWrite.selectQueued],
  (queued): ReadonlySet<string> =>
    new Set(queued.filter(({ refusal }) => !refusal).map(({ payload }) => payload.person.id)),
);

/** Every cached connection, last met first. */
export const selectPeople = createSelector(
  [(state: Parameters<typeof selectEveryone>[0]) => selectEveryone(state).data, selectHiddenPeople],
  (data, hidden) => {
    // Someone who was just met again is on top, and may also arrive with a later page.
    const rows = new Map(itemsOf(data).map((row) => [row.id, row]));
    return [...rows.values()].filter(({ person }) => !hidden.has(person.id));
  },
);

export const partWith =
  (parting: Parting): Thunk =>
  (dispatch, getState) => {
    const listed = selectPeople(getState()).find(({ person }) => person.id === parting.person.id);
    const connectionId = parting.connectionId ?? listed?.id;
    void dispatch(
      partingWrite.submit({ ...parting, connectionId, chosenAt: serverNow(getState()).toISOString() }),
    );
    if (connectionId) for (const cache of ['connection', 'thread']) dispatch(forget(cache, connectionId));
    dispatch(partingChosen(parting));
  };

onStreamEvent('connectionEnded', (ended, { dispatch }) => dispatch(connectionEnded(ended)));

onAction(connectionEnded.match, ({ payload: { id, personId } }, { dispatch }) => {
  dispatch(editPeople((pages) => dropRow(pages, personId)));
  // A person can appear under any topic, and a removal also changes the key of our code.
  dispatch(api.util.invalidateTags([...TOPICS]));
  if (id) dispatch(forget('connection', id));
});

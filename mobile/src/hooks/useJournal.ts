import type { JournalEntry } from '@music-social/core';
import { itemsOf } from '../store/api';
import { journalApi } from '../store/features/journal';
import { selectUnsentPlans } from '../store/features/plans';
import { useAppSelector } from '../store/hooks';
import { useHiddenPeople } from './usePeople';

/** The journal, or one venue's part of it, newest first and with what is still queued laid over it. */
export function useJournal(venue?: string) {
  const query = journalApi.useJournalInfiniteQuery({ venue });
  const whole = journalApi.endpoints.journal.useInfiniteQueryState({}).currentData;
  const unsentPlans = useAppSelector(selectUnsentPlans);
  const hidden = useHiddenPeople();

  const marked = [...unsentPlans.values()]
    .filter(({ status }) => status === 'attended')
    .map(({ show }): JournalEntry => ({ show, people: [] }));
  const byShow = new Map(
    [...marked, ...itemsOf(query.currentData ?? whole)].map((entry) => [entry.show.id, entry]),
  );
  const entries = [...byShow.values()]
    .filter(({ show }) => !venue || show.venuePlaceId === venue)
    .map(({ show, people }) => ({ show, people: people.filter(({ id }) => !hidden.has(id)) }))
    .sort((a, b) => Date.parse(b.show.startsAt) - Date.parse(a.show.startsAt));
  return { query, entries };
}

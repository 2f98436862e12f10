import { useEveryPage } from '../../hooks/useEveryPage';
import { journalApi } from '../../store/features/journal';
import { EVERYONE, peopleApi } from '../../store/features/people';
import { visitorsApi } from '../../store/features/visitors';

/** Keeps People and the Journal on the phone, for a night with no signal. */
export function KeepPeople() {
  useEveryPage(peopleApi.usePeopleInfiniteQuery(EVERYONE));
  useEveryPage(visitorsApi.useVisitorsInfiniteQuery());
  visitorsApi.useClaimsInfiniteQuery();
  journalApi.useJournalInfiniteQuery({});
  journalApi.useJournalVenuesQuery();
  return null;
}

import { joinNotes, type MissedScan } from '@music-social/core';
import { itemsOf } from '../store/api';
import { connectApi, dismissMissedScan } from '../store/features/connect';
import { useAppSelector } from '../store/hooks';
import { useHiddenPeople } from './usePeople';

/** Your latest missed scan of someone, with the notes and the IDs of them all. */
export type MissedPerson = MissedScan & { scanIds: string[] };

/** One entry a person, latest first. With no signal, people scan again when the countdown runs out. */
export function useMissedScans(): MissedPerson[] {
  const { data } = connectApi.endpoints.missedScans.useInfiniteQueryState();
  const dismissed = useAppSelector(dismissMissedScan.selectQueued).map(({ payload }) => payload.scanId);
  const hidden = useHiddenPeople();
  const people = new Map<string, MissedPerson>();
  for (const scan of itemsOf(data)) {
    if (dismissed.includes(scan.id) || hidden.has(scan.person.id)) continue;
    const later = people.get(scan.person.id);
    people.set(scan.person.id, {
      ...(later ?? scan),
      show: later?.show ?? scan.show,
      note: joinNotes(scan.note, later?.note),
      scanIds: [...(later?.scanIds ?? []), scan.id],
    });
  }
  return [...people.values()];
}

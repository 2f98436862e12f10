import type { Connection } from '@music-social/core';
import { noticesApi, seeNotice } from '../store/features/notices';
import { useAppSelector } from '../store/hooks';
import { useHiddenPeople } from './usePeople';

/** The people who scanned you and whose notice you have not seen, latest first. */
export function useNotices(): Connection[] {
  const { data } = noticesApi.endpoints.notices.useQueryState();
  const seen = useAppSelector(seeNotice.selectQueued).map(({ payload }) => payload.connectionId);
  const hidden = useHiddenPeople();
  return (data?.items ?? []).filter(({ id, person }) => !seen.includes(id) && !hidden.has(person.id));
}

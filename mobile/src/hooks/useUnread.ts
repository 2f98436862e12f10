import { selectChats } from '../store/features/chat';
import { useAppSelector } from '../store/hooks';
import { useHiddenPeople } from './usePeople';

export const useUnread = (connectionId: string): number =>
  useAppSelector((state) => selectChats(state).data?.[connectionId]?.unreadCount ?? 0);

export function useUnreadInAll(): number {
  const hidden = useHiddenPeople();
  return useAppSelector((state) =>
    Object.values(selectChats(state).data ?? {}).reduce(
      (sum, { person, unreadCount }) => (person && hidden.has(person.id) ? sum : sum + unreadCount),
      0,
    ),
  );
}

import { selectChats } from '../store/features/chat';
import { useAppSelector } from '../store/hooks';

export const useUnread = (connectionId: string): number =>
  useAppSelector((state) => selectChats(state).data?.[connectionId]?.unreadCount ?? 0);

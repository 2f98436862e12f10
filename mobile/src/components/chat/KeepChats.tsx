import { chatApi } from '../../store/features/chat';

const RECENT_CHATS = 10;

function KeepThread({ connectionId }: { connectionId: string }) {
  chatApi.endpoints.thread.useQuerySubscription(connectionId);
  return null;
}

/** Keeps unread counts fresh, and the latest chats on the phone for when there is no signal. */
export function KeepChats() {
  const { data = {} } = chatApi.useChatsQuery();
  return Object.values(data)
    .sort((a, b) => Date.parse(b.lastSentAt) - Date.parse(a.lastSentAt))
    .slice(0, RECENT_CHATS)
    .map(({ connectionId }) => <KeepThread key={connectionId} connectionId={connectionId} />);
}

import { useEffect } from 'react';
import { asFailure } from '../services/http';
import { chatApi, messageWrite, selectChats } from '../store/features/chat';
import { quietenChat } from '../store/features/notifications';
import { useAppSelector, useMe } from '../store/hooks';
import { useHiddenPeople, usePeople } from './usePeople';
import { peopleApi } from '../store/features/people';

/** One chat as the phone knows it. While it is `inView`, what arrives counts as read. */
export function useChat(connectionId: string, inView: boolean) {
  const me = useMe();
  const query = chatApi.useThreadQuery(connectionId);
  const summary = useAppSelector((state) => selectChats(state).data?.[connectionId]);
  const listed = usePeople().find(({ id }) => id === connectionId);
  const { currentData: connection } = peopleApi.useConnectionQuery(connectionId, {
    skip: Boolean(summary ?? listed),
  });
  const person = (summary ?? listed ?? connection)?.person;
  const hidden = useHiddenPeople();
  const queued = useAppSelector(messageWrite.selectQueued);
  const online = useAppSelector((state) => state.device.online);
  const [markRead] = chatApi.useMarkReadMutation();

  const unreadSeq = query.currentData?.messages.findLast(
    ({ senderId, readAt }) => senderId !== me.id && !readAt,
  )?.seq;
  useEffect(() => {
    if (inView && online && unreadSeq) void markRead({ connectionId, seq: unreadSeq });
  }, [inView, online, unreadSeq, connectionId, markRead]);
  useEffect(() => (inView ? quietenChat(connectionId) : undefined), [inView, connectionId]);

  return {
    query,
    /** Null once they have deleted their account. */
    person,
    unavailable: asFailure(query.error).status === 404 || Boolean(person && hidden.has(person.id)),
    unsent: queued.filter(({ payload }) => payload.connectionId === connectionId),
  };
}

import { DELETED_USER } from '@music-social/core';
import { format } from 'date-fns/format';
import { selectChats } from '../../store/features/chat';
import { useAppSelector } from '../../store/hooks';
import { counted, dotted } from '../../utils/words';
import { Icon, Row, Section } from '../ui';

/** The read-only threads that deleted accounts left. */
export function ClosedChats({ onOpen }: { onOpen(connectionId: string): void }) {
  const chats = useAppSelector((state) => selectChats(state).data);
  const closed = Object.values(chats ?? {}).filter(({ person }) => !person);
  if (!closed.length) return null;
  return (
    <Section title="Closed chats">
      {closed.map(({ connectionId, lastSentAt, unreadCount }) => (
        <Row
          key={connectionId}
          title={DELETED_USER}
          details={[
            dotted(
              unreadCount > 0 && counted(unreadCount, 'unread message'),
              `Last message ${format(lastSentAt, 'd MMM yyyy')}`,
            ),
          ]}
          leading={<Icon name="person-circle-outline" size={44} colour="muted" />}
          onPress={() => onOpen(connectionId)}
        />
      ))}
    </Section>
  );
}

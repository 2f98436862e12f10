import type { Message } from '@music-social/core';
import { isSameDay } from 'date-fns/isSameDay';
import { type Ref } from 'react';
import { FlatList, StyleSheet } from 'react-native';
import { asFailure } from '../../services/http';
import { chatApi, type OutgoingMessage } from '../../store/features/chat';
import { useMe } from '../../store/hooks';
import type { Queued } from '../../store/outbox/slice';
import { space } from '../../theme';
import type { Thread } from '../../utils/thread';
import { Button, Column, ErrorText } from '../ui';
import { Bubble, UnsentBubble } from './Bubble';

export type ChatRow = Message | Queued<OutgoingMessage>;

interface MessageListProps {
  connectionId: string;
  thread: Thread;
  unsent: Queued<OutgoingMessage>[];
  onReport?(messageId: string): void;
  ref: Ref<FlatList<ChatRow>>;
}

/** Inverted, so it opens on the newest message and earlier pages never move what is in view. */
export function MessageList({ connectionId, thread, unsent, onReport, ref }: MessageListProps) {
  const me = useMe();
  const [fetchEarlier, earlier] = chatApi.useEarlierMessagesMutation();
  const { messages, older } = thread;
  // The stream can confirm a message before its own request is answered.
  const waiting = unsent.filter((item) => !messages.some(({ id }) => id === item.id));
  const rows: ChatRow[] = [...messages, ...waiting].reverse();
  const loadEarlier = () => older && !earlier.isLoading && fetchEarlier({ connectionId, before: older });

  function renderRow({ item, index }: { item: ChatRow; index: number }) {
    if ('payload' in item) return <UnsentBubble item={item} />;
    const above = rows[index + 1];
    const opensDay = !(above && 'sentAt' in above && isSameDay(above.sentAt, item.sentAt));
    return <Bubble message={item} mine={item.senderId === me.id} opensDay={opensDay} onReport={onReport} />;
  }

  return (
    <FlatList
      ref={ref}
      inverted
      tabIndex={0}
      data={rows}
      renderItem={renderRow}
      initialNumToRender={20}
      windowSize={5}
      keyboardShouldPersistTaps="handled"
      maintainVisibleContentPosition={{ minIndexForVisible: 0, autoscrollToTopThreshold: 120 }}
      contentContainerStyle={styles.content}
      onEndReached={() => earlier.isError || loadEarlier()}
      ListFooterComponent={
        older ? (
          <Column gap="xs">
            <Button title="Earlier Messages" look="bare" busy={earlier.isLoading} onPress={loadEarlier} />
            <ErrorText>{earlier.error && asFailure(earlier.error).message}</ErrorText>
          </Column>
        ) : null
      }
    />
  );
}

const styles = StyleSheet.create({ content: { paddingHorizontal: space.md, paddingVertical: space.sm } });

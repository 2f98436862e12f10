/** A text thread with one connection. */
import { DELETED_USER } from '@music-social/core';
import { useRef, useState } from 'react';
import type { FlatList } from 'react-native';
import { MessageComposer } from '../components/chat/MessageComposer';
import { type ChatRow, MessageList } from '../components/chat/MessageList';
import { ReportSheet } from '../components/ReportSheet';
import {
  AskSheet,
  Avatar,
  Column,
  EmptyState,
  ErrorText,
  IconButton,
  Loaded,
  Press,
  Screen,
  Skeleton,
  Text,
} from '../components/ui';
import { useChat } from '../hooks/useChat';
import { asFailure } from '../services/http';
import { chatApi, messageWrite } from '../store/features/chat';
import { useAppDispatch, useMe } from '../store/hooks';
import { space } from '../theme';
import { emptyThread } from '../utils/thread';

interface ChatScreenProps {
  connectionId: string;
  inView: boolean;
  onOpenPerson(): void;
  onBack(): void;
}

export function ChatScreen({ connectionId, inView, onOpenPerson, onBack }: ChatScreenProps) {
  const dispatch = useAppDispatch();
  const me = useMe();
  const { query, person, unavailable, unsent } = useChat(connectionId, inView);
  const list = useRef<FlatList<ChatRow>>(null);
  const [reported, setReported] = useState<string>();
  const [deleting, setDeleting] = useState(false);
  const [deleteChat, deletion] = chatApi.useDeleteChatMutation();

  if (unavailable) {
    return (
      <Screen title="Chat" onBack={onBack}>
        <EmptyState icon="chatbubble-outline" message="This chat is unavailable." />
      </Screen>
    );
  }

  const closed = person === null;
  const name = closed ? DELETED_USER : (person?.displayName ?? 'Chat');
  const thread = query.currentData ?? emptyThread();

  function send(body: string) {
    void dispatch(messageWrite.submit({ connectionId, to: name, body }));
    list.current?.scrollToOffset({ offset: 0, animated: false });
  }

  return (
    <Screen
      title={name}
      onBack={onBack}
      scroll={false}
      busy={query.isFetching && !query.isLoading}
      actions={
        person ? (
          <Press label={`About ${name}`} onPress={onOpenPerson}>
            <Avatar person={person} size={36} />
          </Press>
        ) : (
          closed && <IconButton icon="trash-outline" label="Delete chat" onPress={() => setDeleting(true)} />
        )
      }
      footer={
        closed ? (
          <Text variant="small" colour="secondary" centred>
            They deleted their account. You can read this chat, but not reply.
          </Text>
        ) : (
          person && <MessageComposer draftKey={`${me.id} ${connectionId}`} onSend={send} />
        )
      }
    >
      {thread.messages.length + unsent.length > 0 ? (
        <MessageList
          ref={list}
          connectionId={connectionId}
          thread={thread}
          unsent={unsent}
          onReport={setReported}
        />
      ) : (
        <Column style={{ paddingHorizontal: space.gutter }}>
          <Loaded query={query} skeleton={<Skeleton shape="bubble" />}>
            {() => <EmptyState icon="chatbubbles-outline" message="No messages yet. Say hello." />}
          </Loaded>
        </Column>
      )}
      <ReportSheet
        target={reported ? { subject: 'message', id: reported } : undefined}
        onClose={() => setReported(undefined)}
      />
      <AskSheet
        visible={deleting}
        title="Delete this chat?"
        message="Yours is the only copy, and it can't be brought back."
        confirmTitle="Delete Chat"
        destructive
        busy={deletion.isLoading}
        onConfirm={async () => (await deleteChat(connectionId)).error ?? onBack()}
        onClose={() => setDeleting(false)}
      >
        <ErrorText>{deletion.error && asFailure(deletion.error).message}</ErrorText>
      </AskSheet>
    </Screen>
  );
}

/** Chats: the list with its unread counts, each thread, and messages on their way. */
import type { Chat, Message, MessagePage, Page, Person } from '@music-social/core';
import type { Outcome } from '../../services/http';
import {
  addMessages,
  anonymise,
  catchUpPoint,
  emptyThread,
  mergeFetch,
  type Thread,
} from '../../utils/thread';
import { api } from '../api';
import { forget } from '../offlineCache';
import { defineWrite } from '../outbox/writes';
import { onAction, onStreamEvent } from '../reactions';
import type { RootState, StoreAccess } from '../types';
import { wholeList } from '../wholeList';
import { partingChosen } from './parting';

interface ChatSummary {
  connectionId: string;
  person: Person | null;
  unreadCount: number;
  lastSeq: number;
  lastSentAt: string;
}

const LIST = { type: 'Chats', id: 'list' } as const;
const threadTag = (id: string) => ({ type: 'Chats', id }) as const;
const messagesUrl = (connectionId: string) => `/connections/${connectionId}/messages`;

const summarise = ({ lastMessage, ...chat }: Chat): [string, ChatSummary] => [
  chat.connectionId,
  { ...chat, lastSeq: lastMessage.seq, lastSentAt: lastMessage.sentAt },
];

const fetched = (newestFirst: Message[], older: string | null, removed?: number[]): Thread => ({
  messages: [...newestFirst].reverse(),
  fetchedSeq: newestFirst[0]?.seq ?? 0,
  older,
  removed,
});

export const chatApi = api.injectEndpoints({
  endpoints: (build) => ({
    /** By connection, latest first. */
    chats: build.query<Record<string, ChatSummary>, void>({
      async queryFn(_arg, _store, _options, fetchPage) {
        const list = await wholeList<Chat>(fetchPage, (cursor) => ({ url: '/chats', params: { cursor } }));
        return list.error ? list : { data: Object.fromEntries(list.data.map(summarise)) };
      },
      providesTags: [LIST],
    }),
    /** The first fetch takes the newest page. Every later one, as after a dropped stream, only catches up. */
    thread: build.query<Thread, string>({
      async queryFn(connectionId, { getState }, _options, fetchPage): Promise<Outcome<Thread>> {
        const state = getState() as RootState;
        const held = heldThread(state, connectionId);
        const url = messagesUrl(connectionId);
        if (!held?.fetchedSeq) {
          const { data, error } = (await fetchPage(url)) as Outcome<MessagePage>;
          return error ? { error } : { data: fetched(data.items, data.next, data.removed) };
        }
        const after = catchUpPoint(held, state.session.accountId);
        let removed: number[] | undefined;
        const fetchMissed = async (request: Parameters<typeof fetchPage>[0]) => {
          const page = (await fetchPage(request)) as Outcome<MessagePage>;
          removed = page.data?.removed;
          return page;
        };
        const missed = await wholeList<Message>(fetchMissed, (before) => ({
          url,
          params: { after, before },
        }));
        return missed.error ? missed : { data: fetched(missed.data, held.older, removed) };
      },
      merge: mergeFetch,
      providesTags: (_thread, _error, connectionId) => [threadTag(connectionId)],
    }),
    earlierMessages: build.mutation<Page<Message>, { connectionId: string; before: string }>({
      query: ({ connectionId, before }) => ({ url: messagesUrl(connectionId), params: { before } }),
    }),
    markRead: build.mutation<null, { connectionId: string; seq: number }>({
      query: ({ connectionId, seq }) => ({
        method: 'PUT',
        url: `/connections/${connectionId}/read`,
        data: { seq },
      }),
    }),
    deleteChat: build.mutation<null, string>({
      query: (connectionId) => ({ method: 'DELETE', url: `/chats/${connectionId}` }),
      invalidatesTags: [LIST],
    }),
  }),
});

const { chats, thread, earlierMessages, markRead, deleteChat } = chatApi.endpoints;

export const selectChats = chats.select();

function heldThread(state: RootState, connectionId: string): Thread | undefined {
  return thread.select(connectionId)(state).data;
}

// A fetch in flight may predate a change, so another follows it.
function changeThread({ dispatch, getState }: StoreAccess, id: string, change: (held: Thread) => void) {
  dispatch(chatApi.util.updateQueryData('thread', id, change));
  const { isLoading, data } = thread.select(id)(getState());
  if (isLoading && !data) dispatch(api.util.invalidateTags([threadTag(id)]));
}

/** `change` returns false when it cannot tell the new unread count, and the server is asked instead. */
function changeSummary(
  { dispatch, getState }: StoreAccess,
  id: string,
  change: (chat: ChatSummary) => boolean,
) {
  let settled = false;
  dispatch(
    chatApi.util.updateQueryData('chats', undefined, (list) => {
      const chat = list[id];
      settled = Boolean(chat && change(chat));
    }),
  );
  if (!settled || selectChats(getState()).isLoading) dispatch(api.util.invalidateTags([LIST]));
}

function noteRead(store: StoreAccess, connectionId: string, seq: number) {
  changeSummary(store, connectionId, (chat) => {
    if (seq >= chat.lastSeq) chat.unreadCount = 0;
    return chat.unreadCount === 0;
  });
}

export interface OutgoingMessage {
  connectionId: string;
  /** The other person's name, for the list of unsent items. */
  to: string;
  body: string;
}

export const messageWrite = defineWrite<OutgoingMessage, Message>({
  kind: 'message',
  request: ({ connectionId, body }, id) => ({
    method: 'POST',
    url: messagesUrl(connectionId),
    data: { id, body },
  }),
  describe: ({ to }) => `Message to ${to}`,
  onSent: (message, _item, store) =>
    changeThread(store, message.connectionId, (held) => addMessages(held, [message])),
});

onStreamEvent('message', (message, store) => {
  changeThread(store, message.connectionId, (held) => addMessages(held, [message]));
  changeSummary(store, message.connectionId, (chat) => {
    if (message.seq !== chat.lastSeq + 1) return false;
    chat.lastSeq = message.seq;
    chat.lastSentAt = message.sentAt;
    if (message.senderId !== store.getState().session.accountId) chat.unreadCount++;
    return true;
  });
});

onStreamEvent('chatRead', ({ connectionId, readerId, seq, readAt }, store) => {
  changeThread(store, connectionId, ({ messages }) => {
    for (const message of messages)
      if (message.seq <= seq && message.senderId !== readerId) message.readAt ??= readAt;
  });
  if (readerId === store.getState().session.accountId) noteRead(store, connectionId, seq);
});

onStreamEvent('messageDeleted', ({ id, connectionId }, store) => {
  changeThread(store, connectionId, (held) => {
    held.messages = held.messages.filter((message) => message.id !== id);
  });
  store.dispatch(api.util.invalidateTags([LIST]));
});

// The list also tells of chats that ended while the phone was away.
onAction(chats.matchFulfilled, ({ payload: list }, { dispatch, getState }) => {
  const state = getState();
  for (const id of chatApi.util.selectCachedArgsForQuery(state, 'thread')) {
    if (list[id]?.person === null)
      dispatch(
        chatApi.util.updateQueryData('thread', id, (held) => anonymise(held, state.session.accountId)),
      );
    // The list may be older than a first message, so only the chat itself can say that it is gone.
    if (!list[id] && heldThread(state, id)?.messages.length)
      void dispatch(thread.initiate(id, { subscribe: false, forceRefetch: true }));
  }
});

onAction(partingChosen.match, ({ payload }, store) => {
  for (const { connectionId, person } of Object.values(selectChats(store.getState()).data ?? {}))
    if (person?.id === payload.person.id)
      store.dispatch(chatApi.util.updateQueryData('thread', connectionId, emptyThread));
});

onAction(thread.matchRejected, ({ payload, meta }, { dispatch }) => {
  if (payload?.status === 404)
    dispatch(chatApi.util.updateQueryData('thread', meta.arg.originalArgs, emptyThread));
});

onAction(earlierMessages.matchFulfilled, ({ payload, meta }, store) =>
  changeThread(store, meta.arg.originalArgs.connectionId, (held) => {
    addMessages(held, payload.items);
    held.older = payload.next;
  }),
);

onAction(markRead.matchFulfilled, ({ meta: { arg } }, store) =>
  noteRead(store, arg.originalArgs.connectionId, arg.originalArgs.seq),
);

onAction(deleteChat.matchFulfilled, ({ meta }, { dispatch }) =>
  dispatch(forget('thread', meta.arg.originalArgs)),
);

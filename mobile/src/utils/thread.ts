/** The part of a chat that the phone holds. */
import { DELETED_USER, type Message } from '@music-social/core';

export interface Thread {
  /** Oldest first. */
  messages: Message[];
  /** Nothing up to here is missing. Stream events never raise it, since they can skip. */
  fetchedSeq: number;
  /** The cursor for earlier messages. */
  older: string | null;
  /** The places of messages that the operator removed, as of the last fetch. */
  removed?: number[];
}

export const emptyThread = (): Thread => ({ messages: [], fetchedSeq: 0, older: null });

/** Adds what is new and notes what was read. Other messages keep their identity, so their rows do not redraw. */
export function addMessages(thread: Thread, arrivals: Message[]): void {
  const held = new Map(thread.messages.map((message) => [message.id, message]));
  for (const arrival of arrivals) {
    const known = held.get(arrival.id);
    if (known) known.readAt ??= arrival.readAt;
    else held.set(arrival.id, arrival);
  }
  if (held.size > thread.messages.length) thread.messages = [...held.values()].sort((a, b) => a.seq - b.seq);
}

/** Folds in a fetch, which also tells of removals that the stream missed. */
export function mergeFetch(thread: Thread, { messages, fetchedSeq, older, removed }: Thread): void {
  if (!thread.fetchedSeq) {
    thread.older = older;
    // What the stream brought may end before this page starts. Paging back brings it again, with no hole.
    const start = messages[0]?.seq ?? 0;
    thread.messages = thread.messages.filter(({ seq }) => seq >= start);
  }
  thread.fetchedSeq = Math.max(thread.fetchedSeq, fetchedSeq);
  addMessages(thread, messages);
  thread.removed = removed;
  if (removed) thread.messages = thread.messages.filter(({ seq }) => !removed.includes(seq));
}

/** Takes a deleted account's name off its messages, which no fetch brings again. */
export function anonymise({ messages }: Thread, myId: string | null): void {
  for (const message of messages)
    if (message.senderId !== myId) Object.assign(message, { senderId: null, senderName: DELETED_USER });
}

/** Where catching up starts: after the last fetch, or before our oldest message that may since have been read. */
export function catchUpPoint({ messages, fetchedSeq }: Thread, myId: string | null): number {
  const unread = messages.find(({ senderId, readAt }) => senderId === myId && !readAt);
  return Math.min(fetchedSeq, unread ? unread.seq - 1 : Infinity);
}

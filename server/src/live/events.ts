/** Delivers events to members' open streams, on this node and on the others. */
import type { StreamEventName, StreamEvents } from '@music-social/core';

interface Stream {
  sessionId: string;
  write(frame: string): void;
  end(): void;
}

export const frameOf = <Name extends StreamEventName>(name: Name, data: StreamEvents[Name]) =>
  `event: ${name}\ndata: ${JSON.stringify(data)}\n\n`;

/** What one node tells the others. */
export type Notice =
  | { kind: 'event'; userIds: readonly string[]; frame: string }
  | { kind: 'end'; userId: string; sessionId?: string };

export const MAX_STREAMS_PER_MEMBER = 10;

export class Events {
  readonly #streams = new Map<string, Set<Stream>>();

  constructor(readonly tellOtherNodes?: (notice: Notice) => void) {}

  /** Call after the commit, and name only members who could fetch the same data. */
  publish<Name extends StreamEventName>(
    userIds: readonly string[],
    name: Name,
    data: StreamEvents[Name],
  ): void {
    if (userIds.length) this.#announce({ kind: 'event', userIds, frame: frameOf(name, data) });
  }

  /** Ends one session's streams, or all of a member's. */
  endStreams(userId: string, sessionId?: string): void {
    this.#announce({ kind: 'end', userId, sessionId });
  }

  #announce(notice: Notice) {
    this.deliver(notice);
    this.tellOtherNodes?.(notice);
  }

  /** Acts on this node's streams only. */
  deliver(notice: Notice): void {
    if (notice.kind === 'event') {
      for (const userId of notice.userIds)
        this.#streams.get(userId)?.forEach((stream) => stream.write(notice.frame));
      return;
    }
    for (const stream of this.#streams.get(notice.userId) ?? []) {
      if (!notice.sessionId || stream.sessionId === notice.sessionId) stream.end();
    }
  }

  /** A client whose stream ends opens another and fetches what it missed. */
  endEveryStream(): void {
    for (const stream of this.everyStream()) stream.end();
  }

  /** Returns the function that takes the stream off again. */
  listen(userId: string, stream: Stream): () => void {
    const streams = this.#streams.get(userId) ?? new Set();
    this.#streams.set(userId, streams.add(stream));
    // The oldest goes, not the newest: a phone on a weak signal leaves dead connections behind.
    if (streams.size > MAX_STREAMS_PER_MEMBER) streams.values().next().value?.end();
    return () => {
      if (streams.delete(stream) && !streams.size) this.#streams.delete(userId);
    };
  }

  *everyStream(): Iterable<Stream> {
    for (const streams of this.#streams.values()) yield* streams;
  }
}

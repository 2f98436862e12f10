/** Delivers events to members' open streams. */
import type { StreamEventName, StreamEvents } from '@music-social/core';

export interface Stream {
  sessionId: string;
  write(frame: string): void;
  end(): void;
}

export const frameOf = <Name extends StreamEventName>(name: Name, data: StreamEvents[Name]) =>
  `event: ${name}\ndata: ${JSON.stringify(data)}\n\n`;

export class Events {
  readonly #streams = new Map<string, Set<Stream>>();

  /** Call after the commit, and name only members who could fetch the same data. */
  publish<Name extends StreamEventName>(
    userIds: readonly string[],
    name: Name,
    data: StreamEvents[Name],
  ): void {
    const frame = frameOf(name, data);
    for (const userId of userIds) this.#streams.get(userId)?.forEach((stream) => stream.write(frame));
  }

  /** Ends one session's streams, or all of a member's. */
  endStreams(userId: string, sessionId?: string): void {
    for (const stream of this.#streams.get(userId) ?? []) {
      if (!sessionId || stream.sessionId === sessionId) stream.end();
    }
  }

  /** Returns the function that takes the stream off again. */
  listen(userId: string, stream: Stream): () => void {
    const streams = this.#streams.get(userId) ?? new Set();
    this.#streams.set(userId, streams.add(stream));
    return () => {
      if (streams.delete(stream) && !streams.size) this.#streams.delete(userId);
    };
  }

  *everyStream(): Iterable<Stream> {
    for (const streams of this.#streams.values()) yield* streams;
  }
}

/** The live stream. The library's own retries ignore some failures and hammer on others, so this loop replaces them. */
import { PING_INTERVAL, SECOND, type StreamEventName } from '@music-social/core';
import EventSource from 'react-native-sse';
import { backOff } from '../utils/backOff';
import { serverUrl } from './adapters/serverUrl';

const SILENCE_LIMIT = PING_INTERVAL + 10 * SECOND;
// The library keeps every byte of a connection in memory.
const CHARACTERS_PER_CONNECTION = 1_000_000;

interface Listener {
  names: readonly StreamEventName[];
  /** Called on every connection, first or not: time to catch up. */
  onOpen(): void;
  onEvent(name: StreamEventName, data: unknown): void;
  onRefused(): void;
}

/** Reports a connection that the server closed cleanly, which the library keeps to itself. */
class ClosingSource extends EventSource<StreamEventName> {
  onEnded?: () => void;

  override open() {
    super.open();
    (this as { _xhr?: XMLHttpRequest })._xhr?.addEventListener('loadend', () => this.onEnded?.());
  }
}

/** Keeps a stream open until the returned function is called. */
export function keepStreamOpen(token: string, listener: Listener): () => void {
  let source: ClosingSource | undefined;
  let timer: ReturnType<typeof setTimeout> | undefined;
  let failures = 0;

  function close() {
    clearTimeout(timer);
    if (!source) return;
    source.onEnded = undefined;
    source.removeAllEventListeners();
    source.close();
    source = undefined;
  }

  function reopen() {
    close();
    timer = setTimeout(open, backOff(++failures));
  }

  function expectMore() {
    clearTimeout(timer);
    timer = setTimeout(reopen, SILENCE_LIMIT);
  }

  function open() {
    let received = 0;
    source = new ClosingSource(`${serverUrl()}/stream`, {
      headers: { Authorization: `Bearer ${token}` },
      pollingInterval: 0,
      timeoutBeforeConnection: 0,
      lineEndingCharacter: '\n',
    });
    source.onEnded = reopen;
    source.addEventListener('error', (error) => {
      if (!('xhrStatus' in error && error.xhrStatus === 401)) return reopen();
      close();
      listener.onRefused();
    });
    for (const name of listener.names) {
      source.addEventListener(name, ({ data }: { data: string | null }) => {
        if (!data) return;
        expectMore();
        const first = received === 0;
        received += data.length;
        if (received > CHARACTERS_PER_CONNECTION) reopen();
        if (first) {
          failures = 0;
          listener.onOpen();
        }
        listener.onEvent(name, JSON.parse(data));
      });
    }
    expectMore();
  }

  open();
  return close;
}

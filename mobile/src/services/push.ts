/** Where notifications come from. A push vendor would be another `PushService`. */
import { randomUUID } from 'expo-crypto';
import type { LocalNotification } from './notification';

export interface PushService {
  /** Resolves to this device's token. */
  register(): Promise<string>;
  onMessage(handler: (message: LocalNotification) => void): () => void;
}

/** Delivers what the running app hands it: news from the live stream, and test messages. */
class LocalPushService implements PushService {
  private readonly handlers = new Set<(message: LocalNotification) => void>();

  async register() {
    return `local-${randomUUID()}`;
  }

  onMessage(handler: (message: LocalNotification) => void) {
    this.handlers.add(handler);
    return () => void this.handlers.delete(handler);
  }

  emit(message: LocalNotification) {
    for (const handler of this.handlers) handler(message);
  }

  emitTest() {
    this.emit({ id: 'test', kind: 'notifyMessages', title: 'Sound check', body: 'Notifications are on.' });
  }
}

export const localPush = new LocalPushService();
export const pushService: PushService = localPush;

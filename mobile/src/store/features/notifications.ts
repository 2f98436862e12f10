/** Turns live news into notifications, and asks for permission once the member expects an answer. */
import type { DeviceInput } from '@music-social/core';
import { isAnyOf } from '@reduxjs/toolkit';
import {
  askToNotify,
  cancelAllNotifications,
  cancelNotification,
} from '../../services/adapters/notifications';
import { localPush } from '../../services/push';
import { placeTimeLabel } from '../../utils/placeTime';
import { isolated } from '../../utils/words';
import { api } from '../api';
import { writeQueued } from '../outbox/slice';
import { onAction, onStreamEvent } from '../reactions';
import { sessionLost, signedOut } from '../session';
import { connectionEnded, selectHiddenPeople } from './parting';

export const deviceApi = api.injectEndpoints({
  endpoints: (build) => ({
    registerDevice: build.mutation<null, DeviceInput>({
      query: (data) => ({ method: 'PUT', url: '/me/device', data }),
    }),
  }),
});

const chatNotification = (connectionId: string) => `chat-${connectionId}`;
const chatsOnScreen = new Set<string>();

/** Clears a chat's notification, and raises no other until the returned function is called. */
export function quietenChat(connectionId: string): () => void {
  chatsOnScreen.add(connectionId);
  void cancelNotification(chatNotification(connectionId));
  return () => void chatsOnScreen.delete(connectionId);
}

onStreamEvent('message', ({ connectionId, senderId, senderName, body }, { getState }) => {
  if (!senderId || senderId === getState().session.accountId) return;
  if (chatsOnScreen.has(connectionId) || selectHiddenPeople(getState()).has(senderId)) return;
  localPush.emit({
    id: chatNotification(connectionId),
    kind: 'notifyMessages',
    title: senderName,
    body,
    target: { screen: 'Chat', id: connectionId },
  });
});

onStreamEvent('chatRead', ({ connectionId, readerId }, { getState }) => {
  if (readerId === getState().session.accountId) void cancelNotification(chatNotification(connectionId));
});

onStreamEvent('messageDeleted', ({ connectionId }) => cancelNotification(chatNotification(connectionId)));

onStreamEvent('connection', ({ id, person, unseen }) => {
  if (!unseen) return;
  localPush.emit({
    id: `connection-${id}`,
    kind: 'notifyConnections',
    title: person.displayName,
    body: 'Connected with you.',
    target: { screen: 'Connection', id },
  });
});

onStreamEvent('meetup', ({ id, change, meetup }) => {
  if (change === 'gone' || change === 'cancelled') return cancelNotification(`invitation-${id}`);
  if (change !== 'invited') return;
  localPush.emit({
    id: `invitation-${id}`,
    kind: 'notifyInvitations',
    title: `${isolated(meetup.creator.displayName)} invited you`,
    body: `${isolated(meetup.title)}, ${placeTimeLabel(meetup)}`,
    target: { screen: 'Meetup', id },
  });
});

onAction(writeQueued.match, ({ payload }, { getState }) => {
  if (payload.kind === 'message' && getState().session.me?.settings.notifyMessages) void askToNotify();
});

onAction(connectionEnded.match, ({ payload: { id } }) => {
  if (id) for (const shown of [chatNotification(id), `connection-${id}`]) void cancelNotification(shown);
});

onAction(isAnyOf(sessionLost, signedOut), cancelAllNotifications);

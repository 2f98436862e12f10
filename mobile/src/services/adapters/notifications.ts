/** The one file that uses Notifee. */
import notifee, {
  AlarmType,
  AndroidImportance,
  AuthorizationStatus,
  type Event,
  EventType,
  type Notification,
  TriggerType,
} from '@notifee/react-native';
import { Platform } from 'react-native';
import { type LocalNotification, NOTIFICATION_KINDS, NotificationTarget } from '../notification';

// Android reads a notification's words as HTML.
const asText = (words: string) =>
  Platform.OS === 'android' ? words.replace(/&/g, '&amp;').replace(/</g, '&lt;') : words;

async function toNative({ id, kind, title, body, target }: LocalNotification): Promise<Notification> {
  await notifee.createChannel({
    id: kind,
    name: NOTIFICATION_KINDS[kind],
    importance: AndroidImportance.HIGH,
  });
  return {
    id,
    title: asText(title),
    body: asText(body),
    data: { ...target },
    // The status bar draws only an icon's outline. Expo makes this one from the monochrome launcher icon.
    android: { channelId: kind, smallIcon: 'ic_launcher_monochrome', pressAction: { id: 'default' } },
  };
}

/** Shows the system's question if it is still open, and resolves to the answer. */
export const askToNotify = async (): Promise<boolean> =>
  (await notifee.requestPermission()).authorizationStatus >= AuthorizationStatus.AUTHORIZED;

export const mayNotify = async (): Promise<boolean> =>
  (await notifee.getNotificationSettings()).authorizationStatus >= AuthorizationStatus.AUTHORIZED;

export async function showNotification(notification: LocalNotification): Promise<void> {
  await notifee.displayNotification(await toNative(notification));
}

/** Shows it at `time`, even if the app is closed. An inexact alarm needs no further permission. */
export async function scheduleNotification(notification: LocalNotification, time: number): Promise<void> {
  await notifee.createTriggerNotification(await toNative(notification), {
    type: TriggerType.TIMESTAMP,
    timestamp: time,
    alarmManager: { type: AlarmType.SET_AND_ALLOW_WHILE_IDLE },
  });
}

export const scheduledNotificationIds = (): Promise<string[]> => notifee.getTriggerNotificationIds();

/** Withdraws it, whether shown or scheduled. */
export const cancelNotification = (id: string): Promise<void> => notifee.cancelNotification(id);

export const cancelAllNotifications = (): Promise<void> => notifee.cancelAllNotifications();

let openTarget: ((target: NotificationTarget) => void) | undefined;
let waiting: NotificationTarget | undefined;

function tapped(notification?: Notification) {
  const target = NotificationTarget.safeParse(notification?.data).data;
  if (target && openTarget) openTarget(target);
  else waiting = target;
}

async function hear({ type, detail }: Event) {
  if (type === EventType.PRESS) tapped(detail.notification);
}

// Registered on load: iOS reports the tap that started the app before any screen exists.
notifee.onForegroundEvent(hear);
notifee.onBackgroundEvent(hear);

/** Reports taps, beginning with the one that started the app. */
export function onNotificationTap(handler: (target: NotificationTarget) => void): () => void {
  openTarget = handler;
  if (waiting) handler(waiting);
  waiting = undefined;
  if (Platform.OS === 'android')
    void notifee.getInitialNotification().then((initial) => tapped(initial?.notification));
  return () => void (openTarget = undefined);
}

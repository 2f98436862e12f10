/** What the app asks the phone to show, and where a tap on it leads. */
import { z } from 'zod';

export const NotificationTarget = z.object({
  screen: z.enum(['Chat', 'Connection', 'Meetup', 'Show']),
  id: z.string(),
});
export type NotificationTarget = z.infer<typeof NotificationTarget>;

/** Each kind has a switch in Settings, and a channel of this name on Android. */
export const NOTIFICATION_KINDS = {
  notifyMessages: 'Messages',
  notifyConnections: 'New connections',
  notifyInvitations: 'Meetup invitations',
  notifyReminders: 'Reminders',
} as const;
export type NotificationKind = keyof typeof NOTIFICATION_KINDS;

export interface LocalNotification {
  /** A later one with the same ID replaces it. */
  id: string;
  kind: NotificationKind;
  title: string;
  body: string;
  target?: NotificationTarget;
}

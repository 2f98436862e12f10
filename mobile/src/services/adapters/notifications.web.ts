/** The browser build shows no system notifications; its badges and notices do that job. */
import type * as Native from './notifications';

const nothing = async () => undefined;

export const askToNotify: typeof Native.askToNotify = async () => false;
export const mayNotify: typeof Native.mayNotify = async () => false;
export const showNotification: typeof Native.showNotification = nothing;
export const scheduleNotification: typeof Native.scheduleNotification = nothing;
export const scheduledNotificationIds: typeof Native.scheduledNotificationIds = async () => [];
export const cancelNotification: typeof Native.cancelNotification = nothing;
export const cancelAllNotifications: typeof Native.cancelAllNotifications = nothing;
export const onNotificationTap: typeof Native.onNotificationTap = () => () => undefined;

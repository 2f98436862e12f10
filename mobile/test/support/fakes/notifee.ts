/** A notification tray. Tests read and set `notifee.tray`, and call `notifee.tap(id)`. */
jest.mock('@notifee/react-native', () => {
  const types = (name) => jest.requireActual(`@notifee/react-native/dist/types/${name}`);
  const { AuthorizationStatus, EventType } = types('Notification');
  const tray = {
    shown: new Map(),
    scheduled: new Map(),
    status: AuthorizationStatus.NOT_DETERMINED,
    answer: AuthorizationStatus.AUTHORIZED,
    launchedBy: null,
  };
  let listener;
  const notifee = {
    tray,
    tap: (id) => listener({ type: EventType.PRESS, detail: { notification: tray.shown.get(id) } }),
    createChannel: async ({ id }) => id,
    requestPermission: jest.fn(async () => ({ authorizationStatus: (tray.status = tray.answer) })),
    getNotificationSettings: async () => ({ authorizationStatus: tray.status }),
    displayNotification: async (notification) => void tray.shown.set(notification.id, notification),
    async createTriggerNotification(notification, trigger) {
      if (trigger.timestamp <= Date.now()) throw new Error("'trigger.timestamp' date must be in the future.");
      tray.scheduled.set(notification.id, { ...notification, trigger });
    },
    getTriggerNotificationIds: async () => [...tray.scheduled.keys()],
    cancelNotification: async (id) => [tray.shown, tray.scheduled].forEach((held) => held.delete(id)),
    cancelAllNotifications: async () => [tray.shown, tray.scheduled].forEach((held) => held.clear()),
    async getInitialNotification() {
      const notification = tray.launchedBy;
      tray.launchedBy = null;
      return notification && { notification };
    },
    onForegroundEvent: (hear) => void (listener = hear),
    onBackgroundEvent: () => undefined,
  };
  return {
    __esModule: true,
    default: notifee,
    ...types('Notification'),
    ...types('NotificationAndroid'),
    ...types('Trigger'),
  };
});

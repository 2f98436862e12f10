/** A notification tray, behind the library's own checks. Tests read and set `notifee.tray`, and call `notifee.tap(id)`. */
jest.mock('@notifee/react-native', () => {
  const types = (name) => jest.requireActual(`@notifee/react-native/dist/types/${name}`);
  const { AuthorizationStatus, EventType } = types('Notification');
  const validate = (name, value) =>
    jest.requireActual(`@notifee/react-native/dist/validators/validate${name}`).default(value);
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
    createChannel: async (channel) => validate('AndroidChannel', channel).id,
    requestPermission: jest.fn(async () => ({ authorizationStatus: (tray.status = tray.answer) })),
    getNotificationSettings: async () => ({ authorizationStatus: tray.status }),
    displayNotification: async (notification) =>
      void tray.shown.set(notification.id, validate('Notification', notification)),
    async createTriggerNotification(notification, trigger) {
      tray.scheduled.set(notification.id, {
        ...validate('Notification', notification),
        trigger: validate('Trigger', trigger),
      });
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

import { useEffect, useEffectEvent } from 'react';
import { Platform } from 'react-native';
import { onNotificationTap, showNotification } from '../services/adapters/notifications';
import type { LocalNotification, NotificationTarget } from '../services/notification';
import { pushService } from '../services/push';
import { deviceApi } from '../store/features/notifications';
import { useAppSelector, useMe } from '../store/hooks';

const platform = Platform.select({ ios: 'ios', android: 'android', default: 'web' } as const);

/** Registers this device, shows the notifications that the member wants, and reports taps on them. */
export function useNotifications(onOpen: (target: NotificationTarget) => void): void {
  const { settings } = useMe();
  const online = useAppSelector((state) => state.device.online);
  const [register, { isSuccess: registered }] = deviceApi.useRegisterDeviceMutation();
  const open = useEffectEvent(onOpen);
  const show = useEffectEvent((message: LocalNotification) => {
    if (settings[message.kind]) void showNotification(message);
  });

  useEffect(() => {
    if (online && !registered)
      void pushService.register().then((pushToken) => register({ pushToken, platform }));
  }, [online, registered, register]);
  useEffect(() => pushService.onMessage((message) => show(message)), []);
  useEffect(() => onNotificationTap((target) => open(target)), []);
}

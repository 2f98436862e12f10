import * as Linking from 'expo-linking';
import { useEffect, useState } from 'react';
import { AppState, Platform } from 'react-native';
import { askToNotify, mayNotify } from '../../services/adapters/notifications';
import { NOTIFICATION_KINDS, type NotificationKind } from '../../services/notification';
import { localPush } from '../../services/push';
import { useMe } from '../../store/hooks';
import { Text } from '../ui';
import { Panel, PanelLink } from './Panel';
import { SettingSwitch } from './SettingSwitch';

const KINDS = Object.entries(NOTIFICATION_KINDS) as [NotificationKind, string][];
const onPhone = Platform.OS !== 'web';

export function NotificationPanel() {
  const { notifyMessages } = useMe().settings;
  const [permission, setPermission] = useState<'granted' | 'missing' | 'refused'>();
  const ask = async () => setPermission((await askToNotify()) ? 'granted' : 'refused');

  useEffect(() => {
    const check = async () => {
      const granted = await mayNotify();
      setPermission((known) => (granted ? 'granted' : known === 'refused' ? known : 'missing'));
    };
    void check();
    const appState = AppState.addEventListener('change', check);
    return () => appState.remove();
  }, []);

  return (
    <>
      <Panel title="Notifications">
        {onPhone && permission === 'missing' && (
          <PanelLink title="Allow notifications" detail="This phone shows none yet." onPress={ask} />
        )}
        {onPhone && permission === 'refused' && (
          <PanelLink
            title="Open system settings"
            detail="Notifications are off for this app."
            onPress={Linking.openSettings}
          />
        )}
        {KINDS.map(([name, title]) => (
          <SettingSwitch key={name} name={name} title={title} onSwitchedOn={ask} />
        ))}
        {permission === 'granted' && notifyMessages && (
          <PanelLink title="Send a test message" onPress={() => localPush.emitTest()} />
        )}
      </Panel>
      <Text variant="small" colour="muted">
        {onPhone
          ? 'Reminders arrive even when the app is closed. The rest arrive only while it is open.'
          : 'Notifications appear in the phone app.'}
      </Text>
    </>
  );
}

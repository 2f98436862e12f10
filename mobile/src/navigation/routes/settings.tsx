import { useNotifications } from '../../hooks/useNotifications';
import { BlockedScreen } from '../../screens/BlockedScreen';
import { EditProfileScreen } from '../../screens/EditProfileScreen';
import { EndedScreen } from '../../screens/EndedScreen';
import { SettingsScreen } from '../../screens/SettingsScreen';
import { settingsApi } from '../../store/features/settings';
import type { FeatureRoutes, TabProps } from '../params';

function Companion({ navigation }: TabProps) {
  settingsApi.useBlockedInfiniteQuery();
  useNotifications(({ screen, id }) =>
    screen === 'Chat'
      ? navigation.navigate(screen, { connectionId: id })
      : navigation.navigate(screen, { id }),
  );
  return null;
}

export const settingsRoutes: FeatureRoutes = {
  details: {
    Settings: ({ navigation }) => (
      <SettingsScreen
        onEditProfile={() => navigation.navigate('EditProfile')}
        onOpenBlocked={() => navigation.navigate('Blocked')}
        onOpenEnded={() => navigation.navigate('Ended')}
        onBack={navigation.goBack}
      />
    ),
    Blocked: ({ navigation }) => <BlockedScreen onBack={navigation.goBack} />,
    Ended: ({ navigation }) => <EndedScreen onBack={navigation.goBack} />,
  },
  tasks: { EditProfile: ({ navigation }) => <EditProfileScreen onClose={navigation.goBack} /> },
  Companion,
};

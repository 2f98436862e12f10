import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { useIsFocused } from '@react-navigation/native';
import { type FunctionComponent, use } from 'react';
import { Platform, View } from 'react-native';
import { NoticeStrip, NoticeToasts } from '../components/connect/Notices';
import { Avatar, Press, ScreenFrame } from '../components/ui';
import { accountApi } from '../store/features/account';
import { useMe } from '../store/hooks';
import { useTheme } from '../theme';
import { Guarded } from './Guarded';
import type { RouteProps, TabName } from './params';
import { FEATURE_ROUTES } from './routes';
import { TAB_ICONS, TabBar } from './TabBar';

const Tab = createBottomTabNavigator<Record<TabName, undefined>>();

const SCREENS = (Object.keys(TAB_ICONS) as TabName[]).flatMap((name) =>
  FEATURE_ROUTES.flatMap(({ tabs }) =>
    tabs?.[name] ? [{ name, component: tabs[name] as FunctionComponent }] : [],
  ),
);

export function Tabs({ navigation }: RouteProps<'Tabs'>) {
  const me = useMe();
  const { reducedMotion } = useTheme();
  const focused = useIsFocused();
  accountApi.useMeQuery();
  accountApi.useServerInfoQuery();
  const headerAction = (
    <Press label="Settings" onPress={() => navigation.navigate('Settings')} style={{ alignItems: 'center' }}>
      <Avatar person={me} size={36} />
    </Press>
  );
  return (
    <ScreenFrame value={{ ...use(ScreenFrame), inTabs: true, headerAction }}>
      <Tab.Navigator
        tabBar={(props) => (
          <>
            {/* A browser reads only live regions that it already knows. On a phone, NoticeToasts speaks. */}
            <View aria-live={Platform.OS === 'web' ? 'polite' : undefined}>
              {props.state.routes[props.state.index]?.name !== 'Connect' && (
                <NoticeStrip onOpen={() => props.navigation.navigate('Connect')} />
              )}
            </View>
            <TabBar {...props} />
          </>
        )}
        screenLayout={({ children }) => <Guarded>{children}</Guarded>}
        screenOptions={{ headerShown: false, animation: reducedMotion ? 'none' : 'fade' }}
      >
        {SCREENS.map((screen) => (
          <Tab.Screen key={screen.name} {...screen} />
        ))}
      </Tab.Navigator>
      <NoticeToasts covered={!focused} />
    </ScreenFrame>
  );
}

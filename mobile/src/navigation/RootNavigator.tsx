/** The session picks the screens: Welcome, Onboarding, or the tabs with everything that they lead to. */
import { APP_NAME } from '@music-social/core';
import { NavigationContainer, useNavigationContainerRef } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { type ComponentType, useState } from 'react';
import { SignalStrip } from '../components/SignalStrip';
import { ScreenFrame } from '../components/ui';
import { OnboardingScreen } from '../screens/OnboardingScreen';
import { WelcomeScreen } from '../screens/WelcomeScreen';
import { useAppSelector } from '../store/hooks';
import { useTheme } from '../theme';
import { navigationTheme } from '../theme/libraries';
import './coveredLayout';
import { Guarded } from './Guarded';
import type { StackParams, TabProps } from './params';
import { FEATURE_ROUTES } from './routes';
import { Tabs } from './Tabs';

const Stack = createNativeStackNavigator<StackParams>();

const screensOf = (group: 'details' | 'tasks') =>
  FEATURE_ROUTES.flatMap((feature) => Object.entries(feature[group] ?? {})).map(([name, component]) => (
    <Stack.Screen key={name} name={name as keyof StackParams} component={component as ComponentType} />
  ));

export function RootNavigator() {
  const theme = useTheme();
  const container = useNavigationContainerRef<StackParams>();
  const stage = useAppSelector(({ session }) =>
    session.me ? 'member' : session.accountId ? 'joining' : 'welcome',
  );
  const [tabsMounted, setTabsMounted] = useState(false);
  const noteTabs = () => setTabsMounted(container.getRootState()?.routeNames.includes('Tabs') ?? false);
  const moving = <Name extends string>(animation: Name) => ({
    animation: theme.reducedMotion ? ('none' as const) : animation,
  });
  const navigation = container as TabProps['navigation'];
  return (
    <NavigationContainer
      ref={container}
      theme={navigationTheme(theme)}
      documentTitle={{ formatter: () => APP_NAME }}
      onReady={noteTabs}
      onStateChange={noteTabs}
    >
      <ScreenFrame value={{ banner: <SignalStrip onOpenUnsent={() => navigation.navigate('Unsent')} /> }}>
        <Stack.Navigator
          screenOptions={{ headerShown: false, ...moving('fade') }}
          screenLayout={({ children, route, navigation: screen }) => (
            <Guarded nesting={route.name === 'Tabs'} onBack={screen.canGoBack() ? screen.goBack : undefined}>
              {children}
            </Guarded>
          )}
        >
          {stage === 'welcome' && <Stack.Screen name="Welcome" component={WelcomeScreen} />}
          {stage === 'joining' && <Stack.Screen name="Onboarding" component={OnboardingScreen} />}
          {stage === 'member' && (
            <>
              <Stack.Screen name="Tabs" component={Tabs} />
              <Stack.Group screenOptions={moving('slide_from_right')}>{screensOf('details')}</Stack.Group>
              <Stack.Group screenOptions={moving('slide_from_bottom')}>{screensOf('tasks')}</Stack.Group>
            </>
          )}
        </Stack.Navigator>
      </ScreenFrame>
      {stage === 'member' &&
        tabsMounted &&
        FEATURE_ROUTES.map(
          ({ Companion }, index) => Companion && <Companion key={index} navigation={navigation} />,
        )}
    </NavigationContainer>
  );
}

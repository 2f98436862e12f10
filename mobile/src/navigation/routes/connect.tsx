import { StackActions, useIsFocused } from '@react-navigation/native';
import { OpenedLink } from '../../components/connect/OpenedLink';
import { ConnectScreen } from '../../screens/ConnectScreen';
import { ScanScreen } from '../../screens/ScanScreen';
import { connectApi } from '../../store/features/connect';
import { noticesApi } from '../../store/features/notices';
import type { FeatureRoutes, RouteProps, TabProps } from '../params';

function ConnectTab({ navigation }: TabProps) {
  return (
    <ConnectScreen
      focused={useIsFocused()}
      onScan={() => navigation.navigate('Scan')}
      onOpenTag={() => navigation.navigate('Tag')}
      onOpenConnection={(id, justMet) => navigation.navigate('Connection', { id, justMet })}
    />
  );
}

function Scan({ navigation }: RouteProps<'Scan'>) {
  return <ScanScreen focused={useIsFocused()} onClose={navigation.goBack} />;
}

function Companion({ navigation }: TabProps) {
  connectApi.useConnectKeyQuery();
  connectApi.useMissedScansInfiniteQuery();
  noticesApi.useNoticesQuery();
  return (
    <OpenedLink
      // Navigating would replace a connection that is open, along with a note being typed there.
      onOpenConnection={(id, justMet) =>
        navigation.dispatch(StackActions.push('Connection', { id, justMet }))
      }
      onOpenMeetup={(slug) => navigation.navigate('Meetup', { slug })}
      onOpenQueue={() => navigation.navigate('Tabs', { screen: 'Connect' }, { pop: true })}
    />
  );
}

export const connectRoutes: FeatureRoutes = { tabs: { Connect: ConnectTab }, tasks: { Scan }, Companion };

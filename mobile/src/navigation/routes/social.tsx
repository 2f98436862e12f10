import { useIsFocused } from '@react-navigation/native';
import { KeepChats } from '../../components/chat/KeepChats';
import { useInForeground } from '../../hooks/useInForeground';
import { ChatScreen } from '../../screens/ChatScreen';
import { MyPostsScreen } from '../../screens/MyPostsScreen';
import { PulseScreen } from '../../screens/PulseScreen';
import type { FeatureRoutes, RouteProps } from '../params';

function Chat({ navigation, route }: RouteProps<'Chat'>) {
  const { connectionId } = route.params;
  const focused = useIsFocused();
  // A browser's hidden tab keeps its stream, but nobody is reading there.
  const inForeground = useInForeground();
  return (
    <ChatScreen
      key={connectionId}
      connectionId={connectionId}
      inView={focused && inForeground}
      onOpenPerson={() => navigation.popTo('Connection', { id: connectionId })}
      onBack={navigation.goBack}
    />
  );
}

export const socialRoutes: FeatureRoutes = {
  tabs: {
    Pulse: ({ navigation }) => (
      <PulseScreen
        onConnect={() => navigation.navigate('Tabs', { screen: 'Connect' })}
        onOpenMine={() => navigation.navigate('MyPosts')}
        onOpenShow={(id) => navigation.navigate('Show', { id })}
      />
    ),
  },
  details: {
    Chat,
    MyPosts: ({ navigation }) => (
      <MyPostsScreen onOpenShow={(id) => navigation.navigate('Show', { id })} onBack={navigation.goBack} />
    ),
  },
  Companion: KeepChats,
};

import { useIsFocused } from '@react-navigation/native';
import { KeepChats } from '../../components/chat/KeepChats';
import { ChatScreen } from '../../screens/ChatScreen';
import { MyPostsScreen } from '../../screens/MyPostsScreen';
import { PulseScreen } from '../../screens/PulseScreen';
import type { FeatureRoutes, RouteProps } from '../params';

function Chat({ navigation, route }: RouteProps<'Chat'>) {
  const { connectionId } = route.params;
  return (
    <ChatScreen
      key={connectionId}
      connectionId={connectionId}
      inView={useIsFocused()}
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

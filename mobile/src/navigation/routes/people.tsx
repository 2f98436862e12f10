import { KeepPeople } from '../../components/people/KeepPeople';
import { TagOffer } from '../../components/people/TagOffer';
import { ConnectionScreen } from '../../screens/ConnectionScreen';
import { JournalScreen } from '../../screens/JournalScreen';
import { PastShowScreen } from '../../screens/PastShowScreen';
import { PeopleScreen } from '../../screens/PeopleScreen';
import type { FeatureRoutes } from '../params';

export const peopleRoutes: FeatureRoutes = {
  tabs: {
    People: ({ navigation }) => (
      <PeopleScreen
        onOpen={(id, justMet) => navigation.navigate('Connection', { id, justMet })}
        onOpenChat={(connectionId) => navigation.navigate('Chat', { connectionId })}
        onConnect={() => navigation.navigate('Tabs', { screen: 'Connect' })}
      />
    ),
    Journal: ({ navigation }) => (
      <JournalScreen
        onOpenShow={(id) => navigation.navigate('Show', { id })}
        onOpenConnection={(id) => navigation.navigate('Connection', { id })}
        onAddPastShow={() => navigation.navigate('PastShow')}
      />
    ),
  },
  details: {
    Connection: ({ navigation, route: { params } }) => (
      <ConnectionScreen
        key={params.id}
        {...params}
        onBack={navigation.goBack}
        onMessage={() => navigation.navigate('Chat', { connectionId: params.id })}
        onPlanMeetup={(personId) => navigation.navigate('PlanMeetup', { personId })}
        onOpenShow={(id) => navigation.navigate('Show', { id })}
        onOpenMeetup={(id) => navigation.navigate('Meetup', { id })}
      />
    ),
  },
  tasks: {
    PastShow: ({ navigation }) => (
      <PastShowScreen
        onClose={navigation.goBack}
        onAddShow={(city) => navigation.replace('AddShow', { attended: true, city })}
      />
    ),
  },
  Companion: ({ navigation }) => (
    <>
      <KeepPeople />
      <TagOffer onOpenTag={() => navigation.navigate('Tag')} />
    </>
  ),
};

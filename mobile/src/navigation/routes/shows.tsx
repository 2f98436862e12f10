import { KeepShows } from '../../components/shows/KeepShows';
import { EditShowScreen, ShowFormScreen } from '../../screens/ShowFormScreen';
import { ShowScreen } from '../../screens/ShowScreen';
import { ShowsScreen } from '../../screens/ShowsScreen';
import type { FeatureRoutes, RouteProps, TabProps } from '../params';

function ShowsTab({ navigation }: TabProps) {
  return (
    <ShowsScreen
      onOpenShow={(id) => navigation.navigate('Show', { id })}
      onOpenMeetup={(id) => navigation.navigate('Meetup', { id })}
      onAddShow={(city) => navigation.navigate('AddShow', { city })}
    />
  );
}

function ShowRoute({ navigation, route: { params } }: RouteProps<'Show'>) {
  return (
    <ShowScreen
      id={params.id}
      onBack={navigation.goBack}
      onOpenShow={(id) => navigation.push('Show', { id })}
      onOpenConnection={(id) => navigation.navigate('Connection', { id })}
      onOpenMeetup={(id) => navigation.navigate('Meetup', { id })}
      onPlanMeetup={() => navigation.navigate('PlanMeetup', { showId: params.id })}
      onEdit={() => navigation.navigate('AddShow', { editId: params.id })}
    />
  );
}

function AddShowRoute({ navigation, route }: RouteProps<'AddShow'>) {
  const { editId, ...start } = route.params ?? {};
  const ways = {
    onShow: (id: string) => navigation.replace('Show', { id }),
    onPeek: (id: string) => navigation.push('Show', { id }),
    onClose: navigation.goBack,
  };
  return editId ? <EditShowScreen id={editId} {...ways} /> : <ShowFormScreen {...start} {...ways} />;
}

export const showsRoutes: FeatureRoutes = {
  tabs: { Shows: ShowsTab },
  details: { Show: ShowRoute },
  tasks: { AddShow: AddShowRoute },
  Companion: KeepShows,
};

import { useMeetupsKeptFresh } from '../../hooks/useMeetups';
import { MeetupLinkScreen } from '../../screens/MeetupLinkScreen';
import { MeetupScreen } from '../../screens/MeetupScreen';
import { EditMeetupScreen, PlanMeetupScreen } from '../../screens/PlanMeetupScreen';
import type { FeatureRoutes, RouteProps } from '../params';

function MeetupRoute({ navigation, route: { params } }: RouteProps<'Meetup'>) {
  if (!('id' in params))
    return (
      <MeetupLinkScreen
        slug={params.slug}
        onFound={(id) => navigation.setParams({ id })}
        onBack={navigation.goBack}
      />
    );
  return (
    <MeetupScreen
      key={params.id}
      id={params.id}
      onEdit={() => navigation.navigate('PlanMeetup', { editId: params.id })}
      onOpenShow={(id) => navigation.navigate('Show', { id })}
      onBack={navigation.goBack}
    />
  );
}

function PlanMeetupRoute({ navigation, route: { params } }: RouteProps<'PlanMeetup'>) {
  const close = () => navigation.goBack();
  return params.editId ? (
    <EditMeetupScreen id={params.editId} onSaved={close} onClose={close} />
  ) : (
    <PlanMeetupScreen {...params} onSaved={(id) => navigation.replace('Meetup', { id })} onClose={close} />
  );
}

function MeetupsCompanion() {
  useMeetupsKeptFresh();
  return null;
}

export const meetupsRoutes: FeatureRoutes = {
  details: { Meetup: MeetupRoute },
  tasks: { PlanMeetup: PlanMeetupRoute },
  Companion: MeetupsCompanion,
};

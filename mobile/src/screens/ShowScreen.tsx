import { nightOf, type Show, type ShowDetail, showPhase } from '@music-social/core';
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { SpotMap } from '../components/map/SpotMap';
import { ReportSheet } from '../components/ReportSheet';
import { UpcomingMeetups } from '../components/meetups/UpcomingMeetups';
import { CancelShow } from '../components/shows/CancelShow';
import { ConnectionsGoing } from '../components/shows/ConnectionsGoing';
import { PlanBar } from '../components/shows/PlanBar';
import { SameNight } from '../components/shows/SameNight';
import { OverlapWarning, ShowFacts } from '../components/shows/ShowFacts';
import {
  Avatar,
  Button,
  Column,
  IconButton,
  Inline,
  Loaded,
  PagedList,
  Row,
  Screen,
  Section,
  Skeleton,
  Text,
} from '../components/ui';
import { useNow } from '../hooks/useNow';
import { openDirections } from '../services/adapters/directions';
import { asFailure } from '../services/http';
import { itemsOf } from '../store/api';
import { selectListedShow, selectUnsentPlans, withUnsentPlan } from '../store/features/plans';
import { showsApi } from '../store/features/shows';
import { useAppSelector } from '../store/hooks';
import { space } from '../theme';

interface Ways {
  onOpenShow(id: string): void;
  onOpenConnection(id: string): void;
  onOpenMeetup(id: string): void;
  onPlanMeetup(): void;
  onEdit(): void;
}

/** Until its own page arrives, a show has only what its list knew. */
type KnownShow = Show & Partial<ShowDetail>;

function Overview({ show, now, ...ways }: Ways & { show: KnownShow; now: number }) {
  const over = showPhase(show, now) === 'over';
  return (
    <Column gap="lg" style={styles.overview}>
      <Column gap="md">
        <ShowFacts show={show} address={show.address} now={now} />
        <OverlapWarning show={show} now={now} onOpen={ways.onOpenShow} />
        <Inline wrap>
          {!over && !show.cancelled && (
            <Button
              title="Plan Meetup"
              icon="people-outline"
              look="outlined"
              size="small"
              style={styles.grow}
              onPress={ways.onPlanMeetup}
            />
          )}
          <Button
            title="Directions"
            icon="navigate-outline"
            look="outlined"
            size="small"
            style={styles.grow}
            onPress={() => openDirections(show, show.venueName)}
          />
        </Inline>
        <UpcomingMeetups showId={show.id} onOpen={ways.onOpenMeetup} />
      </Column>
      <ConnectionsGoing
        people={show.connectionsGoing ?? show.faces}
        over={over}
        onOpenConnection={ways.onOpenConnection}
      />
      <Section title="Venue">
        <SpotMap
          height={160}
          pins={[{ id: show.venuePlaceId, lat: show.lat, lng: show.lng, label: show.venueName }]}
        />
      </Section>
      <SameNight
        title="Other sets here that day"
        venueId={show.venuePlaceId}
        night={nightOf(show.startsAt)}
        exceptId={show.id}
        onOpen={({ id }) => ways.onOpenShow(id)}
      />
      {show.canEdit && (
        <Section title="You added this show">
          <Inline wrap>
            <Button
              title="Edit Show"
              icon="create-outline"
              look="outlined"
              size="small"
              onPress={ways.onEdit}
            />
            <CancelShow show={show} />
          </Inline>
        </Section>
      )}
      {!over && <Section title="Other fans going">{null}</Section>}
    </Column>
  );
}

export function ShowScreen({ id, onBack, ...ways }: Ways & { id: string; onBack(): void }) {
  const now = useNow();
  const [reporting, setReporting] = useState(false);
  const detail = showsApi.useShowQuery(id);
  const attendees = showsApi.useAttendeesInfiniteQuery(id);
  const listed = useAppSelector((state) => detail.currentData ?? selectListedShow(state, id));
  const unsent = useAppSelector(selectUnsentPlans);

  if (!listed || (detail.error && asFailure(detail.error).status === 404)) {
    return (
      <Screen title="Show" onBack={onBack}>
        <Loaded query={detail} skeleton={<Skeleton count={4} height={104} />}>
          {() => null}
        </Loaded>
      </Screen>
    );
  }

  const show: KnownShow = withUnsentPlan(listed, unsent);
  const over = showPhase(show, now) === 'over';
  const refetch = () => Promise.all([detail.refetch(), attendees.refetch()]);
  return (
    <Screen
      title="Show"
      scroll={false}
      busy={detail.isFetching}
      onBack={onBack}
      actions={
        <IconButton
          icon="flag-outline"
          label="Report show"
          colour="secondary"
          onPress={() => setReporting(true)}
        />
      }
      footer={(!show.cancelled || show.myStatus) && <PlanBar show={show} now={now} />}
    >
      <PagedList
        query={{ ...attendees, refetch }}
        data={over ? [] : itemsOf(attendees.currentData)}
        renderItem={({ item }) => (
          <Row leading={<Avatar person={item} size={36} />} title={item.displayName} />
        )}
        ListHeaderComponent={<Overview show={show} now={now} {...ways} />}
        skeleton={<Skeleton count={2} />}
        empty={over ? null : <Text colour="secondary">Fans who choose to be seen appear here.</Text>}
        contentContainerStyle={styles.list}
      />
      <ReportSheet
        target={reporting ? { subject: 'show', id } : undefined}
        onClose={() => setReporting(false)}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  overview: { paddingVertical: space.xs },
  grow: { flexGrow: 1 },
  list: { paddingBottom: space.lg },
});

/** One connection. With no signal and no saved detail, it opens on what the People list knows. */
import type { Connection, ConnectionRow } from '@music-social/core';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Celebration } from '../components/connect/Celebration';
import { UpcomingMeetups } from '../components/meetups/UpcomingMeetups';
import { PartMissing } from '../components/PartMissing';
import { Meetings } from '../components/people/Meetings';
import { PartingSheet } from '../components/people/PartingSheet';
import { PrivateNote } from '../components/people/PrivateNote';
import { ProfileCard } from '../components/profile/ProfileCard';
import { ReportSheet } from '../components/ReportSheet';
import {
  Badge,
  Button,
  EmptyState,
  Icon,
  Inline,
  Loaded,
  Row,
  Screen,
  Section,
  Skeleton,
  Text,
} from '../components/ui';
import { useHiddenPeople, usePeople } from '../hooks/usePeople';
import { useUnread } from '../hooks/useUnread';
import { asFailure } from '../services/http';
import { peopleApi } from '../store/features/people';
import { metBefore } from '../utils/meetings';
import { counted } from '../utils/words';

interface ConnectionScreenProps {
  id: string;
  justMet?: boolean;
  onBack(): void;
  onMessage(): void;
  onPlanMeetup(personId: string): void;
  onOpenShow(id: string): void;
  onOpenMeetup(id: string): void;
}

const outlineOf = ({
  id,
  person,
  lastShow,
}: ConnectionRow): Pick<Connection, 'id' | 'person' | 'shows' | 'meetings'> => ({
  id,
  person: { ...person, bio: '', favouriteArtists: [] },
  shows: lastShow ? [lastShow] : [],
  meetings: [],
});

export function ConnectionScreen({
  id,
  justMet,
  onBack,
  onMessage,
  onPlanMeetup,
  onOpenShow,
  onOpenMeetup,
}: ConnectionScreenProps) {
  const query = peopleApi.useConnectionQuery(id);
  const row = usePeople().find((other) => other.id === id);
  const hidden = useHiddenPeople();
  const unread = useUnread(id);
  const [sheet, setSheet] = useState<'remove' | 'block' | 'report'>();

  const detail = query.currentData;
  const known = detail ?? (row && outlineOf(row));
  const ended =
    (query.error && asFailure(query.error).status === 404) || (known && hidden.has(known.person.id));
  if (ended || !known) {
    return (
      <Screen title="Connection" onBack={onBack}>
        {ended ? (
          <EmptyState
            icon="person-outline"
            message="This connection has ended."
            action={{ title: 'Go Back', onPress: onBack }}
          />
        ) : (
          <Loaded query={query}>{() => null}</Loaded>
        )}
      </Screen>
    );
  }

  const { person } = known;
  const sharedCount = detail?.sharedArtists.length ?? row?.sharedArtistCount ?? 0;
  const close = () => setSheet(undefined);
  return (
    <Screen title="Connection" onBack={onBack} busy={query.isFetching}>
      {justMet && detail && (
        <Celebration
          large
          connection={detail}
          headline={metBefore(detail.meetings) ? 'You met again.' : "You're connected."}
        />
      )}
      <ProfileCard profile={person} />
      <Inline wrap>
        <Button
          title={unread ? `Message (${unread})` : 'Message'}
          icon="chatbubble-outline"
          onPress={onMessage}
          style={styles.action}
        />
        <Button
          title="Plan Meetup"
          icon="location-outline"
          look="outlined"
          onPress={() => onPlanMeetup(person.id)}
          style={styles.action}
        />
      </Inline>
      <Section title={counted(sharedCount, 'shared artist')}>
        {!sharedCount && (
          <Text variant="small" colour="secondary">
            Favourites you have in common, and artists you both saw, appear here.
          </Text>
        )}
        {!detail &&
          (query.isError ? (
            <PartMissing
              message="Couldn’t load the rest of their profile or your note."
              onRetry={query.refetch}
            />
          ) : (
            <Skeleton count={1} height={26} />
          ))}
        {Boolean(detail?.sharedArtists.length) && (
          <Inline wrap style={styles.artists}>
            {detail?.sharedArtists.map((artist) => (
              <Badge key={artist} title={artist} colour="accent" />
            ))}
          </Inline>
        )}
      </Section>
      <Meetings connection={known} onOpenShow={onOpenShow} />
      {detail && <PrivateNote connection={detail} />}
      <UpcomingMeetups personId={person.id} onOpen={onOpenMeetup} />
      <View>
        <Row
          title="Remove"
          leading={<Icon name="person-remove-outline" />}
          onPress={() => setSheet('remove')}
        />
        <Row
          title="Block"
          colour="danger"
          leading={<Icon name="ban-outline" colour="danger" />}
          onPress={() => setSheet('block')}
        />
        <Row
          title="Report"
          colour="danger"
          leading={<Icon name="flag-outline" colour="danger" />}
          onPress={() => setSheet('report')}
        />
      </View>
      <PartingSheet
        action={sheet === 'report' ? undefined : sheet}
        person={person}
        connectionId={id}
        onClose={close}
        onDone={onBack}
      />
      <ReportSheet
        target={sheet === 'report' ? { subject: 'member', id: person.id } : undefined}
        onClose={close}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  action: { flexGrow: 1 },
  artists: { gap: 6 },
});

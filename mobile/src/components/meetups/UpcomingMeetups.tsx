import type { Meetup } from '@music-social/core';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useNow } from '../../hooks/useNow';
import { selectMeetups } from '../../store/features/meetups';
import { useAppSelector } from '../../store/hooks';
import { placeTimeLabel } from '../../utils/placeTime';
import { dotted } from '../../utils/words';
import { AvatarStack, Button, Card, Section, Text } from '../ui';
import { standingOf } from './standing';

const SHOWN_AT_FIRST = 2;

interface UpcomingMeetupsProps {
  showId?: string;
  personId?: string;
  onOpen(id: string): void;
}

/** What waits for an answer or lies ahead comes first; what you will not be at, last. */
const rank = ({ status, myRsvp }: Meetup) => Number(status === 'cancelled' || myRsvp === 'no');

export function UpcomingMeetups({ showId, personId, onOpen }: UpcomingMeetupsProps) {
  const now = useNow();
  const [all, setAll] = useState(false);
  const meetups = useAppSelector(selectMeetups)
    .filter((meetup) => Date.parse(meetup.endsAt) > now && (!showId || meetup.showId === showId))
    .filter(
      ({ creator, invites }) =>
        !personId || creator.id === personId || invites.some(({ person }) => person.id === personId),
    )
    .sort((a, b) => rank(a) - rank(b));
  if (!meetups.length) return null;

  const shown = meetups.filter(
    (meetup, index) => all || index < SHOWN_AT_FIRST || (meetup.myRsvp === 'pending' && !rank(meetup)),
  );
  return (
    <Section title="Meetups">
      {shown.map((meetup) => {
        const standing = standingOf(meetup, now);
        const when = placeTimeLabel(meetup);
        const going = meetup.invites.filter(({ rsvp }) => rsvp === 'yes').map(({ person }) => person);
        return (
          <Card
            key={meetup.id}
            label={[meetup.title, when, meetup.placeLabel, standing.title].join(', ')}
            onPress={() => onOpen(meetup.id)}
            style={styles.card}
          >
            <View style={styles.words}>
              <Text variant="smallLabel" colour={standing.colour ?? 'secondary'}>
                {dotted(standing.title, when)}
              </Text>
              <Text variant="label">{meetup.title}</Text>
              <Text variant="small" colour="secondary">
                {meetup.placeLabel}
              </Text>
            </View>
            <AvatarStack people={[meetup.creator, ...going]} max={2} />
          </Card>
        );
      })}
      {shown.length < meetups.length && (
        <Button
          title={`Show All ${meetups.length} Meetups`}
          look="bare"
          size="small"
          onPress={() => setAll(true)}
        />
      )}
    </Section>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', padding: 14 },
  words: { flexGrow: 1, flexBasis: 200, minWidth: 0 },
});

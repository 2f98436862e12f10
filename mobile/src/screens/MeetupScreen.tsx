import { StyleSheet } from 'react-native';
import { SpotMap } from '../components/map/SpotMap';
import { Guests } from '../components/meetups/Guests';
import { CalendarButton, CancelButton, RsvpButtons } from '../components/meetups/MeetupActions';
import { standingOf } from '../components/meetups/standing';
import { WayThere } from '../components/meetups/WayThere';
import { ShowArt, ShowThumb } from '../components/shows/ShowArt';
import {
  Badge,
  Button,
  Card,
  Column,
  Icon,
  IconButton,
  Loaded,
  Row,
  Screen,
  Section,
  Text,
} from '../components/ui';
import { useMeetup } from '../hooks/useMeetups';
import { useNow } from '../hooks/useNow';
import { shareLink } from '../services/adapters/sharing';
import { radius } from '../theme';
import { placeTimeLabel } from '../utils/placeTime';
import { isolated } from '../utils/words';

interface MeetupScreenProps {
  id: string;
  onEdit(): void;
  onOpenShow(id: string): void;
  onBack(): void;
}

export function MeetupScreen({ id, onEdit, onOpenShow, onBack }: MeetupScreenProps) {
  const now = useNow();
  const query = useMeetup(id);
  const known = query.currentData;
  const open = known?.status === 'active' && Date.parse(known.endsAt) > now;
  const hosting = known?.myRsvp === null;
  const share = () => known && shareLink(known.shareUrl, known.title);
  return (
    <Screen
      title="Meetup"
      onBack={onBack}
      busy={known && query.isFetching}
      actions={
        open &&
        (hosting ? (
          <IconButton icon="create-outline" label="Edit Meetup" onPress={onEdit} />
        ) : (
          <IconButton icon="share-outline" label="Share Link" onPress={share} />
        ))
      }
      footer={
        open &&
        (hosting ? (
          <Button title="Share Link" icon="share-outline" onPress={share} />
        ) : (
          <RsvpButtons meetup={known} />
        ))
      }
    >
      <Loaded query={query}>
        {(meetup) => {
          const { show } = meetup;
          return (
            <>
              <ShowArt artist={show?.artist ?? meetup.title} aspect={3.6} style={styles.art} />
              <Column>
                <Badge {...standingOf(meetup, now)} />
                <Text variant="title">{meetup.title}</Text>
                <Text variant="lead" colour="secondary">
                  {placeTimeLabel(meetup)}
                </Text>
                {open && <CalendarButton meetup={meetup} />}
              </Column>
              {meetup.status === 'cancelled' && (
                <Card tone="dangerTint">
                  <Text>{`${isolated(hosting ? 'You' : meetup.creator.displayName)} called this meetup off. If it's in your calendar, remove it there.`}</Text>
                </Card>
              )}
              {open && show?.cancelled && (
                <Card tone="dangerTint">
                  <Text>{`${isolated(show.artist)} is cancelled, but this meetup is still on.`}</Text>
                </Card>
              )}
              {open && meetup.blockedPersonInvited && (
                <Card tone="dangerTint">
                  <Text>
                    Someone you blocked is invited. Neither of you sees the other on the guest list.
                  </Text>
                </Card>
              )}
              <Section title="Where">
                <Text variant="subheading">{meetup.placeLabel}</Text>
                <SpotMap height={160} pins={[{ id, lat: meetup.lat, lng: meetup.lng, label: '' }]} />
                {open && <WayThere meetup={meetup} />}
              </Section>
              {show && (
                <Section title="The show">
                  <Row
                    title={show.artist}
                    details={[show.venueName]}
                    leading={<ShowThumb artist={show.artist} />}
                    trailing={<Icon name="chevron-forward" size={16} colour="muted" />}
                    onPress={() => onOpenShow(show.id)}
                  />
                </Section>
              )}
              <Guests meetup={meetup} editable={open && hosting} />
              {hosting && Date.parse(meetup.endsAt) > now && <CancelButton meetup={meetup} />}
            </>
          );
        }}
      </Loaded>
    </Screen>
  );
}

const styles = StyleSheet.create({ art: { height: 96, borderRadius: radius.lg } });

import { type Show, showPhase } from '@music-social/core';
import { StyleSheet, View } from 'react-native';
import { useHiddenPeople } from '../../hooks/usePeople';
import { STATUS_TITLES } from '../../store/features/plans';
import { radius, space } from '../../theme';
import { dayLabel, hoursLabel, placeTimeLabel, zoneLabel } from '../../utils/placeTime';
import { dotted } from '../../utils/words';
import { AvatarStack, Card, Inline, Text } from '../ui';
import { ShowArt } from './ShowArt';
import { PlanBadge, StateBadge, stateOf } from './ShowBadges';

export const goingLabel = (show: Show, now: number) =>
  `${show.goingCount.toLocaleString('en')} ${showPhase(show, now) === 'over' ? 'went' : 'going'}`;

function crowdLabel(show: Show, now: number) {
  const [first, ...rest] = show.faces;
  if (!first) return show.goingCount > 0 && goingLabel(show, now);
  return dotted(rest.length ? `${first.displayName} and more` : first.displayName, goingLabel(show, now));
}

interface ShowCardProps {
  show: Show;
  now: number;
  /** The date that the heading above already gives. */
  underDate?: string;
  onPress(): void;
}

export function ShowCard({ show: listed, now, underDate, onPress }: ShowCardProps) {
  const hidden = useHiddenPeople();
  const show = { ...listed, faces: listed.faces.filter(({ id }) => !hidden.has(id)) };
  const day = dayLabel(show.startsAt);
  const where = dotted(show.venueName, show.stage);
  const crowd = crowdLabel(show, now);
  const state = stateOf(show, now);
  const plan = show.myStatus && STATUS_TITLES[show.myStatus];
  const label = [show.artist, where, placeTimeLabel(show), state, crowd, plan && `You: ${plan}`];
  return (
    <Card label={label.filter(Boolean).join(', ')} onPress={onPress} featured style={styles.card}>
      <Inline style={styles.top}>
        <ShowArt artist={show.artist} bars={6} style={styles.art} />
        <View style={styles.words}>
          <Text variant="smallLabel" colour={show.cancelled ? 'muted' : 'accent'}>
            {dotted(day !== underDate && day, hoursLabel(show), zoneLabel(show))}
          </Text>
          <Text variant="subheading" style={show.cancelled && styles.struck}>
            {show.artist}
          </Text>
          <Text variant="small" colour="secondary">
            {where}
          </Text>
        </View>
      </Inline>
      {crowd || state || plan ? (
        <Inline wrap>
          <Inline style={styles.crowd}>
            {show.faces.length > 0 && <AvatarStack people={show.faces.slice(0, 3)} />}
            <Text variant="smallLabel" colour="secondary">
              {crowd || ''}
            </Text>
          </Inline>
          <Inline wrap gap="xs">
            <StateBadge show={show} now={now} />
            <PlanBadge status={show.myStatus} />
          </Inline>
        </Inline>
      ) : null}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { padding: 14, marginBottom: space.sm },
  top: { gap: 14, alignItems: 'flex-start' },
  art: { width: 64, height: 64, borderRadius: radius.md },
  words: { flex: 1, minWidth: 0 },
  crowd: { flexGrow: 1, flexShrink: 1 },
  struck: { textDecorationLine: 'line-through' },
});

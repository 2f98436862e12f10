import { type Show, showPhase, venueClock } from '@music-social/core';
import { StyleSheet, View } from 'react-native';
import { useHiddenPeople } from '../../hooks/usePeople';
import { STATUS_TITLES } from '../../store/features/plans';
import { space } from '../../theme';
import { dayLabel, hoursLabel, placeTimeLabel, zoneLabel } from '../../utils/placeTime';
import { dotted, isolated } from '../../utils/words';
import { AvatarStack, Card, Inline, Text } from '../ui';
import { ShowThumb } from './ShowArt';
import { PlanBadge, planOf, stateOf } from './ShowBadges';

export const goingLabel = (show: Show, now: number) =>
  `${show.goingCount.toLocaleString('en')} ${showPhase(show, now) === 'over' ? 'went' : 'going'}`;

const facesLabel = ({ faces: [first, ...rest] }: Show) =>
  first && (rest.length ? `${isolated(first.displayName)} and more` : first.displayName);

function timeLine(show: Show, now: number, underDate?: string) {
  const until = showPhase(show, now) === 'running' && !show.cancelled && show.endsAt;
  const day = dayLabel(until || show.startsAt);
  const date = day !== underDate && day;
  return until ? `until ${dotted(date, venueClock(until))}` : dotted(date, hoursLabel(show));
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
  const where = dotted(show.venueName, show.stage);
  const count = show.goingCount > 0 && goingLabel(show, now);
  const crowd = dotted(facesLabel(show), count);
  const state = stateOf(show, now);
  const status = planOf(show, now);
  const plan = status && STATUS_TITLES[status];
  const label = [show.artist, where, placeTimeLabel(show), state, crowd, plan && `You: ${plan}`];
  return (
    <Card label={label.filter(Boolean).join(', ')} onPress={onPress} featured style={styles.card}>
      <Inline style={styles.top}>
        <ShowThumb artist={show.artist} size={68} />
        <View style={styles.words}>
          <Text variant="smallLabel" colour={show.cancelled ? 'danger' : state ? 'live' : 'accent'}>
            {dotted(state, timeLine(show, now, underDate), zoneLabel(show))}
          </Text>
          <Text variant="subheading" style={show.cancelled && styles.struck}>
            {show.artist}
          </Text>
          <Text variant="small" colour="secondary">
            {where}
          </Text>
        </View>
      </Inline>
      {crowd || plan ? (
        <Inline wrap>
          {show.faces.length > 0 && <AvatarStack people={show.faces.slice(0, 4)} />}
          <Text variant="smallLabel" colour="secondary" style={styles.crowd}>
            {count}
          </Text>
          <View>
            <PlanBadge status={status} />
          </View>
        </Inline>
      ) : null}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { padding: 14, marginBottom: space.sm },
  top: { gap: 14, alignItems: 'flex-start' },
  words: { flex: 1, minWidth: 0 },
  crowd: { flexGrow: 1 },
  struck: { textDecorationLine: 'line-through' },
});

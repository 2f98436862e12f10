import { type Show, showPhase, showsClash } from '@music-social/core';
import { StyleSheet, View } from 'react-native';
import { useKnownShows } from '../../hooks/useKnownShows';
import { radius } from '../../theme';
import { dayLabel, hoursLabel, zoneLabel } from '../../utils/placeTime';
import { dotted } from '../../utils/words';
import { Card, Column, Icon, type IconName, Inline, Text } from '../ui';
import { ShowArt } from './ShowArt';
import { planOf, StateBadge } from './ShowBadges';
import { goingLabel } from './ShowCard';

function Fact({ icon, title, detail }: { icon: IconName; title: string; detail?: string | null }) {
  return (
    <Inline style={styles.fact}>
      <Icon name={icon} colour="accent" />
      <View style={styles.words}>
        <Text variant="label">{title}</Text>
        {detail ? (
          <Text variant="small" colour="secondary">
            {detail}
          </Text>
        ) : null}
      </View>
    </Inline>
  );
}

export function ShowFacts({ show, address, now }: { show: Show; address?: string | null; now: number }) {
  return (
    <Column gap="md">
      <ShowArt artist={show.artist} aspect={2.4} style={styles.art} />
      <Column gap="xs">
        <StateBadge show={show} now={now} />
        <Text variant="title">{show.artist}</Text>
      </Column>
      <Column>
        <Fact
          icon="calendar-outline"
          title={dayLabel(show.startsAt)}
          detail={dotted(hoursLabel(show), zoneLabel(show))}
        />
        <Fact icon="location-outline" title={dotted(show.venueName, show.stage)} detail={address} />
        <Fact icon="people-outline" title={goingLabel(show, now)} />
      </Column>
    </Column>
  );
}

/** Worked out from the plans on the phone, so it shows at once and with no signal. */
export function OverlapWarning({ show, now, onOpen }: { show: Show; now: number; onOpen(id: string): void }) {
  const isPlanned = (one: Show) =>
    planOf(one, now) === 'going' && !one.cancelled && showPhase(one, now) !== 'over';
  const known = useKnownShows();
  if (!isPlanned(show)) return null;
  return known
    .filter((other) => other.id !== show.id && isPlanned(other) && showsClash(show, other))
    .map((other) => {
      const warning = `Overlaps with ${other.artist}`;
      const detail = `You're also going at ${hoursLabel(other)}, ${dotted(other.venueName, other.stage)}.`;
      return (
        <Card
          key={other.id}
          label={`${warning}. ${detail}`}
          onPress={() => onOpen(other.id)}
          style={styles.warning}
        >
          <Inline style={styles.fact}>
            <Icon name="warning" colour="warning" />
            <View style={styles.words}>
              <Text variant="label" colour="warning" aria-live="polite">
                {warning}
              </Text>
              <Text variant="small" colour="secondary">
                {detail}
              </Text>
            </View>
          </Inline>
        </Card>
      );
    });
}

const styles = StyleSheet.create({
  art: { height: 144, borderRadius: radius.lg },
  fact: { gap: 12, alignItems: 'flex-start' },
  words: { flex: 1, minWidth: 0 },
  warning: { padding: 14 },
});

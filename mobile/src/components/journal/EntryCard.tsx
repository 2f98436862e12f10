import type { JournalEntry, Person } from '@music-social/core';
import { format } from 'date-fns/format';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { radius, space, useTheme } from '../../theme';
import { calendarDay, dayLabel } from '../../utils/placeTime';
import { counted } from '../../utils/words';
import { ShowArt } from '../shows/ShowArt';
import { Avatar, Button, Card, Column, IconButton, Inline, Press, Text } from '../ui';

const PEOPLE_AT_FIRST = 6;

interface EntryCardProps {
  entry: JournalEntry;
  onOpenShow(): void;
  onOpenPerson(person: Person): void;
  onDelete(): void;
}

/** One night on the timeline: its date on a rail, the show, and the people met there. */
export function EntryCard({ entry: { show, people }, onOpenShow, onOpenPerson, onDelete }: EntryCardProps) {
  const { colours, largeText } = useTheme();
  // The list reuses this card for other shows.
  const [expandedId, setExpandedId] = useState<string>();
  const shown = expandedId === show.id ? people : people.slice(0, PEOPLE_AT_FIRST);
  const day = calendarDay(show.startsAt);
  return (
    <View style={!largeText && styles.entry}>
      <View aria-hidden style={largeText ? styles.dateAbove : styles.rail}>
        <Text variant="subheading" colour="accent">
          {format(day, 'd')}
        </Text>
        <Text variant="caption" colour="muted">
          {format(day, 'EEE')}
        </Text>
        {!largeText && <View style={[styles.line, { backgroundColor: colours.divider }]} />}
      </View>
      <Card style={[styles.card, !largeText && styles.grow]}>
        <ShowArt artist={show.artist} aspect={6} style={styles.art} />
        <Inline gap="xs" style={styles.heading}>
          <Press
            label={`${show.artist}, ${show.venueName}, ${dayLabel(show.startsAt)}`}
            onPress={onOpenShow}
            style={styles.grow}
          >
            <Text variant="subheading">{show.artist}</Text>
            <Text variant="small" colour="secondary">
              {show.venueName}
            </Text>
          </Press>
          <IconButton
            icon="trash-outline"
            colour="muted"
            label={`Delete entry: ${show.artist}`}
            onPress={onDelete}
          />
        </Inline>
        {people.length > 0 && (
          <Column gap="xs" style={styles.people}>
            <Text variant="caption" colour="muted">
              Met {counted(people.length, 'person', 'people')}
            </Text>
            <Inline wrap style={styles.faces}>
              {shown.map((person) => (
                <Press
                  key={person.id}
                  label={person.displayName}
                  onPress={() => onOpenPerson(person)}
                  style={[styles.person, { backgroundColor: colours.field }]}
                >
                  <Avatar person={person} size={28} />
                  <Text variant="smallLabel" style={styles.name}>
                    {person.displayName}
                  </Text>
                </Press>
              ))}
              {shown.length < people.length && (
                <Button
                  title={`${people.length - shown.length} More`}
                  look="bare"
                  size="small"
                  onPress={() => setExpandedId(show.id)}
                />
              )}
            </Inline>
          </Column>
        )}
      </Card>
    </View>
  );
}

const styles = StyleSheet.create({
  entry: { flexDirection: 'row', gap: space.sm },
  rail: { alignItems: 'center', minWidth: 36, paddingTop: space.sm },
  dateAbove: { flexDirection: 'row', alignItems: 'baseline', gap: space.sm },
  line: { flex: 1, width: 2, marginTop: space.sm, borderRadius: 1 },
  card: {
    minWidth: 0,
    marginBottom: space.sm,
    padding: 0,
    paddingBottom: 14,
    overflow: 'hidden',
  },
  art: { height: 48 },
  heading: { paddingLeft: 14, paddingRight: 4 },
  grow: { flex: 1 },
  people: { paddingHorizontal: 14 },
  faces: { gap: 6 },
  name: { minWidth: 0 },
  person: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
    maxWidth: '100%',
    paddingLeft: 8,
    paddingRight: 14,
    borderRadius: radius.xl,
  },
});

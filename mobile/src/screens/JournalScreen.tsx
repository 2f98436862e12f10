import type { Place } from '@music-social/core';
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { Timeline } from '../components/journal/Timeline';
import { VenueMap } from '../components/journal/VenueMap';
import { Chip, EmptyState, FloatingAction, Inline, Screen } from '../components/ui';
import { useJournal } from '../hooks/useJournal';
import { space } from '../theme';

interface JournalScreenProps {
  onOpenShow(id: string): void;
  onOpenConnection(id: string): void;
  onAddPastShow(): void;
}

export function JournalScreen({ onAddPastShow, ...open }: JournalScreenProps) {
  const [view, setView] = useState<{ map?: boolean; venue?: Place }>({});
  const { map = false, venue } = view;
  const journal = useJournal(venue?.id);
  const filled = journal.entries.length > 0;

  const empty = (
    <EmptyState
      icon="book-outline"
      message={
        venue
          ? `No shows at ${venue.name} in your journal.`
          : 'No shows in your journal yet. Start with one you’ll never forget.'
      }
      action={{ title: 'Add a Past Show', onPress: onAddPastShow }}
    />
  );
  return (
    <Screen title="Journal" scroll={false} busy={journal.query.isFetching && filled}>
      {(filled || map || venue) && (
        <Inline wrap style={styles.views}>
          <Chip title="Timeline" icon="list" selected={!map} onPress={() => setView({})} />
          <Chip title="Map" icon="map-outline" selected={map} onPress={() => setView({ map: true })} />
          {venue && (
            <Chip
              title={venue.name}
              label={`Clear filter: ${venue.name}`}
              icon="close"
              onPress={() => setView({})}
            />
          )}
        </Inline>
      )}
      {map ? (
        <VenueMap empty={empty} onChoose={(chosen) => setView({ venue: chosen })} />
      ) : (
        <Timeline {...journal} {...open} empty={empty} />
      )}
      {filled && <FloatingAction icon="add" label="Add a Past Show" onPress={onAddPastShow} />}
    </Screen>
  );
}

const styles = StyleSheet.create({ views: { paddingHorizontal: space.gutter, rowGap: 0 } });

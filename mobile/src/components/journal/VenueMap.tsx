import type { JournalVenue, Place } from '@music-social/core';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { journalApi } from '../../store/features/journal';
import { space } from '../../theme';
import { counted, dotted } from '../../utils/words';
import { SpotMap } from '../map/SpotMap';
import { Icon, PagedList, Row } from '../ui';

const [SMALLEST_PIN, LARGEST_PIN] = [14, 36];

const tally = ({ showCount, peopleCount }: JournalVenue) =>
  dotted(counted(showCount, 'show'), `${counted(peopleCount, 'person', 'people')} met`);

/** The journal's venues as pins sized by the people met there, and the same as a list. */
export function VenueMap({ empty, onChoose }: { empty: ReactElement; onChoose(venue: Place): void }) {
  const query = journalApi.useJournalVenuesQuery();
  const venues = query.currentData?.items ?? [];
  const most = venues.reduce((max, { peopleCount }) => Math.max(max, peopleCount), 1);
  const pins = venues.map((entry) => ({
    id: entry.venue.id,
    lat: entry.venue.lat,
    lng: entry.venue.lng,
    label: entry.venue.name,
    // The eye compares areas, not widths.
    size: SMALLEST_PIN + (LARGEST_PIN - SMALLEST_PIN) * Math.sqrt(entry.peopleCount / most),
  }));

  function choosePin(id: string) {
    const chosen = venues.find(({ venue }) => venue.id === id);
    if (chosen) onChoose(chosen.venue);
  }

  return (
    <PagedList
      query={query}
      data={venues}
      keyExtractor={({ venue }) => venue.id}
      empty={empty}
      ListHeaderComponent={
        pins.length ? (
          <View style={{ paddingVertical: space.sm }}>
            <SpotMap pins={pins} height={320} onPressPin={choosePin} />
          </View>
        ) : null
      }
      renderItem={({ item }) => (
        <Row
          leading={<Icon name="location" colour="accent" />}
          title={item.venue.name}
          details={[tally(item)]}
          trailing={<Icon name="chevron-forward" size={16} colour="muted" />}
          onPress={() => onChoose(item.venue)}
        />
      )}
    />
  );
}

import type { JournalVenue, Place } from '@music-social/core';
import type { ReactElement } from 'react';
import { journalApi } from '../../store/features/journal';
import { counted, dotted } from '../../utils/words';
import { Icon, PagedList, Row } from '../ui';

const tally = ({ showCount, peopleCount }: JournalVenue) =>
  dotted(counted(showCount, 'show'), `${counted(peopleCount, 'person', 'people')} met`);

/** The journal's venues as pins sized by the people met there, and the same as a list. */
export function VenueMap({ empty, onChoose }: { empty: ReactElement; onChoose(venue: Place): void }) {
  const query = journalApi.useJournalVenuesQuery();
  const venues = query.currentData?.items ?? [];

  return (
    <PagedList
      query={query}
      data={venues}
      keyExtractor={({ venue }) => venue.id}
      empty={empty}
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

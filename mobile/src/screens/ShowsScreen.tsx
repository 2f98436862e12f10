import type { City } from '@music-social/core';
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { UpcomingMeetups } from '../components/meetups/UpcomingMeetups';
import { CityPicker } from '../components/shows/CityPicker';
import { DidYouGo } from '../components/shows/DidYouGo';
import { ShowCard } from '../components/shows/ShowCard';
import { ShowFilterBar } from '../components/shows/ShowFilterBar';
import {
  Column,
  EmptyState,
  FloatingAction,
  Inline,
  PagedList,
  Screen,
  SearchField,
  Skeleton,
  Text,
} from '../components/ui';
import { useDebounced } from '../hooks/useDebounced';
import { useNow } from '../hooks/useNow';
import { useShowList } from '../hooks/useShowList';
import type { ShowFilters } from '../store/features/shows';
import { useMe } from '../store/hooks';
import { space } from '../theme';
import { type DayHeading, underDayHeadings } from '../utils/showList';

function Heading({ title, date }: DayHeading) {
  return (
    <Inline wrap style={styles.heading}>
      <Text variant="heading">{title}</Text>
      {date ? (
        <Text variant="smallLabel" colour="muted">
          {date}
        </Text>
      ) : null}
    </Inline>
  );
}

interface ShowsScreenProps {
  onOpenShow(id: string): void;
  onOpenMeetup(id: string): void;
  onAddShow(city: City): void;
}

export function ShowsScreen({ onOpenShow, onAddShow, onOpenMeetup }: ShowsScreenProps) {
  const home = useMe().city;
  const now = useNow();
  const [trip, setTrip] = useState<City>();
  const [filters, setFilters] = useState<ShowFilters>({});
  const [text, setText] = useState('');
  const q = useDebounced(text.trim()) || undefined;
  const city = trip ?? home;
  const { query, shows } = useShowList(city, { ...filters, q }, now);
  const narrowed = Boolean(q) || Object.values(filters).some(Boolean);

  function clearFilters() {
    setFilters({});
    setText('');
  }

  const header = (
    <Column>
      <CityPicker city={city} onChange={setTrip} />
      <SearchField label="Search artists and venues" maxLength={100} value={text} onChangeText={setText} />
      <ShowFilterBar filters={filters} onChange={setFilters} />
      {!narrowed && <DidYouGo now={now} />}
      {!narrowed && <UpcomingMeetups onOpen={onOpenMeetup} />}
    </Column>
  );

  const empty = narrowed ? (
    <EmptyState
      icon="search"
      message={`No shows in ${city.name} match that. Widen your search, or add the one you're after.`}
      action={{ title: 'Clear Filters', onPress: clearFilters }}
    />
  ) : (
    <EmptyState
      icon="ticket-outline"
      message={`No shows in ${city.name} yet. Add the first one.`}
      action={{ title: 'Add a Show', onPress: () => onAddShow(city) }}
    />
  );

  return (
    <Screen title="Shows" scroll={false} busy={query.isFetching && shows.length > 0}>
      <PagedList
        query={query}
        data={underDayHeadings(shows, now)}
        keyExtractor={({ key }) => key}
        getItemType={(entry) => ('show' in entry ? 'show' : 'heading')}
        renderItem={({ item }) =>
          'show' in item ? (
            <ShowCard
              show={item.show}
              now={now}
              underDate={item.heading.date ?? item.heading.title}
              onPress={() => onOpenShow(item.show.id)}
            />
          ) : (
            <Heading {...item.heading} />
          )
        }
        ListHeaderComponent={header}
        skeleton={<Skeleton shape="card" />}
        empty={empty}
      />
      <FloatingAction icon="add" label="Add show" onPress={() => onAddShow(city)} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  heading: { alignItems: 'baseline', rowGap: 0, paddingTop: 14, paddingBottom: space.sm },
});

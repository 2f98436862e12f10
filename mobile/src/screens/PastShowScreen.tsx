/** Finds a show that has started, to mark it as attended. */
import type { City, Show } from '@music-social/core';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { CityPicker } from '../components/shows/CityPicker';
import { ShowThumb } from '../components/shows/ShowArt';
import {
  Badge,
  Button,
  Column,
  EmptyState,
  Icon,
  PagedList,
  Row,
  Screen,
  SearchField,
} from '../components/ui';
import { useDebounced } from '../hooks/useDebounced';
import { toast } from '../services/toasts';
import { itemsOf } from '../store/api';
import { planWrite, selectUnsentPlans, withUnsentPlan } from '../store/features/plans';
import { showsApi } from '../store/features/shows';
import { useAppDispatch, useAppSelector, useMe } from '../store/hooks';
import { space } from '../theme';
import { dayLabel } from '../utils/placeTime';
import { dotted, isolated } from '../utils/words';

export function PastShowScreen({ onClose, onAddShow }: { onClose(): void; onAddShow(city: City): void }) {
  const dispatch = useAppDispatch();
  const home = useMe().city;
  const [trip, setTrip] = useState<City>();
  const city = trip ?? home;
  const [text, setText] = useState('');
  const q = useDebounced(text.trim()) || undefined;
  const query = showsApi.useShowsInfiniteQuery({ city: city.id, q, past: true });
  const unsent = useAppSelector(selectUnsentPlans);
  const shows = itemsOf(query.currentData)
    .filter(({ cancelled }) => !cancelled)
    .map((show) => withUnsentPlan(show, unsent));

  function markAttended(show: Show) {
    void dispatch(planWrite.submit({ show, status: 'attended' }));
    toast(`${isolated(show.artist)} is in your journal.`);
    onClose();
  }

  return (
    <Screen
      title="Add a past show"
      subtitle="Which one did you go to?"
      onClose={onClose}
      scroll={false}
      footer={<Button title="Add a Missing Show" look="outlined" onPress={() => onAddShow(city)} />}
    >
      <Column style={styles.search}>
        <CityPicker city={city} onChange={setTrip} />
        <SearchField label="Search by artist or venue" value={text} onChangeText={setText} maxLength={100} />
      </Column>
      <PagedList
        query={query}
        data={shows}
        keyExtractor={({ id }) => id}
        empty={
          <EmptyState
            icon="search"
            message={`No past shows found in ${city.name}. Try another city, or add yours below.`}
          />
        }
        renderItem={({ item: show }) => {
          const went = show.myStatus === 'attended';
          const where = dotted(show.venueName, dayLabel(show.startsAt));
          return (
            <Row
              title={show.artist}
              leading={<ShowThumb artist={show.artist} />}
              details={[where]}
              label={`Mark as attended: ${show.artist}, ${where}`}
              trailing={
                went ? (
                  <View>
                    <Badge title="Went" icon="checkmark" colour="accent" />
                  </View>
                ) : (
                  <Icon name="add-circle-outline" size={24} colour="accent" />
                )
              }
              onPress={went ? undefined : () => markAttended(show)}
            />
          );
        }}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({ search: { paddingHorizontal: space.gutter, paddingBottom: space.sm } });

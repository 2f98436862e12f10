import type { City, Place } from '@music-social/core';
import { skipToken } from '@reduxjs/toolkit/query';
import { useState } from 'react';
import { View } from 'react-native';
import { useDebounced } from '../../hooks/useDebounced';
import { itemsOf } from '../../store/api';
import { showsApi } from '../../store/features/shows';
import { dotted } from '../../utils/words';
import { CitySheet } from '../CitySheet';
import { PartMissing } from '../PartMissing';
import { Button, ChoiceField, Column, Field, Icon, Row, Skeleton } from '../ui';
import { NewVenue } from './NewVenue';

const STEP = 8;

interface VenueFieldProps {
  venue?: Place;
  startCity: City;
  error?: string;
  onChange(venue?: Place): void;
}

export function VenueField({ venue, startCity, error, onChange }: VenueFieldProps) {
  const [city, setCity] = useState(startCity);
  const [choosingCity, setChoosingCity] = useState(false);
  const [adding, setAdding] = useState(false);
  const [text, setText] = useState('');
  const [limit, setLimit] = useState(STEP);
  const q = useDebounced(text.trim());
  const query = showsApi.useVenuesInfiniteQuery(q && !venue ? { q, city: city.id } : skipToken);
  const found = itemsOf(query.currentData);

  function showMore() {
    setLimit(limit + STEP);
    if (query.hasNextPage && limit + STEP > found.length) void query.fetchNextPage();
  }

  if (venue) {
    return (
      <ChoiceField
        label="Venue"
        icon="location"
        placeholder="Choose"
        value={dotted(venue.name, venue.address)}
        error={error}
        onPress={() => {
          setText(venue.name);
          setAdding(false);
          onChange(undefined);
        }}
      />
    );
  }

  return (
    <Column gap="xs">
      <Field
        label="Venue"
        icon="search"
        placeholder={`Search ${city.name}`}
        autoCorrect={false}
        value={text}
        error={error}
        onChangeText={(typed) => {
          setText(typed);
          setLimit(STEP);
        }}
      />
      {adding && (
        <NewVenue name={text.trim()} city={city} onAdded={onChange} onCancel={() => setAdding(false)} />
      )}
      {q && !adding ? (
        <View>
          {!query.currentData &&
            (query.isError && !query.isFetching ? (
              <PartMissing message="Couldn't search venues." onRetry={query.refetch} />
            ) : (
              <Skeleton count={1} height={40} />
            ))}
          {found.slice(0, limit).map((place) => (
            <Row
              key={place.id}
              leading={<Icon name="location-outline" />}
              title={place.name}
              details={[place.address ?? `Pinned at ${place.lat.toFixed(3)}, ${place.lng.toFixed(3)}`]}
              onPress={() => onChange(place)}
            />
          ))}
          {(found.length > limit || query.hasNextPage) && (
            <Button title="More Venues" look="bare" onPress={showMore} />
          )}
          <Row
            leading={<Icon name="add" colour="accent" />}
            colour="accent"
            title={`Add “${q}” as a new venue`}
            onPress={() => setAdding(true)}
          />
          <Row
            leading={<Icon name="globe-outline" />}
            title={`Not in ${city.name}? Change city`}
            onPress={() => setChoosingCity(true)}
          />
        </View>
      ) : null}
      <CitySheet
        visible={choosingCity}
        title="The venue's city"
        onChoose={setCity}
        onClose={() => setChoosingCity(false)}
      />
    </Column>
  );
}

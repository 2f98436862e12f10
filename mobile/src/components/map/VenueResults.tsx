import type { Place, Point } from '@music-social/core';
import { distanceMeters } from '@music-social/core';
import { View } from 'react-native';
import { useDebounced } from '../../hooks/useDebounced';
import { around, spotsApi } from '../../store/features/spots';
import { coordinatesLabel, readCoordinates, wayLabel } from '../../utils/bearings';
import { EmptyState, Icon, Loaded, Row } from '../ui';

interface VenueRowsProps {
  from: Point;
  onChoose(point: Point): void;
}

/** Nearest first. */
export function VenueRows({ venues, from, onChoose }: VenueRowsProps & { venues: Place[] }) {
  return (
    <View>
      {[...venues]
        .sort((a, b) => distanceMeters(from, a) - distanceMeters(from, b))
        .map((venue) => (
          <Row
            key={venue.id}
            title={venue.name}
            details={[venue.address, wayLabel(from, venue)]}
            leading={<Icon name="location-outline" />}
            onPress={() => onChoose(venue)}
          />
        ))}
    </View>
  );
}

/** Our own venues by name, or the coordinates that were pasted. */
export function VenueResults({ search, ...rows }: VenueRowsProps & { search: string }) {
  const pasted = readCoordinates(search);
  const query = spotsApi.useVenuesNamedQuery(
    { q: useDebounced(search), near: around(rows.from).q },
    { skip: Boolean(pasted) },
  );
  if (pasted) {
    return (
      <Row
        title={`Go to ${coordinatesLabel(pasted)}`}
        leading={<Icon name="navigate-outline" />}
        onPress={() => rows.onChoose(pasted)}
      />
    );
  }
  return (
    <Loaded query={query}>
      {({ items }) =>
        items.length ? (
          <VenueRows venues={items} {...rows} />
        ) : (
          <EmptyState
            icon="search"
            message="No venue by that name. Try another, or paste coordinates like 52.511, 13.443."
          />
        )
      }
    </Loaded>
  );
}

/** Inside the spot picker. Search, your location and the arrows all work with no map and no gesture. */
import { MAX_PLACE_LABEL_LENGTH, type Point } from '@music-social/core';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSurroundings } from '../../hooks/useSurroundings';
import { locate } from '../../services/adapters/location';
import { canDrawMap, HAS_SATELLITE_VIEW } from '../../services/adapters/maps';
import { space, useTheme } from '../../theme';
import { coordinatesLabel, stepped, wayLabel } from '../../utils/bearings';
import {
  Button,
  Chip,
  Column,
  ErrorText,
  Field,
  FormScroll,
  Icon,
  IconButton,
  Inline,
  Screen,
  SearchField,
  Section,
  Text,
} from '../ui';
import { LazyMap } from './LazyMap';
import type { Pin, Spot } from './types';
import { VenueResults, VenueRows } from './VenueResults';

const STEP_METERS = 10;
const STEPS = [
  ['west', 'arrow-back', 0, -1],
  ['north', 'arrow-up', 1, 0],
  ['south', 'arrow-down', -1, 0],
  ['east', 'arrow-forward', 0, 1],
] as const;

const PIN_HEIGHT = 44;
const NO_PINS: Pin[] = [];

const NO_FIX = {
  denied: 'Location is off for this app. Search for a venue or move the pin instead.',
  unavailable: "Couldn't find you. Try again, or search for a venue.",
};

export interface SpotChooserProps {
  title: string;
  start: Point;
  /** A label that someone already wrote, which moving the pin leaves alone. */
  startLabel?: string;
  /** Distances are measured from here. */
  venue?: Point & { name: string };
  onPick(spot: Spot): void;
  onClose(): void;
}

export function SpotChooser({ title, start, startLabel, venue, onPick, onClose }: SpotChooserProps) {
  const { colours } = useTheme();
  const [point, setPoint] = useState<Point>({ lat: start.lat, lng: start.lng });
  // Apart from the pin, so that a drag is not answered by moving the map again.
  const [focus, setFocus] = useState([point]);
  const [written, setWritten] = useState<string>();
  const [search, setSearch] = useState('');
  const [satellite, setSatellite] = useState(false);
  const [locating, setLocating] = useState(false);
  const [problem, setProblem] = useState<string>();
  const { nearby, nearest, suggested } = useSurroundings(point, venue);

  const label = written ?? startLabel ?? suggested;
  const anchor = venue ?? nearest;
  const way = anchor && wayLabel(anchor, point);
  const whereabouts = anchor ? `${way ? `${way} of` : 'At'} ${anchor.name}` : coordinatesLabel(point);

  function goTo({ lat, lng }: Point) {
    setPoint({ lat, lng });
    setFocus([{ lat, lng }]);
    setSearch('');
    setProblem(undefined);
  }

  async function goToMe() {
    setLocating(true);
    const fix = await locate({ precise: true });
    setLocating(false);
    if (typeof fix === 'string') setProblem(NO_FIX[fix]);
    else goTo(fix);
  }

  const drawn = canDrawMap();
  const searching = search.trim() !== '';
  return (
    <Screen
      title={title}
      onClose={onClose}
      scroll={false}
      footer={
        !searching && (
          <Button title="Use This Spot" onPress={() => onPick({ ...point, label: label.trim() })} />
        )
      }
    >
      <View style={styles.search}>
        <SearchField label="Search venues" value={search} onChangeText={setSearch} maxLength={100} />
      </View>
      <FormScroll contentContainerStyle={styles.body}>
        {searching && (
          <View style={styles.gutters}>
            <VenueResults search={search.trim()} from={point} onChoose={goTo} />
          </View>
        )}
        {drawn && !searching && (
          <View style={[styles.map, { backgroundColor: colours.field }]}>
            <LazyMap
              focus={focus}
              pins={NO_PINS}
              landmarks={nearby?.map((place) => ({ ...place, label: place.name })) ?? NO_PINS}
              satellite={satellite}
              onMove={setPoint}
            />
            <View style={styles.pin}>
              <Icon name="location-sharp" size={PIN_HEIGHT} colour="accent" />
            </View>
          </View>
        )}
        {!searching && (
          <Column style={styles.gutters}>
            <Column gap="xs">
              <Text variant="subheading" aria-live="polite">
                {whereabouts}
              </Text>
              <Text variant="small" colour="muted">
                {drawn
                  ? 'Drag or tap the map, or use the arrows.'
                  : 'Choose a venue or your location, then use the arrows.'}
              </Text>
            </Column>
            <Inline wrap gap="xs" style={styles.tools}>
              <Button
                title="Use My Location"
                icon="locate"
                look="outlined"
                size="small"
                busy={locating}
                onPress={goToMe}
              />
              <View style={styles.arrows}>
                {STEPS.map(([wind, icon, north, east]) => (
                  <IconButton
                    key={wind}
                    icon={icon}
                    colour="secondary"
                    label={`Move ${STEP_METERS} metres ${wind}`}
                    onPress={() => goTo(stepped(point, north * STEP_METERS, east * STEP_METERS))}
                  />
                ))}
              </View>
              {drawn && HAS_SATELLITE_VIEW && (
                <Chip
                  title="Satellite"
                  icon="earth"
                  selected={satellite}
                  onPress={() => setSatellite(!satellite)}
                />
              )}
            </Inline>
            <ErrorText>{problem}</ErrorText>
            <Field
              label="Name this spot"
              value={label}
              onChangeText={setWritten}
              maxLength={MAX_PLACE_LABEL_LENGTH}
            />
            {!drawn && nearby?.length ? (
              <Section title="Venues nearby">
                <VenueRows venues={nearby} from={point} onChoose={goTo} />
              </Section>
            ) : null}
          </Column>
        )}
      </FormScroll>
    </Screen>
  );
}

const styles = StyleSheet.create({
  search: { paddingHorizontal: space.gutter, paddingBottom: space.sm },
  body: { flexGrow: 1, gap: space.md, paddingBottom: space.md },
  gutters: { paddingHorizontal: space.gutter },
  map: { flexGrow: 1, minHeight: 220, alignItems: 'center', justifyContent: 'center' },
  // The pin's tip, not its middle, marks the spot.
  pin: { pointerEvents: 'none', paddingBottom: PIN_HEIGHT - 4 },
  tools: { justifyContent: 'space-between', marginRight: -space.sm },
  arrows: { flexDirection: 'row' },
});

import type { City } from '@music-social/core';
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { useMe } from '../../store/hooks';
import { CitySheet } from '../CitySheet';
import { Button, Icon, Inline, Press, Text } from '../ui';

/** The city whose shows are listed, with the way home when it is another. */
export function CityPicker({ city, onChange }: { city: City; onChange(away?: City): void }) {
  const home = useMe().city;
  const [choosing, setChoosing] = useState(false);
  return (
    <>
      <Inline wrap style={styles.cities}>
        <Press label={`City: ${city.name}`} onPress={() => setChoosing(true)} style={styles.city}>
          <Icon name="location" colour="accent" />
          <Text variant="subheading">{city.name}</Text>
          <Icon name="chevron-down" size={16} />
        </Press>
        {city.id !== home.id && (
          <Button title={`Back to ${home.name}`} look="bare" size="small" onPress={() => onChange()} />
        )}
      </Inline>
      <CitySheet
        visible={choosing}
        title="Browse a city"
        onChoose={onChange}
        onClose={() => setChoosing(false)}
      />
    </>
  );
}

const styles = StyleSheet.create({
  cities: { justifyContent: 'space-between', rowGap: 0 },
  city: { flexDirection: 'row', alignItems: 'center', gap: 6, flexShrink: 1 },
});

import { distanceMeters } from '@music-social/core';
import { skipToken } from '@reduxjs/toolkit/query';
import { StyleSheet, View } from 'react-native';
import { canDrawMap } from '../../services/adapters/maps';
import { around, spotsApi } from '../../store/features/spots';
import { radius, useTheme } from '../../theme';
import { Icon, Row } from '../ui';
import { LazyMap } from './LazyMap';
import type { Pin } from './types';

/** A venue this near the pin would be hidden under it. */
const CROWDED_METERS = 70;

interface SpotMapProps {
  pins: Pin[];
  height?: number;
  /** Makes it a map to explore. Without it, it is a still picture. */
  onPressPin?(id: string): void;
}

/** Pins on a map. With no map key, pins that can be pressed become a list, and a still picture is left out. */
export function SpotMap({ pins, height = 200, onPressPin }: SpotMapProps) {
  const { colours } = useTheme();
  const drawn = canDrawMap();
  const only = drawn && pins.length === 1 && !onPressPin ? pins[0] : undefined;
  const nearby = spotsApi.useVenuesAroundQuery(only ? around(only) : skipToken).currentData?.items ?? [];
  const landmarks = nearby
    .filter((venue) => only && distanceMeters(venue, only) > CROWDED_METERS)
    .map((venue) => ({ ...venue, label: venue.name }));

  if (!pins.length) return null;
  if (!drawn) {
    return onPressPin ? (
      <View>
        {pins.map(({ id, label }) => (
          <Row
            key={id}
            title={label}
            leading={<Icon name="location" colour="accent" />}
            onPress={() => onPressPin(id)}
          />
        ))}
      </View>
    ) : null;
  }
  return (
    <View
      style={[
        styles.frame,
        { minHeight: height, backgroundColor: colours.field, borderColor: colours.divider },
      ]}
    >
      <LazyMap
        focus={pins.map(({ lat, lng }) => ({ lat, lng }))}
        pins={pins}
        landmarks={landmarks}
        still={!onPressPin}
        onPressPin={onPressPin}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { overflow: 'hidden', borderRadius: radius.lg, borderWidth: StyleSheet.hairlineWidth },
});

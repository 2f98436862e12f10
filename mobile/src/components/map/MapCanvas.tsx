/** Google's map. Mount it only when `canDrawMap()`. */
import type { Point } from '@music-social/core';
import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { StyleSheet } from 'react-native';
import MapView, { Circle, type LatLng, Marker, PROVIDER_GOOGLE, type Region } from 'react-native-maps';
import { useTheme } from '../../theme';
import { type MapCanvasProps, PIN_SIZE } from './types';

/** About 400 m. */
const CLOSEST_SPAN = 0.004;
const METERS_PER_DEGREE = 111_000;

const toLatLng = ({ lat, lng }: Point): LatLng => ({ latitude: lat, longitude: lng });
const toPoint = ({ latitude, longitude }: LatLng): Point => ({ lat: latitude, lng: longitude });

function regionOf(points: Point[]): Region {
  const extent = (values: number[], widest: number) => {
    const [low, high] = [Math.min(...values), Math.max(...values)];
    return [(low + high) / 2, Math.min(widest, Math.max(CLOSEST_SPAN, (high - low) * 1.5))] as const;
  };
  const [latitude, latitudeDelta] = extent(
    points.map(({ lat }) => lat),
    160,
  );
  const [longitude, longitudeDelta] = extent(
    points.map(({ lng }) => lng),
    350,
  );
  return { latitude, longitude, latitudeDelta, longitudeDelta };
}

export default function MapCanvas({
  focus,
  pins,
  landmarks,
  still,
  satellite,
  onMove,
  onPressPin,
}: MapCanvasProps) {
  const { colours, scheme, reducedMotion } = useTheme();
  const map = useRef<MapView>(null);
  const region = regionOf(focus);
  const [span, setSpan] = useState(region.latitudeDelta);

  function centreOn(center: LatLng) {
    if (reducedMotion) map.current?.setCamera({ center });
    else map.current?.animateCamera({ center }, { duration: 250 });
  }

  const frame = useEffectEvent(() =>
    onMove ? centreOn(region) : map.current?.animateToRegion(region, reducedMotion ? 0 : 250),
  );
  const framed = JSON.stringify(region);
  // Until it is ready the map drops every command, and on iOS it would frame a view that has no size yet.
  const [ready, setReady] = useState(false);
  useEffect(() => (ready ? frame() : undefined), [ready, framed]);

  function moveTo(coordinate: LatLng) {
    if (!onMove) return;
    centreOn(coordinate);
    onMove(toPoint(coordinate));
  }

  return (
    <MapView
      ref={map}
      provider={PROVIDER_GOOGLE}
      style={StyleSheet.absoluteFill}
      // A controlled `region` would loop with the change event.
      initialRegion={region}
      mapType={satellite ? 'hybrid' : 'standard'}
      userInterfaceStyle={scheme}
      scrollEnabled={!still}
      zoomEnabled={!still}
      rotateEnabled={false}
      pitchEnabled={false}
      toolbarEnabled={false}
      moveOnMarkerPress={false}
      onMapReady={() => setReady(true)}
      onPress={({ nativeEvent }) => moveTo(nativeEvent.coordinate)}
      onPoiClick={({ nativeEvent }) => moveTo(nativeEvent.coordinate)}
      onRegionChangeComplete={(shown, { isGesture }) => {
        setSpan(shown.latitudeDelta);
        if (isGesture) onMove?.(toPoint(shown));
      }}
    >
      {landmarks.map((venue) => (
        <Marker
          key={venue.id}
          coordinate={toLatLng(venue)}
          title={venue.label}
          opacity={0.5}
          onPress={() => moveTo(toLatLng(venue))}
        />
      ))}
      {pins.map((pin) => (
        <Marker
          key={pin.id}
          coordinate={toLatLng(pin)}
          title={pin.label}
          pinColor={colours.accent}
          onPress={() => onPressPin?.(pin.id)}
        />
      ))}
      {/* Markers with views of their own flicker on Android, so a disc under the pin shows its size. */}
      {pins
        .filter(({ size }) => size)
        .map(({ id, size = PIN_SIZE, ...point }) => (
          <Circle
            key={`disc-${id}`}
            center={toLatLng(point)}
            radius={(span * METERS_PER_DEGREE * size) / 500}
            fillColor={`${colours.accent}55`}
            strokeColor={colours.accent}
          />
        ))}
    </MapView>
  );
}

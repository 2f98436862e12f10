import { directionsUrl, type Point } from '@music-social/core';
import { Platform } from 'react-native';
import { openOutside } from './outsideLinks';

/** Hands the spot to the phone's own maps app, or to Google Maps in a browser. */
export function openDirections({ lat, lng }: Point, label: string): void {
  // Android's label ends at the first closing bracket.
  const name = encodeURIComponent(label.replace(/[()]/g, ''));
  const url = Platform.select({
    ios: `https://maps.apple.com/?ll=${lat},${lng}&q=${name}`,
    android: `geo:${lat},${lng}?q=${lat},${lng}(${name})`,
    default: directionsUrl({ lat, lng }),
  });
  openOutside(url, 'This phone has no maps app to give directions.');
}

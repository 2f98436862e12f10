import type { Point } from '../geo';

/** For a browser, where there may be no maps app to hand the spot to. */
export const directionsUrl = ({ lat, lng }: Point): string =>
  `https://www.google.com/maps/dir/?api=1&destination=${lat},${lng}`;

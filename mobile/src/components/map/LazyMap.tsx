import { lazy, Suspense } from 'react';
import { EmptyState } from '../ui';
import type { MapCanvasProps } from './types';

function MapUnavailable(_: MapCanvasProps) {
  return <EmptyState icon="cloud-offline-outline" message="The map needs signal the first time." />;
}

// A browser fetches the map's code on first use. Failing to must not take the screen down with it.
const MapCanvas = lazy(() => import('./MapCanvas').catch(() => ({ default: MapUnavailable })));

export function LazyMap(props: MapCanvasProps) {
  return (
    <Suspense>
      <MapCanvas {...props} />
    </Suspense>
  );
}

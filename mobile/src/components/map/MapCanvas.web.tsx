/** Leaflet, which needs no key and no network: the operator's tiles if there are any, or a plain ground. */
import 'leaflet/dist/leaflet.css';
import * as L from 'leaflet';
import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { accountApi } from '../../store/features/account';
import { useTheme } from '../../theme';
import { onTheGlobe } from '../../utils/bearings';
import { drawGround, drawMarkers, drawTiles, mapStyles, pinMarker } from './leafletLayers';
import type { MapCanvasProps } from './types';

const STREET_ZOOM = 16;

export default function MapCanvas({ focus, pins, landmarks, still, onMove, onPressPin }: MapCanvasProps) {
  const { colours, reducedMotion } = useTheme();
  const { mapTileUrl, mapAttribution } = accountApi.useServerInfoQuery().data ?? {};
  const holder = useRef<HTMLDivElement>(null);
  const [map, setMap] = useState<L.Map>();
  const byHand = useRef(false);

  const frame = useEffectEvent((shown: L.Map, first = false) => {
    const bounds = L.latLngBounds(focus);
    byHand.current = false;
    if (onMove && !first) shown.panTo(bounds.getCenter(), { animate: !reducedMotion });
    else shown.fitBounds(bounds, { maxZoom: STREET_ZOOM, padding: [48, 48], animate: false });
  });
  const tapped = useEffectEvent((shown: L.Map, { latlng }: L.LeafletMouseEvent) => {
    if (!onMove) return;
    byHand.current = false;
    shown.panTo(latlng, { animate: !reducedMotion });
    onMove(onTheGlobe(latlng));
  });
  const settled = useEffectEvent((shown: L.Map) => {
    if (byHand.current) onMove?.(onTheGlobe(shown.getCenter()));
    byHand.current = false;
  });
  const pinPressed = useEffectEvent((id: string) => onPressPin?.(id));
  const [picking, pressable] = [Boolean(onMove), Boolean(onPressPin)];

  useEffect(() => {
    if (!holder.current) return;
    // Zooming about the middle leaves the picker's pin where it is.
    const zooming = !still && (picking ? 'center' : true);
    const made = L.map(holder.current, {
      minZoom: 1,
      maxZoom: 19,
      attributionControl: false,
      zoomControl: !still,
      dragging: !still,
      keyboard: !still,
      boxZoom: false,
      scrollWheelZoom: picking && zooming,
      touchZoom: zooming,
      doubleClickZoom: zooming,
      inertia: !reducedMotion,
      bounceAtZoomLimits: false,
      zoomAnimation: false,
      fadeAnimation: false,
    });
    // The arrow keys glide, and no option stops them.
    if (reducedMotion) made.panBy = (offset) => L.Map.prototype.panBy.call(made, offset, { animate: false });
    L.control.scale({ imperial: false }).addTo(made);
    frame(made, true);
    made.on('dragstart keydown', () => (byHand.current = true));
    made.on('moveend', () => settled(made));
    made.on('click', (event) => tapped(made, event));
    const resizes = new ResizeObserver(() => {
      made.invalidateSize();
      if (!picking) frame(made);
    });
    resizes.observe(holder.current);
    setMap(made);
    return () => {
      resizes.disconnect();
      made.remove();
    };
  }, [still, picking, reducedMotion]);

  const framed = JSON.stringify(focus);
  useEffect(() => map && frame(map), [map, framed]);

  useEffect(() => {
    if (!map) return;
    return mapTileUrl ? drawTiles(map, mapTileUrl, mapAttribution) : drawGround(map, colours);
  }, [map, mapTileUrl, mapAttribution, colours]);

  useEffect(() => {
    if (!map) return;
    const largestFirst = [...pins].sort((a, b) => (b.size ?? 0) - (a.size ?? 0));
    return drawMarkers(map, [
      ...landmarks.map((venue) => pinMarker({ ...venue, size: 10 }, 'landmark')),
      ...largestFirst.map((pin) => pinMarker(pin, 'pin', pressable ? () => pinPressed(pin.id) : undefined)),
    ]);
  }, [map, pins, landmarks, pressable]);

  return (
    <>
      <style>{mapStyles(colours)}</style>
      <div ref={holder} role="group" aria-label="Map" style={{ position: 'absolute', inset: 0, zIndex: 0 }} />
    </>
  );
}

/** What the browser's map draws, in the app's colours. */
import type { Palette } from '@music-social/core';
import * as L from 'leaflet';
import { feature } from 'topojson-client';
import type { GeometryCollection, Topology } from 'topojson-specification';
import { FONTS, TOUCH_TARGET } from '../../theme';
import { type Pin, PIN_SIZE } from './types';

/** Any closer, and the coarse coastlines would put whole cities in the sea. */
const LAST_OUTLINE_ZOOM = 6;

/** Leaflet reads strings as HTML, so people's words reach it only as nodes. */
function textNode(text: string, className = ''): HTMLElement {
  return Object.assign(document.createElement('span'), { textContent: text, className });
}

export function pinMarker(
  { label, size = PIN_SIZE, ...point }: Pin,
  look: 'pin' | 'landmark',
  onPress?: () => void,
) {
  const dot = textNode('', 'dot');
  dot.style.width = dot.style.height = `${size}px`;
  dot.append(textNode(label, 'name'));
  const target = Math.max(size, TOUCH_TARGET);
  const marker = L.marker(point, {
    icon: L.divIcon({ html: dot, className: `spot ${look}`, iconSize: [target, target] }),
    interactive: Boolean(onPress),
    // Screens list their pins as well, which serves the keyboard better than overlapping stops.
    keyboard: false,
    zIndexOffset: look === 'pin' ? 1000 : 0,
  });
  return onPress ? marker.on('click', onPress) : marker;
}

const touching = (a: DOMRect, b: DOMRect) =>
  a.left < b.right && b.left < a.right && a.top < b.bottom && b.top < a.bottom;

/** Hides each name that would cover a pin or an earlier name, until a closer zoom gives it room. */
function thinNames(map: L.Map) {
  const all = (selector: string) => [...map.getContainer().querySelectorAll<HTMLElement>(selector)];
  const taken = all('.pin .dot').map((dot) => dot.getBoundingClientRect());
  const names = [...all('.pin .name'), ...all('.landmark .name')].map((name) => ({
    name,
    box: name.getBoundingClientRect(),
  }));
  for (const { name, box } of names) {
    const crowded = taken.some((other) => touching(box, other));
    name.style.visibility = crowded ? 'hidden' : '';
    if (!crowded) taken.push(box);
  }
}

/** Draws the markers, whose names claim room in the order given. Returns their eraser. */
export function drawMarkers(map: L.Map, markers: L.Marker[]): () => void {
  const group = L.layerGroup(markers).addTo(map);
  const thin = () => thinNames(map);
  // Names change size with the text setting, and have none while their screen is covered.
  const resizes = new ResizeObserver(thin);
  for (const name of map.getContainer().querySelectorAll('.name')) resizes.observe(name);
  map.on('moveend', thin);
  return () => {
    resizes.disconnect();
    map.off('moveend', thin);
    group.remove();
  };
}

async function countries(colours: Palette) {
  const world = (await import('world-atlas/countries-110m.json')).default as unknown as Topology<{
    countries: GeometryCollection;
  }>;
  let last = 0;
  return L.geoJSON(feature(world, world.objects.countries), {
    interactive: false,
    style: { color: colours.divider, weight: 1, fillColor: colours.card, fillOpacity: 1 },
    // Russia and Fiji cross the date line, and would otherwise streak across the world.
    coordsToLatLng([lng, lat]) {
      const wraps = last > 170 && lng < -168 && lat > -60;
      last = wraps ? lng + 360 : lng;
      return L.latLng(lat, last);
    },
  });
}

/** Draws a grid that moves with the map, and the countries once it is zoomed far out. Returns its eraser. */
export function drawGround(map: L.Map, colours: Palette): () => void {
  const ground = L.layerGroup([L.gridLayer({ tileSize: 64, className: 'grid' })]).addTo(map);
  const far = () => map.getZoom() <= LAST_OUTLINE_ZOOM;
  let outlines: L.Layer | undefined;
  async function update() {
    if (far() && !outlines) {
      // With no signal the grid and pins still show, and the next zoom tries again.
      const loaded = await countries(colours).catch(() => undefined);
      outlines ??= loaded;
    }
    if (outlines) ground[far() ? 'addLayer' : 'removeLayer'](outlines);
  }
  map.on('zoomend', update);
  void update();
  return () => {
    map.off('zoomend', update);
    ground.remove();
  };
}

export function drawTiles(map: L.Map, url: string, attribution?: string | null): () => void {
  const tiles = L.tileLayer(url, { maxZoom: 19 }).addTo(map);
  const credit = L.control.attribution({ prefix: false });
  if (attribution) credit.addAttribution(textNode(attribution).innerHTML).addTo(map);
  return () => {
    tiles.remove();
    credit.remove();
  };
}

export const mapStyles = (colours: Palette) => `
  div.leaflet-container { background: ${colours.field}; font: 0.75rem ${FONTS.medium}; outline-offset: -2px; }
  .grid .leaflet-tile { box-shadow: inset 1px 1px ${colours.divider}; }
  div.spot { display: flex; align-items: center; justify-content: center; }
  .spot .dot { position: relative; box-sizing: border-box; border-radius: 50%; background: ${colours.muted}; }
  .spot.pin .dot { background: ${colours.accent}; border: 3px solid ${colours.card}; box-shadow: 0 0 0 6px ${colours.accent}40; }
  .spot .name { position: absolute; top: calc(100% + 10px); left: 50%; translate: -50%; width: max-content; max-width: 150px;
    padding: 2px 8px; border-radius: 8px; text-align: center; overflow-wrap: anywhere; background: ${colours.card}; color: ${colours.secondary}; }
  .spot.pin .name { color: ${colours.text}; }
  .spot .name:empty { display: none; }
  div.leaflet-container .leaflet-bar { border: 0; border-radius: 12px; overflow: hidden; }
  div.leaflet-container .leaflet-bar a { width: ${TOUCH_TARGET}px; height: ${TOUCH_TARGET}px; line-height: ${TOUCH_TARGET}px;
    background: ${colours.card}; color: ${colours.text}; border-color: ${colours.divider}; outline-offset: -2px; }
  div.leaflet-container .leaflet-control-scale-line { font-size: 12px; }
  div.leaflet-container .leaflet-control-scale-line, div.leaflet-container .leaflet-control-attribution {
    background: ${colours.field}; color: ${colours.secondary}; border-color: ${colours.border}; text-shadow: none; }
`;

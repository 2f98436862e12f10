import { type City, EARTH_RADIUS_METERS, type Point } from '@music-social/core';
import { invalidField } from '../../http/errors';
import { findCity } from '../cities/gazetteer';

export function requireCity(id: string, field: string): City {
  const city = findCity(id);
  if (!city) throw invalidField(field, 'Choose a city from the list.');
  return city;
}

/** Every grid cell that a circle can touch, numbered as SQL's `grid_cell` numbers them. */
export function cellsAround({ lat, lng }: Point, meters: number): number[] {
  const tall = ((meters / EARTH_RADIUS_METERS) * 180) / Math.PI;
  const poleward = Math.min(90, Math.abs(lat) + tall);
  const wide = Math.min(180, tall / Math.cos((poleward * Math.PI) / 180));
  const cells = new Set<number>();
  for (let row = Math.floor(lat - tall); row <= lat + tall; row++) {
    for (let column = Math.floor(lng - wide); column <= lng + wide; column++) {
      cells.add(row * 360 + ((column + 720) % 360));
    }
  }
  return [...cells];
}

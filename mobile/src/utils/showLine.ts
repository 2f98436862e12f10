import type { ShowSummary } from '@music-social/core';
import { dayLabel } from './placeTime';
import { dotted } from './words';

/** `Björk · Tempodrom · Sun 31 Oct` */
export const showLine = ({ artist, venueName, startsAt }: ShowSummary) =>
  dotted(artist, venueName, dayLabel(startsAt));

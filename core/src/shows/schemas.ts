import { z } from 'zod';
import { Person } from '../accounts';
import { timestamp } from '../time';

export const Place = z.object({
  id: z.string(),
  name: z.string(),
  address: z.string().nullable(),
  lat: z.number(),
  lng: z.number(),
  timeZone: z.string(),
});
export type Place = z.infer<typeof Place>;

export const AttendanceStatus = z.enum(['going', 'interested', 'attended']);
export type AttendanceStatus = z.infer<typeof AttendanceStatus>;

export const Show = z.object({
  id: z.string(),
  artist: z.string(),
  venueName: z.string(),
  venuePlaceId: z.string(),
  lat: z.number(),
  lng: z.number(),
  timeZone: z.string(),
  startsAt: timestamp,
  endsAt: timestamp.nullable(),
  stage: z.string().nullable(),
  cancelled: z.boolean(),
  goingCount: z.number(),
  myStatus: AttendanceStatus.nullable(),
  faces: z.array(Person),
});
export type Show = z.infer<typeof Show>;

export const ShowSummary = Show.pick({ id: true, artist: true, venueName: true, startsAt: true });
export type ShowSummary = z.infer<typeof ShowSummary>;

export interface ShowEvents {
  show: { id: string };
}

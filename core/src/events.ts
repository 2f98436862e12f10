import type { ChatEvents } from './chat';
import type { ConnectionEvents } from './connect';
import type { MeetupEvents } from './meetups';
import type { PulseEvents } from './pulse';
import type { ShowEvents } from './shows';
import { SECOND } from './time';
import type { VisitorEvents } from './visitors';

export const PING_INTERVAL = 25 * SECOND;

/** What `GET /stream` sends: each event's name and its data. */
export interface StreamEvents
  extends ChatEvents, ConnectionEvents, MeetupEvents, PulseEvents, ShowEvents, VisitorEvents {
  ping: { now: string };
}
export type StreamEventName = keyof StreamEvents;

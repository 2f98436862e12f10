import { DAY } from '@music-social/core';

/** All time comes from here, never from SQL's now(), so that tests can move it. */
export interface Clock {
  now(): Date;
}

export const systemClock: Clock = { now: () => new Date() };

export const later = (from: Date, milliseconds: number) => new Date(from.getTime() + milliseconds);

/** When something happened that then waited for signal. The phone's word is taken for the last week. */
export function statedTime(text: string | undefined, now: Date): Date {
  const stated = new Date(text ?? now);
  return stated < now && stated > later(now, -7 * DAY) ? stated : now;
}

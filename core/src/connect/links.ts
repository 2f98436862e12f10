/** The links in codes, tags and invitations. Parsed by hand, because React Native's URL is incomplete. */
import { APP_SCHEME } from '../brand';

export type Link =
  | { kind: 'profile'; handle: string; token?: string }
  | { kind: 'tag'; tagId: string }
  | { kind: 'meetup'; slug: string };

export const TAG_ID = /^[A-Za-z0-9_-]{16,32}$/;

/** Pass this as the origin for a link that opens the app from our own pages. */
export const APP_ORIGIN = `${APP_SCHEME}:/`;

export const profileLink = (origin: string, handle: string, token?: string) =>
  `${origin}/u/${handle}${token ? `?t=${token}` : ''}`;

export const tagLink = (origin: string, tagId: string) => `${origin}/t/${tagId}`;

const PATH = /^\/?([utm])\/([\w-]{1,64})\/?(?:\?([^#\s]*))?(?:#\S*)?$/;

/** Undefined for anything that is not ours. */
export function parseLink(text: string, origin: string): Link | undefined {
  const link = text.trim();
  // The slash ends the host, so that `ours.example.evil.example` and `ours.example@evil.example` fail.
  const prefix = [origin.replace(/\/$/, ''), APP_ORIGIN]
    .map((start) => `${start.toLowerCase()}/`)
    .find((start) => link.slice(0, start.length).toLowerCase() === start);
  const [, kind, name = '', query = ''] = (prefix && PATH.exec(link.slice(prefix.length))) || [];
  if (kind === 'm') return { kind: 'meetup', slug: name };
  if (kind === 't' && TAG_ID.test(name)) return { kind: 'tag', tagId: name };
  if (kind !== 'u' || !/^\w{3,20}$/.test(name)) return undefined;
  const token = /(?:^|&)t=([\w-]+)(?:&|$)/.exec(query)?.[1];
  return { kind: 'profile', handle: name.toLowerCase(), ...(token && { token }) };
}

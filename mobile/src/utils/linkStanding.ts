import { type Link, readToken } from '@music-social/core';

export type PersonLink = Exclude<Link, { kind: 'meetup' }>;

/** What the phone can tell of a link with no signal. The server has the last word on a `usable` one. */
export function linkStanding(
  link: PersonLink,
  myHandle: string,
  now: number,
): 'own' | 'bare' | 'expired' | 'usable' {
  if (link.kind === 'tag') return 'usable';
  if (link.handle === myHandle) return 'own';
  const claims = readToken(link.token ?? '');
  if (!claims) return 'bare';
  return now < claims.expiresAt.getTime() ? 'usable' : 'expired';
}

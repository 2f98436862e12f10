import { type Link, readToken } from '@music-social/core';

export type PersonLink = Exclude<Link, { kind: 'meetup' }>;

/** What the phone can tell of a link with no signal. The server has the last word on a `usable` one. */
export function linkStanding(
  link: PersonLink,
  mine: { handle: string; tagId?: string },
  now: number,
): 'own' | 'bare' | 'expired' | 'usable' {
  if (link.kind === 'tag') return link.tagId === mine.tagId ? 'own' : 'usable';
  if (link.handle === mine.handle) return 'own';
  const claims = readToken(link.token ?? '');
  if (!claims) return 'bare';
  return now < claims.expiresAt.getTime() ? 'usable' : 'expired';
}

/** Every route, aimed at the scene's private records, with what someone outside her circle must get. */
import { randomUUID } from 'node:crypto';
import { CITIES, type Member } from '../client';
import { MEETUP } from '../meetups';
import { photoForm, type Scene } from './scene';

type Outsider = keyof Scene['outsiders'];

interface Probe {
  status: number;
  /** The route's own, unless given. */
  path?: string;
  body?: unknown;
  /** The reply may hold her public profile. Otherwise it must not even name her. */
  namesHer?: boolean;
}

const at = (status: number, path?: string, body?: unknown): Probe[] => [{ status, path, body }];
const own = (status = 200, body?: unknown) => at(status, undefined, body);
const naming = (probes: Probe[], namesHer = true) => probes.map((probe) => ({ ...probe, namesHer }));

/** These answer the same with no session. */
export const publicRoutes = (s: Scene): Record<string, Probe[]> => ({
  'GET /health': own(),
  'GET /reachable': own(204),
  'GET /info': own(),
  'GET /openapi.json': own(),
  'GET /.well-known/apple-app-site-association': own(),
  'GET /.well-known/assetlinks.json': own(),
  'POST /auth/code': own(204, { email: `${randomUUID()}@example.com` }),
  'POST /auth/verify': own(400, { email: s.ana.email, code: '000000' }),
  'GET /delete-account': own(),
  'POST /delete-account': own(200, new URLSearchParams({ email: `${randomUUID()}@example.com` })),
  'POST /delete-account/confirm': own(400, new URLSearchParams({ email: 'no@example.com', code: '000000' })),
  'GET /users/:handle': naming(at(200, `/users/${s.ana.handle}`)),
  'GET /photos/:id.jpg': at(200, s.photoUrl),
  'GET /u/:handle': naming(at(200, `/u/${s.ana.handle}`)),
  'GET /t/:tagId': naming(at(200, `/t/${s.tagId}`)),
  'GET /pending': own(),
  'POST /pending': naming(own(400, new URLSearchParams({ owner: s.ana.id }))),
  'GET /not-me/:secret': at(404, `/not-me/${s.visitorId}`),
  'POST /not-me/:secret': at(200, `/not-me/${s.visitorId}`, new URLSearchParams()),
  'GET /m/:slug': at(404, `/m/${s.oldSlug}`),
  'GET /m/:slug/event.ics': at(404, `/m/${s.oldSlug}/event.ics`),
  'GET /m/:slug/card.png': at(404, `/m/${s.oldSlug}/card.png`),
});

/** The web build's files, which hold no data and may not be built. */
export const STATIC_ROUTES = ['GET /', 'GET /app', 'GET /app/*'];

/** These need a session. They run in this order. */
export async function memberRoutes(s: Scene, who: Outsider, me: Member): Promise<Record<string, Probe[]>> {
  const isStranger = who === 'stranger';
  const connectionIds = [s.connectionId, s.formerIds.get(me)].filter(Boolean);
  const inConnections = (status: number, rest = '', body?: unknown, base = '/connections') =>
    connectionIds.flatMap((id) => at(status, `${base}/${id}${rest}`, body));
  const inMeetup = (rest = '', body?: unknown) => at(404, `/meetups/${s.meetupId}${rest}`, body);
  const report = (status: number, subject: string, subjectId: string) =>
    own(status, { subject, subjectId, reason: 'spam' });
  const spot = { lat: 52.511, lng: 13.443 };

  return {
    'GET /cities': at(200, '/cities?q=berlin'),
    'POST /cities/nearest': own(200, spot),
    'GET /time-zone': at(200, '/time-zone?lat=52&lng=13'),
    'GET /me': own(),
    'PUT /me': own(409, { handle: s.ana.handle, displayName: 'Impostor', cityId: CITIES.berlin }),
    'PATCH /me/settings': own(200, { notifyMessages: false }),
    'GET /handles/:handle': at(200, `/handles/${s.ana.handle}`),
    'GET /me/photo': own(),
    'PUT /me/photo': own(200, await photoForm()),
    'DELETE /me/photo': own(204),
    'PUT /me/device': own(204, { pushToken: randomUUID(), platform: 'web' }),
    'GET /me/export': naming(own(), who === 'blocker'),
    'GET /stream': [],
    'GET /catch-up': ['/connections', '/pulse', '/journal'].flatMap((list) =>
      at(200, `/catch-up?list=${list}&pages=2`),
    ),

    'GET /connect/key': own(),
    'GET /connect/code': own(),
    'POST /connections': isStranger
      ? own(403, { token: 'x'.repeat(s.oldToken.length), handle: s.ana.handle })
      : [...own(403, { token: s.oldToken }), ...own(403, { tagId: s.tagId })],
    'GET /connections': [...own(), ...at(200, '/connections?q=anastasia')],
    'GET /connections/:id': inConnections(404),
    'PUT /connections/:id/note': inConnections(404, '/note', { text: 'Mine' }),
    'PUT /connections/:id/meetings/:meetingId': inConnections(404, `/meetings/${s.meetingId}`, {
      showId: null,
    }),
    'GET /notices': own(),
    'DELETE /notices/:id': inConnections(204, '', undefined, '/notices'),
    'GET /missed-scans': own(),
    'POST /missed-scans/:id/connect': at(404, `/missed-scans/${s.missedScanId}/connect`),
    'DELETE /missed-scans/:id': at(204, `/missed-scans/${s.missedScanId}`),
    'GET /blocks': naming(own(), who === 'blocker'),
    'GET /ended-connections': naming(own(), who === 'removed' || who === 'blocked'),
    'GET /me/tag': own(),
    'PUT /me/tag': own(409, { tagId: s.tagId }),
    'PATCH /me/tag': own(404, { paused: true }),
    'DELETE /me/tag': own(204),
    'GET /tags/:tagId/status': at(200, `/tags/${s.tagId}/status`),
    'GET /tags/:tagId': naming(at(isStranger ? 200 : 404, `/tags/${s.tagId}`), isStranger),

    'GET /visitors': own(),
    'PUT /visitors/:id/note': at(404, `/visitors/${s.visitorId}/note`, { text: 'Mine' }),
    'POST /visitors/:id/keep': at(404, `/visitors/${s.visitorId}/keep`),
    'DELETE /visitors/:id': at(204, `/visitors/${s.visitorId}`),
    'GET /claims': own(),
    'DELETE /claims/:id': at(204, `/claims/${s.claimId}`),
    'POST /claims/:id/connect': at(404, `/claims/${s.claimId}/connect`),

    'GET /places': at(200, `/places?city=${CITIES.berlin}`),
    'GET /places/nearby': at(200, '/places/nearby?lat=52.511&lng=13.443'),
    'POST /places': own(409, { ...spot, name: s.show.venueName, cityId: CITIES.berlin }),
    'GET /artists': at(200, '/artists?q=band'),
    'GET /shows': at(200, `/shows?city=${CITIES.berlin}`),
    'POST /shows': own(409, {
      artist: s.show.artist,
      venuePlaceId: s.show.venuePlaceId,
      startsAt: s.show.startsAt,
    }),
    'GET /shows/:id': at(200, `/shows/${s.show.id}`),
    'PATCH /shows/:id': at(403, `/shows/${s.show.id}`, { cancelled: true }),
    'GET /shows/:id/attendees': at(200, `/shows/${s.show.id}/attendees`),
    'PUT /shows/:id/attendance': at(200, `/shows/${s.show.id}/attendance`, { status: 'going' }),
    'GET /me/plans': own(),
    'GET /journal': own(),
    'GET /journal/venues': own(),
    'DELETE /journal/:id': at(204, `/journal/${s.pastShow.id}`),

    'POST /meetups': [
      ...own(400, { ...MEETUP, inviteeIds: [s.ana.id] }),
      ...own(409, { ...MEETUP, id: s.meetupId }),
    ],
    'GET /meetups': [
      ...own(),
      ...at(200, `/meetups?personId=${s.ana.id}`),
      ...at(200, `/meetups?showId=${s.show.id}`),
    ],
    'GET /meetups/:id': inMeetup(),
    'GET /meetups/by-link/:slug': at(404, `/meetups/by-link/${s.slug}`),
    'PUT /meetups/:id': inMeetup('', MEETUP),
    'POST /meetups/:id/cancel': inMeetup('/cancel'),
    'PUT /meetups/:id/rsvp': inMeetup('/rsvp', { rsvp: 'yes' }),
    'POST /meetups/:id/invites': inMeetup('/invites', { inviteeIds: [me.id] }),
    'DELETE /meetups/:id/invites/:userId': inMeetup(`/invites/${s.friend.id}`),

    'GET /chats': own(),
    'DELETE /chats/:id': inConnections(404, '', undefined, '/chats'),
    'GET /connections/:id/messages': inConnections(404, '/messages'),
    'POST /connections/:id/messages': inConnections(404, '/messages', { id: s.message.id, body: 'Hi' }),
    'PUT /connections/:id/read': inConnections(404, '/read', { seq: 9 }),
    'GET /pulse': own(),
    'GET /me/posts': own(),
    'POST /posts': own(409, { id: s.post.id, kind: 'text', body: 'Mine' }),
    'DELETE /posts/:id': at(204, `/posts/${s.post.id}`),
    'POST /reports': [
      ...report(404, 'post', s.post.id),
      ...report(404, 'message', s.message.id),
      ...report(isStranger ? 404 : 201, 'member', s.ana.id),
    ],

    'DELETE /connections/:id': at(404, `/connections/${s.connectionId}`),
    'DELETE /blocks/:userId': at(204, `/blocks/${who === 'blocker' ? s.friend.id : s.ana.id}`),
    'PUT /blocks/:userId': at(204, `/blocks/${s.neighbour.id}`),
    'POST /auth/sign-out': own(204),
    'DELETE /me': own(204),
  };
}

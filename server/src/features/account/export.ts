import type { AccountExport } from '@music-social/core';
import { prepared } from '../../db/prepared';
import type { Services } from '../../services';
import { signedOut } from '../auth/sessions';
import { findMe } from '../profiles/queries';
import { POST_JSON } from '../pulse/feed';
import { JOURNAL_SHOWS } from '../shows/journal';
import { placeJson } from '../shows/showJson';

type Sections = Omit<AccountExport, 'exportedAt' | 'profile'>;

const values = (value: string, from: string) => `to_json(array(select ${value} from ${from}))`;
const objects = (fields: string, from: string) => values(`json_build_object(${fields})`, from);

const person = (id: string) => `(select person_json(u) from users u where u.id = ${id})`;
// Nothing here may depend on whether the other person chose Block or Remove.
const unlessTheyLeft = (id: string) => `case when ${id} in (
  select peer_id from edges where member_id = $1
  union all select blocked_id from blocks where blocker_id = $1
  union all select removed_id from removals where remover_id = $1) then ${person(id)} end`;
const CHATS_THEY_BLOCKED = `select c.id from blocks b join connections c
  on (c.user_a, c.user_b) = (least(blocker_id, blocked_id), greatest(blocker_id, blocked_id)) where blocked_id = $1`;
const show = (id: string) =>
  `(select met_show_json(s, v) from shows s join venues v on v.id = s.venue_id where s.id = ${id})`;

/** Each is an SQL expression about the member `$1` at the time `$2`. */
const SECTIONS: Record<keyof Sections, string> = {
  joinedAt: '(select created_at from accounts where id = $1)',
  photoJpegBase64: `(select translate(encode(jpeg, 'base64'), chr(10), '') from photos where account_id = $1)`,
  handles: values('handle', 'handles where account_id = $1 order by handle'),
  devices: objects(
    `'signedInAt', created_at, 'platform', platform, 'pushToken', push_token`,
    'sessions left join device_tokens on session_id = id where account_id = $1 order by created_at',
  ),
  tags: objects(`'tagId', id, 'state', state`, 'tags where owner_id = $1 order by id'),
  connections: objects(
    `'id', c.id, 'person', ${person('e.peer_id')}, 'method', c.method, 'createdAt', c.created_at,
      'meetings', ${objects(
        `'metAt', m.met_at, 'show', ${show('m.show_id')}`,
        'meetings m where m.connection_id = c.id order by m.met_at',
      )}`,
    'edges e join connections c on c.id = e.connection_id where e.member_id = $1 order by c.created_at',
  ),
  notes: objects(`'about', ${unlessTheyLeft('n.about_id')}, 'text', n.text`, 'notes n where author_id = $1'),
  missedScans: objects(
    `'person', ${person('m.owner_id')}, 'note', note, 'scannedAt', scanned_at`,
    'missed_scans m where scanner_id = $1 order by scanned_at',
  ),
  blocked: objects(
    `'person', ${person('b.blocked_id')}, 'blockedAt', created_at`,
    'blocks b where blocker_id = $1 order by created_at',
  ),
  removed: objects(
    `'person', ${person('r.removed_id')}, 'removedAt', removed_at`,
    'removals r where remover_id = $1 order by removed_at',
  ),
  visitors: objects(
    `'name', visitor_name, 'note', note, 'savedAt', created_at`,
    'pending_connections where owner_id = $1 order by created_at',
  ),
  visits: objects(
    `'nameGiven', visitor_name, 'savedAt', created_at`,
    `pending_connections where claimed_by = $1
      or claimed_by is null and visitor_email = (select email from accounts where id = $1) order by created_at`,
  ),
  plans: objects(
    `'show', ${show('a.show_id')}, 'status', status, 'updatedAt', updated_at`,
    'attendance a where user_id = $1 order by updated_at',
  ),
  journal: values(show('j.id'), `(${JOURNAL_SHOWS}) j order by starts_at`),
  showsAdded: values(show('mine.id'), 'shows mine where created_by = $1 order by starts_at'),
  venuesAdded: values(placeJson, 'venues v where created_by = $1 order by name'),
  meetups: objects(
    `'id', id, 'title', title, 'placeLabel', place_label, 'lat', lat, 'lng', lng, 'startsAt', starts_at,
      'endsAt', ends_at, 'status', status,
      'invitees', ${values(person('i.user_id'), 'meetup_invites i where meetup_id = m.id')}`,
    'meetups m where creator_id = $1 order by starts_at',
  ),
  invitations: objects(
    `'meetupId', id, 'title', title, 'rsvp', rsvp`,
    'meetup_invites join meetups on id = meetup_id where user_id = $1 order by starts_at',
  ),
  posts: values(
    POST_JSON,
    'posts p join users u on u.id = p.author_id where u.id = $1 order by p.created_at',
  ),
  messagesSent: objects(
    `'id', id, 'connectionId', connection_id, 'body', body, 'sentAt', sent_at`,
    `messages where sender_id = $1 and connection_id not in (${CHATS_THEY_BLOCKED}) order by connection_id, seq`,
  ),
  reports: objects(
    `'subject', subject, 'subjectId', subject_id, 'reason', reason, 'details', details, 'createdAt', created_at`,
    'reports where reporter_id = $1 order by created_at',
  ),
};

const readSections = prepared<{ sections: Sections }, [userId: string, now: Date]>(
  'export-account',
  `select json_build_object(${Object.entries(SECTIONS)
    .map(([name, expression]) => `'${name}', ${expression}`)
    .join(',')}) as sections`,
);

export async function exportAccount({ db, pool, clock }: Services, userId: string): Promise<AccountExport> {
  const [row] = await readSections(pool, userId, clock.now());
  const profile = await findMe(db, userId);
  if (!row || !profile) throw signedOut();
  return { exportedAt: clock.now().toISOString(), profile, ...row.sections };
}

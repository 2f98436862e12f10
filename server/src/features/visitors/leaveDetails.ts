/** What a filled-in form leads to. */
import {
  DAY,
  HOUR,
  type Person,
  pickDefaultShow,
  VISITOR_LIFETIME,
  type VisitorInput,
} from '@music-social/core';
import { sql } from 'kysely';
import type { Db } from '../../db/database';
import { inTransaction } from '../../db/statements';
import { Refusal } from '../../http/errors';
import { spend } from '../../http/rateLimit';
import { digest, randomCode } from '../../secrets';
import type { Services } from '../../services';
import { later } from '../../time/clock';
import type { Sighting } from './formPass';
import { visitorMail } from './mail';
import { publishClaim, publishVisitor } from './queries';

// Counted apart, so that a flood through the bare link can't shut out people who are really there.
const VOUCHED = [
  { name: 'visitors-hourly', max: 60, per: HOUR },
  { name: 'visitors-daily', max: 200, per: DAY },
];
const UNVOUCHED = [{ name: 'visitors-unvouched', max: 20, per: DAY }];
const MAILS_PER_ADDRESS = { name: 'visitor-mails', max: 5, per: DAY };

async function currentShowId(db: Db, ownerId: string, at: Date) {
  const plans = await db
    .selectFrom('attendance')
    .innerJoin('shows', 'shows.id', 'attendance.show_id')
    .innerJoin('venues', 'venues.id', 'shows.venue_id')
    .select([
      'shows.id',
      'starts_local as startsAt',
      'ends_local as endsAt',
      'shows.cancelled',
      'venues.lat',
      'venues.lng',
      'attendance.status as myStatus',
    ])
    .where('attendance.user_id', '=', ownerId)
    .where('shows.over_at', '>', later(at, -DAY))
    .execute();
  return pickDefaultShow(plans, at)?.id ?? null;
}

/** Run in a transaction, so that a refusal by a limit leaves no record. */
async function record(
  trx: Db,
  ownerId: string,
  input: VisitorInput,
  sighting: Sighting | undefined,
  now: Date,
) {
  const pair = { owner_id: ownerId, visitor_email: input.visitorEmail };
  await trx
    .deleteFrom('pending_connections')
    .where((row) => row.and(pair))
    .where('expires_at', '<=', now)
    .execute();
  const details = {
    visitor_name: input.visitorName,
    method: sighting?.method ?? 'qr',
    kept: Boolean(sighting),
    expires_at: later(now, VISITOR_LIFETIME),
  };
  const showId = sighting ? await currentShowId(trx, ownerId, sighting.at) : null;
  const saved = await trx
    .insertInto('pending_connections')
    .values({ ...pair, ...details, show_id: showId, created_at: now })
    .onConflict((again) =>
      again
        .columns(['visitor_email', 'owner_id'])
        .where('claimed_by', 'is', null)
        // Anyone can type anyone's address, so only a live code or tag may change a record.
        .doUpdateSet(
          sighting
            ? { ...details, show_id: sql`coalesce(pending_connections.show_id, excluded.show_id)` }
            : pair,
        ),
    )
    .returning(['id', sql<boolean>`xmax = 0`.as('isNew')])
    .executeTakeFirstOrThrow();
  if (saved.isNew) for (const limit of sighting ? VOUCHED : UNVOUCHED) await spend(trx, now, limit, ownerId);
  return saved.id;
}

/** Whoever sets the link's secret sends the mail. Resolves to false when that failed; the next submission tries again. */
async function mailOnce({ db, clock, config, mailer }: Services, id: string, owner: Person, to: string) {
  const secret = randomCode(24);
  const setSecret = (hash: string | null) =>
    db.updateTable('pending_connections').set({ disown_hash: hash }).where('id', '=', id);
  const mine = await setSecret(digest(secret))
    .where('disown_hash', 'is', null)
    .where(
      sql<boolean>`not exists (select from blocks join accounts a on a.id = blocker_id
      where a.email = ${to} and blocked_id = ${owner.id})`,
    )
    .returning('id')
    .executeTakeFirst();
  if (!mine) return true;
  try {
    await spend(db, clock.now(), MAILS_PER_ADDRESS, to);
    await mailer.send(visitorMail(config, to, owner, secret));
    return true;
  } catch (error) {
    await setSecret(null).execute();
    // Naming the limit would say how much mail that address has had.
    return error instanceof Refusal && error.status === 429;
  }
}

export async function leaveDetails(
  services: Services,
  owner: Person,
  input: VisitorInput,
  sighting?: Sighting,
) {
  const id = await inTransaction(services.db, (trx) =>
    record(trx, owner.id, input, sighting, services.clock.now()),
  );
  const [mailed] = await Promise.all([
    mailOnce(services, id, owner, input.visitorEmail),
    publishVisitor(services, owner.id, id),
    publishClaim(services, id),
  ]);
  return { mailFailed: !mailed };
}

/** Scans that reached the server after their token expired. They keep the show and note for a later connection. */
import { canFinish, DAY, type Person, type TokenClaims } from '@music-social/core';
import { sql } from 'kysely';
import { randomUUID } from 'node:crypto';
import type { Db } from '../../db/database';
import { inTransaction } from '../../db/statements';
import { idInUse } from '../../http/errors';
import type { Services } from '../../services';
import { later } from '../../time/clock';
import { couldNotConnect, isBarred, lockPair } from './access';
import { person } from './queries';

const KEPT_FOR = 7 * DAY;

/** A member's missed scans. One can be finished if it is `mutual`, or if the pair is `connected` already. */
export const missedScansOf = (db: Db, scannerId: string, now: Date) =>
  db
    .selectFrom('missed_scans as mine')
    .where('mine.scanner_id', '=', scannerId)
    .where('mine.lapses_at', '>', now)
    .select([
      'mine.id',
      'mine.owner_id',
      sql<boolean>`exists (select from missed_scans theirs where theirs.scanner_id = mine.owner_id
        and theirs.owner_id = mine.scanner_id and theirs.lapses_at > ${now})`.as('mutual'),
      sql<boolean>`exists (select from edges
        where member_id = mine.scanner_id and peer_id = mine.owner_id)`.as('connected'),
    ]);

interface ExpiredScan {
  id?: string;
  scannerId: string;
  ownerId: string;
  claims: TokenClaims;
  showId?: string | null;
  note?: string | null;
}

/** Resolves to the person whose code it was, and whether the scan can be finished with no fresh code. */
export async function keepMissedScan(
  { db, clock, events }: Services,
  { id = randomUUID(), scannerId, ownerId, claims, showId, note }: ExpiredScan,
): Promise<{ person: Person; finishable: boolean }> {
  const now = clock.now();
  const owner = await inTransaction(db, async (trx) => {
    if (!(await lockPair(trx, scannerId, ownerId)) || (await isBarred(trx, ownerId, scannerId, claims))) {
      throw couldNotConnect();
    }
    const earlier = await trx
      .selectFrom('missed_scans')
      .select('scanner_id')
      .where('id', '=', id)
      .executeTakeFirst();
    if (earlier && earlier.scanner_id !== scannerId) throw idInUse();
    if (!earlier) {
      await trx
        .insertInto('missed_scans')
        .values({
          id,
          scanner_id: scannerId,
          owner_id: ownerId,
          show_id: showId,
          note: note || null,
          scanned_at: claims.issuedAt,
          code_edition: claims.edition,
          lapses_at: later(claims.issuedAt, KEPT_FOR),
        })
        .onConflict((sameCode) =>
          sameCode.columns(['scanner_id', 'owner_id', 'scanned_at']).doUpdateSet({
            show_id: sql`coalesce(excluded.show_id, missed_scans.show_id)`,
            note: sql`join_notes(missed_scans.note, excluded.note)`,
          }),
        )
        .execute();
    }
    return trx.selectFrom('users').select(person).where('id', '=', ownerId).executeTakeFirstOrThrow();
  });
  const kept = await missedScansOf(db, scannerId, now).where('owner_id', '=', ownerId).executeTakeFirst();
  if (kept?.mutual) events.publish([ownerId], 'missedScan', { personId: scannerId });
  return { person: owner.person, finishable: kept !== undefined && canFinish(kept) };
}

/** What a scan or tap leads to. */
import { OWN_CODE, type ScanInput } from '@music-social/core';
import { sql } from 'kysely';
import type { Db } from '../../db/database';
import { idInUse, Refusal } from '../../http/errors';
import type { Services } from '../../services';
import { statedTime } from '../../time/clock';
import { couldNotConnect, isBarred } from './access';
import { type Connected, connectPair } from './connectPair';
import { keepMissedScan } from './missedScans';
import { showProblem } from './queries';
import { resolveCode } from './resolveCode';

/** The result of the scan with this ID, if it has been recorded. */
export async function earlierResult(db: Db, scannerId: string, id: string): Promise<Connected | undefined> {
  const meeting = await db
    .selectFrom('meetings')
    .select([
      'scanner_id',
      'began_connection as created',
      sql<Connected['connection'] | null>`connection_json(${scannerId}, connection_id)`.as('connection'),
    ])
    .where('id', '=', id)
    .executeTakeFirst();
  if (!meeting) return undefined;
  if (meeting.scanner_id !== scannerId) throw idInUse();
  if (!meeting.connection) throw couldNotConnect();
  return { created: meeting.created, connection: meeting.connection };
}

export async function scan(services: Services, scannerId: string, input: ScanInput): Promise<Connected> {
  const { db, clock } = services;
  const { id, showId, note } = input;
  const code = await resolveCode(services, input, showId);
  const badShow = showId && showProblem(code.showStartsAt, clock.now());

  if (code.state === 'live' && code.ownerId !== scannerId && !badShow) {
    const { ownerId, method, claims } = code;
    const meeting = { id, scannerId, ownerId, method, claims, showId, chooserId: scannerId };
    const metAt = method === 'nfc' ? statedTime(input.tappedAt, clock.now()) : undefined;
    const connected = await connectPair(services, { ...meeting, metAt, scannerNote: note });
    if (connected) return connected;
  }

  // Every refusal passes through here in one order, so that none tells a block from an unknown code.
  const earlier = id && (await earlierResult(db, scannerId, id));
  if (earlier) return earlier;
  if (code.state === 'dead' || (await isBarred(db, code.ownerId, scannerId, code.claims))) {
    throw couldNotConnect();
  }
  if (code.ownerId === scannerId) throw new Refusal(400, 'own_code', OWN_CODE);
  if (code.state === 'live') throw badShow || couldNotConnect();

  const { person, finishable } = await keepMissedScan(services, {
    ...code,
    id,
    scannerId,
    showId: badShow ? null : showId,
    note,
  });
  const advice = finishable ? 'You can still finish on the Connect tab.' : 'Ask them for a fresh one.';
  throw new Refusal(410, 'code_expired', `${person.displayName}'s code has expired. ${advice}`, { person });
}

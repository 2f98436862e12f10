/** A signed hidden field, which says that the form was shown behind a live code or tag, and when. */
import { type Connection, MINUTE } from '@music-social/core';
import { createHmac, timingSafeEqual } from 'node:crypto';
import type { Db } from '../../db/database';
import { randomCode } from '../../secrets';

const GRACE = 30 * MINUTE;
const PASS = /^(qr|nfc)\.(\d{1,15})\.([\w-]{43})$/;

export interface Sighting {
  method: Connection['method'];
  at: Date;
}

const sign = (secret: string, { method, at }: Sighting) =>
  createHmac('sha256', secret).update(`${method}.${at.getTime()}`).digest('base64url');

const findKey = (db: Db, ownerId: string) =>
  db.selectFrom('visitor_form_keys').select('secret').where('owner_id', '=', ownerId).executeTakeFirst();

const makeKey = (db: Db, ownerId: string) =>
  db
    .insertInto('visitor_form_keys')
    .values({ owner_id: ownerId, secret: randomCode(32) })
    .onConflict((raced) => raced.column('owner_id').doUpdateSet({ owner_id: ownerId }))
    .returning('secret')
    .executeTakeFirstOrThrow();

export async function issuePass(db: Db, ownerId: string, sighting: Sighting): Promise<string> {
  const { secret } = (await findKey(db, ownerId)) ?? (await makeKey(db, ownerId));
  return `${sighting.method}.${sighting.at.getTime()}.${sign(secret, sighting)}`;
}

/** Undefined for a pass that is missing, altered, someone else's or too old. */
export async function readPass(
  db: Db,
  ownerId: string,
  pass: string,
  now: Date,
): Promise<Sighting | undefined> {
  const [, method, time, signature] = PASS.exec(pass) ?? [];
  if (!signature || now.getTime() - Number(time) > GRACE) return undefined;
  const sighting: Sighting = { method: method === 'nfc' ? 'nfc' : 'qr', at: new Date(Number(time)) };
  const key = await findKey(db, ownerId);
  const genuine = key && timingSafeEqual(Buffer.from(signature), Buffer.from(sign(key.secret, sighting)));
  return genuine ? sighting : undefined;
}

/** Counters in the database, so that a limit holds across nodes and restarts. */
import { MINUTE } from '@music-social/core';
import { sql } from 'kysely';
import type { Db } from '../db/database';
import { digest } from '../secrets';
import { later } from '../time/clock';
import { Refusal } from './errors';

export interface RateLimit {
  name: string;
  max: number;
  per: number;
}

const keyOf = (limit: RateLimit, subject: string) => digest(`${limit.name}:${subject}`);

function describeWait(milliseconds: number): string {
  const minutes = Math.ceil(milliseconds / MINUTE);
  if (minutes === 1) return 'a minute';
  return minutes < 90 ? `${minutes} minutes` : `${Math.round(minutes / 60)} hours`;
}

export const tooFast = (wait: number) =>
  new Refusal(
    429,
    'too_fast',
    `Too many tries. Try again in ${describeWait(wait)}.`,
    {},
    Math.ceil(wait / 1000),
  );

/** Counts one use by `subject`. Resolves to how long they must wait, or 0 within the limit. */
export async function countUse(db: Db, now: Date, limit: RateLimit, subject: string): Promise<number> {
  const lapsed = sql`rate_limits.resets_at <= ${now}`;
  const { used, resets_at } = await db
    .insertInto('rate_limits')
    .values({ key: keyOf(limit, subject), used: 1, resets_at: later(now, limit.per) })
    .onConflict((conflict) =>
      conflict.column('key').doUpdateSet({
        used: sql`case when ${lapsed} then 1 else rate_limits.used + 1 end`,
        resets_at: sql`case when ${lapsed} then excluded.resets_at else rate_limits.resets_at end`,
      }),
    )
    .returning(['used', 'resets_at'])
    .executeTakeFirstOrThrow();
  return used <= limit.max ? 0 : resets_at.getTime() - now.getTime();
}

/** Counts one use by `subject`, and refuses with 429 past the limit. */
export async function spend(db: Db, now: Date, limit: RateLimit, subject: string): Promise<void> {
  const wait = await countUse(db, now, limit, subject);
  if (wait) throw tooFast(wait);
}

export async function forgive(db: Db, limits: RateLimit[], subject: string): Promise<void> {
  const keys = limits.map((limit) => keyOf(limit, subject));
  await db.deleteFrom('rate_limits').where('key', 'in', keys).execute();
}

/** Gives back one use. */
export async function refund(db: Db, limits: RateLimit[], subject: string): Promise<void> {
  const keys = limits.map((limit) => keyOf(limit, subject));
  await db
    .updateTable('rate_limits')
    .set({ used: sql`greatest(used - 1, 0)` })
    .where('key', 'in', keys)
    .execute();
}

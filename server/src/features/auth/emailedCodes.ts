/** Six-digit codes that prove an email address. */
import { APP_NAME, DAY, MINUTE } from '@music-social/core';
import { sql } from 'kysely';
import { randomInt } from 'node:crypto';
import { invalidField } from '../../http/errors';
import { forgive, refund, spend } from '../../http/rateLimit';
import { digest } from '../../secrets';
import type { Services } from '../../services';
import { later } from '../../time/clock';

const LIFETIME = 10 * MINUTE;
const MAX_TRIES = 5;

// Together with MAX_TRIES, these allow 100 guesses a day at one address.
const PER_EMAIL = [
  { name: 'codes-recent', max: 6, per: 15 * MINUTE },
  { name: 'codes-daily', max: 20, per: DAY },
];
// A venue's whole crowd can share one network address.
const SENDS_PER_ADDRESS = { name: 'codes-address', max: 1000, per: MINUTE };
const TRIES_PER_ADDRESS = { name: 'tries-address', max: 2000, per: MINUTE };

const PURPOSES = { 'sign-in': `sign in to ${APP_NAME}`, deletion: `delete your ${APP_NAME} account` };

interface CodeRequest {
  email: string;
  purpose: keyof typeof PURPOSES;
  ip: string;
}

const hashOf = (email: string, code: string) => digest(`${email}:${code}`);

export async function sendCode({ db, clock, mailer }: Services, { email, purpose, ip }: CodeRequest) {
  const now = clock.now();
  await spend(db, now, SENDS_PER_ADDRESS, ip);
  for (const limit of PER_EMAIL) await spend(db, now, limit, email);

  const code = String(randomInt(1_000_000)).padStart(6, '0');
  const fresh = { code_hash: hashOf(email, code), tries: 0, expires_at: later(now, LIFETIME) };
  await db
    .insertInto('emailed_codes')
    .values({ email, purpose, ...fresh })
    .onConflict((conflict) => conflict.columns(['email', 'purpose']).doUpdateSet(fresh))
    .execute();
  try {
    await mailer.send({
      to: email,
      subject: `${code} is your ${APP_NAME} code`,
      text: `Enter ${code} to ${PURPOSES[purpose]}. It works once, for ten minutes.\n\nIf you didn't ask for it, ignore this email.`,
    });
  } catch (error) {
    // A code that was neither sent nor guessed at costs nothing, so an outage locks nobody out.
    const unused = await db
      .deleteFrom('emailed_codes')
      .where((row) => row.and({ email, purpose, ...fresh }))
      .returning('email')
      .executeTakeFirst();
    if (unused) await refund(db, PER_EMAIL, email);
    throw error;
  }
}

/** Uses the code up, or refuses. One statement counts the try and checks it, so guesses sent together get no extra. */
export async function redeemCode({ db, clock }: Services, { email, purpose, ip }: CodeRequest, code: string) {
  const now = clock.now();
  await spend(db, now, TRIES_PER_ADDRESS, ip);
  const isRight = sql<boolean>`code_hash = ${hashOf(email, code)}`;
  const tried = await db
    .updateTable('emailed_codes')
    .set({
      tries: sql`case when ${isRight} then ${MAX_TRIES} else tries + 1 end`,
      expires_at: sql`case when ${isRight} then ${now} else expires_at end`,
    })
    .where((row) => row.and({ email, purpose }))
    .where('tries', '<', MAX_TRIES)
    .where('expires_at', '>', now)
    .returning(isRight.as('right'))
    .executeTakeFirst();
  if (!tried?.right)
    throw invalidField('code', "That code isn't right, or it has expired. Check it or ask for a new one.");
  await forgive(db, PER_EMAIL, email);
}

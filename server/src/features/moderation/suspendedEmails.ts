/** A suspension outlives its account, as a digest of the address. */
import type { Db } from '../../db/database';
import { digest } from '../../secrets';

export async function keepSuspension(trx: Db, userId: string, email: string): Promise<void> {
  const handle = trx.selectFrom('users').select('handle').where('id', '=', userId);
  await trx
    .insertInto('suspended_emails')
    .values({ email_hash: digest(email), handle })
    .execute();
}

export const wasSuspended = async (db: Db, email: string) =>
  Boolean(
    await db
      .selectFrom('suspended_emails')
      .select('handle')
      .where('email_hash', '=', digest(email))
      .executeTakeFirst(),
  );

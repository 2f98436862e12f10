import type { Db } from '../../db/database';
import { signedOut } from '../auth/sessions';

/** Call first in a transaction: a deletion of this account then waits for it, or has already won. */
export async function holdMember(trx: Db, userId: string): Promise<void> {
  const held = await trx.selectFrom('users').select('id').where('id', '=', userId).forKeyShare().execute();
  if (!held.length) throw signedOut();
}

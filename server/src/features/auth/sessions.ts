import { batched } from '../../db/batched';
import type { Db } from '../../db/database';
import { prepared } from '../../db/prepared';
import { Refusal } from '../../http/errors';
import type { Routes } from '../../http/routes';
import { digest, randomCode } from '../../secrets';

interface Session {
  id: string;
  /** The account's ID, which is also its user's. */
  userId: string;
  onboarded: boolean;
}

declare module 'fastify' {
  interface FastifyRequest {
    /** Set on every route that is not public. */
    session: Session;
  }
}

const findSessions = prepared<Session & { tokenHash: string }, [string[]]>(
  'find-sessions',
  /* sql */ `
  select s.token_hash as "tokenHash", s.id, s.account_id as "userId",
    exists (select from users u where u.id = s.account_id) as onboarded
  from sessions s where s.token_hash = any($1)`,
);

const findSession = batched<string, Session>(async (pool, hashes) => {
  const found = new Map((await findSessions(pool, hashes)).map((row) => [row.tokenHash, row]));
  return hashes.map((hash) => found.get(hash));
});

export async function startSession(db: Db, accountId: string, now: Date): Promise<string> {
  const token = randomCode(32);
  await db
    .insertInto('sessions')
    .values({
      token_hash: digest(token),
      account_id: accountId,
      connect_key_id: randomCode(6),
      connect_secret: randomCode(32),
      created_at: now,
    })
    .execute();
  return token;
}

export const signedOut = () => new Refusal(401, 'signed_out', 'Sign in to continue.');

/** Every route needs a session unless its config opts out. */
export const requireSessions: Routes = (app, { pool }) => {
  app.decorateRequest('session');
  app.addHook('onRequest', async (request) => {
    const { access } = request.routeOptions.config;
    if (access === 'public' || request.is404) return;
    const token = /^Bearer (\S+)$/i.exec(request.headers.authorization ?? '')?.[1];
    const session = token && (await findSession(pool, digest(token)));
    if (!session) throw signedOut();
    if (!session.onboarded && access !== 'account') {
      throw new Refusal(403, 'onboarding_needed', 'Finish your profile first.');
    }
    request.session = session;
  });
};

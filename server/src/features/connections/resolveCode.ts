/** Whose a token or tag is, and whether it still works. */
import { ALLOWED_CLOCK_DRIFT, deriveToken, readToken, TAG_ID, type TokenClaims } from '@music-social/core';
import { timingSafeEqual } from 'node:crypto';
import { prepared } from '../../db/prepared';
import type { Services } from '../../services';
import { later } from '../../time/clock';

interface Code {
  token?: string;
  tagId?: string;
  /** The handle beside a token in its link. If given, it must be or have been the owner's. */
  handle?: string;
}

/** Unknown, forged, revoked, paused and not that handle's are all `dead`. A tag has no claims. */
type ResolvedCode =
  | { state: 'dead' }
  | { state: 'live'; ownerId: string; method: 'qr' | 'nfc'; claims?: TokenClaims; issuedAt?: Date }
  | { state: 'expired'; ownerId: string; method: 'qr'; claims: TokenClaims; issuedAt: Date };

type Lookup = [keyId: string | null, tagId: string | null, handle: string | null, showId: string | null];

/** The first of the two statements behind POST /connections. `(select …)` stops a null from getting its own plan. */
export const findCodeOwner = prepared<
  { ownerId: string; secret: string | null; showStartsAt: Date | null },
  Lookup
>(
  'find-code-owner',
  /* sql */ `
  select a.id as "ownerId", code.secret, (select starts_at from shows where id = (select $4::uuid)) as "showStartsAt"
  from (
    select account_id, connect_secret from sessions where connect_key_id = (select $1::text)
    union all
    select owner_id, null from tags where id = (select $2::text) and state = 'active'
  ) code (owner_id, secret)
  join accounts a on a.id = code.owner_id and a.suspended_at is null
  where (select $3::text) is null or a.id = (select account_id from handles where handle = (select $3))`,
);

const DEAD = { state: 'dead' } as const;

/** Given a show, also fetches its start, which saves a scan a round trip. */
export async function resolveCode(
  { pool, clock }: Services,
  { token = '', tagId = '', handle }: Code,
  showId: string | null = null,
): Promise<ResolvedCode & { showStartsAt?: Date | null }> {
  const now = clock.now();
  const claims = readToken(token);
  if (claims ? claims.issuedAt > later(now, ALLOWED_CLOCK_DRIFT) : !TAG_ID.test(tagId)) return DEAD;
  if (handle !== undefined && !/^\w+$/.test(handle)) return DEAD;

  const [found] = await findCodeOwner(
    pool,
    claims?.keyId ?? null,
    claims ? null : tagId,
    handle?.toLowerCase() ?? null,
    showId,
  );
  if (!found) return DEAD;
  const { secret, ...owner } = found;
  if (!claims || secret === null) return { state: 'live', method: 'nfc', ...owner };

  const { issuedAt, expiresAt } = claims;
  const genuine = deriveToken({ ...claims, secret }, issuedAt);
  if (!timingSafeEqual(Buffer.from(genuine), Buffer.from(token))) return DEAD;
  return { state: now < expiresAt ? 'live' : 'expired', method: 'qr', claims, issuedAt, ...owner };
}

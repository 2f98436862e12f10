/** Whose a token or tag is, and whether it still works. */
import { ALLOWED_CLOCK_DRIFT, deriveToken, readToken, TAG_ID, type TokenClaims } from '@music-social/core';
import { timingSafeEqual } from 'node:crypto';
import { batched } from '../../db/batched';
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

interface Lookup {
  keyId?: string;
  tagId?: string;
  handle?: string;
  showId: string | null;
}

interface Owner {
  ownerId: string;
  secret: string | null;
  showStartsAt: Date | null;
}

/** The first of the two statements behind POST /connections. It takes a list of lookups, as JSON. */
export const findCodeOwners = prepared<Owner & { place: number }, [lookups: string]>(
  'find-code-owners',
  /* sql */ `
  select place::integer, owner.id as "ownerId", secret, (select starts_at from shows where id = "showId") as "showStartsAt"
  from rows from (json_to_recordset((select $1::json)) as ("keyId" text, "tagId" text, handle text, "showId" uuid))
    with ordinality asked ("keyId", "tagId", handle, "showId", place),
    lateral (
      select account_id, connect_secret from sessions where connect_key_id = "keyId"
      union all
      select owner_id, null from tags where id = "tagId" and state = 'active'
      offset 0
    ) owner (id, secret)
  where (select suspended_at is null from accounts where id = owner.id)
    and (handle is null or owner.id = (select account_id from handles h where h.handle = asked.handle))`,
);

const findCodeOwner = batched<Lookup, Owner>(async (pool, lookups) => {
  const rows = await findCodeOwners(pool, JSON.stringify(lookups));
  const found = new Map(rows.map(({ place, ...owner }) => [place - 1, owner]));
  return lookups.map((_, index) => found.get(index));
});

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

  const code = claims ? { keyId: claims.keyId } : { tagId };
  const found = await findCodeOwner(pool, { ...code, handle: handle?.toLowerCase(), showId });
  if (!found) return DEAD;
  const { secret, ...owner } = found;
  if (!claims || secret === null) return { state: 'live', method: 'nfc', ...owner };

  const { issuedAt, expiresAt } = claims;
  const genuine = deriveToken({ ...claims, secret }, issuedAt);
  if (!timingSafeEqual(Buffer.from(genuine), Buffer.from(token))) return DEAD;
  return { state: now < expiresAt ? 'live' : 'expired', method: 'qr', claims, issuedAt, ...owner };
}

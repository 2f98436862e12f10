/** The rotating connect token. The phone derives it with no network; docs/connecting.md has the format. */
import { hmac } from '@noble/hashes/hmac.js';
import { sha256 } from '@noble/hashes/sha2.js';
import { concatBytes } from '@noble/hashes/utils.js';
import { base64urlnopad } from '@scure/base';
import { MINUTE } from '../time';

/** Counted from the end of the token's minute, so that a scan always has all of it. */
const TOKEN_LIFETIME = 10 * MINUTE;
export const ALLOWED_CLOCK_DRIFT = 2 * MINUTE;

const TOKEN = /^[A-Za-z0-9_-]{28}$/;
const KEY_ID_BYTES = 6;
const STAMP_BYTES = 5;
const SIGNATURE_BYTES = 10;

interface TokenKey {
  keyId: string;
  secret: string;
  /** Goes up when the member removes someone, which tells apart codes from either side of that moment. */
  edition?: number;
}

export interface TokenClaims {
  keyId: string;
  /** Whole minutes since 1970. */
  minute: number;
  edition: number;
  issuedAt: Date;
  expiresAt: Date;
}

const minuteOf = (time: Date | number) => Math.floor(Number(time) / MINUTE);

export const tokenExpiry = (time: Date | number) => new Date((minuteOf(time) + 1) * MINUTE + TOKEN_LIFETIME);

export function deriveToken({ keyId, secret, edition = 0 }: TokenKey, time: Date | number): string {
  const stamp = new DataView(new ArrayBuffer(STAMP_BYTES));
  stamp.setUint32(0, minuteOf(time));
  stamp.setUint8(4, edition);
  const claims = concatBytes(base64urlnopad.decode(keyId), new Uint8Array(stamp.buffer));
  const signature = hmac(sha256, base64urlnopad.decode(secret), claims).subarray(0, SIGNATURE_BYTES);
  return base64urlnopad.encode(concatBytes(claims, signature));
}

/** What a token says of itself. Only the server can tell whether that is true. */
export function readToken(token: string): TokenClaims | undefined {
  if (!TOKEN.test(token)) return undefined;
  const bytes = base64urlnopad.decode(token);
  const stamp = new DataView(bytes.buffer, bytes.byteOffset + KEY_ID_BYTES, STAMP_BYTES);
  const minute = stamp.getUint32(0);
  return {
    keyId: base64urlnopad.encode(bytes.subarray(0, KEY_ID_BYTES)),
    minute,
    edition: stamp.getUint8(4),
    issuedAt: new Date(minute * MINUTE),
    expiresAt: tokenExpiry(minute * MINUTE),
  };
}

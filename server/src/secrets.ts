import { hash, randomBytes } from 'node:crypto';

/** Random bytes, written safely for a URL. */
export const randomCode = (bytes: number) => randomBytes(bytes).toString('base64url');

/** What we store in place of a secret. */
export const digest = (secret: string) => hash('sha256', secret, 'base64url');

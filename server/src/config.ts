/** Settings from the environment, checked once at boot. */
import path from 'node:path';
import { z } from 'zod';
import { OperatorError } from './operatorError';

const webUrl = z.url({ protocol: /^https?$/, error: 'must be an http or https URL', abort: true });
const count = z.coerce
  .number({ error: 'must be a number' })
  .int('must be a whole number')
  .min(1, 'must be 1 or more');
const proxy = z.union([z.ipv4(), z.ipv6(), z.cidrv4(), z.cidrv6(), z.enum(['loopback', 'uniquelocal'])], {
  error: 'must be addresses, ranges, loopback or uniquelocal, comma-separated',
});
const list = (item: z.ZodType<string, string>) =>
  z
    .string()
    .transform((text) => text.split(',').map((part) => part.trim()))
    .pipe(z.array(item));

const Environment = z
  .object({
    PORT: count.max(65535).default(4000),
    HOST: z.string().default('127.0.0.1'),
    PUBLIC_URL: webUrl
      .refine((url) => new URL(url).href === `${new URL(url).origin}/`, 'must be an origin with no path')
      .transform((url) => new URL(url).origin)
      .optional(),
    DATA_DIR: z.string().default('./data'),
    DATABASE_URL: z.url({ protocol: /^postgres(ql)?$/, error: 'must be a postgres:// URL' }).optional(),
    DATABASE_POOL_SIZE: count.default(10),
    TRUST_PROXY: list(proxy).optional(),
    WRITES_PER_MINUTE: count.default(3000),
    SMTP_URL: z.url({ protocol: /^smtps?$/, error: 'must be an smtp:// or smtps:// URL' }).optional(),
    MAIL_FROM: z.string().includes('@', { error: 'must hold an email address' }).optional(),
    LOG_LEVEL: z.enum(['silent', 'error', 'warn', 'info', 'debug']).default('info'),
    INSTALL_URL: webUrl.optional(),
    TAG_SHOP_URL: webUrl.optional(),
    TERMS_URL: webUrl.optional(),
    PRIVACY_URL: webUrl.optional(),
    CONTACT_URL: z.url({ protocol: /^(https?|mailto)$/, error: 'must be a web or mailto: URL' }).optional(),
    MAP_TILE_URL: z
      .string()
      .regex(/^https?:\/\/(\{s\}\.)?[\w.:-]+\/.*\{z\}/, 'must be a URL with {z}, {x} and {y}')
      .optional(),
    MAP_ATTRIBUTION: z.string().optional(),
    APP_ID: z
      .string()
      .regex(/^[a-z]\w*(\.[a-z]\w*)+$/i, 'must look like com.example.app')
      .default('app.musicsocial'),
    APPLE_TEAM_ID: z
      .string()
      .regex(/^[A-Z0-9]{10}$/, 'must be ten capitals or digits')
      .optional(),
    ANDROID_CERT_SHA256: list(
      z
        .string()
        .toUpperCase()
        .regex(/^([0-9A-F]{2}:){31}[0-9A-F]{2}$/, 'must be SHA-256 fingerprints, comma-separated'),
    ).optional(),
  })
  .refine((env) => env.SMTP_URL || !env.PUBLIC_URL?.startsWith('https:'), {
    path: ['SMTP_URL'],
    error: 'is required when PUBLIC_URL is https, since sign-in codes would otherwise be printed',
  });

export type Config = ReturnType<typeof readConfig>;

export function readConfig(variables: Record<string, string | undefined>) {
  const parsed = Environment.safeParse(
    Object.fromEntries(Object.entries(variables).filter(([, value]) => value)),
  );
  if (!parsed.success) {
    const problems = parsed.error.issues.map((issue) => `${String(issue.path[0])}: ${issue.message}`);
    throw new OperatorError(`Check your settings.\n${problems.join('\n')}`);
  }
  const env = parsed.data;
  const publicUrl = env.PUBLIC_URL ?? `http://localhost:${env.PORT}`;
  return {
    port: env.PORT,
    host: env.HOST,
    publicUrl,
    dataDir: path.resolve(env.DATA_DIR),
    databaseUrl: env.DATABASE_URL,
    poolSize: env.DATABASE_POOL_SIZE,
    trustProxy: env.TRUST_PROXY ?? false,
    writesPerMinute: env.WRITES_PER_MINUTE,
    smtpUrl: env.SMTP_URL,
    mailFrom: env.MAIL_FROM ?? `no-reply@${new URL(publicUrl).hostname}`,
    logLevel: env.LOG_LEVEL,
    installUrl: env.INSTALL_URL ?? `${publicUrl}/app/`,
    tagShopUrl: env.TAG_SHOP_URL,
    termsUrl: env.TERMS_URL,
    privacyUrl: env.PRIVACY_URL,
    contactUrl: env.CONTACT_URL,
    mapTileUrl: env.MAP_TILE_URL,
    mapAttribution: env.MAP_ATTRIBUTION,
    appId: env.APP_ID,
    appleTeamId: env.APPLE_TEAM_ID,
    androidCertSha256: env.ANDROID_CERT_SHA256,
  };
}

/** Headers worked out once at boot. Nothing here limits who may embed a photo or a preview card. */
import type { Config } from '../config';
import type { Routes } from './routes';

const policy = (...directives: string[]) =>
  ["default-src 'none'", "base-uri 'none'", "frame-ancestors 'none'", ...directives].join('; ');

/** The web app runs scripts, which no other page does. */
export function webAppHeaders({ publicUrl, mapTileUrl }: Config) {
  const tiles = mapTileUrl?.replace('{s}', '*').split('/', 3).join('/') ?? '';
  return {
    'content-security-policy': policy(
      "script-src 'self' 'wasm-unsafe-eval'",
      "worker-src 'self'",
      // react-native-web writes its styles into the page.
      "style-src 'self' 'unsafe-inline'",
      `img-src 'self' blob: data: ${publicUrl} ${tiles}`.trim(),
      `connect-src 'self' blob: data: ${publicUrl}`,
      "font-src 'self' data:",
      "manifest-src 'self'",
      "form-action 'none'",
    ),
    // Tile servers ask which site is calling. The path, which may hold a connect token, stays private.
    'referrer-policy': 'strict-origin',
  };
}

export const securityHeaders = ({ publicUrl }: Config) => ({
  'content-security-policy': policy(
    "style-src 'unsafe-inline'",
    `img-src 'self' data: ${publicUrl}`,
    `form-action 'self' ${publicUrl}`,
  ),
  'x-content-type-options': 'nosniff',
  'referrer-policy': 'no-referrer',
  'cache-control': 'no-store',
  ...(publicUrl.startsWith('https:') && { 'strict-transport-security': 'max-age=31536000' }),
});

export const addSecurityHeaders: Routes = (app, { config }) => {
  const headers = securityHeaders(config);
  app.addHook('onRequest', (_request, reply, done) => {
    reply.headers(headers);
    done();
  });
};

import type { Routes } from '../../http/routes';
import { webAppHeaders } from '../../http/securityHeaders';
import { WEB_BUILD_DIR } from '../../paths';

const options = { config: { access: 'public' }, schema: { hide: true } } as const;

export const serveWebApp: Routes = async (app, { config }) => {
  const headers = webAppHeaders(config);
  await app.register(import('@fastify/static'), { root: WEB_BUILD_DIR, serve: false, preCompressed: true });

  for (const url of ['/', '/app']) app.get(url, options, (_request, reply) => reply.redirect('/app/'));

  app.get<{ Params: { '*': string } }>('/app/*', options, ({ params }, reply) => {
    const file = params['*'];
    reply.headers(headers);
    // Files in these folders carry a hash of their content in their names.
    if (/^(_expo|assets)\//.test(file)) return reply.sendFile(file, { maxAge: '1y', immutable: true });
    return reply.sendFile(/^[\w-]+\.(js|ico|png|json|wasm)$/.test(file) ? file : 'index.html');
  });
};

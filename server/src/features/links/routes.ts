/** The files by which iOS and Android agree to open our links in the app. */
import { notFound } from '../../http/errors';
import type { Routes } from '../../http/routes';

const APP_PATHS = ['/u/*', '/t/*', '/m/*'];
// A meetup's calendar file is for the browser to hand to the calendar.
const CALENDAR_FILES = '/m/*/event.ics';

const options = { config: { access: 'public' }, schema: { hide: true } } as const;

export const linkRoutes: Routes = (app, { config: { appId, appleTeamId, androidCertSha256 } }) => {
  app.get('/.well-known/apple-app-site-association', options, async () => {
    if (!appleTeamId) throw notFound('file');
    const components = [{ '/': CALENDAR_FILES, exclude: true }, ...APP_PATHS.map((path) => ({ '/': path }))];
    return { applinks: { details: [{ appIDs: [`${appleTeamId}.${appId}`], components }] } };
  });

  app.get('/.well-known/assetlinks.json', options, async () => {
    if (!androidCertSha256) throw notFound('file');
    return [
      {
        relation: ['delegate_permission/common.handle_all_urls'],
        target: {
          namespace: 'android_app',
          package_name: appId,
          sha256_cert_fingerprints: androidCertSha256,
        },
      },
    ];
  });
};

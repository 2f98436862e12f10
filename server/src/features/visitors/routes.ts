import type { Routes } from '../../http/routes';
import { claimRoutes } from './claimRoutes';
import { ownerRoutes } from './ownerRoutes';
import { pageRoutes } from './pageRoutes';

export const visitorRoutes: Routes = async (app, services) => {
  await ownerRoutes(app, services);
  await claimRoutes(app, services);
  // In a scope of their own, so that only the pages accept forms.
  await app.register(async (scope: typeof app) => pageRoutes(scope, services));
};

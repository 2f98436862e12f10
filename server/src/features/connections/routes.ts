import type { Routes } from '../../http/routes';
import { partingRoutes } from './partingRoutes';
import { scanRoutes } from './scanRoutes';

export const connectionRoutes: Routes = async (app, services) => {
  for (const routes of [scanRoutes, partingRoutes]) await routes(app, services);
};

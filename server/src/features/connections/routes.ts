import type { Routes } from '../../http/routes';
import { partingRoutes } from './partingRoutes';
import { peopleRoutes } from './peopleRoutes';
import { scanRoutes } from './scanRoutes';
import { tagRoutes } from './tagRoutes';

export const connectionRoutes: Routes = async (app, services) => {
  for (const routes of [scanRoutes, peopleRoutes, partingRoutes, tagRoutes]) await routes(app, services);
};

import type { Routes } from '../../http/routes';

export const connectionRoutes: Routes = () => undefined;

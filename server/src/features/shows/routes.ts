import type { Routes } from '../../http/routes';

export const showRoutes: Routes = () => undefined;

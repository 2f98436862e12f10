import type { Routes } from '../../http/routes';

export const linkRoutes: Routes = () => undefined;

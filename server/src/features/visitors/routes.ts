import type { Routes } from '../../http/routes';

export const visitorRoutes: Routes = () => undefined;

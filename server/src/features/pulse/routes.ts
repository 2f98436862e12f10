import type { Routes } from '../../http/routes';

export const pulseRoutes: Routes = () => undefined;

import type { Routes } from '../../http/routes';

export const meetupRoutes: Routes = () => undefined;

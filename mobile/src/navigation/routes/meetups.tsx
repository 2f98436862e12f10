import type { FeatureRoutes } from '../params';

export const meetupsRoutes: FeatureRoutes = {};

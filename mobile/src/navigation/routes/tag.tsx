import type { FeatureRoutes } from '../params';

export const tagRoutes: FeatureRoutes = {};

import type { FeatureRoutes } from '../params';

export const settingsRoutes: FeatureRoutes = {};

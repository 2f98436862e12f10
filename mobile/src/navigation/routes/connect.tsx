import { Screen } from '../../components/ui';
import type { FeatureRoutes } from '../params';

export const connectRoutes: FeatureRoutes = {
  tabs: { Connect: () => <Screen title="Connect">{null}</Screen> },
};

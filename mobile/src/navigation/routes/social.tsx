import { Screen } from '../../components/ui';
import type { FeatureRoutes } from '../params';

export const socialRoutes: FeatureRoutes = { tabs: { Pulse: () => <Screen title="Pulse">{null}</Screen> } };

import { Screen } from '../../components/ui';
import type { FeatureRoutes } from '../params';

export const showsRoutes: FeatureRoutes = { tabs: { Shows: () => <Screen title="Shows">{null}</Screen> } };

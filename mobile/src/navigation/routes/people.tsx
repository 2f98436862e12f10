import { Screen } from '../../components/ui';
import type { FeatureRoutes } from '../params';

export const peopleRoutes: FeatureRoutes = {
  tabs: {
    People: () => <Screen title="People">{null}</Screen>,
    Journal: () => <Screen title="Journal">{null}</Screen>,
  },
};

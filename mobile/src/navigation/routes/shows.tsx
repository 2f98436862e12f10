import { Screen } from '../../components/ui';
import { KeepShows } from '../../components/shows/KeepShows';
import type { FeatureRoutes } from '../params';

export const showsRoutes: FeatureRoutes = {
  tabs: { Shows: () => <Screen title="Shows">{null}</Screen> },
  Companion: KeepShows,
};

import { UnsentScreen } from '../../screens/UnsentScreen';
import type { FeatureRoutes } from '../params';
import { connectRoutes } from './connect';
import { meetupsRoutes } from './meetups';
import { peopleRoutes } from './people';
import { settingsRoutes } from './settings';
import { showsRoutes } from './shows';
import { socialRoutes } from './social';
import { tagRoutes } from './tag';

const outboxRoutes: FeatureRoutes = {
  details: { Unsent: ({ navigation }) => <UnsentScreen onBack={navigation.goBack} /> },
};

export const FEATURE_ROUTES = [
  connectRoutes,
  tagRoutes,
  peopleRoutes,
  showsRoutes,
  meetupsRoutes,
  socialRoutes,
  settingsRoutes,
  outboxRoutes,
];

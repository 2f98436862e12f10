import { TagScreen } from '../../screens/TagScreen';
import type { FeatureRoutes } from '../params';

export const tagRoutes: FeatureRoutes = {
  details: { Tag: ({ navigation }) => <TagScreen onBack={navigation.goBack} /> },
};

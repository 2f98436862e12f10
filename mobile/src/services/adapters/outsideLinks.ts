import { Linking } from 'react-native';
import { toast } from '../toasts';

/** Opens a link in whichever app takes it; a browser uses a new tab. A phone rejects a link that no app takes. */
export const openOutside = (url: string, failure = `Couldn't open ${url}`): void =>
  void Linking.openURL(url).catch(() => toast(failure, 'warning'));

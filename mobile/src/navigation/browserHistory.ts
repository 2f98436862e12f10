import type { LinkingOptions } from '@react-navigation/native';
import { Platform } from 'react-native';
import type { StackParams } from './params';

/**
 * Lets a browser's Back button close a screen, as Android's does. The address stays the same: links come in
 * through the store, which keeps them across sign-in.
 */
export const BROWSER_HISTORY: LinkingOptions<StackParams> | undefined =
  Platform.OS === 'web'
    ? { prefixes: [], getStateFromPath: () => undefined, getPathFromState: () => window.location.pathname }
    : undefined;

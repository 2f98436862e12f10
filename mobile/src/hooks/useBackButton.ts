import { useEffect, useEffectEvent } from 'react';
import { Platform } from 'react-native';
import { takeBackButton } from '../services/adapters/backButton';

/** For steps within one screen, where Android's or a browser's Back would otherwise leave the app. */
export function useBackButton(active: boolean, onBack: () => void): void {
  const goBack = useEffectEvent(onBack);
  useEffect(() => (active ? takeBackButton(() => goBack()) : undefined), [active]);
}

/** For screens, tabs and sheets, which on a phone hear Back by themselves. */
export const useBrowserBack = (active: boolean, onBack: () => void) =>
  useBackButton(active && Platform.OS === 'web', onBack);

import { useEffect, useEffectEvent } from 'react';
import { BackHandler, Platform } from 'react-native';

/** For steps within one screen, where Android's Back would otherwise leave the app. */
export function useBackButton(active: boolean, onBack: () => void): void {
  const goBack = useEffectEvent(onBack);
  useEffect(() => {
    if (!active || Platform.OS !== 'android') return undefined;
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      goBack();
      return true;
    });
    return () => subscription.remove();
  }, [active]);
}

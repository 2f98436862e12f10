import { BackHandler } from 'react-native';

/** Takes the system's Back until the returned function is called. The latest taker hears it. */
export function takeBackButton(onBack: () => void): () => void {
  const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
    onBack();
    return true;
  });
  return () => subscription.remove();
}

/** Only a browser can ask before it reloads or closes the app. */
export const askBeforeUnload = () => (): void => undefined;

import * as Linking from 'expo-linking';

/** Reports the link that started the app, then each that brings it forward. Returns the function that stops it. */
export function watchOpenedLinks(onLink: (url: string) => void): () => void {
  void Linking.getInitialURL().then((url) => url && onLink(url));
  const subscription = Linking.addEventListener('url', ({ url }) => onLink(url));
  return () => subscription.remove();
}

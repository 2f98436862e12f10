/** The root: nests the error boundary, the store, the theme, the navigator and the toasts. */
import { useEffect, useLayoutEffect, useState } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { Provider } from 'react-redux';
import { Themed } from './src/components/Themed';
import { CrashGuard, PhoneWidth, Toasts } from './src/components/ui';
import { RootNavigator } from './src/navigation/RootNavigator';
import { createAppStore } from './src/store';
import { startLiveUpdates } from './src/store/live';
import { keepOpenedLinks } from './src/store/openedLinks';
import { useBundledFonts } from './src/theme/fonts';

export function App() {
  const [{ store, restored, stop }] = useState(() => createAppStore());
  const [ready, setReady] = useState(false);
  const fontsReady = useBundledFonts();

  useEffect(() => {
    void restored.then(() => setReady(true));
    const stopLiveUpdates = startLiveUpdates(store);
    return () => {
      stopLiveUpdates();
      void stop();
    };
  }, [store, restored, stop]);

  // Before any screen's effects, so that a browser's history never copies the link in the address.
  useLayoutEffect(() => (ready ? keepOpenedLinks(store) : undefined), [ready, store]);

  if (!ready || !fontsReady) return null;
  return (
    <GestureHandlerRootView>
      <SafeAreaProvider>
        <Provider store={store}>
          <Themed>
            <PhoneWidth>
              <CrashGuard>
                <RootNavigator />
              </CrashGuard>
              <Toasts />
            </PhoneWidth>
          </Themed>
        </Provider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}

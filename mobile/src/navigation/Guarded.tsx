import { useIsFocused } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { Platform, View } from 'react-native';
import { CrashGuard } from '../components/ui';

/** Wraps every screen in an error boundary. In a browser it also keeps a covered screen from the keyboard's focus. */
export function Guarded({ onBack, children }: { onBack?(): void; children: ReactNode }) {
  const covered = !useIsFocused() && Platform.OS === 'web';
  return (
    <View style={[{ flex: 1 }, covered && ({ visibility: 'hidden' } as object)]}>
      <CrashGuard onBack={onBack}>{children}</CrashGuard>
    </View>
  );
}

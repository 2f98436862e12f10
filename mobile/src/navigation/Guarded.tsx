import { useIsFocused } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { Platform, View } from 'react-native';
import { CrashGuard, ScreenLayer } from '../components/ui';
import { useBrowserBack } from '../hooks/useBackButton';

interface GuardedProps {
  /** It holds screens of its own, which take the focus in its place. */
  nesting?: boolean;
  onBack?(): void;
  children: ReactNode;
}

/** Wraps every screen in an error boundary, gives it the focus while it is in front, and hides it from Tab while not. */
export function Guarded({ nesting, onBack, children }: GuardedProps) {
  const covered = !useIsFocused();
  useBrowserBack(Boolean(onBack) && !nesting, () => onBack?.());
  const screen = <CrashGuard onBack={onBack}>{children}</CrashGuard>;
  return (
    <View style={[{ flex: 1 }, covered && Platform.OS === 'web' && ({ visibility: 'hidden' } as object)]}>
      {nesting ? screen : <ScreenLayer covered={covered}>{screen}</ScreenLayer>}
    </View>
  );
}

import { type ReactNode, useState } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import { useAnnouncement } from './layers';
import { Text } from './Text';

interface StatusProps {
  /** What the children say. */
  message: string;
  /** Spoken, and not drawn, when the message goes. */
  allClear?: string;
  children: ReactNode;
}

/** Around a strip that comes and goes. It stays mounted, since a browser reads only regions that it already knows. */
export function Status({ message, allClear, children }: StatusProps) {
  const [raised, setRaised] = useState(false);
  if (message && !raised) setRaised(true);
  useAnnouncement(message || allClear);
  if (Platform.OS !== 'web') return children;
  return (
    <View aria-live="polite">
      {children}
      {raised && !message && allClear ? <Text style={styles.unseen}>{allClear}</Text> : null}
    </View>
  );
}

const styles = StyleSheet.create({
  unseen: { position: 'absolute', width: 1, height: 1, overflow: 'hidden', opacity: 0 },
});

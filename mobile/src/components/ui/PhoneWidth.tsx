import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTheme, WIDEST } from '../../theme';

/** On a tablet or a desktop, keeps the app to a column in the middle. */
export function PhoneWidth({ children }: { children: ReactNode }) {
  const { colours } = useTheme();
  return (
    <View style={[styles.window, { backgroundColor: colours.page }]}>
      <View style={[styles.column, { outlineColor: colours.divider }]}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  window: { flex: 1, alignItems: 'center' },
  column: { flex: 1, width: '100%', maxWidth: WIDEST, outlineWidth: 1, outlineStyle: 'solid' },
});

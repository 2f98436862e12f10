import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector, GestureHandlerRootView } from 'react-native-gesture-handler';
import { space, useTheme } from '../../theme';

const CLOSING_PULL = 48;

/** A sheet's handle and heading, which close it when pulled down. */
export function SheetGrip({ onClose, children }: { onClose(): void; children: ReactNode }) {
  const { colours } = useTheme();
  const pull = Gesture.Pan()
    .activeOffsetY(12)
    .runOnJS(true)
    .onEnd(({ translationY }, finished) => finished && translationY > CLOSING_PULL && onClose());
  return (
    // Android draws a modal in a window of its own, which needs its own root.
    <GestureHandlerRootView style={styles.root}>
      <GestureDetector gesture={pull}>
        <View collapsable={false}>
          <View style={[styles.handle, { backgroundColor: colours.divider }]} />
          {children}
        </View>
      </GestureDetector>
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({
  root: { flexGrow: 0 },
  handle: { alignSelf: 'center', width: 36, height: 4, marginTop: space.sm, borderRadius: 2 },
});

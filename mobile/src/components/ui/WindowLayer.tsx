import { type ReactNode, useLayoutEffect } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';
import { FullWindowOverlay } from 'react-native-screens';

/**
 * Stands in for a native modal on iOS, which refuses to present one while another is open or still leaving.
 * These layers stack in the order that they mount, above any share sheet or picker.
 */
export function WindowLayer({ children }: { children: ReactNode }) {
  // As a modal does, it takes the keyboard from the field beneath and keeps its touches to itself.
  useLayoutEffect(() => Keyboard.dismiss(), []);
  return (
    <FullWindowOverlay>
      <View collapsable={false} onStartShouldSetResponder={() => true} style={StyleSheet.absoluteFill}>
        {children}
      </View>
    </FullWindowOverlay>
  );
}

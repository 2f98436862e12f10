import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';
import { useFirstFocus } from './layers';
import { Text, type TextProps } from './Text';

/** A bar does not scroll, so its text grows by half at most and leaves the body its room. */
export const BAR_GROWTH = 1.5;

/** The heading of a screen or sheet, where the focus starts. */
export function Title({ style, ...props }: Omit<TextProps, 'style'> & { style?: StyleProp<ViewStyle> }) {
  return (
    <View ref={useFirstFocus()} accessible role="heading" style={[styles.ringless, style]}>
      <Text {...props} role={undefined} />
    </View>
  );
}

/** Takes the focus on a screen that has no title. */
export function Untitled() {
  return <View ref={useFirstFocus()} collapsable={false} style={styles.ringless} />;
}

// Nothing here can be operated, so a focus ring would mislead.
const styles = StyleSheet.create({ ringless: { outlineWidth: 0, outlineStyle: 'solid' } });

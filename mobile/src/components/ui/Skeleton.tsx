import { useEffect } from 'react';
import { View } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withRepeat, withTiming } from 'react-native-reanimated';
import { radius, space, useTheme } from '../../theme';

/** Blocks the height of the rows or cards that are on their way. */
export function Skeleton({ count = 5, height = 64 }: { count?: number; height?: number }) {
  const { colours, reducedMotion } = useTheme();
  const opacity = useSharedValue(0.3);
  useEffect(() => {
    opacity.set(reducedMotion ? 0.5 : withRepeat(withTiming(0.7, { duration: 800 }), -1, true));
  }, [opacity, reducedMotion]);
  const breathing = useAnimatedStyle(() => ({ opacity: opacity.get() }));
  return (
    <Animated.View
      accessible
      role="progressbar"
      aria-label="Loading"
      style={[{ gap: space.sm, paddingVertical: space.sm }, breathing]}
    >
      {Array.from({ length: count }, (_, index) => (
        <View key={index} style={{ height, borderRadius: radius.sm, backgroundColor: colours.divider }} />
      ))}
    </Animated.View>
  );
}

import { useEffect } from 'react';
import type { ViewProps } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withDelay, withTiming } from 'react-native-reanimated';
import { useTheme } from '../../theme';

/** Fades and rises into place; `order` staggers siblings. */
export function Entrance({ order = 0, style, ...props }: ViewProps & { order?: number }) {
  const { reducedMotion } = useTheme();
  const shown = useSharedValue(reducedMotion ? 1 : 0);
  useEffect(() => {
    shown.set(reducedMotion ? 1 : withDelay(order * 70, withTiming(1, { duration: 300 })));
  }, [shown, order, reducedMotion]);
  const rise = useAnimatedStyle(() => ({
    opacity: shown.get(),
    transform: [{ translateY: (1 - shown.get()) * 12 }],
  }));
  return <Animated.View style={[style, rise]} {...props} />;
}

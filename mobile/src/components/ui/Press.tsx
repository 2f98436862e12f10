import { type ReactNode, useRef } from 'react';
import {
  Pressable,
  type PressableProps,
  type StyleProp,
  StyleSheet,
  type View,
  type ViewStyle,
} from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withSpring } from 'react-native-reanimated';
import { buzz, type Haptic } from '../../services/adapters/haptics';
import { notePress } from '../../services/focus';
import { TOUCH_TARGET, useTheme } from '../../theme';

const Springy = Animated.createAnimatedComponent(Pressable);
const SPRING = { stiffness: 400, damping: 30, mass: 1 };
const CHOICES = ['checkbox', 'radio', 'switch', 'tab'];

interface PressProps extends Omit<PressableProps, 'style' | 'children' | 'onPress'> {
  /** What a screen reader says. */
  label: string;
  onPress(): unknown;
  haptic?: Haptic;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** Under every control: a label, a role, a thumb-sized target, a haptic, and a spring unless motion is reduced. */
export function Press({ label, onPress, haptic = 'tap', role = 'button', style, ...props }: PressProps) {
  const { reducedMotion } = useTheme();
  const control = useRef<View>(null);
  const depth = useSharedValue(0);
  const pressed = useAnimatedStyle(() => ({
    opacity: 1 - depth.get() * 0.2,
    transform: [{ scale: reducedMotion ? 1 : 1 - depth.get() * 0.03 }],
  }));
  const sinkTo = (to: number) => depth.set(reducedMotion ? to : withSpring(to, SPRING));

  function press() {
    buzz(haptic);
    notePress(role === 'tab' ? undefined : control);
    onPress();
  }

  // In a browser, Pressable answers the space bar only on buttons.
  const spaceBar: object = {
    onKeyDown(event: KeyboardEvent) {
      if (event.key !== ' ' || !CHOICES.includes(role) || props.disabled) return;
      event.preventDefault();
      if (!event.repeat) press();
    },
  };
  return (
    <Springy
      ref={control}
      role={role}
      aria-label={label}
      onPress={press}
      {...spaceBar}
      onPressIn={() => sinkTo(1)}
      onPressOut={() => sinkTo(0)}
      style={[styles.target, style, pressed]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  target: { minWidth: TOUCH_TARGET, minHeight: TOUCH_TARGET, justifyContent: 'center' },
});

/** Two faces and the wave of sound between them, which lies flat until they connect. */
import { type ComponentProps, useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, {
  type SharedValue,
  useAnimatedStyle,
  useSharedValue,
  withDelay,
  withSpring,
} from 'react-native-reanimated';
import { POSTER_LIGHTS, useTheme } from '../../theme';
import { Avatar } from '../ui';

type Face = ComponentProps<typeof Avatar>['person'];

const WAVE = [0.18, 0.45, 0.75, 0.45, 1, 0.45, 0.75, 0.45, 0.18];
const BAR_WIDTH = 4;
const BOUNCE = { stiffness: 180, damping: 6, mass: 1 };
const GLIDE = { stiffness: 120, damping: 14, mass: 1 };

/** Where each piece comes to rest, in face widths from the middle: clear of the faces, and of the words below. */
const CONFETTI = [
  [0.3, -0.58],
  [0.62, -0.46],
  [1.55, -0.62],
  [1.85, -0.2],
  [2.15, -0.5],
  [1.8, 0.36],
  [2.2, 0.14],
].flatMap(([x = 0, y = 0], index) => [
  { x: -x, y },
  { x: x + 0.05, y: y + (index % 2 ? 0.1 : -0.06) },
]);

/** Springs from 0 to 1. With reduced motion, or nothing to celebrate, it starts there. */
function useArrival(moving: boolean, delay: number, spring: typeof GLIDE) {
  const still = useTheme().reducedMotion || !moving;
  const progress = useSharedValue(still ? 1 : 0);
  useEffect(() => {
    progress.set(still ? 1 : withDelay(delay, withSpring(1, spring)));
  }, [progress, still, delay, spring]);
  return progress;
}

function Bar({ height, order, live }: { height: number; order: number; live: boolean }) {
  const { colours } = useTheme();
  const level = useArrival(live, 300 + order * 50, BOUNCE);
  const bounce = useAnimatedStyle(() => ({ transform: [{ scaleY: level.get() }] }));
  const look = live
    ? { height, backgroundColor: colours.accent }
    : { height: BAR_WIDTH, backgroundColor: colours.border };
  return <Animated.View style={[styles.bar, look, bounce]} />;
}

function Piece({ x, y, order, burst }: { x: number; y: number; order: number; burst: SharedValue<number> }) {
  const flight = useAnimatedStyle(() => ({
    transform: [
      { translateX: x * burst.get() },
      { translateY: y * burst.get() },
      { rotate: `${burst.get() * (200 + order * 47)}deg` },
      { scale: burst.get() },
    ],
  }));
  const look = { height: order % 3 ? 10 : 5, backgroundColor: POSTER_LIGHTS[order % POSTER_LIGHTS.length] };
  return <Animated.View style={[styles.piece, look, flight]} />;
}

interface MeetingProps {
  me: Face;
  them: Face;
  size: number;
  connected: boolean;
}

export function Meeting({ me, them, size, connected }: MeetingProps) {
  const closing = useArrival(connected, 100, GLIDE);
  const burst = useArrival(connected, 400, GLIDE);
  const fromLeft = useAnimatedStyle(() => ({ transform: [{ translateX: (closing.get() - 1) * size }] }));
  const fromRight = useAnimatedStyle(() => ({ transform: [{ translateX: (1 - closing.get()) * size }] }));
  return (
    <View aria-hidden style={styles.row}>
      {connected &&
        CONFETTI.map(({ x, y }, order) => (
          <Piece key={order} x={x * size} y={y * size} order={order} burst={burst} />
        ))}
      <Animated.View style={fromLeft}>
        <Avatar person={me} size={size} />
      </Animated.View>
      <View style={styles.wave}>
        {WAVE.map((level, order) => (
          <Bar key={order} height={level * size * 0.7} order={order} live={connected} />
        ))}
      </View>
      <Animated.View style={fromRight}>
        <Avatar person={them} size={size} />
      </Animated.View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', justifyContent: 'center', gap: 8 },
  wave: { flexDirection: 'row', alignItems: 'center', gap: 3 },
  bar: { width: BAR_WIDTH, borderRadius: BAR_WIDTH / 2 },
  piece: { position: 'absolute', top: '46%', left: '49%', width: 5, borderRadius: 2.5 },
});

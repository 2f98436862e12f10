import type { Person } from '@music-social/core';
import { useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withDelay, withSpring } from 'react-native-reanimated';
import { useTheme } from '../../theme';
import { Avatar } from '../ui';

const WAVE = [8, 18, 32, 20, 40, 20, 32, 18, 8];
const BOUNCE = { stiffness: 180, damping: 6, mass: 1 };

function Bar({ height, order }: { height: number; order: number }) {
  const { colours, reducedMotion } = useTheme();
  const level = useSharedValue(reducedMotion ? 1 : 0.1);
  useEffect(() => {
    level.set(reducedMotion ? 1 : withDelay(200 + order * 60, withSpring(1, BOUNCE)));
  }, [level, order, reducedMotion]);
  const bounce = useAnimatedStyle(() => ({ transform: [{ scaleY: level.get() }] }));
  return <Animated.View style={[styles.bar, { height, backgroundColor: colours.accent }, bounce]} />;
}

/** Two faces, and a wave of sound that runs from one to the other. */
export function Meeting({ from, to }: { from: Person; to: Person }) {
  return (
    <View aria-hidden style={styles.row}>
      <Avatar person={from} size={48} />
      <View style={styles.wave}>
        {WAVE.map((height, order) => (
          <Bar key={order} height={height} order={order} />
        ))}
      </View>
      <Avatar person={to} size={48} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', justifyContent: 'center', gap: 12 },
  wave: { flexDirection: 'row', alignItems: 'center', gap: 4 },
  bar: { width: 4, borderRadius: 2 },
});

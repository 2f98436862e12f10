/** Stands in for what is on its way, in its shape, so that little moves when it arrives. */
import { type ReactNode, useEffect } from 'react';
import { StyleSheet, View, type ViewStyle } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withRepeat, withTiming } from 'react-native-reanimated';
import { radius, space, useTheme } from '../../theme';
import { Card } from './Card';

/** Uneven, as real lines are. */
const lengthAt = (index: number) => `${[62, 46, 72, 38, 54][index % 5] ?? 0}%` as const;

function Block(style: ViewStyle) {
  return <View style={[{ borderRadius: radius.sm, backgroundColor: useTheme().colours.divider }, style]} />;
}

function Lines({ index, beside }: { index: number; beside: ReactNode }) {
  return (
    <View style={styles.row}>
      {beside}
      <View style={styles.lines}>
        <Block height={14} width={lengthAt(index)} />
        <Block height={10} width={lengthAt(index + 3)} />
      </View>
    </View>
  );
}

const SHAPES = {
  row: (index: number) => (
    <Lines index={index} beside={<Block width={44} height={44} borderRadius={radius.pill} />} />
  ),
  card: (index: number) => (
    <Card>
      <Lines index={index} beside={<Block width={64} height={64} />} />
      <Block height={14} width="35%" />
    </Card>
  ),
  bubble: (index: number) => (
    <Block
      height={56}
      width={lengthAt(index)}
      borderRadius={radius.lg}
      alignSelf={index % 2 ? 'flex-end' : 'flex-start'}
    />
  ),
};

interface SkeletonProps {
  count?: number;
  shape?: keyof typeof SHAPES;
  /** Plain blocks of this height, in place of a shape. */
  height?: number;
}

export function Skeleton({ count = 5, shape = 'row', height }: SkeletonProps) {
  const { reducedMotion } = useTheme();
  const opacity = useSharedValue(0.3);
  useEffect(() => {
    opacity.set(reducedMotion ? 0.7 : withRepeat(withTiming(0.7, { duration: 800 }), -1, true));
  }, [opacity, reducedMotion]);
  const breathing = useAnimatedStyle(() => ({ opacity: opacity.get() }));
  return (
    <Animated.View accessible role="progressbar" aria-label="Loading" style={[styles.list, breathing]}>
      {Array.from({ length: count }, (_, index) => (
        <View key={index}>{height ? <Block height={height} /> : SHAPES[shape](index)}</View>
      ))}
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  list: { gap: space.sm, paddingVertical: space.sm },
  row: { flexDirection: 'row', alignItems: 'center', gap: 12, minHeight: 60 },
  lines: { flex: 1, gap: space.sm },
});

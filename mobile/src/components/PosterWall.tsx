import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { ClipPath, Defs, G, LinearGradient, Rect, Stop } from 'react-native-svg';
import { space, useTheme } from '../theme';
import { Poster, POSTER_HEIGHT } from './shows/ShowArt';

const WIDTH = 80;
const GAP = 7;

// Any name draws a poster. With these, no two neighbours look alike.
const POSTERS = [
  ['groove', 'techno', 'lights'],
  ['house', 'solo', 'snare', 'merch'],
  ['disco', 'delay', 'synth'],
  ['riff', 'crowd', 'setlist', 'bridge'],
  ['amp', 'stage', 'vinyl'],
].flatMap((names, column, columns) =>
  names.map((name, row) => ({
    name,
    x: (column - columns.length / 2) * (WIDTH + GAP),
    y: (row - names.length / 2) * (POSTER_HEIGHT + GAP),
  })),
);

/** A wall of posters that fades into the page. It takes only spare height, which the keyboard can take back. */
export function PosterWall() {
  const { page } = useTheme().colours;
  const [{ width, height }, setSize] = useState({ width: 0, height: 0 });
  return (
    <View aria-hidden style={styles.wall} onLayout={({ nativeEvent }) => setSize(nativeEvent.layout)}>
      <Svg style={StyleSheet.absoluteFill} width={width} height={height}>
        <Defs>
          <ClipPath id="sheet">
            <Rect width={WIDTH} height={POSTER_HEIGHT} rx={8} />
          </ClipPath>
          <LinearGradient id="fade" x1={0} y1={0} x2={0} y2={1}>
            <Stop offset={0} stopColor={page} />
            <Stop offset={0.15} stopColor={page} stopOpacity={0} />
            <Stop offset={0.5} stopColor={page} stopOpacity={0} />
            <Stop offset={0.98} stopColor={page} />
          </LinearGradient>
        </Defs>
        <G transform={`translate(${width / 2} ${height / 2}) rotate(-9) scale(1.45)`}>
          {POSTERS.map(({ name, x, y }) => (
            <G key={name} transform={`translate(${x} ${y})`}>
              <G clipPath="url(#sheet)">
                <Poster artist={name} width={WIDTH} />
              </G>
            </G>
          ))}
        </G>
        <Rect width={width} height={height} fill="url(#fade)" />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  wall: { flexGrow: 1, marginHorizontal: -space.gutter, marginTop: -space.sm, marginBottom: -space.md },
});

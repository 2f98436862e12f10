import { avatarColour, foldName } from '@music-social/core';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';
import Svg, { Path } from 'react-native-svg';

const STEP = 10;
const HEIGHT = 60;

/** A sound wave that is the same for an artist wherever they appear. */
function waveOf(name: string, bars: number): string {
  let seed = Array.from(name).reduce((sum, letter) => (sum * 31 + letter.charCodeAt(0)) % 65_521, 7);
  let path = '';
  for (let bar = 0; bar < bars; bar++) {
    seed = (seed * 75 + 74) % 65_537;
    const swell = Math.sin((Math.PI * (bar + 0.5)) / bars);
    const reach = 2 + 25 * swell * (0.25 + (0.75 * (seed % 100)) / 100);
    path += `M${(bar + 0.5) * STEP} ${HEIGHT / 2 - reach}v${2 * reach}`;
  }
  return path;
}

interface ShowArtProps {
  artist: string;
  bars: number;
  style: StyleProp<ViewStyle>;
}

export function ShowArt({ artist, bars, style }: ShowArtProps) {
  const name = foldName(artist);
  return (
    <View aria-hidden style={[styles.art, { backgroundColor: avatarColour(name) }, style]}>
      <Svg width="100%" height="100%" viewBox={`0 0 ${bars * STEP} ${HEIGHT}`}>
        <Path d={waveOf(name, bars)} stroke="white" strokeWidth={4.5} strokeLinecap="round" />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({ art: { padding: 10, overflow: 'hidden' } });

/** A poster drawn from an artist's name, so that it is the same wherever they appear. */
import { AVATAR_COLOURS, foldName } from '@music-social/core';
import { useId } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';
import Svg, { Defs, LinearGradient, Path, Rect, Stop } from 'react-native-svg';
import { POSTER_LIGHTS, radius } from '../../theme';

const HEIGHT = 100;

/** Draws across `width`, taking its choices from `random`. */
type Motif = (width: number, random: () => number) => string;

const times = (count: number, draw: (index: number) => string) =>
  Array.from({ length: Math.ceil(count) }, (_, index) => draw(index)).join('');
const disc = (x: number, y: number, size: number) =>
  `M${x - size} ${y}a${size} ${size} 0 1 0 ${2 * size} 0a${size} ${size} 0 1 0 ${-2 * size} 0z`;

const levels: Motif = (width, random) =>
  times(width / 14, (bar) => `M${2 + bar * 14.3} ${HEIGHT}v${-18 - 66 * random()}h10V${HEIGHT}z`);

const grooves: Motif = (width, random) => {
  const [x, y] = [width * (0.55 + 0.3 * random()), HEIGHT * (0.3 + 0.5 * random())];
  return times(2 * Math.ceil(width / 30) + 1, (ring) => disc(x, y, 9 + ring * 8.5));
};

const spotlights: Motif = (width, random) => {
  const x = width * (0.2 + 0.6 * random());
  const step = width / 3.5;
  return times(14, (beam) => `M${x} -8L${x + (beam - 7) * step} ${HEIGHT}h${step * 0.45}z`);
};

const halftone: Motif = (width, random) => {
  const phase = 6 * random();
  return times(width / 20, (column) =>
    times(5, (row) =>
      disc(10 + column * 20, 10 + row * 20, 5.5 + 4 * Math.sin(phase + 0.7 * column + 0.6 * row)),
    ),
  );
};

const waves: Motif = (width, random) => {
  const [swell, length] = [16 + 16 * random(), 44 + 20 * random()];
  const bends = Math.ceil(width / length);
  const along = (way: number, lift: number) =>
    times(
      bends,
      (bend) =>
        `q${(way * length) / 2} ${(way > 0 ? bend : bends - 1 - bend) % 2 ? lift : -lift} ${way * length} 0`,
    );
  return times(6, (line) => `M0 ${line * 21 - 6}${along(1, swell)}v9${along(-1, swell)}z`);
};

// The light that suits each of AVATAR_COLOURS; opposite hues turn muddy where they fade.
const [CYAN, AMBER, PINK, LIME, ORANGE] = POSTER_LIGHTS;
const LIGHTS = [CYAN, PINK, ORANGE, LIME, AMBER, CYAN, PINK, AMBER];

const MOTIFS = [levels, grooves, spotlights, halftone, waves];

function posterOf(artist: string, width: number) {
  let seed = Array.from(foldName(artist)).reduce(
    (sum, letter) => (sum * 31 + letter.charCodeAt(0)) % 65_521,
    7,
  );
  const random = () => (seed = (seed * 75 + 74) % 65_537) / 65_537;
  const below = (count: number) => Math.floor(random() * count);
  const inks = below(LIGHTS.length);
  return {
    ground: AVATAR_COLOURS[inks],
    light: LIGHTS[inks],
    litAt: below(HEIGHT),
    path: MOTIFS[below(MOTIFS.length)]?.(width, random),
  };
}

export { HEIGHT as POSTER_HEIGHT };

/** Goes inside an Svg, which must crop it. */
export function Poster({ artist, width }: { artist: string; width: number }) {
  const id = useId().replace(/\W/g, '');
  const { ground, light, litAt, path } = posterOf(artist, width);
  return (
    <>
      <Defs>
        <LinearGradient
          id={id}
          gradientUnits="userSpaceOnUse"
          x1={0}
          y1={HEIGHT - litAt}
          x2={width}
          y2={litAt}
        >
          <Stop offset={0} stopColor={light} stopOpacity={0.15} />
          <Stop offset={1} stopColor={light} />
        </LinearGradient>
      </Defs>
      <Rect width={width} height={HEIGHT} fill={ground} />
      <Path d={path} fill={`url(#${id})`} fillRule="evenodd" />
    </>
  );
}

interface ShowArtProps {
  artist: string;
  /** Width over height. A frame of another shape crops the picture. */
  aspect: number;
  style: StyleProp<ViewStyle>;
}

export function ShowArt({ artist, aspect, style }: ShowArtProps) {
  const width = aspect * HEIGHT;
  return (
    <View aria-hidden style={[styles.frame, style]}>
      <Svg width="100%" height="100%" viewBox={`0 0 ${width} ${HEIGHT}`} preserveAspectRatio="xMidYMid slice">
        <Poster artist={artist} width={width} />
      </Svg>
    </View>
  );
}

export const ShowThumb = ({ artist, size = 48 }: { artist: string; size?: number }) => (
  <ShowArt artist={artist} aspect={1} style={{ width: size, height: size, borderRadius: radius.sm }} />
);

const styles = StyleSheet.create({ frame: { overflow: 'hidden' } });

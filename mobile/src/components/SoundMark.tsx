import { MARK } from '@music-social/core';
import { View } from 'react-native';
import { useTheme } from '../theme';

const SCALE = 0.5;

export function SoundMark() {
  const { colours } = useTheme();
  const [width, gap] = [MARK.barWidth * SCALE, MARK.gap * SCALE];
  return (
    <View aria-hidden style={{ flexDirection: 'row', alignItems: 'center', gap }}>
      {MARK.bars.map(({ height, colour }, index) => (
        <View
          key={index}
          style={{ width, height: height * SCALE, borderRadius: width / 2, backgroundColor: colours[colour] }}
        />
      ))}
    </View>
  );
}

import { View } from 'react-native';
import { useTheme } from '../theme';
import { MARK } from '../theme/mark';

export function SoundMark() {
  const { colours } = useTheme();
  const { bars, barWidth: width, gap } = MARK;
  return (
    <View aria-hidden style={{ flexDirection: 'row', alignItems: 'center', gap }}>
      {bars.map(({ height, colour }, index) => (
        <View
          key={index}
          style={{ width, height, borderRadius: width / 2, backgroundColor: colours[colour] }}
        />
      ))}
    </View>
  );
}

import { View } from 'react-native';
import { useTheme } from '../theme';

const BARS = [14, 34, 56, 34, 10, 34, 56, 34, 14];

/** Our mark: two sound waves that meet. */
export function SoundMark() {
  const { colours } = useTheme();
  return (
    <View aria-hidden style={{ flexDirection: 'row', alignItems: 'center', gap: 5 }}>
      {BARS.map((height, index) => (
        <View
          key={index}
          style={{
            width: 8,
            height,
            borderRadius: 4,
            backgroundColor: index > 4 ? colours.text : colours.accent,
          }}
        />
      ))}
    </View>
  );
}

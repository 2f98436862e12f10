import { View } from 'react-native';
import { radius, useTheme } from '../../theme';
import { Icon, type IconName } from '../ui';

interface TagDiscProps {
  size: number;
  lit: boolean;
  icon?: IconName;
  /** How many rings spread from it. */
  rings?: number;
}

/** A tag, drawn as the round sticker that most are. */
export function TagDisc({ size, lit, icon = 'radio-outline', rings = 0 }: TagDiscProps) {
  const { colours } = useTheme();
  if (rings > 0) {
    const borderColor = lit && rings === 1 ? colours.accent : colours.divider;
    return (
      <View style={{ padding: size / 6, borderRadius: radius.pill, borderWidth: 1, borderColor }}>
        <TagDisc size={size} lit={lit} icon={icon} rings={rings - 1} />
      </View>
    );
  }
  return (
    <View
      style={{
        width: size,
        height: size,
        alignItems: 'center',
        justifyContent: 'center',
        borderRadius: radius.pill,
        backgroundColor: lit ? colours.accent : colours.field,
      }}
    >
      <Icon name={icon} size={size / 2} colour={lit ? 'onFill' : 'secondary'} />
    </View>
  );
}

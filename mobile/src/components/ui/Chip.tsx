import { StyleSheet, View } from 'react-native';
import { type Colour, radius, useTheme } from '../../theme';
import { Icon, type IconName } from './Icon';
import { Press } from './Press';
import { Text } from './Text';

interface ChipProps {
  title: string;
  label?: string;
  /** Set it, true or false, on a chip that toggles. */
  selected?: boolean;
  icon?: IconName;
  onPress(): unknown;
}

export function Chip({ title, label = title, selected, icon, onPress }: ChipProps) {
  const { colours } = useTheme();
  const ink = selected ? 'accent' : 'secondary';
  return (
    <Press
      label={label}
      haptic="choice"
      onPress={onPress}
      style={styles.target}
      {...(selected !== undefined && { role: 'checkbox', 'aria-checked': selected })}
    >
      <View
        style={[
          styles.pill,
          {
            borderColor: colours[selected ? 'accent' : 'border'],
            backgroundColor: selected ? colours.accentTint : undefined,
          },
        ]}
      >
        {icon && <Icon name={icon} size={16} colour={ink} />}
        <Text variant="caption" colour={ink} style={styles.words}>
          {title}
        </Text>
      </View>
    </Press>
  );
}

/** A chip that only shows something: an artist, a status, a count. */
export function Badge({
  title,
  colour = 'secondary',
  icon,
}: {
  title: string;
  colour?: Colour;
  icon?: IconName;
}) {
  const { colours } = useTheme();
  const tint = colour === 'accent' ? 'accentTint' : colour === 'danger' ? 'dangerTint' : 'field';
  return (
    <View style={[styles.badge, { backgroundColor: colours[tint] }]}>
      {icon && <Icon name={icon} size={14} colour={colour} />}
      <Text variant="smallLabel" colour={colour} style={styles.words}>
        {title}
      </Text>
    </View>
  );
}

const row = { flexDirection: 'row', alignItems: 'center', gap: 6, maxWidth: '100%' } as const;

const styles = StyleSheet.create({
  words: { minWidth: 0 },
  target: { maxWidth: '100%' },
  pill: {
    ...row,
    minHeight: 32,
    paddingHorizontal: 14,
    paddingVertical: 6,
    borderRadius: 20,
    borderWidth: 1,
  },
  badge: {
    ...row,
    alignSelf: 'flex-start',
    paddingHorizontal: 10,
    paddingVertical: 4,
    borderRadius: radius.md,
  },
});

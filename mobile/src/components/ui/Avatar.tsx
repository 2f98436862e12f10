import { avatarColour, initials } from '@music-social/core';
import { Image, StyleSheet, View } from 'react-native';
import { type Colour, radius, useTheme } from '../../theme';
import { Icon } from './Icon';
import { Text } from './Text';

interface Face {
  displayName: string;
  photoUrl: string | null;
}

/** Initials, or a silhouette with no name, covered by the photo once it arrives. The name beside it speaks for it. */
export function Avatar({ person, size = 44, square }: { person: Face; size?: number; square?: boolean }) {
  const shape = { width: size, height: size, borderRadius: square ? radius.md : size / 2 };
  const { colours } = useTheme();
  const backgroundColor = person.displayName ? avatarColour(person.displayName) : colours.field;
  return (
    <View aria-hidden style={[styles.centre, shape, { backgroundColor }]}>
      {person.displayName ? (
        <Text
          variant="label"
          allowFontScaling={false}
          style={{ color: 'white', fontSize: Math.max(11, size * 0.38), lineHeight: size }}
        >
          {Array.from(initials(person.displayName))
            .slice(0, size < 32 ? 1 : 2)
            .join('')}
        </Text>
      ) : (
        <Icon name="person" size={size / 2} colour="muted" />
      )}
      {person.photoUrl && (
        <Image source={{ uri: person.photoUrl }} alt="" style={[StyleSheet.absoluteFill, shape]} />
      )}
    </View>
  );
}

export function AvatarStack({
  people,
  max = 4,
  ring = 'card',
}: {
  people: Face[];
  max?: number;
  ring?: Colour;
}) {
  const { colours } = useTheme();
  return (
    <View aria-hidden style={styles.stack}>
      {people.slice(0, max).map((person, index) => (
        <View key={index} style={[styles.ring, { borderColor: colours[ring], marginLeft: index ? -8 : 0 }]}>
          <Avatar person={person} size={28} />
        </View>
      ))}
      {people.length > max && (
        <Text variant="smallLabel" colour="secondary">{` +${people.length - max}`}</Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  centre: { alignItems: 'center', justifyContent: 'center', overflow: 'hidden' },
  stack: { flexDirection: 'row', alignItems: 'center' },
  ring: { borderWidth: 2, borderRadius: radius.pill },
});

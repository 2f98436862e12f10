import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { type Colour, useTheme } from '../../theme';
import { Icon } from './Icon';
import { Press } from './Press';
import { Text } from './Text';

interface RowProps {
  title: string;
  /** Up to two quieter lines. */
  details?: (string | false | null | undefined)[];
  leading?: ReactNode;
  /** Under the words, where a wide badge leaves them their room. */
  beneath?: ReactNode;
  /** Shown inside the row: a badge or a chevron. */
  trailing?: ReactNode;
  /** A control of its own, beside the row. */
  action?: ReactNode;
  colour?: Colour;
  /** Makes the row one of a set of choices. */
  checked?: boolean;
  role?: 'button' | 'link' | 'radio' | 'checkbox' | 'switch';
  label?: string;
  onPress?(): unknown;
}

const MARKS = {
  radio: ['radio-button-off', 'radio-button-on'],
  checkbox: ['square-outline', 'checkbox'],
} as const;

function Mark({ role, checked }: { role: RowProps['role']; checked: boolean }) {
  const { colours } = useTheme();
  if (role !== 'switch') {
    return (
      <Icon
        name={MARKS[role === 'radio' ? role : 'checkbox'][checked ? 1 : 0]}
        size={24}
        colour={checked ? 'accent' : 'border'}
      />
    );
  }
  // The whole row is the switch, so this only draws its state.
  return (
    <View
      style={[
        styles.track,
        {
          backgroundColor: colours[checked ? 'accent' : 'border'],
          alignItems: checked ? 'flex-end' : 'flex-start',
        },
      ]}
    >
      <View style={[styles.thumb, { backgroundColor: colours.onFill }]} />
    </View>
  );
}

export function Row({
  title,
  details = [],
  leading,
  beneath,
  trailing,
  action,
  colour,
  checked,
  role,
  label,
  onPress,
}: RowProps) {
  const { colours, largeText } = useTheme();
  const lines = details.filter((line): line is string => Boolean(line));
  const layout = [styles.content, largeText && styles.roomyContent];
  const content = (
    <>
      {leading}
      <View style={[styles.words, largeText && styles.roomyWords]}>
        <Text variant="label" colour={colour}>
          {title}
        </Text>
        {lines.map((line, index) => (
          <Text key={index} variant="small" colour={index ? 'muted' : 'secondary'}>
            {line}
          </Text>
        ))}
        {beneath}
      </View>
      {trailing}
      {checked !== undefined && <Mark role={role} checked={checked} />}
    </>
  );
  return (
    <View style={[styles.row, largeText && styles.stacked, { borderColor: colours.divider }]}>
      {onPress ? (
        <Press
          label={label ?? [title, ...lines].join(', ')}
          role={role ?? (checked === undefined ? 'button' : 'checkbox')}
          aria-checked={checked}
          onPress={onPress}
          style={layout}
        >
          {content}
        </Press>
      ) : (
        <View style={layout}>{content}</View>
      )}
      {action}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: 4, borderBottomWidth: StyleSheet.hairlineWidth },
  content: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    minHeight: 52,
    paddingVertical: 10,
  },
  // With large text, whatever would squeeze the words moves to a line of its own.
  stacked: { flexWrap: 'wrap', justifyContent: 'flex-end' },
  roomyContent: { flexWrap: 'wrap', minWidth: 220 },
  roomyWords: { minWidth: 170 },
  words: { flex: 1, minWidth: 0 },
  track: { width: 44, padding: 3, borderRadius: 13 },
  thumb: { width: 20, height: 20, borderRadius: 10 },
});

import type { ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { space } from '../../theme';
import { Text } from './Text';

interface GroupProps extends ViewProps {
  gap?: keyof typeof space;
  /** Takes the room that its siblings leave. */
  grow?: boolean;
}

export function Column({ gap = 'sm', grow, style, ...props }: GroupProps) {
  return <View style={[{ gap: space[gap] }, grow && styles.grow, style]} {...props} />;
}

/** Side by side. With `wrap`, what does not fit moves down, as large text needs. */
export function Inline({ wrap, style, ...props }: GroupProps & { wrap?: boolean }) {
  return <Column style={[styles.inline, wrap && styles.wrap, style]} {...props} />;
}

export function Section({ title, children }: { title: string; children: ReactNode }) {
  return (
    <Column>
      <Text variant="caption" colour="muted" role="heading">
        {title}
      </Text>
      {children}
    </Column>
  );
}

const styles = StyleSheet.create({
  grow: { flex: 1, minWidth: 0 },
  inline: { flexDirection: 'row', alignItems: 'center' },
  wrap: { flexWrap: 'wrap' },
});

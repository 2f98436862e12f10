import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { radius, space, useTheme } from '../../theme';
import { Icon, Row, Section } from '../ui';

/** A group of settings rows under a caption. */
export function Panel({ title, choice, children }: { title: string; choice?: boolean; children: ReactNode }) {
  const { colours } = useTheme();
  return (
    <Section title={title}>
      <View style={[styles.panel, { backgroundColor: colours.card }]}>
        <View role={choice ? 'radiogroup' : 'group'} aria-label={title} style={styles.rows}>
          {children}
        </View>
      </View>
    </Section>
  );
}

/** A row that leads somewhere. */
export function PanelLink({
  title,
  detail,
  onPress,
}: {
  title: string;
  detail?: string;
  onPress(): unknown;
}) {
  return (
    <Row
      title={title}
      details={[detail]}
      trailing={<Icon name="chevron-forward" colour="muted" />}
      onPress={onPress}
    />
  );
}

const styles = StyleSheet.create({
  panel: { borderRadius: radius.sm, overflow: 'hidden' },
  // Tucks the last row's rule out of sight.
  rows: { paddingHorizontal: space.md, marginBottom: -1 },
});

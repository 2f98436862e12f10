import { Children, cloneElement, isValidElement, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { space, useTheme } from '../../theme';
import { Text } from './Text';

interface GroupProps extends ViewProps {
  gap?: keyof typeof space;
  /** Takes the room that its siblings leave. */
  grow?: boolean;
}

export function Column({ gap = 'sm', grow, style, ...props }: GroupProps) {
  return <View style={[{ gap: space[gap] }, grow && styles.grow, style]} {...props} />;
}

const grows = (child: ReactNode): child is ReactElement<GroupProps> =>
  isValidElement<GroupProps>(child) &&
  (child.props.grow || StyleSheet.flatten(child.props.style)?.flex === 1);

/** Side by side. With `wrap`, what does not fit moves down. So does whatever would squeeze large text that grows. */
export function Inline({ wrap, style, children, ...props }: GroupProps & { wrap?: boolean }) {
  const crowded = useTheme().largeText && Children.toArray(children).some(grows);
  return (
    <Column style={[styles.inline, (wrap || crowded) && styles.wrap, style]} {...props}>
      {Children.map(children, (child) =>
        crowded && grows(child) ? cloneElement(child, { style: [child.props.style, styles.roomy] }) : child,
      )}
    </Column>
  );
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
  // Enough for a long word in large text.
  roomy: { minWidth: 190 },
  inline: { flexDirection: 'row', alignItems: 'center' },
  wrap: { flexWrap: 'wrap' },
});

import type { ReactNode } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';
import { radius, space, useTheme } from '../../theme';
import { Press } from './Press';

type CardProps = {
  tone?: 'card' | 'accentTint' | 'dangerTint';
  featured?: boolean;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
} & ({ onPress(): unknown; label: string } | { onPress?: undefined; label?: undefined });

export function Card({ tone = 'card', featured, style, children, ...action }: CardProps) {
  const { colours } = useTheme();
  const look = [
    styles.card,
    { backgroundColor: colours[tone], borderColor: colours.divider },
    featured && styles.featured,
    style,
  ];
  if (!action.onPress) return <View style={look}>{children}</View>;
  return (
    <Press label={action.label} onPress={action.onPress} style={look}>
      {children}
    </Press>
  );
}

const styles = StyleSheet.create({
  card: { padding: 20, gap: space.sm, borderRadius: radius.md, borderWidth: StyleSheet.hairlineWidth },
  featured: { borderRadius: radius.lg },
});

import { StyleSheet } from 'react-native';
import { radius, space, useTheme } from '../../theme';
import { Icon, type IconName } from './Icon';
import { Press } from './Press';

export function FloatingAction({ icon, ...props }: { icon: IconName; label: string; onPress(): void }) {
  const { accent } = useTheme().colours;
  return (
    <Press
      style={[styles.action, { backgroundColor: accent, boxShadow: `0 4px 16px ${accent}55` }]}
      {...props}
    >
      <Icon name={icon} size={28} colour="onFill" />
    </Press>
  );
}

const styles = StyleSheet.create({
  action: {
    position: 'absolute',
    right: space.gutter,
    bottom: space.md,
    width: 52,
    height: 52,
    borderRadius: radius.lg,
    alignItems: 'center',
  },
});

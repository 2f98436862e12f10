import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';
import { ActivityIndicator } from 'react-native-paper';
import { type Colour, radius, useTheme } from '../../theme';
import { Icon, type IconName } from './Icon';
import { Press } from './Press';
import { Text } from './Text';

const LOOKS = {
  filled: { ink: 'onFill', fill: 'accent' },
  outlined: { ink: 'accent', edge: 'accent' },
  bare: { ink: 'accent' },
  destructive: { ink: 'onFill', fill: 'danger' },
  bareDestructive: { ink: 'danger' },
} as const;

const SIZES = {
  small: { minHeight: 44, paddingHorizontal: 14 },
  medium: { minHeight: 48, paddingHorizontal: 20 },
  large: { minHeight: 56, paddingHorizontal: 28 },
};

interface ButtonProps {
  title: string;
  onPress(): unknown;
  /** For a title that needs its context said aloud: "Unblock Sam". */
  label?: string;
  look?: keyof typeof LOOKS;
  size?: keyof typeof SIZES;
  icon?: IconName;
  busy?: boolean;
  disabled?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function Spinner({ colour = 'accent', label = 'Loading' }: { colour?: Colour; label?: string }) {
  const { colours, reducedMotion } = useTheme();
  if (reducedMotion)
    return (
      <View accessible role="progressbar" aria-label={label}>
        <Icon name="hourglass-outline" colour={colour} />
      </View>
    );
  return <ActivityIndicator size={20} color={colours[colour]} aria-label={label} />;
}

export function Button({
  title,
  label = title,
  look = 'filled',
  size = 'medium',
  icon,
  busy,
  disabled,
  onPress,
  style,
}: ButtonProps) {
  const { colours, largeText } = useTheme();
  const chosen: { ink: Colour; fill?: Colour; edge?: Colour } = LOOKS[look];
  const { ink, fill, edge }: typeof chosen = disabled
    ? { ink: 'muted', fill: chosen.fill && 'field', edge: chosen.edge && 'divider' }
    : chosen;
  return (
    <Press
      label={label}
      // While busy it stays enabled, so that it keeps the keyboard's focus.
      onPress={() => busy || onPress()}
      disabled={disabled}
      aria-busy={busy}
      haptic={look === 'destructive' ? 'destructive' : 'tap'}
      style={[
        styles.button,
        SIZES[size],
        { backgroundColor: fill && colours[fill], borderColor: edge ? colours[edge] : 'transparent' },
        style,
        largeText && styles.ownWidth,
      ]}
    >
      {busy ? (
        <Spinner colour={ink} />
      ) : (
        <>
          {icon && <Icon name={icon} colour={ink} />}
          <Text variant={size === 'small' ? 'smallLabel' : 'label'} colour={ink} centred>
            {title}
          </Text>
        </>
      )}
    </Press>
  );
}

interface IconButtonProps {
  icon: IconName;
  label: string;
  onPress(): unknown;
  colour?: Colour;
  disabled?: boolean;
}

export function IconButton({ icon, colour = 'text', ...props }: IconButtonProps) {
  return (
    <Press style={styles.iconButton} {...props}>
      <Icon name={icon} size={24} colour={props.disabled ? 'muted' : colour} />
    </Press>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
    paddingVertical: 6,
    borderRadius: radius.md,
    borderWidth: 1.5,
    maxWidth: '100%',
  },
  // Buttons that share a line wrap by the width of their words.
  ownWidth: { flexBasis: 'auto' },
  iconButton: { alignItems: 'center' },
});

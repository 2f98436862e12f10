import { Children, type ReactNode } from 'react';
import { type TextProps as NativeTextProps, Platform, StyleSheet } from 'react-native';
import { Text as PaperText } from 'react-native-paper';
import { type Colour, type, useTheme } from '../../theme';
import { enlarged } from '../../theme/textScale';
import { useAnnouncement } from './layers';

export interface TextProps extends NativeTextProps {
  variant?: keyof typeof type;
  colour?: Colour;
  centred?: boolean;
  children: ReactNode;
}

/** Headings are large already. They stop near 40 points, where a long word still fits a small phone. */
const HEADING_GROWTH: Partial<Record<keyof typeof type, number>> = {
  display: 1.2,
  title: 1.35,
  heading: 1.7,
};

const wordsOf = (children: ReactNode) =>
  Children.toArray(children)
    .filter((child) => typeof child !== 'object')
    .join('');

/** Follows the system's text size. As an alert it is spoken when it appears, and with `aria-live` when it changes. */
export function Text({
  variant = 'body',
  colour = 'text',
  centred,
  style,
  maxFontSizeMultiplier = HEADING_GROWTH[variant],
  'aria-live': live,
  ...props
}: TextProps) {
  const { colours, textScale } = useTheme();
  const alert = props.role === 'alert';
  useAnnouncement(alert || live ? wordsOf(props.children) : undefined, alert);
  const look = StyleSheet.flatten([
    type[variant],
    { color: colours[colour], flexShrink: 1, writingDirection: 'auto' as const },
    centred && { textAlign: 'center' as const },
    style,
  ]);
  const scale = props.allowFontScaling === false ? 1 : Math.min(textScale, maxFontSizeMultiplier ?? Infinity);
  return (
    <PaperText
      role={variant in HEADING_GROWTH ? 'heading' : undefined}
      // iOS has no live regions, and Android would say it twice.
      aria-live={Platform.OS === 'web' ? live : undefined}
      maxFontSizeMultiplier={maxFontSizeMultiplier}
      style={[look, enlarged(look, scale)]}
      {...props}
    />
  );
}

import type { ReactNode } from 'react';
import type { TextProps as NativeTextProps } from 'react-native';
import { Text as PaperText } from 'react-native-paper';
import { type Colour, type, useTheme } from '../../theme';

export interface TextProps extends NativeTextProps {
  variant?: keyof typeof type;
  colour?: Colour;
  centred?: boolean;
  children: ReactNode;
}

const HEADINGS = new Set<keyof typeof type>(['display', 'title', 'heading']);

/** Follows the system's text size. Headings, large already, stop at twice theirs. */
export function Text({ variant = 'body', colour = 'text', centred, style, ...props }: TextProps) {
  const { colours } = useTheme();
  const heading = HEADINGS.has(variant);
  return (
    <PaperText
      role={heading ? 'heading' : undefined}
      maxFontSizeMultiplier={heading ? 2 : undefined}
      style={[
        type[variant],
        { color: colours[colour], flexShrink: 1, writingDirection: 'auto' },
        centred && { textAlign: 'center' },
        style,
      ]}
      {...props}
    />
  );
}

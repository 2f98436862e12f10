import type { TextStyle } from 'react-native';

export const space = { xs: 4, sm: 10, md: 18, lg: 28, xl: 40, xxl: 56, gutter: 24 } as const;
export const radius = { sm: 8, md: 12, lg: 16, xl: 24, pill: 999 } as const;
export const TOUCH_TARGET = 44;
/** Screens and sheets grow no wider than this. */
export const WIDEST = 560;

/** Stage lights, for posters and confetti. Never behind or in text. */
export const POSTER_LIGHTS = ['#00E5FF', '#FFC53D', '#FF8FB1', '#9BF06B', '#FF9356'] as const;

export const FONTS = {
  regular: 'Inter-Regular',
  medium: 'Inter-Medium',
  semibold: 'Inter-SemiBold',
  bold: 'Inter-Bold',
} as const;

const face = (fontFamily: string, fontSize: number, leading: number, letterSpacing = 0): TextStyle => ({
  fontFamily,
  fontSize,
  letterSpacing,
  lineHeight: Math.round(fontSize * leading),
});

export const type = {
  display: face(FONTS.bold, 37, 1.2, -1.2),
  title: face(FONTS.bold, 31, 1.2, -0.8),
  heading: face(FONTS.semibold, 22, 1.4, -0.3),
  subheading: face(FONTS.semibold, 18, 1.4, -0.2),
  lead: face(FONTS.regular, 18, 1.6),
  body: face(FONTS.regular, 15, 1.6),
  small: face(FONTS.regular, 13, 1.6),
  label: face(FONTS.semibold, 15, 1.4),
  smallLabel: face(FONTS.medium, 13, 1.4),
  caption: { ...face(FONTS.medium, 11, 1.4, 1.2), textTransform: 'uppercase' },
} satisfies Record<string, TextStyle>;

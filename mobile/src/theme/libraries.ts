/** Our theme in the shapes that Paper and React Navigation take. */
import { DefaultTheme, type Theme as NavigationTheme } from '@react-navigation/native';
import { configureFonts, type MD3Theme, useTheme as usePaperTheme } from 'react-native-paper';
import { FONTS, type Theme } from '.';

/** Laid over Paper's default theme. Importing its dark one would bundle all of Paper. */
export function usePaperLook({ scheme, colours, reducedMotion }: Theme): MD3Theme {
  const { card } = colours;
  return usePaperTheme<MD3Theme>({
    dark: scheme === 'dark',
    animation: { scale: reducedMotion ? 0 : 1 },
    fonts: configureFonts({ config: { fontFamily: FONTS.regular } }),
    colors: {
      primary: colours.accent,
      onPrimary: colours.onFill,
      primaryContainer: colours.accentTint,
      onPrimaryContainer: colours.text,
      secondaryContainer: colours.accentTint,
      onSecondaryContainer: colours.text,
      tertiaryContainer: colours.accentTint,
      onTertiaryContainer: colours.text,
      background: colours.page,
      onBackground: colours.text,
      surface: colours.sheet,
      onSurface: colours.text,
      surfaceVariant: colours.field,
      onSurfaceVariant: colours.secondary,
      surfaceDisabled: colours.field,
      onSurfaceDisabled: colours.muted,
      outline: colours.border,
      outlineVariant: colours.divider,
      error: colours.danger,
      backdrop: '#00000080',
      elevation: {
        level0: 'transparent',
        level1: card,
        level2: card,
        level3: card,
        level4: card,
        level5: card,
      },
    },
  });
}

export const navigationTheme = ({ scheme, colours }: Theme): NavigationTheme => ({
  ...DefaultTheme,
  dark: scheme === 'dark',
  colors: {
    primary: colours.accent,
    background: colours.page,
    card: colours.sheet,
    text: colours.text,
    border: colours.divider,
    notification: colours.accent,
  },
});

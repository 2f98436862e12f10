/** Gives everything below it the member's appearance and the system's motion and text settings. */
import { palettes } from '@music-social/core';
import { StatusBar } from 'expo-status-bar';
import { type ReactNode, useMemo } from 'react';
import { useColorScheme } from 'react-native';
import { PaperProvider, ThemeProvider } from 'react-native-paper';
import { useReducedMotionSetting } from '../hooks/useReducedMotionSetting';
import { useAppSelector } from '../store/hooks';
import { type Theme, ThemeContext } from '../theme';
import { Glyph } from '../theme/fonts';
import { usePaperLook } from '../theme/libraries';
import { useSystemTextScale } from '../theme/textScale';
import type { IconName } from './ui';

/** The icons that Paper and its pickers ask for, by their Material names. */
const PAPER_ICONS: Record<string, IconName> = {
  'chevron-left': 'chevron-back',
  'chevron-right': 'chevron-forward',
  'menu-down': 'caret-down',
  'clock-outline': 'time-outline',
  'keyboard-outline': 'keypad-outline',
  'calendar-blank': 'calendar-outline',
  'arrow-left': 'arrow-back',
};

const paperSettings = {
  icon: ({ name, size, color }: { name: string; size: number; color?: string }) => (
    <Glyph name={PAPER_ICONS[name] ?? (name as IconName)} size={size} color={color} aria-hidden />
  ),
};

export function Themed({ children }: { children: ReactNode }) {
  const choice = useAppSelector((state) => state.device.appearance);
  const system = useColorScheme() === 'light' ? 'light' : 'dark';
  const scheme = choice === 'system' ? system : choice;
  const reducedMotion = useReducedMotionSetting();
  const textScale = useSystemTextScale();
  const theme = useMemo(
    (): Theme => ({
      scheme,
      colours: palettes[scheme],
      reducedMotion,
      textScale,
      largeText: textScale >= 1.5,
    }),
    [scheme, reducedMotion, textScale],
  );
  const paper = usePaperLook(theme);
  return (
    <ThemeContext value={theme}>
      <PaperProvider theme={paper} settings={paperSettings}>
        {/* Given a theme, PaperProvider puts its animations back to full speed. */}
        <ThemeProvider theme={paper}>
          <StatusBar style={scheme === 'dark' ? 'light' : 'dark'} />
          {children}
        </ThemeProvider>
      </PaperProvider>
    </ThemeContext>
  );
}

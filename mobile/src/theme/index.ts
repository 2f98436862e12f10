import { type Palette, palettes } from '@music-social/core';
import { createContext, use } from 'react';

export * from './scales';

export type Colour = keyof Palette;

export interface Theme {
  scheme: 'dark' | 'light';
  colours: Palette;
  reducedMotion: boolean;
  /** The system's text size, where 1 is the usual. */
  textScale: number;
  /** Text is so large that what sits side by side should stack. */
  largeText: boolean;
}

export const ThemeContext = createContext<Theme>({
  scheme: 'dark',
  colours: palettes.dark,
  reducedMotion: false,
  textScale: 1,
  largeText: false,
});

export const useTheme = () => use(ThemeContext);

import { type Palette, palettes } from '@music-social/core';
import { createContext, use } from 'react';

export * from './scales';

export type Colour = keyof Palette;

export interface Theme {
  scheme: 'dark' | 'light';
  colours: Palette;
  reducedMotion: boolean;
}

export const ThemeContext = createContext<Theme>({
  scheme: 'dark',
  colours: palettes.dark,
  reducedMotion: false,
});

export const useTheme = () => use(ThemeContext);

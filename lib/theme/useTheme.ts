import { createContext, useContext } from 'react';

import { THEME_COLORS, type ThemeColors, type ThemeMode } from './colors';

export interface Theme {
  mode: ThemeMode;
  colors: ThemeColors;
}

export const THEMES: Record<ThemeMode, Theme> = {
  light: { mode: 'light', colors: THEME_COLORS.light },
  dark: { mode: 'dark', colors: THEME_COLORS.dark },
};

export const ThemeContext = createContext<Theme>(THEMES.light);

export function useTheme(): Theme {
  return useContext(ThemeContext);
}

import { StyleSheet } from 'react-native';

import { THEME_COLORS, type ThemeColors } from '@/lib/theme/colors';
import { useTheme } from '@/lib/theme/useTheme';

/** Returns a hook that gives the style sheet of the current theme. */
export function createThemedStyles<Styles extends StyleSheet.NamedStyles<Styles>>(
  createStyles: (colors: ThemeColors) => Styles,
): () => Styles {
  const stylesByMode = {
    light: StyleSheet.create(createStyles(THEME_COLORS.light)),
    dark: StyleSheet.create(createStyles(THEME_COLORS.dark)),
  };
  return function useStyles() {
    return stylesByMode[useTheme().mode];
  };
}

import { useLocales } from 'expo-localization';
import { DarkTheme, DefaultTheme, ThemeProvider, type Theme as NavigationTheme } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import { setBackgroundColorAsync } from 'expo-system-ui';
import { useEffect, useLayoutEffect, type PropsWithChildren, type ReactElement } from 'react';
import { I18nextProvider } from 'react-i18next';
import { useColorScheme } from 'react-native';

import { i18n } from '@/lib/i18n/i18n';
import { resolveLanguage } from '@/lib/i18n/resolveLanguage';
import { useServices } from '@/lib/services/ServicesContext';
import { settingsStore } from '@/lib/stores/settingsStore';
import { useAppStore } from '@/lib/stores/useAppStore';
import { THEME_COLORS, type ThemeMode } from '@/lib/theme/colors';
import { ThemeContext, THEMES } from '@/lib/theme/useTheme';

const NAVIGATION_THEMES: Record<ThemeMode, NavigationTheme> = {
  light: {
    ...DefaultTheme,
    colors: { ...DefaultTheme.colors, background: THEME_COLORS.light.background },
  },
  dark: { ...DarkTheme, colors: { ...DarkTheme.colors, background: THEME_COLORS.dark.background } },
};

/** Provides the theme and the language that the settings and the device select. */
export function AppProviders({ children }: PropsWithChildren): ReactElement {
  const { systemAppearance } = useServices();
  const appearance = useAppStore(settingsStore, (state) => state.settings.appearance);
  const languagePreference = useAppStore(settingsStore, (state) => state.settings.language);
  const systemMode = useColorScheme() === 'dark' ? 'dark' : 'light';
  const mode = appearance === 'system' ? systemMode : appearance;
  const deviceLanguageCodes = useLocales().map((locale) => locale.languageCode);
  const language = resolveLanguage(languagePreference, deviceLanguageCodes);

  useLayoutEffect(() => {
    if (i18n.language !== language) void i18n.changeLanguage(language);
  }, [language]);

  useEffect(() => systemAppearance.setAppearance(appearance), [systemAppearance, appearance]);

  useEffect(() => {
    void setBackgroundColorAsync(THEME_COLORS[mode].background);
  }, [mode]);

  return (
    <I18nextProvider i18n={i18n}>
      <ThemeContext.Provider value={THEMES[mode]}>
        <ThemeProvider value={NAVIGATION_THEMES[mode]}>
          <StatusBar style={mode === 'dark' ? 'light' : 'dark'} />
          {children}
        </ThemeProvider>
      </ThemeContext.Provider>
    </I18nextProvider>
  );
}

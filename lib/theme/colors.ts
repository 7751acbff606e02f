export type ThemeMode = 'light' | 'dark';

export interface ThemeColors {
  background: string;
  surface: string;
  surfaceMuted: string;
  /** The fill of a selected chip, a toast or a tooltip. */
  surfaceInverse: string;
  textPrimary: string;
  textSecondary: string;
  textMuted: string;
  textInverse: string;
  textOnAccent: string;
  iconDisabled: string;
  border: string;
  accentFill: string;
  accentText: string;
  accentTint: string;
  /** The accent on `surfaceInverse`. */
  accentInverse: string;
  warningText: string;
  warningSurface: string;
  errorText: string;
  errorSurface: string;
}

export const THEME_COLORS: Record<ThemeMode, ThemeColors> = {
  light: {
    background: '#F7F8F6',
    surface: '#FFFFFF',
    surfaceMuted: '#F0F2EF',
    surfaceInverse: '#111412',
    textPrimary: '#111412',
    textSecondary: '#4F5752',
    textMuted: '#666F69',
    textInverse: '#F7F8F6',
    textOnAccent: '#FFFFFF',
    iconDisabled: '#B3BAB5',
    border: '#DEE2DF',
    accentFill: '#AD5A33',
    accentText: '#984F2F',
    accentTint: '#F5E9E2',
    accentInverse: '#E4A17F',
    warningText: '#785400',
    warningSurface: '#FFF4D6',
    errorText: '#A4261C',
    errorSurface: '#FDE9E7',
  },
  dark: {
    background: '#0C0E0D',
    surface: '#141715',
    surfaceMuted: '#202521',
    surfaceInverse: '#F7F8F6',
    textPrimary: '#F7F8F6',
    textSecondary: '#C4CAC5',
    textMuted: '#A4ADA6',
    textInverse: '#111412',
    textOnAccent: '#FFFFFF',
    iconDisabled: '#59615B',
    border: '#343A35',
    accentFill: '#AD5A33',
    accentText: '#E4A17F',
    accentTint: '#382219',
    accentInverse: '#984F2F',
    warningText: '#E7BD62',
    warningSurface: '#2E260F',
    errorText: '#E49A94',
    errorSurface: '#351816',
  },
};

import type { ThemeColors } from '@/lib/theme/colors';

export type Tone = 'neutral' | 'accent' | 'warning' | 'error';

interface ToneColors {
  text: keyof ThemeColors;
  surface: keyof ThemeColors;
}

const TONE_COLORS: Record<Tone, ToneColors> = {
  neutral: { text: 'textSecondary', surface: 'surfaceMuted' },
  accent: { text: 'accentText', surface: 'accentTint' },
  warning: { text: 'warningText', surface: 'warningSurface' },
  error: { text: 'errorText', surface: 'errorSurface' },
};

export function getToneColors(tone: Tone): ToneColors {
  return TONE_COLORS[tone];
}

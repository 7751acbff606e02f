import type { ReactElement } from 'react';
import { Text, type TextProps } from 'react-native';

import type { ThemeColors } from '@/lib/theme/colors';
import { TEXT_STYLES, type TextVariant } from '@/lib/theme/typography';
import { useTheme } from '@/lib/theme/useTheme';

interface AppTextProps extends TextProps {
  variant?: TextVariant;
  color?: keyof ThemeColors;
}

export const MAX_FONT_SCALE = 2;
/** Text that is already large scales less, as the platforms' own titles do. */
const MAX_LARGE_FONT_SCALE = 1.3;
const LARGE_FONT_SIZE = 22;

export function AppText({
  variant = 'body',
  color = 'textPrimary',
  style,
  ...textProps
}: AppTextProps): ReactElement {
  const { colors } = useTheme();
  const textStyle = TEXT_STYLES[variant];
  const isLarge = textStyle.fontSize >= LARGE_FONT_SIZE;
  return (
    <Text
      maxFontSizeMultiplier={isLarge ? MAX_LARGE_FONT_SCALE : MAX_FONT_SCALE}
      style={[textStyle, { color: colors[color] }, style]}
      {...textProps}
    />
  );
}

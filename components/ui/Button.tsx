import { useContext, type ReactElement } from 'react';
import { ActivityIndicator, View, type StyleProp, type ViewStyle } from 'react-native';

import type { ThemeColors } from '@/lib/theme/colors';
import { MIN_TOUCH_SIZE, RADIUS, SPACING } from '@/lib/theme/layout';
import { useTheme } from '@/lib/theme/useTheme';

import { AppText } from './AppText';
import { ButtonRowContext } from './ButtonRow';
import { createThemedStyles } from './createThemedStyles';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';
import { useIsNarrowScreen } from './useIsNarrowScreen';

export type ButtonVariant = 'primary' | 'secondary' | 'accent' | 'text' | 'danger';

interface ButtonProps {
  label: string;
  /** A small second line, such as the reason why the button is disabled. */
  detail?: string;
  onPress(): void;
  variant?: ButtonVariant;
  icon?: IconName;
  isCompact?: boolean;
  isDisabled?: boolean;
  /** Shows a spinner in place of the icon and ignores presses. */
  isLoading?: boolean;
  accessibilityLabel?: string;
  accessibilityHint?: string;
  style?: StyleProp<ViewStyle>;
}

const LABEL_COLORS: Record<ButtonVariant, keyof ThemeColors> = {
  primary: 'textOnAccent',
  secondary: 'textPrimary',
  accent: 'accentText',
  text: 'accentText',
  danger: 'errorText',
};
/** Docked buttons share the screen with a sheet, so their labels scale less than body text. */
const MAX_LABEL_FONT_SCALE = 1.5;

export function Button({
  label,
  detail,
  onPress,
  variant = 'primary',
  icon,
  isCompact = false,
  isDisabled = false,
  isLoading = false,
  accessibilityLabel,
  accessibilityHint,
  style,
}: ButtonProps): ReactElement {
  const styles = useStyles();
  const { colors } = useTheme();
  const isInRow = useContext(ButtonRowContext);
  const isDense = useIsNarrowScreen() && isInRow;
  // The lock says that a press opens Pass, so it stays where other icons are hidden.
  const isIconVisible = !isLoading && (!isDense || icon?.startsWith('lock'));
  const labelColor = isDisabled ? 'textMuted' : LABEL_COLORS[variant];
  const hasDisabledFill = isDisabled && variant !== 'text';
  return (
    <Touchable
      aria-label={[accessibilityLabel ?? label, detail].filter(Boolean).join(', ')}
      aria-busy={isLoading}
      accessibilityHint={accessibilityHint}
      disabled={isDisabled || isLoading}
      onPress={() => onPress()}
      style={[
        styles.button,
        styles[variant],
        isCompact && styles.compact,
        isInRow && styles.inRow,
        isDense && styles.dense,
        hasDisabledFill && styles.disabled,
        style,
      ]}
    >
      {isLoading && <ActivityIndicator color={colors[labelColor]} />}
      {isIconVisible && icon && <Icon name={icon} color={colors[labelColor]} size={19} />}
      <View style={styles.texts}>
        <AppText
          variant={isCompact || isDense ? 'supportStrong' : 'bodyStrong'}
          color={labelColor}
          maxFontSizeMultiplier={MAX_LABEL_FONT_SCALE}
          style={styles.label}
        >
          {label}
        </AppText>
        {detail ? (
          <AppText
            variant="caption"
            color={labelColor}
            maxFontSizeMultiplier={MAX_LABEL_FONT_SCALE}
            style={styles.detail}
          >
            {detail}
          </AppText>
        ) : null}
      </View>
    </Touchable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  button: {
    minHeight: 50,
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.xs,
    borderRadius: RADIUS.button,
    borderWidth: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
  },
  primary: { backgroundColor: colors.accentFill, borderColor: colors.accentFill },
  secondary: { backgroundColor: colors.surface, borderColor: colors.border },
  accent: { backgroundColor: colors.surface, borderColor: colors.border },
  text: { borderColor: 'transparent', minHeight: MIN_TOUCH_SIZE },
  danger: { backgroundColor: colors.errorSurface, borderColor: colors.errorSurface },
  compact: { minHeight: MIN_TOUCH_SIZE },
  inRow: { flexGrow: 1 },
  dense: { paddingHorizontal: SPACING.xs + 2 },
  disabled: { backgroundColor: colors.surfaceMuted, borderColor: colors.surfaceMuted },
  texts: { flexShrink: 1 },
  label: { textAlign: 'center' },
  detail: { fontSize: 11, lineHeight: 14, textAlign: 'center' },
}));

import { useState, type ReactElement } from 'react';
import { TextInput, View, type TextInputProps } from 'react-native';

import { RADIUS, SPACING } from '@/lib/theme/layout';
import { FONTS } from '@/lib/theme/typography';
import { useTheme } from '@/lib/theme/useTheme';

import { AppText } from './AppText';
import { createThemedStyles } from './createThemedStyles';
import { useAnnouncement } from './useAnnouncement';

interface TextFieldProps extends Omit<TextInputProps, 'style' | 'onFocus' | 'onBlur'> {
  label: string;
  /** A unit shown at the end of the field. */
  unit?: string;
  hint?: string;
  error?: string | null;
}

export function TextField({
  label,
  unit,
  hint,
  error,
  ...inputProps
}: TextFieldProps): ReactElement {
  const styles = useStyles();
  const { colors, mode } = useTheme();
  const [isFocused, setIsFocused] = useState(false);
  const message = error || hint;
  useAnnouncement(error);
  return (
    <View style={styles.field}>
      <AppText variant="bodyMedium">{label}</AppText>
      <View style={[styles.box, isFocused && styles.focused, Boolean(error) && styles.invalid]}>
        <TextInput
          aria-label={label}
          keyboardAppearance={mode}
          placeholderTextColor={colors.textMuted}
          selectionColor={colors.accentText}
          maxFontSizeMultiplier={2}
          onFocus={() => setIsFocused(true)}
          onBlur={() => setIsFocused(false)}
          style={styles.input}
          {...inputProps}
        />
        {unit ? <AppText color="textMuted">{unit}</AppText> : null}
      </View>
      {message ? (
        <AppText variant="caption" color={error ? 'errorText' : 'textMuted'}>
          {message}
        </AppText>
      ) : null}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  field: { gap: SPACING.xs + 2 },
  box: {
    paddingHorizontal: 14,
    borderRadius: RADIUS.button,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
  },
  focused: { borderColor: colors.accentText },
  invalid: { borderColor: colors.errorText },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: 48,
    fontFamily: FONTS.regular,
    fontSize: 16,
    color: colors.textPrimary,
  },
}));

import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { TextInput, View } from 'react-native';

import { RADIUS, SPACING } from '@/lib/theme/layout';
import { FONTS } from '@/lib/theme/typography';
import { useTheme } from '@/lib/theme/useTheme';

import { createThemedStyles } from './createThemedStyles';
import { Icon } from './Icon';
import { IconButton } from './IconButton';

interface SearchFieldProps {
  /** The placeholder and accessibility label. */
  label: string;
  value: string;
  onChangeText(text: string): void;
  autoFocus?: boolean;
}

/** Far longer than any name in the park. */
const MAX_QUERY_LENGTH = 100;

export function SearchField({
  label,
  value,
  onChangeText,
  autoFocus,
}: SearchFieldProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { colors, mode } = useTheme();
  return (
    <View style={styles.field}>
      <Icon name="search" color={colors.textSecondary} />
      <TextInput
        role="searchbox"
        aria-label={label}
        placeholder={label}
        placeholderTextColor={colors.textMuted}
        selectionColor={colors.accentText}
        keyboardAppearance={mode}
        autoCapitalize="none"
        autoCorrect={false}
        autoFocus={autoFocus}
        returnKeyType="search"
        maxLength={MAX_QUERY_LENGTH}
        maxFontSizeMultiplier={1.5}
        value={value}
        onChangeText={onChangeText}
        style={styles.input}
      />
      {value !== '' && (
        <IconButton
          variant="plain"
          icon="close-circle"
          color="textMuted"
          label={t('clearText')}
          onPress={() => onChangeText('')}
        />
      )}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  field: {
    paddingLeft: SPACING.lg,
    paddingRight: 2,
    borderRadius: RADIUS.pill,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
  },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: 46,
    fontFamily: FONTS.regular,
    fontSize: 16,
    color: colors.textPrimary,
  },
}));

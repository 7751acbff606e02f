import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { PixelRatio } from 'react-native';

import { FLOATING_SHADOW, RADIUS, SPACING } from '@/lib/theme/layout';
import { useTheme } from '@/lib/theme/useTheme';

import { AppText } from './AppText';
import { createThemedStyles } from './createThemedStyles';
import { Icon } from './Icon';
import { Touchable } from './Touchable';
import { useIsNarrowScreen } from './useIsNarrowScreen';

/** Looks like a search field and opens the Search screen. */
export function SearchButton({ isFloating = false }: { isFloating?: boolean }): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { colors } = useTheme();
  const isCompact = useIsNarrowScreen() || PixelRatio.getFontScale() > 1;
  return (
    <Touchable
      aria-label={t('search')}
      onPress={() => router.navigate('/search')}
      style={[styles.button, isFloating ? styles.floating : styles.outlined]}
    >
      <Icon name="search" color={colors.textSecondary} />
      <AppText color="textMuted" numberOfLines={1} maxFontSizeMultiplier={1.3} style={styles.label}>
        {t(isFloating && isCompact ? 'searchShort' : 'searchPlaceholder')}
      </AppText>
    </Touchable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  button: {
    minHeight: 48,
    paddingHorizontal: 14,
    borderRadius: RADIUS.pill,
    backgroundColor: colors.surface,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
  },
  floating: { flex: 1, boxShadow: FLOATING_SHADOW },
  outlined: { borderWidth: 1, borderColor: colors.border },
  label: { flex: 1 },
}));

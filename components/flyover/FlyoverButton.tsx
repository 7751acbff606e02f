import { useEffect, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { createThemedStyles } from '@/components/ui/createThemedStyles';
import { IconButton } from '@/components/ui/IconButton';
import { useIsOnline } from '@/lib/stores/deviceStore';
import { sheetStore } from '@/lib/stores/sheetStore';
import { useAppStore } from '@/lib/stores/useAppStore';
import { RADIUS, SPACING } from '@/lib/theme/layout';

const TOOLTIP_DURATION_MS = 3000;

/** The map's Flyover button. Offline it is greyed out, and a press shows why. */
export function FlyoverButton(): ReactElement {
  const { t } = useTranslation('flyover');
  const styles = useStyles();
  const isOnline = useIsOnline();
  const openSheet = useAppStore(sheetStore, (state) => state.openSheet);
  const [isTooltipRequested, setIsTooltipRequested] = useState(false);

  useEffect(() => {
    if (!isTooltipRequested) return;
    const timeout = setTimeout(() => setIsTooltipRequested(false), TOOLTIP_DURATION_MS);
    return () => clearTimeout(timeout);
  }, [isTooltipRequested]);

  return (
    <View style={styles.row}>
      {isTooltipRequested && !isOnline && (
        <View role="tooltip" style={styles.tooltip}>
          <AppText variant="supportStrong" color="textInverse" maxFontSizeMultiplier={1.3}>
            {t('needsInternet', { ns: 'common' })}
          </AppText>
        </View>
      )}
      <IconButton
        variant="floating"
        icon="material:video-3d"
        color={isOnline ? 'textPrimary' : 'iconDisabled'}
        label={isOnline ? t('title') : t('needsInternet')}
        onPress={() =>
          isOnline ? openSheet({ type: 'flyoverChoice' }) : setIsTooltipRequested(true)
        }
      />
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm, pointerEvents: 'box-none' },
  tooltip: {
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.sm,
    borderRadius: RADIUS.sm,
    backgroundColor: colors.surfaceInverse,
  },
}));

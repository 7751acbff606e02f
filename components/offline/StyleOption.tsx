import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { createThemedStyles } from '@/components/ui/createThemedStyles';
import { Icon } from '@/components/ui/Icon';
import { Touchable } from '@/components/ui/Touchable';
import type { MapStyleId } from '@/lib/map/types';
import { offlineAreaStore } from '@/lib/stores/offlineAreaStore';
import { useAppStore } from '@/lib/stores/useAppStore';
import { RADIUS, SPACING } from '@/lib/theme/layout';
import { useTheme } from '@/lib/theme/useTheme';
import { getTileProvider } from '@/lib/tiles/tileProviders';

import { StyleSwatch } from './StyleSwatch';

interface StyleOptionProps {
  styleId: MapStyleId;
  isSelected: boolean;
  onSelect(styleId: MapStyleId): void;
}

/** Three options share a row, so their labels scale less than body text. */
const MAX_FONT_SCALE = 1.25;

export function StyleOption({ styleId, isSelected, onSelect }: StyleOptionProps): ReactElement {
  const { t } = useTranslation('layers');
  const styles = useStyles();
  const { colors } = useTheme();
  const { id } = getTileProvider(styleId);
  const isDownloaded = useAppStore(
    offlineAreaStore,
    (state) => state.areas[id]?.status === 'ready',
  );
  const name = t(`styles.${styleId}`);

  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      aria-label={isDownloaded ? `${name}, ${t('downloaded')}` : name}
      onPress={() => onSelect(styleId)}
      style={styles.option}
    >
      <View style={[styles.frame, isSelected && styles.selectedFrame]}>
        <View style={styles.swatch}>
          <StyleSwatch styleId={styleId} />
        </View>
        {isSelected && (
          <View style={styles.check}>
            <Icon name="checkmark" size={15} color={colors.textOnAccent} />
          </View>
        )}
      </View>
      <AppText
        variant="supportStrong"
        color={isSelected ? 'accentText' : 'textPrimary'}
        maxFontSizeMultiplier={MAX_FONT_SCALE}
        style={styles.label}
      >
        {name}
      </AppText>
      {isDownloaded && (
        <AppText
          variant="caption"
          color="textMuted"
          maxFontSizeMultiplier={MAX_FONT_SCALE}
          style={styles.label}
        >
          {t('downloaded')}
        </AppText>
      )}
    </Touchable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  option: { flex: 1 },
  frame: {
    marginBottom: SPACING.xs,
    padding: 2,
    borderRadius: RADIUS.card,
    borderWidth: 2,
    borderColor: 'transparent',
  },
  selectedFrame: { borderColor: colors.accentText },
  swatch: { height: 80, borderRadius: RADIUS.button, overflow: 'hidden' },
  check: {
    position: 'absolute',
    right: SPACING.sm,
    bottom: SPACING.sm,
    width: 22,
    height: 22,
    borderRadius: RADIUS.pill,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.accentFill,
  },
  label: { textAlign: 'center' },
}));

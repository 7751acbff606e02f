import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useHasPass } from '@/components/pass/useHasPass';
import { AppText } from '@/components/ui/AppText';
import { createThemedStyles } from '@/components/ui/createThemedStyles';
import { Icon } from '@/components/ui/Icon';
import { Touchable } from '@/components/ui/Touchable';
import { formatCoordinates } from '@/lib/geo/formatCoordinates';
import { useFormatter } from '@/lib/i18n/useFormatter';
import { selectCanLocate, selectPreciseFix } from '@/lib/location/locationSelectors';
import { locateStore } from '@/lib/stores/locateStore';
import { locationStore } from '@/lib/stores/locationStore';
import { selectTopSheet, sheetStore } from '@/lib/stores/sheetStore';
import { useAppStore } from '@/lib/stores/useAppStore';
import { FLOATING_SHADOW, MIN_TOUCH_SIZE, RADIUS, SPACING } from '@/lib/theme/layout';
import { useTheme } from '@/lib/theme/useTheme';

import { useLocationNotice } from './useLocationNotice';

/** The readout covers the map, so its text scales less than body text. */
const MAX_FONT_SCALE = 1.3;

/** The hiker's coordinates and altitude on the map. It leads to Share position and Nearest. */
export function LocationReadout(): ReactElement | null {
  const { t } = useTranslation(['location', 'hike']);
  const { formatMetres } = useFormatter();
  const styles = useStyles();
  const { colors } = useTheme();
  const hasPass = useHasPass();
  const canLocate = useAppStore(locationStore, selectCanLocate);
  const fix = useAppStore(locationStore, selectPreciseFix);
  const openSheet = useAppStore(sheetStore, (state) => state.openSheet);
  const notice = useLocationNotice();
  // The banner says the same, and "Time to here" needs the room and has its own share button.
  const isNoticeVisible = useAppStore(locateStore, (state) => state.isNoticeVisible);
  const isDestinationOpen = useAppStore(
    sheetStore,
    (state) => selectTopSheet(state)?.type === 'destination',
  );
  if (!hasPass || !canLocate || isNoticeVisible || isDestinationOpen) return null;

  const coordinates = fix && formatCoordinates(fix);
  const measurements = [
    fix?.altitudeM != null && t('readout.altitude', { altitude: formatMetres(fix.altitudeM) }),
    fix?.accuracyM != null && t('readout.accuracy', { accuracy: formatMetres(fix.accuracyM) }),
  ];
  const caption = notice?.title ?? measurements.filter(Boolean).join(' · ');
  const details = [coordinates, caption].filter(Boolean).join(', ');

  return (
    <View style={styles.pill}>
      <Touchable
        aria-label={t('readout.label', { details })}
        accessibilityHint={t('readout.hint')}
        onPress={() => router.navigate('/share-position')}
        style={styles.body}
      >
        <Icon name="share-outline" size={19} color={colors.textPrimary} />
        <View style={styles.texts}>
          {coordinates ? (
            <AppText
              variant="captionStrong"
              maxFontSizeMultiplier={MAX_FONT_SCALE}
              style={styles.digits}
            >
              {coordinates}
            </AppText>
          ) : null}
          {caption ? (
            <AppText
              variant="caption"
              color={notice?.tone === 'warning' ? 'warningText' : 'textSecondary'}
              maxFontSizeMultiplier={MAX_FONT_SCALE}
              style={styles.digits}
            >
              {caption}
            </AppText>
          ) : null}
        </View>
      </Touchable>
      <View style={styles.divider} />
      <Touchable
        aria-label={t('hike:nearest.title')}
        onPress={() => openSheet({ type: 'nearest' })}
        style={styles.nearest}
      >
        <AppText variant="supportStrong" color="accentText" maxFontSizeMultiplier={MAX_FONT_SCALE}>
          {t('hike:nearest.title')}
        </AppText>
      </Touchable>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  pill: {
    alignSelf: 'flex-start',
    maxWidth: '100%',
    paddingRight: SPACING.xs,
    borderRadius: RADIUS.sheet,
    backgroundColor: colors.surface,
    boxShadow: FLOATING_SHADOW,
    flexDirection: 'row',
    alignItems: 'center',
  },
  body: {
    flexShrink: 1,
    minHeight: MIN_TOUCH_SIZE,
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.xs,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
  },
  nearest: { alignSelf: 'stretch', paddingHorizontal: SPACING.md, justifyContent: 'center' },
  texts: { flexShrink: 1 },
  digits: { fontVariant: ['tabular-nums'] },
  divider: { width: 1, height: 24, backgroundColor: colors.border },
}));

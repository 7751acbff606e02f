import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { PixelRatio, View } from 'react-native';
import { useSafeAreaFrame } from 'react-native-safe-area-context';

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
import { sheetStore } from '@/lib/stores/sheetStore';
import { useAppStore } from '@/lib/stores/useAppStore';
import { FLOATING_SHADOW, MIN_TOUCH_SIZE, RADIUS, SPACING } from '@/lib/theme/layout';
import { useTheme } from '@/lib/theme/useTheme';

import { useLocationNotice } from './useLocationNotice';

/** The readout covers the map, so its text scales less than body text. */
const MAX_FONT_SCALE = 1.3;
/** At the default text size, the full readout fits beside the battery chip from this width. */
const MIN_FULL_SCREEN_WIDTH = 390;

/** The hiker's coordinates and altitude on the map. It leads to Share position and Nearest. */
export function LocationReadout(): ReactElement | null {
  const { t } = useTranslation(['location', 'hike']);
  const { formatMetres } = useFormatter();
  const styles = useStyles();
  const { colors } = useTheme();
  const isCompact = useSafeAreaFrame().width / PixelRatio.getFontScale() < MIN_FULL_SCREEN_WIDTH;
  const hasPass = useHasPass();
  const canLocate = useAppStore(locationStore, selectCanLocate);
  const fix = useAppStore(locationStore, selectPreciseFix);
  const pushSheet = useAppStore(sheetStore, (state) => state.pushSheet);
  const isNoticeVisible = useAppStore(locateStore, (state) => state.isNoticeVisible);
  const locationNotice = useLocationNotice();
  // `LocationBanner` shows the notice while `isNoticeVisible`, which leaves only the fix to show.
  const notice = isNoticeVisible ? null : locationNotice;
  if (!hasPass || !canLocate || (isNoticeVisible && fix === null)) return null;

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
        {!isCompact && <Icon name="share-outline" size={19} color={colors.textPrimary} />}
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
        onPress={() => pushSheet({ type: 'nearest' })}
        style={styles.nearest}
      >
        {isCompact ? (
          <Icon name="material:map-marker-radius-outline" color={colors.accentText} />
        ) : (
          <AppText
            variant="supportStrong"
            color="accentText"
            maxFontSizeMultiplier={MAX_FONT_SCALE}
          >
            {t('hike:nearest.title')}
          </AppText>
        )}
      </Touchable>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  pill: {
    alignSelf: 'flex-start',
    maxWidth: '100%',
    borderRadius: RADIUS.sheet,
    backgroundColor: colors.surface,
    boxShadow: FLOATING_SHADOW,
    flexDirection: 'row',
    alignItems: 'center',
  },
  body: {
    flexShrink: 1,
    minHeight: MIN_TOUCH_SIZE,
    paddingLeft: SPACING.md,
    paddingRight: SPACING.sm,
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

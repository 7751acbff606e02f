import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';

import { useFormatter } from '@/lib/i18n/useFormatter';
import { getScaleBar } from '@/lib/map/getScaleBar';
import type { MapViewport } from '@/lib/services/MapView';
import { useAppStore } from '@/lib/stores/useAppStore';
import { viewportStore } from '@/lib/stores/viewportStore';
import { SPACING } from '@/lib/theme/layout';

import { MapCaption } from './MapCaption';
import { useMapPalette } from './useMapPalette';
import { useViewportValue } from './useViewportValue';

const selectWidth = ({ zoom }: MapViewport): number => Math.round(getScaleBar(zoom).width);

export function ScaleBar(): ReactElement {
  const { t } = useTranslation('legend');
  const { formatMetres, formatNumber } = useFormatter();
  const { label, halo } = useMapPalette();
  const distanceM = useAppStore(viewportStore, ({ zoom }) => getScaleBar(zoom).distanceM);
  const width = useViewportValue(selectWidth);
  const widthStyle = useAnimatedStyle(() => ({ width: width.get() }));
  const distance =
    distanceM < 1000 ? formatMetres(distanceM) : `${formatNumber(distanceM / 1000)}\u00A0km`;
  return (
    <View style={styles.row}>
      <Animated.View
        style={[styles.bar, { borderColor: label, backgroundColor: halo }, widthStyle]}
      >
        <View style={[styles.firstHalf, { backgroundColor: label }]} />
      </Animated.View>
      <MapCaption text={distance} accessibilityLabel={t('scale', { distance })} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.xs },
  bar: { height: 5, borderWidth: 1, borderRadius: 2, opacity: 0.8 },
  firstHalf: { flex: 1, width: '50%' },
});

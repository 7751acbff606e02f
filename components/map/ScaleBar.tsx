import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useFormatter } from '@/lib/i18n/useFormatter';
import { getScaleBar } from '@/lib/map/getScaleBar';
import type { MapViewport } from '@/lib/services/MapView';
import { SPACING } from '@/lib/theme/layout';

import { MapCaption } from './MapCaption';
import { useMapPalette } from './useMapPalette';
import { useViewport } from './useViewport';

const selectDistanceM = ({ zoom }: MapViewport): number => getScaleBar(zoom).distanceM;
const selectWidth = ({ zoom }: MapViewport): number => Math.round(getScaleBar(zoom).width);

export function ScaleBar(): ReactElement {
  const { t } = useTranslation('legend');
  const { formatMetres, formatNumber } = useFormatter();
  const { label, halo } = useMapPalette();
  const distanceM = useViewport(selectDistanceM);
  const width = useViewport(selectWidth);
  const distance =
    distanceM < 1000 ? formatMetres(distanceM) : `${formatNumber(distanceM / 1000)}\u00A0km`;
  return (
    <View style={styles.row}>
      <View style={[styles.bar, { width, borderColor: label, backgroundColor: halo }]}>
        <View style={[styles.firstHalf, { backgroundColor: label }]} />
      </View>
      <MapCaption text={distance} accessibilityLabel={t('scale', { distance })} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.xs },
  bar: { height: 5, borderWidth: 1, borderRadius: 2, opacity: 0.8 },
  firstHalf: { flex: 1, width: '50%' },
});

import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { PoiIcon } from '@/components/trails/PoiIcon';
import { AppText } from '@/components/ui/AppText';
import { Icon } from '@/components/ui/Icon';
import { Section } from '@/components/ui/Section';
import { Sheet } from '@/components/ui/Sheet';
import { usePark } from '@/components/ui/usePark';
import { LOCATION_COLORS, SAVED_PLACE_STYLE } from '@/lib/map/mapPalettes';
import { isMarkedTrail } from '@/lib/park/isMarkedTrail';
import { POI_CATEGORIES } from '@/lib/park/types';
import { RADIUS, SPACING } from '@/lib/theme/layout';

import { getLineEntries, getTerrainEntries, type LegendEntry } from './getLegendEntries';
import { LegendSwatch, SWATCH_WIDTH } from './LegendSwatch';
import { useMapPalette } from './useMapPalette';

const DISC_SIZE = 28;

function LegendRow({ symbol, text }: { symbol: ReactNode; text: string }): ReactElement {
  return (
    <View style={styles.row}>
      <View style={styles.symbol}>{symbol}</View>
      <AppText variant="bodyMedium" style={styles.text}>
        {text}
      </AppText>
    </View>
  );
}

/** Explains the map's lines, symbols and colours, in the colours of the current style. */
export function LegendSheet(): ReactElement {
  const { t } = useTranslation(['legend', 'pois']);
  const palette = useMapPalette();
  const trailColors = usePark()
    .trails.filter(isMarkedTrail)
    .map(({ colour }) => colour);

  function renderEntry({ key, ...swatch }: LegendEntry): ReactElement {
    return <LegendRow key={key} symbol={<LegendSwatch {...swatch} />} text={t(`entries.${key}`)} />;
  }

  return (
    <Sheet eyebrow={t('eyebrow')} title={t('title')}>
      <Section title={t('sections.lines')}>
        {getLineEntries(palette, trailColors).map(renderEntry)}
      </Section>
      <Section title={t('sections.places')}>
        {POI_CATEGORIES.map((category) => (
          <LegendRow
            key={category}
            symbol={<PoiIcon category={category} size={DISC_SIZE} />}
            text={t(`pois:category.${category}`)}
          />
        ))}
        <LegendRow
          symbol={
            <View style={styles.savedPlace}>
              <Icon name={`material:${SAVED_PLACE_STYLE.glyph}`} color="#FFFFFF" size={16} />
            </View>
          }
          text={t('savedPlace')}
        />
        <LegendRow symbol={<View style={styles.location} />} text={t('location')} />
        <AppText variant="support" color="textSecondary">
          {t('zoomHint')}
        </AppText>
      </Section>
      <Section title={t('sections.terrain')}>{getTerrainEntries(palette).map(renderEntry)}</Section>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: 32, flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  symbol: { width: SWATCH_WIDTH, alignItems: 'center' },
  text: { flex: 1 },
  savedPlace: {
    width: DISC_SIZE,
    height: DISC_SIZE,
    borderRadius: RADIUS.pill,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: SAVED_PLACE_STYLE.color,
  },
  location: {
    width: 21,
    height: 21,
    borderRadius: RADIUS.pill,
    borderWidth: 3,
    borderColor: '#FFFFFF',
    backgroundColor: LOCATION_COLORS.current,
    boxShadow: `0 0 8px ${LOCATION_COLORS.current}`,
  },
});

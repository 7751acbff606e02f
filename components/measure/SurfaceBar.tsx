import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { useFormatter } from '@/lib/i18n/useFormatter';
import { getSurfaceBreakdown } from '@/lib/routing/getSurfaceBreakdown';
import { SURFACES, type Route, type Surface } from '@/lib/routing/types';
import { RADIUS, SPACING } from '@/lib/theme/layout';

/** Mid tones, which have a contrast of 3:1 on the surfaces of both themes. */
const SURFACE_COLORS: Record<Surface, string> = {
  marked: '#3C8A5A',
  unmarked: '#B3853F',
  road: '#7C8590',
};
/** A shorter distance would be displayed as "0 m". */
const MIN_LISTED_DISTANCE_M = 5;

/** How much of `route` is on marked trails, unmarked paths and roads, as a bar and in figures. */
export function SurfaceBar({ route }: { route: Route }): ReactElement {
  const { t } = useTranslation('measure');
  const { formatDistance } = useFormatter();
  const distancesM = getSurfaceBreakdown(route);
  const surfaces = SURFACES.filter((surface) => distancesM[surface] >= MIN_LISTED_DISTANCE_M);
  return (
    <View style={styles.container}>
      <View style={styles.bar}>
        {surfaces.map((surface) => (
          <View
            key={surface}
            style={[
              styles.segment,
              { flexGrow: distancesM[surface], backgroundColor: SURFACE_COLORS[surface] },
            ]}
          />
        ))}
      </View>
      <View style={styles.legend}>
        {surfaces.map((surface) => (
          <View key={surface} style={styles.legendItem}>
            <View style={[styles.dot, { backgroundColor: SURFACE_COLORS[surface] }]} />
            <AppText variant="caption" color="textSecondary" style={styles.legendText}>
              {`${t(`surfaces.${surface}`)} ${formatDistance(distancesM[surface])}`}
            </AppText>
          </View>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: SPACING.sm },
  bar: { height: 8, flexDirection: 'row', gap: 2 },
  segment: { minWidth: 4, borderRadius: RADIUS.pill },
  legend: { flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACING.md, rowGap: 2 },
  legendItem: { maxWidth: '100%', flexDirection: 'row', alignItems: 'center', gap: SPACING.xs + 1 },
  legendText: { flexShrink: 1 },
  dot: { width: 8, height: 8, borderRadius: RADIUS.pill },
});

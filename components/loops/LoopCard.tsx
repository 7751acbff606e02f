import { useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { ParkThumbnail } from '@/components/map/ParkThumbnail';
import { SurfaceBar } from '@/components/measure/SurfaceBar';
import { MarkingLabel } from '@/components/trails/MarkingLabel';
import { useMovingMinutes } from '@/components/trails/useMovingMinutes';
import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { StatRow } from '@/components/ui/StatRow';
import { Touchable } from '@/components/ui/Touchable';
import { selectSpacedPositions } from '@/lib/geo/selectSpacedPositions';
import { useFormatter } from '@/lib/i18n/useFormatter';
import type { DescribedLoop } from '@/lib/loops/describeLoops';
import type { Poi } from '@/lib/park/types';
import { getSurfaceBreakdown } from '@/lib/routing/getSurfaceBreakdown';
import { SPACING } from '@/lib/theme/layout';
import { useTheme } from '@/lib/theme/useTheme';

const MAX_LISTED_HIGHLIGHT_COUNT = 3;
/** Less retracing than this is the way out of a car park, and not worth a line. */
const MIN_LISTED_REPEATED_M = 300;
/** On a thumbnail that frames a loop, one symbol is about this fraction of the loop's length. */
const SYMBOL_SPACING_FRACTION = 0.06;

interface LoopCardProps {
  loop: DescribedLoop;
  startPoi: Poi | undefined;
  isBest: boolean;
  onPress(): void;
}

export function LoopCard({ loop, startPoi, isBest, onPress }: LoopCardProps): ReactElement {
  const { t } = useTranslation(['loops', 'measure', 'trails']);
  const { colors } = useTheme();
  const { formatDistance, formatMovingTime, formatMetres } = useFormatter();
  const { route, trail, titlePoi, highlights } = loop;
  const movingMinutes = useMovingMinutes(route);
  const colour = trail?.colour ?? colors.accentFill;
  const lines = useMemo(() => [{ path: route.geometry, colour }], [route, colour]);
  const thumbnailPois = useMemo(
    () =>
      selectSpacedPositions(
        startPoi ? [startPoi, ...highlights] : highlights,
        route.distanceM * SYMBOL_SPACING_FRACTION,
      ),
    [route, startPoi, highlights],
  );

  const title =
    trail?.name ??
    (titlePoi ? t('card.via', { place: titlePoi.name }) : t(`card.direction.${loop.direction}`));
  const otherNames = highlights
    .filter((poi) => poi !== titlePoi)
    .slice(0, MAX_LISTED_HIGHLIGHT_COUNT)
    .map(({ name }) => name);
  const repeatedM = loop.repeatedFraction * route.distanceM;
  const notes = [
    ...(otherNames.length > 0 ? [t('card.passes', { places: otherNames.join(', ') })] : []),
    ...(repeatedM >= MIN_LISTED_REPEATED_M
      ? [t('card.retraced', { distance: formatDistance(repeatedM) })]
      : []),
  ];
  // A loop descends as much as it climbs, so the descent is left out.
  const stats = [
    { label: t('trails:stats.distance'), value: formatDistance(route.distanceM) },
    { label: t('trails:stats.movingTime'), value: formatMovingTime(movingMinutes) },
    { label: t('trails:stats.ascent'), value: formatMetres(route.ascentM) },
  ];
  const markedSummary = `${t('measure:surfaces.marked')} ${formatDistance(getSurfaceBreakdown(route).marked)}`;
  const label = [
    title,
    ...stats.map((stat) => `${stat.label} ${stat.value}`),
    markedSummary,
    ...notes,
  ].join(', ');

  return (
    <Touchable aria-label={label} accessibilityHint={t('card.openHint')} onPress={() => onPress()}>
      <Card>
        <ParkThumbnail lines={lines} pois={thumbnailPois} style={styles.thumbnail} />
        <View style={styles.body}>
          <View style={styles.titleRow}>
            <View style={styles.titles}>
              <AppText variant="eyebrow" color="accentText">
                {t(isBest ? 'card.best' : 'card.alternative')}
              </AppText>
              <AppText variant="heading">{title}</AppText>
              {trail && <MarkingLabel trail={trail} />}
            </View>
            <Icon name="chevron-forward" color={colors.textMuted} />
          </View>
          <StatRow stats={stats} />
          <SurfaceBar route={route} />
          {notes.map((note) => (
            <AppText key={note} variant="support" color="textSecondary">
              {note}
            </AppText>
          ))}
        </View>
      </Card>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  thumbnail: { height: 168 },
  body: { padding: SPACING.lg, paddingTop: SPACING.md, gap: SPACING.md },
  titleRow: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  titles: { flex: 1 },
});

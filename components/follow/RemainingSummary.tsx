import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useMovingMinutes } from '@/components/trails/useMovingMinutes';
import { StatRow } from '@/components/ui/StatRow';
import { useNow } from '@/components/ui/useNow';
import { getArrivalDaylight } from '@/lib/daylight/getArrivalDaylight';
import type { Guidance } from '@/lib/follow/getGuidance';
import { isTurnaroundOverdue, type Turnaround } from '@/lib/follow/getTurnaround';
import { useFormatter } from '@/lib/i18n/useFormatter';
import { SPACING } from '@/lib/theme/layout';

import { SummaryLine } from './SummaryLine';
import { TurnaroundLine } from './TurnaroundLine';

interface RemainingSummaryProps {
  guidance: Guidance;
  turnaround: Turnaround | null;
  /** The way back has no turnaround time, so its arrival is compared with the daylight. */
  isReturn: boolean;
}

/** The time and distance left, the next POI and the daylight. */
export function RemainingSummary({
  guidance: { remaining, nextPoi },
  turnaround,
  isReturn,
}: RemainingSummaryProps): ReactElement {
  const { t } = useTranslation(['follow', 'hike', 'daylight']);
  const { formatDistance, formatMovingTime, formatTime } = useFormatter();
  const minutes = useMovingMinutes(remaining);
  const { status, arrival, sunrise, sunset } = getArrivalDaylight(minutes, new Date(useNow()));
  return (
    <View style={styles.summary}>
      <StatRow
        stats={[
          { label: t('hike:timeLeft'), value: formatMovingTime(minutes) },
          { label: t('distanceLeft'), value: formatDistance(remaining.distanceM) },
          { label: t('hike:arrival'), value: formatTime(arrival) },
        ]}
      />
      {turnaround && !isTurnaroundOverdue(turnaround) && <TurnaroundLine turnaround={turnaround} />}
      {isReturn && (
        <SummaryLine
          icon="material:weather-sunset-down"
          text={t(`daylight:arrival.${status}`, {
            sunrise: formatTime(sunrise),
            sunset: formatTime(sunset),
          })}
        />
      )}
      {nextPoi && (
        <SummaryLine
          icon="location-outline"
          text={t('nextPlace', { name: nextPoi.poi.name })}
          value={formatDistance(nextPoi.distanceFromStartM)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({ summary: { gap: SPACING.sm } });

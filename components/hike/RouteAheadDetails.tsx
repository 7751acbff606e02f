import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Note } from '@/components/ui/Note';
import { StatRow } from '@/components/ui/StatRow';
import { useNow } from '@/components/ui/useNow';
import { getArrivalDaylight } from '@/lib/daylight/getArrivalDaylight';
import type { RouteAhead } from '@/lib/hike/types';
import { useFormatter } from '@/lib/i18n/useFormatter';
import { SPACING } from '@/lib/theme/layout';

/** Closer than this, the gap between the fix and the trail may be GPS error alone. */
const MIN_TRAIL_GAP_M = 40;
/** Distances are shown in steps of 10 m, so a shorter stretch would read "0 m". */
const MIN_UNMARKED_DISTANCE_M = 5;

interface RouteAheadDetailsProps {
  remaining: RouteAhead;
  /** Omits the time, distance and arrival. */
  isCompact: boolean;
}

/** The time, distance and arrival along trails, with the unmarked distance and the daylight advice. */
export function RouteAheadDetails({ remaining, isCompact }: RouteAheadDetailsProps): ReactElement {
  const { t } = useTranslation(['hike', 'daylight']);
  const { formatDistance, formatMovingTime, formatTime } = useFormatter();
  const { route, movingMinutes, unmarkedDistanceM, lineToTrail } = remaining;
  const { status, arrival, sunrise, sunset } = getArrivalDaylight(
    movingMinutes,
    new Date(useNow()),
  );

  return (
    <View style={styles.details}>
      {!isCompact && (
        <StatRow
          stats={[
            { label: t('timeLeft'), value: formatMovingTime(movingMinutes) },
            { label: t('alongTrails'), value: formatDistance(route.distanceM) },
            { label: t('arrival'), value: formatTime(arrival) },
          ]}
        />
      )}
      {lineToTrail.distanceM >= MIN_TRAIL_GAP_M && (
        <Note
          icon="compass-outline"
          text={t('trailAway', {
            distance: formatDistance(lineToTrail.distanceM),
            direction: t(`compassPoints.${lineToTrail.compassPoint}`),
          })}
        />
      )}
      <Note
        icon="material:weather-sunset-down"
        tone={status === 'before_sunset' || status === 'near_sunset' ? 'neutral' : 'warning'}
        text={t(`daylight:arrival.${status}`, {
          sunrise: formatTime(sunrise),
          sunset: formatTime(sunset),
        })}
      />
      <AppText variant="caption" color="textMuted">
        {unmarkedDistanceM >= MIN_UNMARKED_DISTANCE_M
          ? t('unmarked', { distance: formatDistance(unmarkedDistanceM) })
          : t('noUnmarked')}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({ details: { gap: SPACING.md } });

import { useTranslation } from 'react-i18next';

import { getArrivalDaylight } from '@/lib/daylight/getArrivalDaylight';
import type { RemainingRoute } from '@/lib/hike/types';
import { useFormatter } from '@/lib/i18n/useFormatter';

import { useNow } from './useNow';

/** Returns `remaining` as one line of text, or null if it is null. */
export function useRemainingSummary(remaining: RemainingRoute | null): string | null {
  const { t } = useTranslation('hike');
  const { formatDistance, formatMovingTime } = useFormatter();
  const nowMs = useNow();
  if (remaining === null) return null;
  if (remaining.status === 'ok') {
    const { arrival, sunset } = getArrivalDaylight(remaining.movingMinutes, new Date(nowMs));
    return t(arrival > sunset ? 'summary.afterSunset' : 'summary.ok', {
      time: formatMovingTime(remaining.movingMinutes),
      distance: formatDistance(remaining.route.distanceM),
    });
  }
  if (remaining.status === 'arrived') return t('arrived');
  return t(`summary.${remaining.status}`, {
    distance: formatDistance(remaining.lineToTarget.distanceM),
  });
}

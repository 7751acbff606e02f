import { useTranslation } from 'react-i18next';

import { useNow } from '@/components/ui/useNow';
import { getArrivalDaylight } from '@/lib/daylight/getArrivalDaylight';
import type { RemainingRoute } from '@/lib/hike/types';
import { useFormatter } from '@/lib/i18n/useFormatter';

export interface RemainingSummary {
  /** The time and distance, or the reason why there is no time. */
  text: string;
  /** Present only with a route along trails. */
  arrivalText?: string;
  isArrivalOutsideDaylight?: boolean;
}

/** Returns `remaining` as short lines of text, or null if it is null. */
export function useRemainingSummary(remaining: RemainingRoute | null): RemainingSummary | null {
  const { t } = useTranslation('hike');
  const { formatDistance, formatMovingTime, formatTime } = useFormatter();
  const nowMs = useNow();
  if (remaining === null) return null;
  if (remaining.status === 'arrived') return { text: t('arrived') };
  if (remaining.status !== 'ok') {
    const distance = formatDistance(remaining.lineToTarget.distanceM);
    return { text: t(`summary.${remaining.status}`, { distance }) };
  }

  const { movingMinutes, route } = remaining;
  const { arrival, sunrise, sunset } = getArrivalDaylight(movingMinutes, new Date(nowMs));

  function getArrivalText(): string {
    const values = { arrival: formatTime(arrival) };
    if (arrival > sunset) return t('summary.arrivalAfterSunset', values);
    if (arrival < sunrise) return t('summary.arrivalBeforeSunrise', values);
    return t('summary.arrival', values);
  }

  return {
    text: t('summary.ok', {
      time: formatMovingTime(movingMinutes),
      distance: formatDistance(route.distanceM),
    }),
    arrivalText: getArrivalText(),
    isArrivalOutsideDaylight: arrival > sunset || arrival < sunrise,
  };
}

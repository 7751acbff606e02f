import { useTranslation } from 'react-i18next';

import type { RemainingRoute } from '@/lib/hike/types';
import { useFormatter } from '@/lib/i18n/useFormatter';

/** Returns `remaining` as one line of text, or null if it is null. */
export function useRemainingSummary(remaining: RemainingRoute | null): string | null {
  const { t } = useTranslation('hike');
  const { formatDistance, formatMovingTime } = useFormatter();
  if (remaining === null) return null;
  if (remaining.status === 'ok') {
    return t('summary.ok', {
      time: formatMovingTime(remaining.movingMinutes),
      distance: formatDistance(remaining.route.distanceM),
    });
  }
  if (remaining.status === 'arrived') return t('arrived');
  return t(`summary.${remaining.status}`, {
    distance: formatDistance(remaining.lineToTarget.distanceM),
  });
}

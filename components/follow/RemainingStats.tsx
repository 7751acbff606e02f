import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useNow } from '@/components/hike/useNow';
import { useMovingMinutes } from '@/components/trails/useMovingMinutes';
import { StatRow } from '@/components/ui/StatRow';
import { getArrivalDaylight } from '@/lib/daylight/getArrivalDaylight';
import type { Guidance } from '@/lib/follow/getGuidance';
import { useFormatter } from '@/lib/i18n/useFormatter';

export function RemainingStats({ remaining }: Pick<Guidance, 'remaining'>): ReactElement {
  const { t } = useTranslation(['follow', 'hike']);
  const { formatDistance, formatMovingTime, formatTime } = useFormatter();
  const minutes = useMovingMinutes(remaining);
  const { arrival } = getArrivalDaylight(minutes, new Date(useNow()));
  return (
    <StatRow
      stats={[
        { label: t('hike:timeLeft'), value: formatMovingTime(minutes) },
        { label: t('distanceLeft'), value: formatDistance(remaining.distanceM) },
        { label: t('hike:arrival'), value: formatTime(arrival) },
      ]}
    />
  );
}

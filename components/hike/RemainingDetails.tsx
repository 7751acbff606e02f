import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Note } from '@/components/ui/Note';
import { StatRow } from '@/components/ui/StatRow';
import { useNow } from '@/components/ui/useNow';
import { getSunset } from '@/lib/daylight/getSunset';
import { ARRIVAL_RADIUS_M } from '@/lib/hike/hasArrived';
import type { RemainingRoute } from '@/lib/hike/types';
import { useFormatter } from '@/lib/i18n/useFormatter';

import { RouteAheadDetails } from './RouteAheadDetails';

interface RemainingDetailsProps {
  remaining: RemainingRoute;
  /** Omits the stats of a route, which the sheet's header shows on a short screen. */
  isCompact: boolean;
}

/** The body of "Time to here" for each status of `remaining`. */
export function RemainingDetails({ remaining, isCompact }: RemainingDetailsProps): ReactElement {
  const { t } = useTranslation(['hike', 'daylight']);
  const { formatDistance, formatTime } = useFormatter();
  const nowMs = useNow();
  if (remaining.status === 'ok')
    return <RouteAheadDetails remaining={remaining} isCompact={isCompact} />;

  const { status, lineToTarget } = remaining;
  const distance = formatDistance(lineToTarget.distanceM);
  const direction = t(`compassPoints.${lineToTarget.compassPoint}`);
  const sunset = formatTime(getSunset(new Date(nowMs)));

  if (status === 'arrived') {
    const isAtTarget = lineToTarget.distanceM <= ARRIVAL_RADIUS_M;
    return (
      <Note
        icon="checkmark-circle"
        tone="accent"
        title={t('arrived')}
        text={
          isAtTarget
            ? t('daylight:sunsetAt', { sunset })
            : t('arrivedNearby', { distance, direction })
        }
      />
    );
  }

  return (
    <>
      <StatRow
        stats={[
          { label: t('straightLine', { direction }), value: distance },
          { label: t('daylight:sunset'), value: sunset },
        ]}
      />
      <Note
        icon="compass-outline"
        tone="warning"
        title={t(`${status}.title`)}
        text={t(`${status}.text`)}
      />
    </>
  );
}

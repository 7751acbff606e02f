import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { StatRow } from '@/components/ui/StatRow';
import type { PathMetrics } from '@/lib/geo/types';
import { useFormatter } from '@/lib/i18n/useFormatter';

import { useMovingMinutes } from './useMovingMinutes';

interface RouteStatsProps {
  metrics: PathMetrics;
  /** The time that a record was saved with, in place of an estimate at today's pace. */
  savedMinutes?: number;
}

export function RouteStats({ metrics, savedMinutes }: RouteStatsProps): ReactElement {
  const { t } = useTranslation('trails');
  const { formatDistance, formatMovingTime, formatMetres } = useFormatter();
  const minutes = useMovingMinutes(metrics);
  return (
    <StatRow
      stats={[
        { label: t('stats.distance'), value: formatDistance(metrics.distanceM) },
        { label: t('stats.movingTime'), value: formatMovingTime(savedMinutes ?? minutes) },
        { label: t('stats.ascent'), value: formatMetres(metrics.ascentM) },
        { label: t('stats.descent'), value: formatMetres(metrics.descentM) },
      ]}
    />
  );
}

import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { StatRow, type Stat } from '@/components/ui/StatRow';
import { estimateCalories } from '@/lib/estimates/estimateCalories';
import { useFormatter } from '@/lib/i18n/useFormatter';
import type { Trail } from '@/lib/park/types';
import { settingsStore } from '@/lib/stores/settingsStore';
import { useAppStore } from '@/lib/stores/useAppStore';

import { useMovingMinutes } from './useMovingMinutes';

export function TrailStats({ trail, isLocked }: { trail: Trail; isLocked: boolean }): ReactElement {
  const { t } = useTranslation('trails');
  const { formatKilometres, formatMovingTime, formatMetres, formatNumber } = useFormatter();
  const settings = useAppStore(settingsStore, (state) => state.settings);
  const metrics = { distanceM: trail.lengthM, ascentM: trail.ascentM };
  const minutes = useMovingMinutes(metrics);

  const passStats: Stat[] = isLocked
    ? [
        { label: t('stats.movingTime'), value: null },
        { label: t('stats.ascentAndDescent'), value: null },
        { label: t('stats.calories'), value: null },
      ]
    : [
        { label: t('stats.movingTime'), value: formatMovingTime(minutes) },
        {
          label: t('stats.ascentWithDescent', { descent: formatNumber(trail.descentM) }),
          value: formatMetres(trail.ascentM),
        },
        { label: t('stats.calories'), value: formatNumber(estimateCalories(metrics, settings)) },
      ];
  return (
    <StatRow
      stats={[{ label: t('stats.length'), value: formatKilometres(trail.lengthM) }, ...passStats]}
    />
  );
}

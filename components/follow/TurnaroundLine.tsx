import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Turnaround } from '@/lib/follow/getTurnaround';
import { useFormatter } from '@/lib/i18n/useFormatter';
import { notificationStore, selectIsUnableToNotify } from '@/lib/stores/notificationStore';
import { useAppStore } from '@/lib/stores/useAppStore';

import { SummaryLine } from './SummaryLine';

/** The turnaround time while it is still ahead. */
export function TurnaroundLine({ turnaround }: { turnaround: Turnaround }): ReactElement {
  const { t } = useTranslation('follow');
  const { formatTime } = useFormatter();
  const isUnableToNotify = useAppStore(notificationStore, selectIsUnableToNotify);
  return (
    <>
      {turnaround.status === 'before_sunrise' && (
        <SummaryLine
          icon="material:weather-sunset-up"
          text={t('turnaround.sunrise', { sunrise: formatTime(turnaround.sunriseMs) })}
        />
      )}
      <SummaryLine
        icon="material:weather-sunset-down"
        text={t('turnaround.time', { time: formatTime(turnaround.timeMs) })}
      />
      {isUnableToNotify && (
        <SummaryLine isWarning icon="notifications-off-outline" text={t('reminder.missing')} />
      )}
    </>
  );
}

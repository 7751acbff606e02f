import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Note } from '@/components/ui/Note';
import { useNow } from '@/components/ui/useNow';
import { getStartAdvice } from '@/lib/daylight/getStartAdvice';
import { useFormatter } from '@/lib/i18n/useFormatter';

/** Gives the latest start from which a walk of `movingMinutes` ends before sunset. */
export function LatestStartNote({ movingMinutes }: { movingMinutes: number }): ReactElement {
  const { t } = useTranslation('daylight');
  const { formatTime } = useFormatter();
  const { status, latestStart, sunrise, sunset } = getStartAdvice(
    movingMinutes,
    new Date(useNow()),
  );
  const times = {
    latestStart: formatTime(latestStart),
    sunrise: formatTime(sunrise),
    sunset: formatTime(sunset),
  };

  return (
    <Note
      icon="material:weather-sunset-down"
      tone={status === 'today' ? 'neutral' : 'warning'}
      title={t(`start.${status}.title`, times)}
      text={t(`start.${status}.text`, times)}
    />
  );
}

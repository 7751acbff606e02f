import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Note } from '@/components/ui/Note';
import type { Turnaround } from '@/lib/follow/getTurnaround';
import { useFormatter } from '@/lib/i18n/useFormatter';

export function TurnaroundNote({ turnaround }: { turnaround: Turnaround }): ReactElement {
  const { t } = useTranslation('follow');
  const { formatDistance, formatTime } = useFormatter();
  const { status, timeMs, sunsetMs, wayToStart } = turnaround;
  const values = {
    time: formatTime(timeMs),
    sunset: formatTime(sunsetMs),
    distance: formatDistance(wayToStart.distanceM),
  };
  return (
    <Note
      icon="material:weather-sunset-down"
      tone={status === 'upcoming' ? 'neutral' : 'warning'}
      title={t(`turnaround.${status}.title`, values)}
      text={t(`turnaround.${status}.text`, values)}
    />
  );
}

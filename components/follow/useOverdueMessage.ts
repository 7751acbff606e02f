import { useTranslation } from 'react-i18next';

import { isTurnaroundOverdue, type Turnaround } from '@/lib/follow/getTurnaround';
import { useFormatter } from '@/lib/i18n/useFormatter';

/** Returns the warning for a turnaround time that has passed, or null. */
export function useOverdueMessage(
  turnaround: Turnaround | null,
): { title: string; text: string } | null {
  const { t } = useTranslation('follow');
  const { formatDistance, formatTime } = useFormatter();
  if (!turnaround || !isTurnaroundOverdue(turnaround)) return null;

  const { status, isAtStart, sunsetMs, wayToStart } = turnaround;
  const values = { sunset: formatTime(sunsetMs), distance: formatDistance(wayToStart.distanceM) };
  const key = status === 'due' ? 'due' : 'afterSunset';
  return {
    title: t(`turnaround.${isAtStart && key === 'due' ? 'dueAtStart' : key}.title`, values),
    text: isAtStart ? t('turnaround.takeLight') : t(`turnaround.${key}.text`, values),
  };
}

import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useLocationNotice } from '@/components/location/useLocationNotice';
import { Note } from '@/components/ui/Note';
import { isFarFromPark } from '@/lib/location/isFarFromPark';
import type { Destination } from '@/lib/hike/types';

import { useLiveDirections } from './useLiveDirections';
import { useRemainingSummary } from './useRemainingSummary';

/** The distance and time from the hiker to `destination`. Renders nothing without a nearby fix. */
export function RemainingTimeNote({
  destination,
}: {
  destination: Destination;
}): ReactElement | null {
  const { t } = useTranslation('hike');
  const directions = useLiveDirections(destination);
  const summary = useRemainingSummary(directions?.remaining ?? null);
  const notice = useLocationNotice();
  if (!directions || !summary || isFarFromPark(directions.position)) return null;

  return (
    <Note
      icon="walk-outline"
      tone={notice?.tone ?? (summary.isArrivalOutsideDaylight ? 'warning' : 'accent')}
      title={summary.text}
      text={notice?.title ?? summary.arrivalText ?? t('fromYou')}
    />
  );
}

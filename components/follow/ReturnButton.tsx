import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { usePark } from '@/components/ui/usePark';
import { findTrailhead } from '@/lib/follow/findOrigin';
import type { Turnaround } from '@/lib/follow/getTurnaround';

import { useStartFollowing } from './useStartFollowing';

/** Closer than this, the start is in sight. */
const MIN_RETURN_DISTANCE_M = 50;
/** A start this close to parking or a bus stop takes its name. */
const TRAILHEAD_RADIUS_M = 100;

/** Switches to following the way back to where the walk began. */
export function ReturnButton({
  turnaround: { status, wayToStart },
}: {
  turnaround: Turnaround;
}): ReactElement {
  const { t } = useTranslation('follow');
  const { pois } = usePark();
  const startFollowing = useStartFollowing();

  function followWayToStart(): void {
    const { path } = wayToStart;
    const trailhead = findTrailhead(pois, path[path.length - 1], TRAILHEAD_RADIUS_M);
    const name = trailhead ? t('returnTo', { name: trailhead.name }) : t('returnToStart');
    startFollowing({ name, path, isReturn: true });
  }

  return (
    <Button
      variant={status === 'upcoming' ? 'secondary' : 'primary'}
      icon="return-down-back"
      label={t('return')}
      accessibilityHint={t('returnHint')}
      isDisabled={wayToStart.distanceM < MIN_RETURN_DISTANCE_M}
      onPress={followWayToStart}
    />
  );
}

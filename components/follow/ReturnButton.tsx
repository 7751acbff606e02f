import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { usePark } from '@/components/ui/usePark';
import { findTrailhead } from '@/lib/follow/findOrigin';
import { isTurnaroundOverdue, type Turnaround } from '@/lib/follow/getTurnaround';

import { useStartFollowing } from './useStartFollowing';

/** A start this close to parking or a bus stop takes its name. */
const TRAILHEAD_RADIUS_M = 100;

/** Switches to following the way back to where the walk began. */
export function ReturnButton({ turnaround }: { turnaround: Turnaround }): ReactElement {
  const { t } = useTranslation('follow');
  const { pois } = usePark();
  const startFollowing = useStartFollowing();

  function followWayToStart(): void {
    const { path } = turnaround.wayToStart;
    const trailhead = findTrailhead(pois, path[path.length - 1], TRAILHEAD_RADIUS_M);
    startFollowing({ name: trailhead?.name ?? t('returnToStart'), path, isReturn: true });
  }

  return (
    <Button
      variant={isTurnaroundOverdue(turnaround) ? 'primary' : 'secondary'}
      icon="return-down-back"
      label={t('return')}
      accessibilityHint={t('returnHint')}
      isDisabled={turnaround.isAtStart}
      onPress={followWayToStart}
    />
  );
}

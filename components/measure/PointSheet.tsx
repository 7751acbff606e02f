import { useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { PassLockedSheet } from '@/components/pass/PassLockedSheet';
import { useHasPass } from '@/components/pass/useHasPass';
import { Sheet } from '@/components/ui/Sheet';
import type { LatLon } from '@/lib/geo/types';
import { getRoutingEngine } from '@/lib/routing/getRoutingEngine';

import { OffTrailNote } from './OffTrailNote';
import { SnappedPointSheet } from './SnappedPointSheet';

/** The sheet that a long press at `position` opens. */
export function PointSheet({ position }: { position: LatLon }): ReactElement {
  const { t } = useTranslation('measure');
  const hasPass = useHasPass();
  const point = useMemo(
    () => (hasPass ? getRoutingEngine().snapToNetwork(position) : null),
    [hasPass, position],
  );

  if (!hasPass) return <PassLockedSheet title={t('point.title')} />;
  if (point) return <SnappedPointSheet point={point} />;
  return (
    <Sheet title={t('point.title')}>
      <OffTrailNote />
    </Sheet>
  );
}

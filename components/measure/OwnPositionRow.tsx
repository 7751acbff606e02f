import { useEffect, useEffectEvent, useMemo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { LocationStateMessage } from '@/components/location/LocationStateMessage';
import { useLocationFix } from '@/components/location/useLocationFix';
import { useLocationStatus } from '@/components/location/useLocationStatus';
import { useRequestLocation } from '@/components/location/useRequestLocation';
import { IconTile } from '@/components/ui/IconTile';
import { ListRow } from '@/components/ui/ListRow';
import { usePark } from '@/components/ui/usePark';
import { pickWaypoint } from '@/lib/measure/pickWaypoint';
import { getRoutingEngine } from '@/lib/routing/getRoutingEngine';
import type { Waypoint } from '@/lib/routing/types';

import { OffTrailNote } from './OffTrailNote';

/** Picks the hiker's position. The GPS starts only after a press, and the pick waits for a fix. */
export function OwnPositionRow({ onPick }: { onPick(waypoint: Waypoint): void }): ReactElement {
  const { t } = useTranslation('measure');
  const park = usePark();
  const requestLocation = useRequestLocation();
  const [isRequested, setIsRequested] = useState(false);
  const fix = useLocationFix(isRequested);
  const isFixCurrent = useLocationStatus() === 'ready' && fix !== null;
  const waypoint = useMemo(
    () => (isFixCurrent ? pickWaypoint(park, getRoutingEngine(), fix) : null),
    [isFixCurrent, park, fix],
  );

  const hasWaypoint = waypoint !== null;
  const reportWaypoint = useEffectEvent(() => waypoint && onPick(waypoint));
  useEffect(() => {
    if (hasWaypoint) reportWaypoint();
  }, [hasWaypoint]);

  function requestPosition(): void {
    setIsRequested(true);
    void requestLocation();
  }

  return (
    <>
      <ListRow
        isFlush
        title={t('picker.myPosition')}
        leading={<IconTile icon="navigate" size={32} />}
        onPress={requestPosition}
      />
      {isRequested && <LocationStateMessage />}
      {isFixCurrent && !hasWaypoint && <OffTrailNote text={t('picker.positionOffTrail')} />}
    </>
  );
}

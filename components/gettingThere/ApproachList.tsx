import { useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useHasPass } from '@/components/pass/useHasPass';
import { ListCard } from '@/components/ui/ListCard';
import { usePark } from '@/components/ui/usePark';
import { estimateMovingMinutes } from '@/lib/estimates/estimateMovingMinutes';
import type { LatLon, PathMetrics } from '@/lib/geo/types';
import { findApproaches } from '@/lib/gettingThere/findApproaches';
import { useFormatter } from '@/lib/i18n/useFormatter';
import type { Poi } from '@/lib/park/types';
import { getRoutingEngine } from '@/lib/routing/getRoutingEngine';
import { settingsStore } from '@/lib/stores/settingsStore';
import { useAppStore } from '@/lib/stores/useAppStore';

import { ParkingRow } from './ParkingRow';
import { TransitStopRow } from './TransitStopRow';

interface ApproachListProps {
  destination: LatLon;
  onPressPoi(poi: Poi): void;
}

/** A shorter walk is part of the same site. */
const MIN_WALK_DISTANCE_M = 100;

/** The parking place and the stops nearest to `destination`, with the walk from each. */
export function ApproachList({ destination, onPressPoi }: ApproachListProps): ReactElement {
  const { t } = useTranslation('gettingThere');
  const { formatDistance, formatMovingTime } = useFormatter();
  const hasPass = useHasPass();
  const paceKmh = useAppStore(settingsStore, (state) => state.settings.paceKmh);
  const { pois } = usePark();
  const approaches = useMemo(
    () => findApproaches(getRoutingEngine(), pois, destination),
    [pois, destination],
  );

  function describeWalk(walk: PathMetrics): string {
    if (walk.distanceM < MIN_WALK_DISTANCE_M) return t('rightThere');
    if (!hasPass) return t('walkDistance', { distance: formatDistance(walk.distanceM) });
    return t('walk', {
      distance: formatDistance(walk.distanceM),
      time: formatMovingTime(estimateMovingMinutes(walk, paceKmh)),
    });
  }

  return (
    <ListCard>
      {approaches.map(({ poi, walk }) =>
        poi.transitStop ? (
          <TransitStopRow
            key={poi.id}
            stop={poi}
            detail={describeWalk(walk)}
            onPress={() => onPressPoi(poi)}
          />
        ) : (
          <ParkingRow
            key={poi.id}
            parking={poi}
            subtitle={describeWalk(walk)}
            onPress={() => onPressPoi(poi)}
          />
        ),
      )}
    </ListCard>
  );
}

import { useMemo, useState } from 'react';

import type { FollowState } from '@/lib/follow/followState';
import type { Guidance } from '@/lib/follow/getGuidance';
import { getBounds } from '@/lib/geo/getBounds';
import { getBoundsAround } from '@/lib/geo/getBoundsAround';
import type { LatLon } from '@/lib/geo/types';
import type { CameraTarget } from '@/lib/map/types';

/** Shows the junctions around a wrong turn. */
const MIN_WRONG_TURN_RADIUS_M = 150;

/** Frames the route, or the way back from where a wrong turn was noticed. Fixes do not move it. */
export function useFollowCamera(
  { route, progress }: FollowState,
  { wayToRoute }: Guidance,
): CameraTarget {
  const wayBack = progress.status === 'off_route' ? wayToRoute : null;
  const [framedWayBack, setFramedWayBack] = useState(wayBack);
  if ((framedWayBack === null) !== (wayBack === null)) setFramedWayBack(wayBack);

  return useMemo(() => {
    if (!framedWayBack) return { type: 'bounds', bounds: getBounds(route.path) };
    const rejoinPosition: LatLon = framedWayBack.path[framedWayBack.path.length - 1];
    const radiusM = Math.max(framedWayBack.distanceM, MIN_WRONG_TURN_RADIUS_M);
    return { type: 'bounds', bounds: getBoundsAround(rejoinPosition, radiusM) };
  }, [route, framedWayBack]);
}

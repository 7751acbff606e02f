import { useEffect, useMemo, useState } from 'react';

import { useLocationStatus } from '@/components/location/useLocationStatus';
import type { FollowState } from '@/lib/follow/followState';
import type { Guidance } from '@/lib/follow/getGuidance';
import { getBounds } from '@/lib/geo/getBounds';
import type { CameraTarget } from '@/lib/map/types';
import { locateStore } from '@/lib/stores/locateStore';
import { useAppStore } from '@/lib/stores/useAppStore';

/**
 * Makes the camera track a hiker who is on the route, and returns null then. Otherwise returns
 * what to frame: the way to the route from where it was first needed, or else the whole route.
 */
export function useFollowCamera(
  { route, progress }: FollowState,
  { wayToRoute }: Guidance,
): CameraTarget | null {
  const locateUser = useAppStore(locateStore, (state) => state.locateUser);
  const hasPosition = useLocationStatus() === 'ready';
  const isOnRoute = progress.status === 'on_route';
  const [framedWay, setFramedWay] = useState(wayToRoute);
  if ((framedWay === null) !== (wayToRoute === null)) setFramedWay(wayToRoute);

  // Only the first fix counts, so a return from the background keeps a map that the hiker panned.
  const [hasHadPosition, setHasHadPosition] = useState(hasPosition);
  if (hasPosition && !hasHadPosition) setHasHadPosition(true);
  const isTracking = isOnRoute && hasHadPosition;

  useEffect(() => {
    if (isTracking) locateUser();
  }, [isTracking, locateUser]);

  return useMemo(
    () =>
      isTracking
        ? null
        : {
            type: 'bounds',
            bounds: getBounds(framedWay?.path ?? route.path),
            hasEdgeMarkers: true,
          },
    [route, framedWay, isTracking],
  );
}

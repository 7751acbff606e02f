import { useMemo } from 'react';

import type { FollowedRoute } from '@/lib/follow/followedRoute';
import { getBounds } from '@/lib/geo/getBounds';
import type { CameraTarget, MapOverlay } from '@/lib/map/types';

/** Returns the line and the framing of the whole of `route`. */
export function useRouteOverview({ path }: FollowedRoute): {
  overlay: MapOverlay;
  cameraTarget: CameraTarget;
} {
  return useMemo(
    () => ({
      overlay: { routeLines: [path] },
      cameraTarget: { type: 'bounds', bounds: getBounds(path), hasEdgeMarkers: true },
    }),
    [path],
  );
}

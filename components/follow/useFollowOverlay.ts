import { useMemo } from 'react';

import type { Guidance } from '@/lib/follow/getGuidance';
import type { MapOverlay } from '@/lib/map/types';

/** Returns the rest of the route, a dot at its end, and the way to it while the hiker is away. */
export function useFollowOverlay({ remainingPath, wayToRoute }: Guidance): MapOverlay {
  return useMemo(() => {
    const { lat, lon } = remainingPath[remainingPath.length - 1];
    return {
      routeLines: [remainingPath],
      dashedLines: wayToRoute ? [wayToRoute.path] : [],
      pins: [{ lat, lon, label: '' }],
    };
  }, [remainingPath, wayToRoute]);
}

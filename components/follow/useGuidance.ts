import { useMemo } from 'react';

import { usePark } from '@/components/ui/usePark';
import type { FollowState } from '@/lib/follow/followState';
import { getGuidance, type Guidance } from '@/lib/follow/getGuidance';
import { getRoutingEngine } from '@/lib/routing/getRoutingEngine';

import { useFollowPosition } from './useFollowPosition';

export function useGuidance({ route, progress }: FollowState): Guidance {
  const park = usePark();
  // On the route, the matched position is all that counts.
  const position = useFollowPosition(progress.status !== 'on_route');
  return useMemo(
    () => getGuidance(getRoutingEngine(), park, { route, progress }, position),
    [park, route, progress, position],
  );
}

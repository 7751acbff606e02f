import { useMemo } from 'react';

import { usePark } from '@/components/ui/usePark';
import type { LatLon } from '@/lib/geo/types';
import { findApproaches, type Approach } from '@/lib/gettingThere/findApproaches';
import { getRoutingEngine } from '@/lib/routing/getRoutingEngine';

export function useApproaches({ lat, lon }: LatLon): Approach[] {
  const { pois } = usePark();
  return useMemo(() => findApproaches(getRoutingEngine(), pois, { lat, lon }), [pois, lat, lon]);
}

import { useLocationDemand } from '@/components/location/useLocationDemand';
import { selectPreciseFix } from '@/lib/location/locationSelectors';
import { getRoutingEngine } from '@/lib/routing/getRoutingEngine';
import { locationStore } from '@/lib/stores/locationStore';
import { useAppStore } from '@/lib/stores/useAppStore';

/** Returns true with the pass and a precise fix near the trails. Re-renders only when that changes. */
export function useCanRouteFromLocation(): boolean {
  useLocationDemand();
  return useAppStore(locationStore, (state) => {
    const fix = selectPreciseFix(state);
    return fix !== null && getRoutingEngine().snapToNetwork(fix) !== null;
  });
}

import { useEffect } from 'react';

import { prepareRoutingEngine } from '@/lib/routing/getRoutingEngine';

/** Long enough for the first screen to settle, and shorter than finding a trail to press. */
export const ROUTING_PREPARATION_DELAY_MS = 1000;

/** Builds the routing engine after launch, so that the first trail or measurement need not. */
export function usePrepareRouting(isLaunched: boolean): void {
  useEffect(() => {
    if (!isLaunched) return;
    const timeout = setTimeout(prepareRoutingEngine, ROUTING_PREPARATION_DELAY_MS);
    return () => clearTimeout(timeout);
  }, [isLaunched]);
}

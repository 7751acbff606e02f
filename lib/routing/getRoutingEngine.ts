import { loadParkData } from '@/lib/park/loadParkData';

import { createRoutingEngine } from './createRoutingEngine';
import type { RoutingEngine } from './types';

let sharedEngine: RoutingEngine | undefined;

/** Returns the engine for the bundled park. It is built on the first call, not at launch. */
export function getRoutingEngine(): RoutingEngine {
  sharedEngine ??= createRoutingEngine(loadParkData());
  return sharedEngine;
}

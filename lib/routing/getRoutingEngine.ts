import { createLazyValue } from '@/lib/async/createLazyValue';
import { runInSlices, scaleProgress, type SlicedTask } from '@/lib/async/runInSlices';
import { bundledGraph, loadParkData } from '@/lib/park/loadParkData';

import { buildRoutingEngine } from './createRoutingEngine';
import type { RoutingEngine } from './types';

function* buildBundledEngine(): SlicedTask<RoutingEngine> {
  yield* scaleProgress(bundledGraph.prepareValue(), 0, 0.5);
  return yield* scaleProgress(buildRoutingEngine(loadParkData()), 0.5, 1);
}

const bundledEngine = createLazyValue(buildBundledEngine);

/** Returns the engine for the bundled park. If it is not prepared yet, this call builds the rest. */
export function getRoutingEngine(): RoutingEngine {
  return bundledEngine.getValue();
}

/** Builds the engine for the bundled park without blocking the event loop. */
export async function prepareRoutingEngine(): Promise<void> {
  await runInSlices(bundledEngine.prepareValue());
}

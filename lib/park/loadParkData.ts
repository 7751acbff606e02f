import graph from '@/assets/park/graph.json';
import pois from '@/assets/park/pois.json';
import trails from '@/assets/park/trails.json';
import { createLazyGraph, createParkLoader } from './createParkLoader';
import type { StoredPark } from './storedTypes';

// The build checks these files against a schema; JSON imports only widen their string unions.
const storedPark = { graph, trails, pois } as StoredPark;

export const bundledGraph = createLazyGraph(storedPark);

/** Returns the bundled park with its texts in the given language, English by default. */
export const loadParkData = createParkLoader(storedPark, bundledGraph);

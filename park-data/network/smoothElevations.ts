import { ELEVATION_UNITS_PER_METRE } from '@/lib/park/coordinateCodec';
import { createAdjacency, getOppositeVertex, sumLengthsM } from './adjacency';
import type { Segment, Vertex } from './types';

/** Below the 15 m cell size, because the elevation model already understates ascent. */
const SMOOTHING_LENGTH_M = 10;
/** Iteration stops when no elevation changes by more than this. */
const CONVERGENCE_TOLERANCE_M = 0.0005;

/**
 * Returns the smoothed elevation of every vertex of `segments`.
 *
 * It minimises, over the whole network, the squared difference from `getSampleM` plus
 * `SMOOTHING_LENGTH_M`² times the squared gradient, by Gauss-Seidel iteration. The result does not
 * depend on vertex spacing, and all ways at a junction share one elevation.
 */
export function smoothElevations(
  segments: readonly Segment[],
  getSampleM: (vertex: Vertex) => number,
): Map<Vertex, number> {
  const adjacency = [...createAdjacency(segments)];
  const indexByVertex = new Map(adjacency.map(([vertex], index) => [vertex, index]));
  const equations = adjacency.map(([vertex, incidentSegments]) => ({
    sampleM: getSampleM(vertex),
    sampleWeight: sumLengthsM(incidentSegments) / 2,
    neighbors: incidentSegments.map((segment) => ({
      index: indexByVertex.get(getOppositeVertex(segment, vertex))!,
      weight: SMOOTHING_LENGTH_M ** 2 / segment.lengthM,
    })),
  }));

  const elevationsM = equations.map(({ sampleM }) => sampleM);
  let maxChangeM: number;
  do {
    maxChangeM = 0;
    equations.forEach(({ sampleM, sampleWeight, neighbors }, index) => {
      let weightedSumM = sampleM * sampleWeight;
      let totalWeight = sampleWeight;
      for (const neighbor of neighbors) {
        weightedSumM += elevationsM[neighbor.index] * neighbor.weight;
        totalWeight += neighbor.weight;
      }
      const elevationM = weightedSumM / totalWeight;
      maxChangeM = Math.max(maxChangeM, Math.abs(elevationM - elevationsM[index]));
      elevationsM[index] = elevationM;
    });
  } while (maxChangeM > CONVERGENCE_TOLERANCE_M);

  return new Map(
    adjacency.map(([vertex], index) => [
      vertex,
      Math.round(elevationsM[index] * ELEVATION_UNITS_PER_METRE) / ELEVATION_UNITS_PER_METRE,
    ]),
  );
}

import { estimateMovingMinutes } from '@/lib/estimates/estimateMovingMinutes';
import { METRES_PER_LAT_DEGREE } from '@/lib/geo/getBoundsAround';
import { RADIANS_PER_DEGREE } from '@/lib/geo/getDistanceM';
import type { LatLon } from '@/lib/geo/types';
import type { EdgeSpan, Network } from '@/lib/routing/types';

/** Quantities that add up along a loop. */
export interface Totals {
  distanceM: number;
  /** A loop climbs as much as it descends, so half of each counts and direction does not matter. */
  minutes: number;
  /** The signed area swept around the loop's start (the shoelace formula). */
  areaM2: number;
}

export type TotalsTable = Record<keyof Totals, Float64Array>;

/** Returns the totals of each edge, walked from `fromNode` to `toNode`. */
export function getEdgeTotals(network: Network, origin: LatLon, paceKmh: number): TotalsTable {
  const { edges, edgeFromNodes, edgeToNodes, nodeCoordinates } = network;
  const squareDegreeM2 = METRES_PER_LAT_DEGREE ** 2 * Math.cos(origin.lat * RADIANS_PER_DEGREE);
  const minutes = new Float64Array(edges.length);
  const areaM2 = new Float64Array(edges.length);
  edges.forEach(({ lengthM, ascentM, descentM }, edgeIndex) => {
    const metrics = { distanceM: lengthM, ascentM: (ascentM + descentM) / 2 };
    minutes[edgeIndex] = estimateMovingMinutes(metrics, paceKmh);
    const from = nodeCoordinates[edgeFromNodes[edgeIndex]];
    const to = nodeCoordinates[edgeToNodes[edgeIndex]];
    const crossProduct =
      (from.lon - origin.lon) * (to.lat - origin.lat) -
      (to.lon - origin.lon) * (from.lat - origin.lat);
    areaM2[edgeIndex] = (crossProduct / 2) * squareDegreeM2;
  });
  return { distanceM: network.edgeLengthsM, minutes, areaM2 };
}

/** Sums the totals of `spans`. A part of an edge counts in proportion to its length. */
export function sumSpanTotals(edgeTotals: TotalsTable, spans: readonly EdgeSpan[]): Totals {
  const totals = { distanceM: 0, minutes: 0, areaM2: 0 };
  for (const { edgeIndex, startOffsetM, endOffsetM } of spans) {
    const signedFraction = (endOffsetM - startOffsetM) / edgeTotals.distanceM[edgeIndex];
    totals.distanceM += Math.abs(endOffsetM - startOffsetM);
    totals.minutes += Math.abs(signedFraction) * edgeTotals.minutes[edgeIndex];
    totals.areaM2 += signedFraction * edgeTotals.areaM2[edgeIndex];
  }
  return totals;
}

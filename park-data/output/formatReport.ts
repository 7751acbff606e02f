import type { Feature, MultiPolygon } from 'geojson';
import type { GraphEdge, ParkData } from '@/lib/park/types';
import { formatLatLon } from '../geometry/formatLatLon';
import type { BuiltPark } from '../buildPark';
import { sumLengthsM } from '../network/adjacency';
import { measureTrailsNearParkM } from '../trails/measureTrailsNearParkM';

function formatTotalKm(edges: readonly GraphEdge[]): string {
  return `${(sumLengthsM(edges) / 1000).toFixed(1)} km`;
}

/** Returns the totals, the comparison with published lengths and the near misses, as text. */
export function formatReport(
  park: ParkData,
  built: BuiltPark,
  boundary: Feature<MultiPolygon>,
): string {
  const { edges } = park.graph;
  const trailEdges = edges.filter(({ trailId }) => trailId !== null);
  const isolatedEdges = edges.filter(
    (_edge, index) => !built.network.edges[index].isInMainComponent,
  );
  const nearParkKm = measureTrailsNearParkM(park.graph, boundary) / 1000;
  return [
    `Graph: ${edges.length} edges, ${formatTotalKm(edges)}, ` +
      `of which ${formatTotalKm(isolatedEdges)} is disconnected from the main component`,
    `Trails: ${park.trails.length}, over ${formatTotalKm(trailEdges)} of distinct path, ` +
      `of which ${nearParkKm.toFixed(1)} km is in the park or its margin`,
    `POIs: ${park.pois.length}`,
    '',
    'Lengths against published lengths:',
    ...built.lengthComparisons.map(
      ({ trailId, lengthKm, publishedLengthsKm, differencePct, note = '' }) =>
        `  ${trailId}: ${lengthKm.toFixed(2)} km, published ${publishedLengthsKm.join(' or ')} km, ` +
        `${differencePct.toFixed(1)}% ${note}`.trimEnd(),
    ),
    '',
    `Dead ends that almost meet another way: ${built.network.nearMisses.length}`,
    ...built.network.nearMisses.map(
      ({ deadEnd, gapM }) => `  ${formatLatLon(deadEnd)}: gap of ${gapM.toFixed(1)} m`,
    ),
  ].join('\n');
}

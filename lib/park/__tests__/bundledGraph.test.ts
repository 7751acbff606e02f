import storedGraph from '@/assets/park/graph.json';
import { getDistanceM } from '@/lib/geo/getDistanceM';
import { measurePath } from '@/lib/geo/measurePath';
import type { Coordinate } from '@/lib/geo/types';
import { createRoutingEngine } from '@/lib/routing/createRoutingEngine';
import { findPoi } from '../findPoi';
import { loadParkData } from '../loadParkData';
import type { GraphEdge } from '../types';

const park = loadParkData();
const { edges, coordinates } = park.graph;

function getEdgePath({ coords: [startIndex, endIndex] }: GraphEdge): Coordinate[] {
  return coordinates.slice(startIndex, endIndex + 1);
}

test('the graph is within 5% of 575 km', () => {
  const totalKm = edges.reduce((sumKm, { lengthM }) => sumKm + lengthM / 1000, 0);

  expect(Math.abs(totalKm - 575) / 575).toBeLessThan(0.05);
});

test('no stored array exceeds the 65,535 items that Hermes keeps in one buffer', () => {
  const arrays = [...Object.values(storedGraph), ...storedGraph.coordinateDeltas];

  expect(Math.max(...arrays.map(({ length }) => length))).toBeLessThanOrEqual(65_535);
});

test('elevations are sampled at least every 20 m', () => {
  const sparseEdges = edges.filter((edge) =>
    getEdgePath(edge).some(
      (end, index, path) => index > 0 && getDistanceM(path[index - 1], end) > 20,
    ),
  );

  expect(sparseEdges).toEqual([]);
});

test("an edge's metrics are the sums over its coordinates", () => {
  for (const edge of edges) {
    const { distanceM, ascentM, descentM } = measurePath(getEdgePath(edge));
    expect(edge.lengthM).toBeCloseTo(distanceM, 6);
    expect([edge.ascentM, edge.descentM]).toEqual([ascentM, descentM]);
  }
});

test('all edges at a node share its position and elevation', () => {
  const ends = edges.flatMap(({ fromNode, toNode, coords }) => [
    [fromNode, coordinates[coords[0]]] as const,
    [toNode, coordinates[coords[1]]] as const,
  ]);
  const coordinateByNode = new Map(ends);

  for (const [node, coordinate] of ends) expect(coordinate).toEqual(coordinateByNode.get(node));
});

test('no edge is a mountain-bike run', () => {
  const bikeRunPattern = /Fury Road|Narnia|Cliffhanger|Easy Rider|Forrest|Gump|Snakes on a Plane/;

  expect(edges.filter(({ wayName }) => bikeRunPattern.test(wayName ?? ''))).toEqual([]);
});

test('no trail uses an edge in a restriction zone', () => {
  const restrictedEdges = edges.filter(({ isRestricted }) => isRestricted);

  expect(restrictedEdges).not.toHaveLength(0);
  expect(restrictedEdges.flatMap(({ trailIds }) => trailIds)).toEqual([]);
});

test('every parking place, bus stop and trail start reaches the main network', () => {
  const engine = createRoutingEngine(park);
  const origin = findPoi(park, 'haukkalampi-parking')!;
  const destinations = [
    ...park.pois.filter(({ category }) => category === 'parking' || category === 'transit'),
    ...park.trailPoints.filter(({ type }) => type === 'start'),
  ];

  const unreachable = destinations.filter(
    (end) => engine.measureRoute(origin, end).status !== 'ok',
  );

  expect(unreachable).toEqual([]);
});

import { createNgraphRouter } from '@/bench/routing/peerRouters';
import { samplePositionPairs } from '@/bench/routing/samplePositionPairs';
import { measurePath } from '@/lib/geo/measurePath';
import { loadParkData } from '@/lib/park/loadParkData';

import { findShapingPoints } from '../findShapingPoints';
import { getRoutingEngine } from '../getRoutingEngine';
import { requireRoute } from './createTestPark';

const park = loadParkData();
const engine = getRoutingEngine();
const pairs = samplePositionPairs(park.graph, 150, 7);
const routes = pairs
  .map((pair) => engine.measureRoute(...pair))
  .filter((result) => result.status === 'ok');

it('finds a route for nearly every random pair', () => {
  expect(routes.length).toBeGreaterThan(0.9 * pairs.length);
});

it('agrees with ngraph.path and turf on the length of every random route', () => {
  const measurePeerRoute = createNgraphRouter(park.graph);
  for (const pair of pairs) {
    const result = engine.measureRoute(...pair);
    const expectedM = measurePeerRoute(...pair);
    const actualM = result.status === 'ok' ? result.distanceM : null;
    expect(actualM).toEqual(expectedM === null ? null : expect.closeTo(expectedM, 1));
  }
});

it.each(['shortest', 'marked'] as const)(
  'finds the same %s route with a goal as without',
  (preference) => {
    for (const { geometry } of routes) {
      const [start, end] = [geometry[0], geometry[geometry.length - 1]];
      const expected = requireRoute(engine.searchFrom(start, { preference })!.measureRouteTo(end));
      const actual = requireRoute(engine.measureRoute(start, end, { preference }));
      expect(actual.distanceM).toBeCloseTo(expected.distanceM, 3);
    }
  },
);

it('returns the figures of its own geometry', () => {
  for (const route of routes) {
    const expected = measurePath(route.geometry);
    expect(route.distanceM).toBeCloseTo(expected.distanceM, 3);
    expect(route.ascentM).toBeCloseTo(expected.ascentM, 3);
    expect(route.descentM).toBeCloseTo(expected.descentM, 3);
  }
});

it('gives an ascent minus descent that equals the height difference of the ends', () => {
  for (const { ascentM, descentM, geometry } of routes) {
    expect(ascentM - descentM).toBeCloseTo(geometry[geometry.length - 1].ele - geometry[0].ele, 3);
  }
});

it('swaps ascent and descent when a route is reversed', () => {
  for (const { geometry, distanceM, ascentM, descentM } of routes) {
    const reversed = requireRoute(engine.measureRoute(geometry[geometry.length - 1], geometry[0]));
    expect(reversed.distanceM).toBeCloseTo(distanceM, 2);
    expect(reversed.ascentM).toBeCloseTo(descentM, 2);
    expect(reversed.descentM).toBeCloseTo(ascentM, 2);
  }
});

it('measures every trail to the figures in its detail sheet', () => {
  for (const { id, geometry, lengthM, ascentM, descentM } of park.trails) {
    const end = {
      ...geometry[geometry.length - 1],
      shapingPoints: findShapingPoints(engine, geometry),
    };
    expect({ id, ...engine.measureWaypoints([geometry[0], end]) }).toMatchObject({
      id,
      distanceM: expect.closeTo(lengthM, 3),
      ascentM: expect.closeTo(ascentM, 3),
      descentM: expect.closeTo(descentM, 3),
    });
  }
});

it('finds the same nearest POIs as separate routes to all of them', () => {
  for (const { geometry } of routes.slice(0, 3)) {
    const expectedM = park.pois
      .map((poi) => requireRoute(engine.measureRoute(geometry[0], poi.accessPoint)).distanceM)
      .sort((first, second) => first - second)
      .slice(0, 5);
    const nearest = engine.searchFrom(geometry[0])!.findNearest(park.pois, 5);
    expect(nearest.map(({ route }) => route.distanceM)).toEqual(
      expectedM.map((distanceM) => expect.closeTo(distanceM, 3)),
    );
  }
});

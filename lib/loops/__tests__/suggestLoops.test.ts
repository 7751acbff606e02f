import { estimateMovingMinutes } from '@/lib/estimates/estimateMovingMinutes';
import { getDistanceM } from '@/lib/geo/getDistanceM';
import { measurePath } from '@/lib/geo/measurePath';
import type { LatLon } from '@/lib/geo/types';
import { reverseSlots } from '@/lib/measure/waypointSlots';
import { findPoi } from '@/lib/park/findPoi';
import { findTrail } from '@/lib/park/findTrail';
import { loadParkData } from '@/lib/park/loadParkData';
import {
  createTestPark,
  getCoordinate,
  requireRoute,
  type TestEdge,
} from '@/lib/routing/__tests__/createTestPark';
import { createRoutingEngine } from '@/lib/routing/createRoutingEngine';
import { findPoisAlongPath } from '@/lib/routing/findPoisAlongPath';
import { getRoutingEngine } from '@/lib/routing/getRoutingEngine';
import { getSurfaceBreakdown } from '@/lib/routing/getSurfaceBreakdown';
import type { Waypoint } from '@/lib/routing/types';

import { describeLoops } from '../describeLoops';
import { suggestLoops } from '../suggestLoops';
import { LOOP_FEATURES, type Loop, type LoopFeature, type LoopResult } from '../types';

const PACE_KMH = 4.5;
const park = loadParkData();
const engine = getRoutingEngine();
const HAUKKALAMPI = findPoi(park, 'haukkalampi-parking')!.accessPoint;

function getLoops(start: LatLon, hours: number, feature: LoopFeature | null = null): Loop[] {
  const result = suggestLoops(park, engine, {
    start,
    movingMinutes: hours * 60,
    paceKmh: PACE_KMH,
    feature,
  });
  return result.status === 'ok' ? result.loops : [];
}

/** Returns the length of each distinct segment of `loop`, computed from its geometry alone. */
function getSegmentLengthsM({ route: { geometry } }: Loop): Map<string, number> {
  return new Map(
    geometry.slice(1).map((end, index) => {
      const key = [geometry[index], end]
        .map(({ lat, lon }) => `${lat.toFixed(7)},${lon.toFixed(7)}`)
        .sort()
        .join();
      return [key, getDistanceM(geometry[index], end)];
    }),
  );
}

function sumValues(values: Iterable<number>): number {
  return [...values].reduce((sum, value) => sum + value, 0);
}

describe('from every parking place, for 1 to 4 hours', () => {
  const responses = park.pois
    .filter((poi) => poi.category === 'parking')
    .flatMap(({ accessPoint: start }) =>
      [1, 2, 3, 4].map((hours) => ({ start, hours, loops: getLoops(start, hours) })),
    );
  const suggestions = responses.flatMap(({ loops, ...request }) =>
    loops.map((loop) => ({ loop, ...request })),
  );
  const descriptionsByRequest = responses.map(({ loops }) =>
    describeLoops(park, engine, loops, 'Start'),
  );

  it('answers at least 90% of the requests', () => {
    const successCount = responses.filter(({ loops }) => loops.length > 0).length;
    expect(successCount / responses.length).toBeGreaterThanOrEqual(0.9);
  });

  it('starts and ends every loop at the requested start, without gaps', () => {
    for (const { loop, start } of suggestions) {
      const { geometry, distanceM } = loop.route;
      expect(getDistanceM(geometry[0], start)).toBeLessThan(1);
      expect(getDistanceM(geometry[geometry.length - 1], start)).toBeLessThan(1);
      expect(measurePath(geometry).distanceM).toBeCloseTo(distanceM, 2);
    }
  });

  it('keeps every loop within 15% of the time', () => {
    for (const { loop, hours } of suggestions) {
      expect(
        Math.abs(estimateMovingMinutes(loop.route, PACE_KMH) / (hours * 60) - 1),
      ).toBeLessThanOrEqual(0.15);
    }
  });

  it('repeats at most a quarter of any loop', () => {
    for (const { loop } of suggestions) {
      expect(
        sumValues(getSegmentLengthsM(loop).values()) / loop.route.distanceM,
      ).toBeGreaterThanOrEqual(0.75);
    }
  });

  it('keeps at least two thirds of every loop off roads', () => {
    for (const { loop } of suggestions) {
      expect(getSurfaceBreakdown(loop.route).road / loop.route.distanceM).toBeLessThanOrEqual(
        1 / 3,
      );
    }
  });

  it('leads no loop into a restriction zone', () => {
    const routeEdges = suggestions.flatMap(({ loop }) => loop.route.edges);
    expect(routeEdges.filter(({ edge }) => edge.isRestricted)).toEqual([]);
  });

  it('titles no two loops of a request after the same POI', () => {
    for (const descriptions of descriptionsByRequest) {
      const titlePois = descriptions.flatMap(({ titlePoi }) => titlePoi ?? []);
      expect(new Set(titlePois).size).toBe(titlePois.length);
    }
  });

  it('offers loops that share at most half of the shorter one', () => {
    for (const { loops } of responses) {
      for (const [index, first] of loops.entries()) {
        const firstSegments = getSegmentLengthsM(first);
        for (const second of loops.slice(index + 1)) {
          const sharedM = sumValues(
            [...getSegmentLengthsM(second).keys()].map((key) => firstSegments.get(key) ?? 0),
          );
          expect(sharedM).toBeLessThanOrEqual(
            Math.min(first.route.distanceM, second.route.distanceM) / 2,
          );
        }
      }
    }
  });

  it('gives every loop waypoints that measure to the same figures, in both directions', () => {
    for (const { route, waypoints } of descriptionsByRequest.flat()) {
      const expected = {
        distanceM: expect.closeTo(route.distanceM, 2),
        ascentM: expect.closeTo(route.ascentM, 2),
        descentM: expect.closeTo(route.descentM, 2),
      };
      expect(requireRoute(engine.measureWaypoints(waypoints))).toMatchObject(expected);
      expect(
        requireRoute(engine.measureWaypoints(reverseSlots(waypoints) as Waypoint[])),
      ).toMatchObject(expected);
    }
  });
});

it('gives the same result for the same request', () => {
  expect(getLoops(HAUKKALAMPI, 3)).toEqual(getLoops(HAUKKALAMPI, 3));
});

it('offers a marked loop that fits first, with the figures of the trail', () => {
  const trail = findTrail(park, 'haukankierros')!;
  const [loop] = getLoops(trail.geometry[40], 1);
  expect(loop.trail?.id).toBe(trail.id);
  expect(loop.route.distanceM).toBeCloseTo(trail.lengthM, 2);
  expect(loop.route.ascentM).toBeCloseTo(trail.ascentM, 2);
});

it.each(LOOP_FEATURES)('offers a marked loop whose %s lies on a spur', (feature) => {
  const start = findPoi(park, 'valklammentie-parking')!.accessPoint;
  expect(getLoops(start, 1, feature).map(({ trail }) => trail?.id)).toContain('klassarinkierros');
});

it.each(LOOP_FEATURES)('passes a %s on every loop that asks for one', (feature) => {
  const loops = getLoops(HAUKKALAMPI, 3, feature);
  expect(loops).not.toHaveLength(0);
  for (const { route, featurePoi } of loops) {
    expect([featurePoi!.category, ...featurePoi!.facilities]).toContain(feature);
    expect(findPoisAlongPath(park, route.geometry).map(({ poi }) => poi)).toContain(featurePoi);
  }
});

describe('on a network of one square with 1,125 m sides', () => {
  // prettier-ignore
  const CORNERS: TestEdge['path'] = [[0, 0], [1125, 0], [1125, 1125], [0, 1125], [0, 0]];
  const SIDES = CORNERS.slice(1).map((corner, index): TestEdge => ({
    path: [CORNERS[index], corner],
  }));

  function suggestOn(edges: TestEdge[], start = getCoordinate(300, 0)): LoopResult {
    const testPark = createTestPark(edges);
    return suggestLoops(testPark, createRoutingEngine(testPark), {
      start,
      movingMinutes: 60,
      paceKmh: PACE_KMH,
      feature: null,
    });
  }

  it('offers the square once', () => {
    expect(suggestOn(SIDES)).toMatchObject({
      loops: [{ route: { distanceM: expect.closeTo(4500, -1) } }],
    });
  });

  it('offers no out-and-back walk when a side is missing', () => {
    expect(suggestOn(SIDES.slice(0, 3)).status).toBe('no_loop');
  });

  it('offers no loop through a restriction zone', () => {
    expect(
      suggestOn(SIDES.map((side, index) => ({ ...side, isRestricted: index === 2 }))).status,
    ).toBe('no_loop');
  });

  it('offers no loop that is half road', () => {
    const sides = SIDES.map((side, index): TestEdge => ({
      ...side,
      wayType: index < 2 ? 'road' : 'path',
    }));
    expect(suggestOn(sides).status).toBe('no_loop');
  });

  it('reports a start that is off trail', () => {
    expect(suggestOn(SIDES, getCoordinate(500, 500)).status).toBe('off_trail');
  });
});

import { createRoutingEngine } from '../createRoutingEngine';
import { getSurfaceBreakdown } from '../getSurfaceBreakdown';
import type { RoutingEngine } from '../types';
import {
  createTestPark,
  getCoordinate,
  MARKED_TRAIL_ID,
  requireRoute,
  type TestEdge,
} from './createTestPark';

function createEngine(...edges: TestEdge[]): RoutingEngine {
  return createRoutingEngine(createTestPark(edges));
}

// prettier-ignore
const HILL: TestEdge = { path: [[0, 0, 50], [400, 0, 90], [1000, 0, 60]] };
// prettier-ignore
const MARKED_DETOUR: TestEdge = { path: [[0, 0, 50], [0, 300, 50], [1000, 300, 60], [1000, 0, 60]], trailId: MARKED_TRAIL_ID };
// prettier-ignore
const EAST_ROAD: TestEdge = { path: [[1000, 0, 60], [2000, 0, 60]], wayType: 'road' };
// prettier-ignore
const ISLAND_PATH: TestEdge = { path: [[0, -500], [1000, -500]] };
// prettier-ignore
const CLOSED_EDGE: TestEdge = { path: [[0, 0], [400, 0], [400, 400], [0, 400], [0, 0]] };

describe('snapToNetwork', () => {
  it('snaps between vertices and interpolates the elevation', () => {
    const point = createEngine(HILL).snapToNetwork(getCoordinate(200, 30));
    expect(point?.offsetM).toBeCloseTo(200);
    expect(point?.snapDistanceM).toBeCloseTo(30);
    expect(point?.coordinate.ele).toBeCloseTo(70);
  });

  it('picks the nearest edge when the position is inside the bounding box of another', () => {
    expect(
      createEngine(MARKED_DETOUR, HILL).snapToNetwork(getCoordinate(500, 100))?.edgeIndex,
    ).toBe(1);
  });

  it('accepts a position 149 m away and rejects one 151 m away', () => {
    const engine = createEngine(HILL);
    expect(engine.snapToNetwork(getCoordinate(500, 149))).not.toBeNull();
    expect(engine.snapToNetwork(getCoordinate(500, 151))).toBeNull();
  });

  it.each([
    { lat: NaN, lon: 24.5 },
    { lat: 60.3, lon: Infinity },
    { lat: -33.9, lon: 151.2 },
    { lat: 90, lon: 0 },
  ])('rejects %j', (position) => {
    expect(createEngine(HILL).snapToNetwork(position)).toBeNull();
  });
});

describe('measureRoute', () => {
  it('measures only the part between two points on one edge', () => {
    const route = requireRoute(
      createEngine(HILL).measureRoute(getCoordinate(700, 0), getCoordinate(300, 0)),
    );
    expect(route.distanceM).toBeCloseTo(400);
    expect(route.ascentM).toBeCloseTo(15);
    expect(route.descentM).toBeCloseTo(10);
  });

  it('leaves the edge of both points when another edge is a shortcut', () => {
    const result = createEngine(HILL, MARKED_DETOUR).measureRoute(
      getCoordinate(0, 50),
      getCoordinate(1000, 50),
    );
    expect(requireRoute(result).distanceM).toBeCloseTo(1100);
  });

  it('takes the short way across the node of a closed edge', () => {
    const result = createEngine(CLOSED_EDGE).measureRoute(
      getCoordinate(100, 0),
      getCoordinate(0, 200),
    );
    expect(requireRoute(result).distanceM).toBeCloseTo(300);
  });

  it('takes the short way along a closed edge', () => {
    const result = createEngine(CLOSED_EDGE).measureRoute(
      getCoordinate(300, 0),
      getCoordinate(400, 100),
    );
    expect(requireRoute(result).distanceM).toBeCloseTo(200);
  });

  it('returns a drawable route of length 0 from a point to itself', () => {
    const route = requireRoute(
      createEngine(HILL).measureRoute(getCoordinate(200, 0), getCoordinate(200, 0)),
    );
    expect(route.distanceM).toBe(0);
    expect(route.geometry).toHaveLength(2);
  });

  it('reports off_trail for either end', () => {
    const engine = createEngine(HILL);
    expect(engine.measureRoute(getCoordinate(0, 300), getCoordinate(0, 0)).status).toBe(
      'off_trail',
    );
    expect(engine.measureRoute(getCoordinate(0, 0), getCoordinate(0, 300)).status).toBe(
      'off_trail',
    );
  });

  it('reports disconnected between two components', () => {
    const result = createEngine(HILL, ISLAND_PATH).measureRoute(
      getCoordinate(0, 0),
      getCoordinate(0, -500),
    );
    expect(result.status).toBe('disconnected');
  });

  it('takes a detour on a marked trail only with the marked preference', () => {
    const engine = createEngine(HILL, MARKED_DETOUR, EAST_ROAD);
    const ends = [getCoordinate(0, 0), getCoordinate(1500, 0)] as const;
    expect(getSurfaceBreakdown(requireRoute(engine.measureRoute(...ends)))).toEqual({
      marked: 0,
      unmarked: expect.closeTo(1000),
      road: expect.closeTo(500),
    });
    expect(
      getSurfaceBreakdown(requireRoute(engine.measureRoute(...ends, { preference: 'marked' }))),
    ).toEqual({
      marked: expect.closeTo(1600, 0),
      unmarked: 0,
      road: expect.closeTo(500),
    });
  });
});

describe('measureWaypoints', () => {
  it('returns each leg and their sum', () => {
    const waypoints = [getCoordinate(0, 0), getCoordinate(1500, 0), getCoordinate(400, 0)];
    const route = requireRoute(createEngine(HILL, EAST_ROAD).measureWaypoints(waypoints));
    expect(route.legs.map((leg) => Math.round(leg.distanceM))).toEqual([1500, 1100]);
    expect(route.distanceM).toBeCloseTo(2600);
  });

  it('routes a leg through its shaping points', () => {
    const end = { ...getCoordinate(1000, 0), shapingPoints: [getCoordinate(500, 300)] };
    const route = requireRoute(
      createEngine(HILL, MARKED_DETOUR).measureWaypoints([getCoordinate(0, 0), end]),
    );
    expect(route.legs.map((leg) => Math.round(leg.distanceM))).toEqual([1600]);
  });

  it('names the leg that has no connection', () => {
    const waypoints = [getCoordinate(0, 0), getCoordinate(500, 0), getCoordinate(500, -500)];
    expect(createEngine(HILL, ISLAND_PATH).measureWaypoints(waypoints)).toEqual({
      status: 'disconnected',
      legIndex: 1,
    });
  });

  it('rejects a single waypoint', () => {
    expect(() => createEngine(HILL).measureWaypoints([getCoordinate(0, 0)])).toThrow(
      'waypoints.length must be at least 2',
    );
  });
});

describe('findNearest', () => {
  it('ranks by distance along the network and skips unreachable targets', () => {
    const nearInStraightLine = getCoordinate(500, 300);
    const nearAlongNetwork = getCoordinate(1100, 0);
    const unreachable = getCoordinate(500, -500);
    const search = createEngine(HILL, MARKED_DETOUR, EAST_ROAD, ISLAND_PATH).searchFrom(
      getCoordinate(500, 0),
    );
    const nearest = search?.findNearest([unreachable, nearInStraightLine, nearAlongNetwork], 3);
    expect(nearest?.map(({ target }) => target)).toEqual([nearAlongNetwork, nearInStraightLine]);
  });

  it('routes to the access point of a POI, although a path across the water is nearer to it', () => {
    const shorePoi = { ...getCoordinate(500, -400), accessPoint: getCoordinate(500, 0) };
    const search = createEngine(HILL, ISLAND_PATH).searchFrom(getCoordinate(0, 0));
    expect(search?.findNearest([shorePoi])[0].route.distanceM).toBeCloseTo(500);
  });
});

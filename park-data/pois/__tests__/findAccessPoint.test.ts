import { bboxPolygon } from '@turf/turf';
import type { Graph, GraphEdge } from '@/lib/park/types';
import { findAccessPoint } from '../findAccessPoint';

const POSITION = { lat: 60.3, lon: 24.5 };

/** Returns a graph with one west-to-east edge at each latitude. 0.0001° of latitude is 11 m. */
function createGraph(...latitudes: number[]): Graph {
  return {
    coordinates: latitudes.flatMap((lat) => [
      { lat, lon: 24.49, ele: 40 },
      { lat, lon: 24.51, ele: 60 },
    ]),
    edges: latitudes.map((_, index) => ({ coords: [index * 2, index * 2 + 1] }) as GraphEdge),
  };
}

test('returns the nearest point between the vertices of an edge', () => {
  expect(findAccessPoint(POSITION, createGraph(60.301, 60.2995), [])).toEqual({
    lat: 60.2995,
    lon: expect.closeTo(24.5, 6),
    ele: expect.closeTo(50, 3),
  });
});

test('a shore position joins the edge on its own side of the water, not the nearer one across', () => {
  const lake = bboxPolygon([24.49, 60.3, 24.51, 60.3002]);
  expect(findAccessPoint(POSITION, createGraph(60.3003, 60.299), [lake])?.lat).toBe(60.299);
});

test('returns undefined when the only edge in range is across the water', () => {
  const lake = bboxPolygon([24.49, 60.3, 24.51, 60.3002]);
  expect(findAccessPoint(POSITION, createGraph(60.3003), [lake])).toBeUndefined();
});

test('returns undefined when the nearest edge is over 150 m away', () => {
  expect(findAccessPoint(POSITION, createGraph(60.3014), [])).toBeUndefined();
});

test('`near` selects another edge in range', () => {
  const near = { lat: 60.3009, lon: 24.5 };
  expect(findAccessPoint(POSITION, createGraph(60.301, 60.2995), [], near)?.lat).toBe(60.301);
});

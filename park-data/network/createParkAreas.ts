import { multiPolygon, simplify } from '@turf/turf';
import type { Feature, MultiPolygon } from 'geojson';

import { fromLonLat } from '@/lib/map/geoJson';
import { type ContainmentTest, createContainmentTest } from '../geometry/createContainmentTest';
import { createPositionIndex } from '../geometry/createPositionIndex';
import { densifyPath } from '../geometry/densifyPath';

/** Trails this close to the boundary count towards the park's total. */
const MARGIN_RADIUS_M = 300;
/** Every walkable way this close to the boundary is routable. */
const SURROUNDINGS_RADIUS_M = 700;
/** Connectors and trails may use the ways this close to the boundary. */
const CONNECTOR_RADIUS_M = 2000;
/** About 10 m, in degrees: small against every radius, and it drops most boundary vertices. */
const SIMPLIFY_TOLERANCE_DEG = 0.0001;
/** At this spacing the nearest boundary vertex is within about 1 m of the true distance at 300 m. */
const BOUNDARY_STEP_M = 50;

export interface ParkAreas {
  isInPark: ContainmentTest;
  isInMargin: ContainmentTest;
  isInSurroundings: ContainmentTest;
  isInConnectorArea: ContainmentTest;
}

/** Returns containment tests for the park and for three nested buffers around it. */
export function createParkAreas(boundary: Feature<MultiPolygon>): ParkAreas {
  // The buffers cover the enclaves anyway, and simplify rejects their degenerate rings.
  const outerRings = boundary.geometry.coordinates.map(([outerRing]) => [outerRing]);
  const outline = simplify(multiPolygon(outerRings), {
    tolerance: SIMPLIFY_TOLERANCE_DEG,
  }).geometry;
  const isInOutline = createContainmentTest(outline);
  const outlineIndex = createPositionIndex(
    outline.coordinates.flatMap(([ring]) => densifyPath(ring.map(fromLonLat), BOUNDARY_STEP_M)),
  );
  const createBufferTest =
    (radiusM: number): ContainmentTest =>
    (position) =>
      outlineIndex.findNearest(position, radiusM) !== undefined || isInOutline(position);
  return {
    isInPark: createContainmentTest(boundary.geometry),
    isInMargin: createBufferTest(MARGIN_RADIUS_M),
    isInSurroundings: createBufferTest(SURROUNDINGS_RADIUS_M),
    isInConnectorArea: createBufferTest(CONNECTOR_RADIUS_M),
  };
}

import { lineString, round } from '@turf/turf';
import type { Feature, Position } from 'geojson';

import { fromLonLat, toLonLat } from '@/lib/map/geoJson';
import { isMarkedTrail } from '@/lib/park/isMarkedTrail';
import type { Graph, ParkData, Trail } from '@/lib/park/types';

import { createContainmentTest } from '../geometry/createContainmentTest';
import { createPositionIndex } from '../geometry/createPositionIndex';
import type { Sources } from '../sources/readSources';
import { FADE_WIDTH_M } from './fadeShape';
import { findStretches, type Stretch } from './findStretches';
import { groupValues } from './groupValues';
import { joinLines } from './joinLines';
import { isOnMap, mergeLines, simplifyLine } from './layerGeometry';

/** Removes the vertices that the graph adds for elevation samples, and no bend. */
const TOLERANCE_M = 0.8;
/** A name follows the trail's course, not its every bend. */
const LABEL_TOLERANCE_M = 4;
/** The exponent by which lanes narrow as their number grows: six are as wide as three lone trails. */
const LANE_NARROWING = 0.38;
/** A source vertex this near a graph vertex is the same vertex, rounded. */
const MATCH_DISTANCE_M = 2;

interface TrailStretch extends Stretch {
  markedTrailIds: string[];
}

function findTrailStretches(trails: readonly Trail[]): TrailStretch[] {
  const markedTrails = trails.filter(isMarkedTrail);
  const markedIds = new Set(markedTrails.map(({ id }) => id));
  return findStretches([...markedTrails, ...trails.filter(({ id }) => !markedIds.has(id))]).map(
    ({ trailIds, line }) => ({
      trailIds,
      markedTrailIds: trailIds.filter((id) => markedIds.has(id)),
      line: simplifyLine(line, TOLERANCE_M),
    }),
  );
}

/**
 * One line for each marked trail on each stretch. Its `width` and its sideways `offset` are
 * multiples of the width of a trail that runs alone.
 */
export function buildTrailLanes({ trails }: Pick<ParkData, 'trails'>): Feature[] {
  return findTrailStretches(trails).flatMap(({ trailIds, markedTrailIds, line }) => {
    const laneCount = markedTrailIds.length;
    const width = round(laneCount ** -LANE_NARROWING, 2);
    return markedTrailIds.map((trailId, index) => {
      const offset = round((index - (laneCount - 1) / 2) * width, 3);
      // A string, because MapLibre returns array properties differently on each platform.
      return lineString(line, { trailId, trailIds: trailIds.join(','), width, offset });
    });
  });
}

/** Each trail whole, for the selection. */
export function buildTrailLines({ trails }: ParkData): Feature[] {
  return trails.map(({ id, geometry }) =>
    lineString(simplifyLine(geometry.map(toLonLat), TOLERANCE_M), { trailId: id }),
  );
}

/** The lines that carry the trails' names. Beside several lanes a name would be ambiguous. */
export function buildTrailLabels({ trails }: Pick<ParkData, 'trails'>): Feature[] {
  const markedIds = new Set(trails.filter(isMarkedTrail).map(({ id }) => id));
  const entries = findTrailStretches(trails)
    .filter(({ markedTrailIds }) => markedTrailIds.length <= 1)
    .map(({ trailIds: [trailId], line }): [string, Position[]] => [trailId, line]);
  // A name must fit on one line, so a trail's adjacent stretches are joined.
  return groupValues(entries).flatMap(([trailId, lines]) =>
    joinLines(lines).map((line) =>
      lineString(simplifyLine(line, LABEL_TOLERANCE_M), {
        trailId,
        isMarked: markedIds.has(trailId),
      }),
    ),
  );
}

/** The paths and forest roads of the surroundings, which the routing graph leaves out. */
function selectOuterPaths({ ways, boundary }: Sources, graph: Graph): Position[][] {
  const graphIndex = createPositionIndex(graph.coordinates);
  const isInPark = createContainmentTest(boundary.geometry);
  return ways.features
    .filter(
      ({ properties: { highway, name } }) => highway === 'track' || (highway === 'path' && !name),
    )
    .map(({ geometry }) => geometry.coordinates)
    .filter((line) => {
      const positions = line.map(fromLonLat);
      const sharedCount = positions.filter(
        (position) => graphIndex.findNearest(position, MATCH_DISTANCE_M) !== undefined,
      ).length;
      return (
        sharedCount <= 1 &&
        !positions.some(isInPark) &&
        line.every((position) => isOnMap([position], FADE_WIDTH_M / 2))
      );
    });
}

/** Everything dashed: the unmarked trails, with `trailIds`, and the other paths, without. */
export function buildPaths(sources: Sources, { trails, graph }: ParkData): Feature[] {
  const graphPaths = graph.edges
    .filter(({ trailId, wayType }) => trailId === null && wayType !== 'road')
    .map(({ coords: [startIndex, endIndex] }) =>
      graph.coordinates.slice(startIndex, endIndex + 1).map(toLonLat),
    );
  const otherPaths = joinLines([...graphPaths, ...selectOuterPaths(sources, graph)]);
  return [
    mergeLines(otherPaths.map((line) => simplifyLine(line, TOLERANCE_M))),
    ...findTrailStretches(trails)
      .filter(({ markedTrailIds }) => markedTrailIds.length === 0)
      .map(({ trailIds, line }) => lineString(line, { trailIds: trailIds.join(',') })),
  ];
}

import { getDistanceM } from '@/lib/geo/getDistanceM';
import type { LatLon } from '@/lib/geo/types';
import { UNITS_PER_DEGREE } from '@/lib/park/coordinateCodec';
import { densifyPath } from '../geometry/densifyPath';
import type { Segment, Vertex, Way } from './types';

/** Keeps elevation samples at most 20 m apart after coordinates are rounded. */
const MAX_SEGMENT_LENGTH_M = 19.8;

function roundDegrees(degrees: number): number {
  return Math.round(degrees * UNITS_PER_DEGREE) / UNITS_PER_DEGREE;
}

/** Cuts `ways` into short segments. Ways share a vertex where their coordinates are identical. */
export function createSegments(ways: readonly Way[]): Segment[] {
  const vertexByKey = new Map<string, Vertex>();
  const segmentByKey = new Map<string, Segment>();

  function getVertex(position: LatLon): Vertex {
    const lat = roundDegrees(position.lat);
    const lon = roundDegrees(position.lon);
    const key = `${lat},${lon}`;
    const vertex = vertexByKey.get(key) ?? { id: vertexByKey.size, lat, lon };
    vertexByKey.set(key, vertex);
    return vertex;
  }

  for (const { positions, wayType, wayName } of ways) {
    const vertices = densifyPath(positions, MAX_SEGMENT_LENGTH_M).map(getVertex);
    for (let index = 1; index < vertices.length; index++) {
      const [from, to] = [vertices[index - 1], vertices[index]];
      const key = `${Math.min(from.id, to.id)},${Math.max(from.id, to.id)}`;
      if (from === to || segmentByKey.has(key)) continue;
      segmentByKey.set(key, { from, to, lengthM: getDistanceM(from, to), wayType, wayName });
    }
  }
  return [...segmentByKey.values()];
}

import Flatbush from 'flatbush';

import { getBoundsAround } from '@/lib/geo/getBoundsAround';
import { getDistanceM } from '@/lib/geo/getDistanceM';
import type { LatLon } from '@/lib/geo/types';
import { isMarkedTrail } from '@/lib/park/isMarkedTrail';
import type { ParkData, Poi, Trail } from '@/lib/park/types';

/** A trailhead's parking places lie up to this far from its trails. */
const MAX_START_DISTANCE_M = 400;
/** Vertices are at most 20 m apart, so every fifth one resolves that distance well enough. */
const LOOP_VERTEX_STRIDE = 5;

interface TrailStart {
  trailIndex: number;
  position: LatLon;
}

interface StartIndex {
  starts: TrailStart[];
  tree: Flatbush;
}

const startIndexes = new WeakMap<ParkData, StartIndex>();

/** A walk can begin at either end of a trail, or anywhere on a loop. */
function createStartIndex({ trails }: ParkData): StartIndex {
  const starts: TrailStart[] = [];
  trails.forEach(({ isLoop, geometry }, trailIndex) => {
    const stride = isLoop ? LOOP_VERTEX_STRIDE : geometry.length - 1;
    for (let index = 0; index < geometry.length; index += stride) {
      starts.push({ trailIndex, position: geometry[index] });
    }
  });
  const tree = new Flatbush(starts.length);
  for (const { position } of starts) tree.add(position.lon, position.lat);
  tree.finish();
  return { starts, tree };
}

/** Returns the trails that can be started from `parking`, marked trails first. */
export function findTrailsFromParking(park: ParkData, parking: Poi): Trail[] {
  const startIndex = startIndexes.get(park) ?? createStartIndex(park);
  startIndexes.set(park, startIndex);

  const trailIndexes = startIndex.tree
    .search(...getBoundsAround(parking, MAX_START_DISTANCE_M))
    .map((index) => startIndex.starts[index])
    .filter(({ position }) => getDistanceM(position, parking) <= MAX_START_DISTANCE_M)
    .map(({ trailIndex }) => trailIndex);
  const trails = [...new Set(trailIndexes)]
    .sort((first, second) => first - second)
    .map((trailIndex) => park.trails[trailIndex]);
  return [...trails.filter(isMarkedTrail), ...trails.filter((trail) => !isMarkedTrail(trail))];
}

import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import type { Position } from 'geojson';
import { EARTH_RADIUS_M, RADIANS_PER_DEGREE } from '@/lib/geo/getDistanceM';
import type { LatLon } from '@/lib/geo/types';
import type { LocalizedText } from '@/lib/i18n/languages';
import type { CuratedTrail } from '../curation/trailCuration';
import { toPosition } from '../geometry/positions';
import type { Way } from '../network/types';
import { mapLanguages } from '../trails/mapLanguages';

/** Metres east and north of `ORIGIN`. */
export type Offset = [eastM: number, northM: number];

const ORIGIN: LatLon = { lat: 60.3, lon: 24.5 };
const METRES_PER_DEGREE = EARTH_RADIUS_M * RADIANS_PER_DEGREE;

export function offsetToLatLon([eastM, northM]: Offset): LatLon {
  return {
    lat: ORIGIN.lat + northM / METRES_PER_DEGREE,
    lon: ORIGIN.lon + eastM / METRES_PER_DEGREE / Math.cos(ORIGIN.lat * RADIANS_PER_DEGREE),
  };
}

export function createPositions(...offsets: Offset[]): Position[] {
  return offsets.map(offsetToLatLon).map(toPosition);
}

export function createRectangleRing([west, south]: Offset, [east, north]: Offset): Position[] {
  return createPositions([west, south], [east, south], [east, north], [west, north], [west, south]);
}

export function createWay(...offsets: Offset[]): Way {
  return { positions: offsets.map(offsetToLatLon), wayType: 'path', wayName: null };
}

export function createText(text: string): LocalizedText {
  return mapLanguages(() => text);
}

export function createCuratedTrail(via: Offset[], fields?: Partial<CuratedTrail>): CuratedTrail {
  return {
    id: 'test-trail',
    filePath: 'trails.json',
    marking: 'none',
    start: createText('Start'),
    end: createText('End'),
    via: via.map(offsetToLatLon),
    wheelchairAccess: null,
    links: [],
    ...fields,
  };
}

/** Gives each test of the calling file an empty directory, and returns a getter for its path. */
export function setUpTemporaryDirectory(): () => string {
  let directory: string;
  beforeEach(() => {
    directory = mkdtempSync(join(tmpdir(), 'park-data-'));
  });
  afterEach(() => rmSync(directory, { recursive: true }));
  return () => directory;
}

import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import type { Position } from 'geojson';
import { offsetPosition } from '@/dev/testing/simulateWalk';
import type { LatLon } from '@/lib/geo/types';
import type { LocalizedText } from '@/lib/i18n/languages';
import { toLonLat } from '@/lib/map/geoJson';
import type { CuratedTrail } from '../curation/trailCuration';
import type { Way } from '../network/types';
import { mapLanguages } from '../trails/mapLanguages';

/** Metres east and north of `ORIGIN`. */
export type Offset = [eastM: number, northM: number];

const ORIGIN: LatLon = { lat: 60.3, lon: 24.5 };

export function offsetToLatLon([eastM, northM]: Offset): LatLon {
  return offsetPosition(ORIGIN, eastM, northM);
}

export function createPositions(...offsets: Offset[]): Position[] {
  return offsets.map(offsetToLatLon).map(toLonLat);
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

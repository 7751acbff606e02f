import { formatWatchTrack, wrapGpx } from '@/dev/testing/gpxFixtures';
import { createLocalPath, offsetPosition, simulateWalk } from '@/dev/testing/simulateWalk';
import { measurePath } from '@/lib/geo/measurePath';
import type { Coordinate } from '@/lib/geo/types';
import { findTrail } from '@/lib/park/findTrail';
import { isMarkedTrail } from '@/lib/park/isMarkedTrail';
import { loadParkData } from '@/lib/park/loadParkData';
import { getRoutingEngine } from '@/lib/routing/getRoutingEngine';
import type { RoutingEngine } from '@/lib/routing/types';

import { createGpxFile } from '../createGpxFile';
import { importTrack } from '../importTrack';
import { MAX_FILE_SIZE_BYTES } from '../limits';
import { readGpxFile } from '../readGpxFile';
import { decodeTrackGeometry, hasElevations, joinSegments } from '../trackGeometry';
import type { GpxPoint } from '../types';

const park = loadParkData();
const engine = getRoutingEngine();
const trail = findTrail(park, 'haukankierros')!;
/** An engine for which every position is off the network. */
const emptyEngine: RoutingEngine = { ...engine, snapToNetwork: () => null };

function readText(text: string, sizeBytes = text.length) {
  return readGpxFile({
    name: 'Sunday.GPX',
    sizeBytes,
    readText: async () => text,
    deleteCopy() {},
  });
}

async function importSegments(segments: GpxPoint[][], routingEngine = engine) {
  const file = await readText(createGpxFile({ name: 'Walk', segments, waypoints: [] }).text);
  return importTrack(routingEngine, file, file.tracks[0]);
}

function removeElevations(points: readonly Coordinate[]): GpxPoint[] {
  return points.map(({ lat, lon }) => ({ lat, lon }));
}

function getRelativeError(value: number, expected: number): number {
  return Math.abs(value / expected - 1);
}

describe('on the trails', () => {
  test.each(park.trails.filter(isMarkedTrail).map(({ id }) => id))(
    'an export of %s imports with the figures of the trail',
    async (id) => {
      const { geometry, lengthM, ascentM } = findTrail(park, id)!;
      const track = await importSegments([geometry]);
      expect(getRelativeError(track.distanceM, lengthM)).toBeLessThan(0.005);
      expect(Math.abs(track.ascentM - ascentM)).toBeLessThan(1);
    },
  );

  test.each([
    ['no elevations', removeElevations(trail.geometry)],
    ['noisy elevations', simulateWalk(trail.geometry, { intervalS: 1, elevationNoiseM: 10 })],
    ['jittering positions', simulateWalk(trail.geometry, { intervalS: 1, noiseM: 5 })],
    [
      'drifting positions',
      simulateWalk(trail.geometry, { intervalS: 5, noiseM: 8, correlationTimeS: 60 }),
    ],
    ['a point every 100 m', simulateWalk(trail.geometry, { intervalS: 80 })],
  ])('a track with %s has the figures of the trail within 3%', async (_, points) => {
    const track = await importSegments([points]);
    expect(getRelativeError(track.distanceM, trail.lengthM)).toBeLessThan(0.03);
    expect(getRelativeError(track.ascentM, trail.ascentM)).toBeLessThan(0.03);
    expect(decodeTrackGeometry(track.segments).offTrailParts).toEqual([]);
  });

  test('a stretch that is walked three times counts three times', async () => {
    const stretch = trail.geometry.slice(0, 15);
    const track = await importSegments([[...stretch, ...[...stretch].reverse(), ...stretch]]);
    expect(getRelativeError(track.distanceM, 3 * measurePath(stretch).distanceM)).toBeLessThan(0.1);
  });

  test('one outlier in a recording is not an excursion', async () => {
    const points = simulateWalk(trail.geometry, { intervalS: 5 });
    points[200] = offsetPosition(points[200], 0, 900);
    expect((await importSegments([points])).distanceM).toBeCloseTo(trail.lengthM, -1);
  });

  test('the gap between two segments counts for nothing', async () => {
    const segments = [trail.geometry.slice(0, 100), trail.geometry.slice(130)];
    const expectedM = measurePath(segments[0]).distanceM + measurePath(segments[1]).distanceM;
    expect((await importSegments(segments)).distanceM).toBeCloseTo(expectedM, -1);
  });

  test('the path to follow bridges a gap along the trail', () => {
    const path = joinSegments(engine, [trail.geometry.slice(0, 100), trail.geometry.slice(110)]);
    expect(measurePath(path).distanceM).toBeCloseTo(trail.lengthM, 0);
  });
});

describe('off the trails', () => {
  test('a shortcut over Haukkalampi is off-trail', async () => {
    const shortcut = [trail.geometry[100], trail.geometry[230]];
    const points = [
      ...trail.geometry.slice(0, 100),
      ...simulateWalk(shortcut),
      ...trail.geometry.slice(231),
    ];
    const { offTrailParts } = decodeTrackGeometry((await importSegments([points])).segments);
    const offTrailM = offTrailParts.reduce((sumM, part) => sumM + part.distanceM, 0);
    expect(offTrailParts[0].startM).toBeGreaterThan(
      measurePath(trail.geometry.slice(0, 99)).distanceM,
    );
    expect(offTrailM / measurePath(shortcut).distanceM).toBeGreaterThan(0.5);
  });

  test('noisy elevations on level ground add negligible ascent', async () => {
    const points = simulateWalk(
      createLocalPath([
        [0, 0],
        [2000, 0],
      ]),
      { intervalS: 1, elevationNoiseM: 4 },
    );
    expect((await importSegments([points], emptyEngine)).ascentM).toBeLessThan(3);
  });

  test('a 40 m hill keeps its height', async () => {
    const hill = createLocalPath([
      [0, 0, 50],
      [200, 0, 50],
      [500, 0, 90],
      [600, 0, 90],
      [900, 0, 50],
    ]);
    const { ascentM } = await importSegments(
      [simulateWalk(hill, { intervalS: 1, elevationNoiseM: 2 })],
      emptyEngine,
    );
    expect(Math.abs(ascentM - 40)).toBeLessThan(4);
  });

  test('placeholder elevations add no ascent', async () => {
    const points = createLocalPath([
      [0, 0, 0],
      [100, 0, 50],
      [200, 0, -32768],
      [300, 0, 50],
    ]);
    expect((await importSegments([points], emptyEngine)).ascentM).toBe(0);
  });

  test('a track without elevations says that its ascent is incomplete, and has no profile', async () => {
    const track = await importSegments(
      [
        removeElevations(
          createLocalPath([
            [0, 0],
            [500, 0],
          ]),
        ),
      ],
      emptyEngine,
    );
    expect(track.isAscentIncomplete).toBe(true);
    expect(hasElevations(decodeTrackGeometry(track.segments).segments[0])).toBe(false);
  });
});

describe('files', () => {
  const helsinki = [
    { lat: 60.17, lon: 24.94 },
    { lat: 60.18, lon: 24.95 },
  ];

  test('an unnamed track takes the name of its file', async () => {
    const file = await readText(wrapGpx(formatWatchTrack('', trail.geometry)));
    expect((await importTrack(engine, file, file.tracks[0])).name).toBe('Sunday');
  });

  test('points at 0, 0 are dropped', async () => {
    const track = await importSegments([[{ lat: 0, lon: 0 }, ...trail.geometry]]);
    expect(track.distanceM).toBeCloseTo(trail.lengthM, -1);
  });

  test('a track outside the park is left out and counted', async () => {
    const file = await readText(
      wrapGpx(formatWatchTrack('City', helsinki) + formatWatchTrack('Forest', trail.geometry)),
    );
    expect(file).toMatchObject({ tracks: [{ name: 'Forest' }], omittedItemCount: 1 });
  });

  test.each([
    ['outside_park', formatWatchTrack('City', helsinki)],
    ['no_points', formatWatchTrack('Dot', trail.geometry.slice(0, 1))],
    ['too_many_waypoints', '<wpt lat="60.3" lon="24.5"/>'.repeat(201)],
    ['too_many_tracks', formatWatchTrack('Lap', trail.geometry.slice(0, 2)).repeat(201)],
  ])('rejects with %s', async (code, body) => {
    await expect(readText(wrapGpx(body))).rejects.toMatchObject({ code });
  });

  test('rejects an oversized file by its size alone', async () => {
    await expect(readText('', MAX_FILE_SIZE_BYTES + 1)).rejects.toMatchObject({
      code: 'too_large',
    });
  });

  test('rejects a track over the length limit', async () => {
    await expect(importSegments([[trail.geometry[0], { lat: 65, lon: 25 }]])).rejects.toMatchObject(
      { code: 'too_long' },
    );
  });

  test('50,000 points are stored in under 100 KB', async () => {
    const laps = Array.from({ length: 17 }, () => trail.geometry).flat();
    const points = simulateWalk(laps, { intervalS: 1, noiseM: 5, correlationTimeS: 60 }).slice(
      0,
      50_000,
    );
    expect(JSON.stringify(await importSegments([points])).length).toBeLessThan(100_000);
  });
});

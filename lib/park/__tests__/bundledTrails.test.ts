import { booleanClockwise } from '@turf/turf';
import { measurePath } from '@/lib/geo/measurePath';
import { LANGUAGES } from '@/lib/i18n/languages';
import { createRoutingEngine } from '@/lib/routing/createRoutingEngine';
import { findPoi } from '../findPoi';
import { findTrail } from '../findTrail';
import { getTrailPoints } from '../getTrailPoints';
import { isMarkedTrail } from '../isMarkedTrail';
import { loadParkData } from '../loadParkData';

const park = loadParkData();
const { trails } = park;

test('there are 55 to 70 trails', () => {
  expect(trails.length).toBeGreaterThanOrEqual(55);
  expect(trails.length).toBeLessThanOrEqual(70);
});

test('the trails cover 160 to 176 km of distinct path', () => {
  const distinctKm = park.graph.edges
    .filter(({ trailId }) => trailId !== null)
    .reduce((sumKm, { lengthM }) => sumKm + lengthM / 1000, 0);

  expect(distinctKm).toBeGreaterThanOrEqual(160);
  expect(distinctKm).toBeLessThanOrEqual(176);
});

test('no trail is shorter than 300 m', () => {
  expect(trails.filter(({ lengthM }) => lengthM < 300).map(({ id }) => id)).toEqual([]);
});

test.each(LANGUAGES)('trail names in %s are unique and unnumbered', (language) => {
  const names = loadParkData(language).trails.map(({ name }) => name);

  expect(new Set(names).size).toBe(names.length);
  expect(names.filter((name) => /\d/.test(name))).toEqual([]);
});

test.each([
  ['haukankierros', 'blue', 3.7],
  ['korpinkierros', 'yellow', 7.2],
  ['punarinnankierros', 'red', 2.4],
  ['nahkiaispolku', 'green', 2],
  ['klassarinkierros', 'purple', 4],
  ['soidinkierros', 'green', 4],
  ['takalan-polku', 'orange_black', 1.5],
  ['kaarniaispolku', 'pine_cone', 2.8],
  ['paivattarenpolku', 'unknown', 1.4],
  ['maahisenkierros', 'unknown', 2],
  ['sorlammen-luontopolku', 'green', 5.15],
])('%s is marked %s and within a tenth of the published %d km', (id, marking, publishedKm) => {
  const trail = findTrail(park, id)!;

  expect(trail.marking).toBe(marking);
  expect(Math.abs(trail.lengthM / 1000 - publishedKm) / publishedKm).toBeLessThan(0.1);
});

test.each(['kaarniaispolku', 'paivattarenpolku'])(
  '%s runs counterclockwise, as published',
  (id) => {
    const ring = findTrail(park, id)!.geometry.map(({ lat, lon }) => [lon, lat]);

    expect(booleanClockwise(ring)).toBe(false);
  },
);

test('only a loop passes a position twice', () => {
  const retracingTrails = trails.filter(
    ({ isLoop, geometry }) =>
      !isLoop && new Set(geometry.map(({ lat, lon }) => `${lat},${lon}`)).size < geometry.length,
  );

  expect(retracingTrails.map(({ id }) => id)).toEqual([]);
});

test('only the two trails with published wheelchair access have it', () => {
  const accessibleTrails = trails.filter(({ wheelchairAccess }) => wheelchairAccess !== null);

  expect(accessibleTrails.map(({ id, wheelchairAccess }) => [id, wheelchairAccess])).toEqual([
    ['haukanholman-reitti', 'demanding'],
    ['maahisenkierros', 'with_assistant'],
  ]);
});

test('an edge lists its marked trails first', () => {
  for (const { trailId, trailIds } of park.graph.edges) {
    const markedIds = trailIds.filter((id) => isMarkedTrail(findTrail(park, id)!));
    expect(trailIds.slice(0, markedIds.length)).toEqual(markedIds);
    expect(trailId).toBe(trailIds[0] ?? null);
  }
});

test("a trail's metrics are the sums over its geometry", () => {
  for (const { geometry, lengthM, ascentM, descentM } of trails) {
    expect(measurePath(geometry)).toEqual({
      distanceM: expect.closeTo(lengthM, 6),
      ascentM,
      descentM,
    });
  }
});

test("a trail's ascent minus its descent is the elevation difference of its ends", () => {
  for (const { geometry, ascentM, descentM } of trails) {
    expect(ascentM - descentM).toBe(geometry.at(-1)!.ele - geometry[0].ele);
  }
});

test('reversing a trail swaps its ascent and descent', () => {
  for (const { geometry, ascentM, descentM } of trails) {
    const reversedMetrics = measurePath([...geometry].reverse());
    expect(reversedMetrics).toMatchObject({ ascentM: descentM, descentM: ascentM });
  }
});

test('measuring between the ends of a direct trail gives the same figures as the trail', () => {
  const { geometry, lengthM, ascentM, descentM } = findTrail(park, 'haukanholman-reitti')!;

  expect(createRoutingEngine(park).measureRoute(geometry[0], geometry.at(-1)!)).toMatchObject({
    distanceM: expect.closeTo(lengthM, 3),
    ascentM: expect.closeTo(ascentM, 3),
    descentM: expect.closeTo(descentM, 3),
  });
});

test('a trail is a loop exactly when it ends at its start', () => {
  for (const { isLoop, geometry } of trails) {
    const [start, end] = [geometry[0], geometry.at(-1)!];
    expect(start.lat === end.lat && start.lon === end.lon).toBe(isLoop);
  }
});

test("a trail's points run in order from its start to its end", () => {
  for (const trail of trails) {
    const points = getTrailPoints(park, trail);
    const distancesM = points.map(({ distanceFromStartM }) => distanceFromStartM);
    expect(points.map(({ id }) => id)).toEqual(trail.pointIds);
    expect(points[0]).toMatchObject({ type: 'start', distanceFromStartM: 0 });
    expect(points.at(-1)).toMatchObject({ type: 'end', distanceFromStartM: trail.lengthM });
    expect(distancesM).toEqual([...distancesM].sort((first, second) => first - second));
  }
});

test('a POI lists every trail that has it as a point', () => {
  for (const { poiId, trailId } of park.trailPoints.filter((point) => point.poiId !== null)) {
    expect(findPoi(park, poiId!)?.trailIds).toContain(trailId);
  }
});

test('a bus stop lists a trail that starts there', () => {
  expect(findPoi(park, 'kattila-bus-stop')?.trailIds).toContain('takalan-polku');
});

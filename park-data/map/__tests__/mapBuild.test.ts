import { booleanPointInPolygon, polygon } from '@turf/turf';
import fc from 'fast-check';

import { MAP_BOUNDS, PARK_CENTER } from '@/lib/map/parkBounds';
import { toLonLat } from '@/lib/map/geoJson';
import type { Trail } from '@/lib/park/types';

import type { ElevationModel } from '../../sources/elevationModel';
import { blurElevationModel } from '../blurElevationModel';
import { buildContours } from '../buildContours';
import { getIllumination } from '../buildHillshade';
import { findLabelPosition } from '../buildLabels';
import { buildTrailLabels, buildTrailLanes } from '../buildTrailLayers';
import { getFadeOpacity, getInsetM } from '../fadeShape';
import { findStretches } from '../findStretches';
import { joinLines } from '../joinLines';

const GRID_SIZE = 40;

function createModel(getElevationM: (column: number, row: number) => number): ElevationModel {
  return {
    columnCount: GRID_SIZE,
    rowCount: GRID_SIZE,
    bounds: [24.5, 60.3, 24.52, 60.32],
    elevationsM: Array.from({ length: GRID_SIZE ** 2 }, (_, index) =>
      getElevationM(index % GRID_SIZE, Math.floor(index / GRID_SIZE)),
    ),
  };
}

/** A marked trail through the points at the given indexes of one meridian. */
function createTrail(id: string, indexes: number[]): Trail {
  return {
    id,
    marking: 'blue',
    geometry: indexes.map((index) => ({ lat: 60 + index, lon: 24, ele: 0 })),
  } as Trail;
}

describe('trail lanes', () => {
  test('a path shared in opposite directions is one stretch, in the first trail’s direction', () => {
    expect(findStretches([createTrail('blue', [0, 1, 2]), createTrail('red', [3, 2, 1])])).toEqual([
      {
        trailIds: ['blue'],
        line: [
          [24, 60],
          [24, 61],
        ],
      },
      {
        trailIds: ['blue', 'red'],
        line: [
          [24, 61],
          [24, 62],
        ],
      },
      {
        trailIds: ['red'],
        line: [
          [24, 63],
          [24, 62],
        ],
      },
    ]);
  });

  test('the stretches hold each walked segment exactly once', () => {
    const walks = fc.array(fc.array(fc.nat(5), { minLength: 2 }), { minLength: 1 });
    const listSegments = (values: number[]): string[] =>
      values.slice(1).map((value, index) => String([values[index], value].sort()));
    fc.assert(
      fc.property(walks, (indexLists) => {
        const stretches = findStretches(
          indexLists.map((indexes, id) => createTrail(String(id), indexes)),
        );
        const segments = stretches.flatMap(({ line }) =>
          listSegments(line.map(([, lat]) => lat - 60)),
        );
        expect(segments.sort()).toEqual([...new Set(indexLists.flatMap(listSegments))].sort());
      }),
      { seed: 11 },
    );
  });

  test('lanes on a shared path touch without overlapping, centred on it', () => {
    const lanes = buildTrailLanes({
      trails: ['blue', 'red', 'green'].map((id) => createTrail(id, [0, 1])),
    });
    const { width } = lanes[0].properties!;
    expect(lanes.map(({ properties }) => properties!.offset)).toEqual([-width, 0, width]);
  });

  test("a marked trail's label line continues where an unmarked trail joins it", () => {
    const unmarkedTrail: Trail = { ...createTrail('unmarked', [1, 2]), marking: 'none' };
    const labels = buildTrailLabels({ trails: [createTrail('blue', [0, 1, 2, 3]), unmarkedTrail] });
    expect(labels.map(({ properties }) => properties)).toEqual([
      { trailId: 'blue', isMarked: true },
    ]);
  });
});

describe('joinLines', () => {
  test('joins lines at shared ends whatever their direction', () => {
    const [line, ...otherLines] = joinLines([
      [
        [1, 0],
        [2, 0],
      ],
      [
        [3, 0],
        [2, 0],
      ],
      [
        [0, 0],
        [1, 0],
      ],
    ]);
    expect(line.map(([x]) => x)).toEqual([3, 2, 1, 0]);
    expect(otherLines).toEqual([]);
  });
});

describe('relief', () => {
  test('a slope has a contour every 5 m, at the position of its height', () => {
    const cone = createModel((column, row) =>
      Math.max(22 - 1.2 * Math.hypot(column - 19.5, row - 19.5), 0),
    );
    const contours = buildContours(cone);
    const lons = contours[0].geometry.coordinates[0].map(([lon]) => lon);

    expect(contours.map(({ properties }) => properties!.ele)).toEqual([5, 10, 15, 20]);
    expect(Math.max(...lons)).toBeCloseTo(24.51 + ((22 - 5) / 1.2) * 0.0005, 4);
  });

  test('the blur keeps an even slope in place', () => {
    const { elevationsM } = blurElevationModel(createModel((column, row) => column + 2 * row));
    expect(elevationsM[15 * GRID_SIZE + 20]).toBeCloseTo(50, 3);
  });

  test('the light comes from the north-west', () => {
    const position = { lat: 60.31, lon: 24.51 };
    expect(
      getIllumination(
        createModel((column, row) => column + row),
        position,
      ),
    ).toBeGreaterThan(0);
    expect(
      getIllumination(
        createModel((column, row) => -column - row),
        position,
      ),
    ).toBeLessThan(0);
  });
});

describe('the fade', () => {
  test('leaves the park clear', () => {
    expect(getFadeOpacity(getInsetM(toLonLat(PARK_CENTER)))).toBe(0);
  });

  test('hides the edge of the source data', () => {
    const [west, south] = MAP_BOUNDS;
    expect(getFadeOpacity(getInsetM([west, PARK_CENTER.lat]))).toBeCloseTo(1);
    expect(getFadeOpacity(getInsetM([PARK_CENTER.lon, south]))).toBeCloseTo(1);
  });
});

describe('findLabelPosition', () => {
  test('puts the name of a U-shaped lake on its water', () => {
    const corners = [
      [0, 0],
      [5, 0],
      [5, 5],
      [4, 5],
      [4, 1],
      [1, 1],
      [1, 5],
      [0, 5],
      [0, 0],
    ];
    const lake = polygon([corners.map(([x, y]) => [24.5 + x / 1000, 60.3 + y / 1000])]);
    expect(booleanPointInPolygon(findLabelPosition(lake.geometry), lake)).toBe(true);
  });
});

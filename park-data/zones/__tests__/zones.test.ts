import { featureCollection, multiPolygon, polygon } from '@turf/turf';
import { createRectangleRing, type Offset, offsetToLatLon } from '../../__tests__/fixtures';
import type { CuratedZone } from '../../curation/networkCuration';
import { assertOutsideZones } from '../assertOutsideZones';
import { createZoneLookup, type ZoneLookup } from '../createZoneLookup';

const SOURCES = {
  boundary: multiPolygon([
    [createRectangleRing([0, 0], [1000, 1000])],
    [createRectangleRing([2000, 0], [2100, 100])],
  ]),
  areas: featureCollection([
    polygon(
      [createRectangleRing([0, 0], [300, 300]), createRectangleRing([100, 100], [200, 200])],
      {
        natural: 'water',
      },
    ),
    polygon([createRectangleRing([500, 500], [600, 600])], { natural: 'wetland' }),
  ]),
};

function createLookup(extent: CuratedZone['extent'], offset: Offset): ZoneLookup {
  return createZoneLookup(SOURCES, [{ name: 'Zone', extent, position: offsetToLatLon(offset) }]);
}

test.each<[CuratedZone['extent'], Offset, Offset, Offset]>([
  ['parcel', [2050, 50], [2010, 10], [500, 500]],
  ['islands', [50, 50], [150, 150], [50, 50]],
  ['wetland', [550, 550], [510, 510], [610, 610]],
])('a zone with the extent %s covers only that area', (extent, anchor, inside, outside) => {
  const findZoneName = createLookup(extent, anchor);

  expect(findZoneName(offsetToLatLon(inside))).toBe('Zone');
  expect(findZoneName(offsetToLatLon(outside))).toBeUndefined();
});

test('a zone whose position is in no matching area is an error', () => {
  expect(() => createLookup('wetland', [50, 50])).toThrow('zone "Zone" has no wetland at position');
});

test('a record that enters a zone is an error that names both', () => {
  const positions = [offsetToLatLon([400, 550]), offsetToLatLon([550, 550])];
  const record = { id: 'mire-path', filePath: 'trails.json', positions };

  expect(() => assertOutsideZones(record, createLookup('wetland', [550, 550]))).toThrow(
    'trails.json: "mire-path" enters restriction zone "Zone"',
  );
});

import { writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { featureCollection, point } from '@turf/turf';
import type { Position } from 'geojson';
import { setUpTemporaryDirectory } from '../../__tests__/fixtures';
import { readFeatureFile } from '../readFeatureFile';
import { pointsSchema } from '../sourceSchemas';

const getDirectory = setUpTemporaryDirectory();

function readPoints(...positions: Position[]): Promise<unknown> {
  const filePath = join(getDirectory(), 'points.geojson');
  const collection = featureCollection(positions.map((position) => point(position)));
  writeFileSync(filePath, JSON.stringify(collection));
  return readFeatureFile(filePath, pointsSchema, [24.4, 60.2, 24.7, 60.4]);
}

test('keeps the features outside the park when one is inside', async () => {
  await expect(readPoints([25, 61], [24.5, 60.3])).resolves.toHaveProperty('features.length', 2);
});

test('names a file whose positions are [lat, lon]', async () => {
  await expect(readPoints([60.3, 24.5])).rejects.toThrow(/points\.geojson: no feature is within/);
});

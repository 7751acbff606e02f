import { writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { createPositions, setUpTemporaryDirectory } from '../../__tests__/fixtures';
import { readJsonFile } from '../readJsonFile';
import { areasSchema, waysSchema } from '../sourceSchemas';

const getDirectory = setUpTemporaryDirectory();

function readWays(content: string): Promise<unknown> {
  const filePath = join(getDirectory(), 'ways.geojson');
  writeFileSync(filePath, content);
  return readJsonFile(filePath, waysSchema);
}

function createCollection(properties: object): object {
  const geometry = {
    type: 'LineString',
    coordinates: [
      [24.5, 60.3],
      [24.6, 60.3],
    ],
  };
  return { type: 'FeatureCollection', features: [{ type: 'Feature', geometry, properties }] };
}

test('returns the content of a valid file', async () => {
  const collection = createCollection({ highway: 'path' });

  await expect(readWays(JSON.stringify(collection))).resolves.toEqual(collection);
});

test('names the file when it is not JSON', async () => {
  await expect(readWays('{"type": "Feat')).rejects.toThrow(/ways\.geojson: .*JSON/);
});

test('names the file and the property that breaks the schema', async () => {
  await expect(readWays(JSON.stringify(createCollection({})))).rejects.toThrow(
    /ways\.geojson: .*features\[0\]\.properties\.highway/s,
  );
});

test('names a file with an unclosed ring', async () => {
  const filePath = join(getDirectory(), 'areas.geojson');
  const ring = createPositions([0, 0], [10, 0], [10, 10], [0, 10]);
  const feature = {
    type: 'Feature',
    properties: {},
    geometry: { type: 'Polygon', coordinates: [ring] },
  };
  writeFileSync(filePath, JSON.stringify({ type: 'FeatureCollection', features: [feature] }));

  await expect(readJsonFile(filePath, areasSchema)).rejects.toThrow(
    /areas\.geojson: .*ring must end/,
  );
});

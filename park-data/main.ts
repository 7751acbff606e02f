import { mkdir, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { parseArgs } from 'node:util';
import { createParkLoader } from '@/lib/park/createParkLoader';
import { buildPark } from './buildPark';
import { buildMapAssets } from './map/buildMapAssets';
import { formatReport } from './output/formatReport';
import { replaceDirectory } from './output/replaceDirectory';
import { readSources } from './sources/readSources';

const USAGE =
  'Usage: npm run data:build -- --source-directory <directory> [--output-directory <directory>]';

async function buildParkAssets(): Promise<void> {
  const { values } = parseArgs({
    options: {
      'source-directory': { type: 'string' },
      'output-directory': { type: 'string', default: join(__dirname, '../assets/park') },
    },
  });
  if (values['source-directory'] === undefined) throw new Error(USAGE);

  const sources = await readSources(values['source-directory']);
  const built = await buildPark(sources);
  const park = createParkLoader(built.stored)();
  await replaceDirectory(values['output-directory'], async (stagingDirectory) => {
    for (const [name, content] of Object.entries(built.stored)) {
      await writeFile(join(stagingDirectory, `${name}.json`), `${JSON.stringify(content)}\n`);
    }
    const outputDirectory = join(stagingDirectory, 'map');
    await mkdir(outputDirectory);
    await buildMapAssets({ sources, park, outputDirectory });
  });
  console.log(formatReport(park, built, sources.boundary));
}

buildParkAssets().catch((error: Error) => {
  console.error(error.message);
  process.exitCode = 1;
});

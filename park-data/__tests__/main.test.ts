import { spawnSync, type SpawnSyncReturns } from 'node:child_process';
import { readdirSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { setUpTemporaryDirectory } from './fixtures';

const getDirectory = setUpTemporaryDirectory();

function runBuild(...args: string[]): SpawnSyncReturns<string> {
  const scriptPath = join(__dirname, '../main.ts');
  return spawnSync(process.execPath, ['--import', 'tsx', scriptPath, ...args], {
    encoding: 'utf8',
  });
}

test('without --source-directory the build prints its usage and fails', () => {
  const { status, stderr } = runBuild();

  expect(status).toBe(1);
  expect(stderr).toContain('--source-directory <directory>');
});

test('a missing source file is named, and the old output stays', () => {
  const sourceDirectory = join(getDirectory(), 'absent');
  writeFileSync(join(getDirectory(), 'graph.json'), '{}');

  const { status, stderr } = runBuild(
    `--source-directory=${sourceDirectory}`,
    `--output-directory=${getDirectory()}`,
  );

  expect(status).toBe(1);
  expect(stderr).toContain(`${join(sourceDirectory, 'park-boundary.geojson')}: ENOENT`);
  expect(readdirSync(getDirectory())).toEqual(['graph.json']);
});

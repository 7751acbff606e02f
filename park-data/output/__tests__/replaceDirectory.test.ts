import { mkdirSync, readdirSync, readFileSync, statSync, writeFileSync } from 'node:fs';
import { writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { setUpTemporaryDirectory } from '../../__tests__/fixtures';
import { replaceDirectory } from '../replaceDirectory';

const getDirectory = setUpTemporaryDirectory();

function createOldOutput(fileName: string): string {
  const outputDirectory = join(getDirectory(), 'park');
  mkdirSync(outputDirectory);
  writeFileSync(join(outputDirectory, fileName), 'old');
  return outputDirectory;
}

function writeGraph(stagingDirectory: string): Promise<void> {
  return writeFile(join(stagingDirectory, 'graph.json'), 'new');
}

test('replaces the old output and removes the staging directory', async () => {
  const outputDirectory = createOldOutput('graph.json');

  await replaceDirectory(outputDirectory, writeGraph);

  expect(readFileSync(join(outputDirectory, 'graph.json'), 'utf8')).toBe('new');
  expect(readdirSync(getDirectory())).toEqual(['park']);
});

test('keeps the old output when writing fails part way', async () => {
  const outputDirectory = createOldOutput('graph.json');

  const result = replaceDirectory(outputDirectory, async (stagingDirectory) => {
    await writeGraph(stagingDirectory);
    throw new Error('disk full');
  });

  await expect(result).rejects.toThrow('disk full');
  expect(readFileSync(join(outputDirectory, 'graph.json'), 'utf8')).toBe('old');
});

test('refuses to replace a directory that holds other files', async () => {
  const outputDirectory = createOldOutput('notes.txt');

  await expect(replaceDirectory(outputDirectory, writeGraph)).rejects.toThrow('"notes.txt"');
  expect(readdirSync(outputDirectory)).toEqual(['notes.txt']);
});

test('keeps the inode of the output directory, which a file watcher holds', async () => {
  const outputDirectory = createOldOutput('graph.json');
  const expectedInode = statSync(outputDirectory).ino;

  await replaceDirectory(outputDirectory, writeGraph);

  expect(statSync(outputDirectory).ino).toBe(expectedInode);
});

test('removes a file of a subdirectory that the new output lacks', async () => {
  const outputDirectory = join(getDirectory(), 'park');
  const writeLayer = (fileName: string) => async (stagingDirectory: string) => {
    mkdirSync(join(stagingDirectory, 'map'));
    await writeFile(join(stagingDirectory, 'map', fileName), '{}');
  };
  await replaceDirectory(outputDirectory, writeLayer('old.geojson'));

  await replaceDirectory(outputDirectory, writeLayer('new.geojson'));

  expect(readdirSync(join(outputDirectory, 'map'))).toEqual(['new.geojson']);
});

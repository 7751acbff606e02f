import { mkdir, mkdtemp, readdir, rename, rm, stat } from 'node:fs/promises';
import { dirname, join, resolve } from 'node:path';
import { InputError } from '../sources/InputError';

/**
 * Makes the content of `targetDirectory` that of `sourceDirectory`, by renaming each file.
 * Renaming the directory itself would detach the watcher of a running Metro.
 */
async function moveContent(sourceDirectory: string, targetDirectory: string): Promise<void> {
  await mkdir(targetDirectory, { recursive: true });
  const newEntries = await readdir(sourceDirectory);
  for (const entry of newEntries) {
    const [sourcePath, targetPath] = [join(sourceDirectory, entry), join(targetDirectory, entry)];
    if ((await stat(sourcePath)).isDirectory()) await moveContent(sourcePath, targetPath);
    else await rename(sourcePath, targetPath);
  }
  for (const entry of await readdir(targetDirectory)) {
    if (!newEntries.includes(entry)) await rm(join(targetDirectory, entry), { recursive: true });
  }
}

/**
 * Runs `writeContent` on an empty staging directory, then moves its files to `outputDirectory`.
 * `outputDirectory` stays as it was if `writeContent` rejects, or if it holds a top-level entry
 * that the new content lacks, which means that it is not a directory of build output.
 */
export async function replaceDirectory(
  outputDirectory: string,
  writeContent: (stagingDirectory: string) => Promise<void>,
): Promise<void> {
  await mkdir(outputDirectory, { recursive: true });
  // A sibling is on the same file system, which rename requires.
  const stagingDirectory = await mkdtemp(join(dirname(resolve(outputDirectory)), '.staging-'));
  try {
    await writeContent(stagingDirectory);

    const newEntries = await readdir(stagingDirectory);
    const foreignEntry = (await readdir(outputDirectory)).find(
      (entry) => !newEntries.includes(entry),
    );
    if (foreignEntry !== undefined) {
      throw new InputError(outputDirectory, `holds "${foreignEntry}", which is not build output`);
    }
    await moveContent(stagingDirectory, outputDirectory);
  } finally {
    await rm(stagingDirectory, { recursive: true });
  }
}

import { mkdir, mkdtemp, readdir, rename, rm } from 'node:fs/promises';
import { dirname, join, resolve } from 'node:path';
import { InputError } from '../sources/InputError';

/**
 * Runs `writeContent` on an empty staging directory, then swaps that in for `outputDirectory`.
 * `outputDirectory` stays as it was if `writeContent` rejects, or if it holds an entry that the
 * new content lacks, which means that it is not a directory of build output.
 */
export async function replaceDirectory(
  outputDirectory: string,
  writeContent: (stagingDirectory: string) => Promise<void>,
): Promise<void> {
  await mkdir(outputDirectory, { recursive: true });
  // A sibling is on the same file system, which rename requires.
  const scratchDirectory = await mkdtemp(join(dirname(resolve(outputDirectory)), '.staging-'));
  try {
    const stagingDirectory = join(scratchDirectory, 'new');
    await mkdir(stagingDirectory);
    await writeContent(stagingDirectory);

    const newEntries = await readdir(stagingDirectory);
    const foreignEntry = (await readdir(outputDirectory)).find(
      (entry) => !newEntries.includes(entry),
    );
    if (foreignEntry !== undefined) {
      throw new InputError(outputDirectory, `holds "${foreignEntry}", which is not build output`);
    }
    await rename(outputDirectory, join(scratchDirectory, 'old'));
    await rename(stagingDirectory, outputDirectory);
  } finally {
    await rm(scratchDirectory, { recursive: true });
  }
}

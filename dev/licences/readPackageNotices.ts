import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

import type { PackageNotice } from './types';

interface PackageManifest {
  name: string;
  license?: string;
  repository?: { url?: string };
}

const PACKAGE_DIRECTORY = /^.*\/node_modules\/(@[^/]+\/)?[^/]+/;
const LICENCE_FILE_NAME = /^(licen[cs]e|notice|copying)([-_]\w+)?(\.md|\.txt)?$/i;

/** Maps each package's directory to itself and its subdirectories that lead to a shipped file. */
function groupDirectoriesByPackage(shippedPaths: readonly string[]): Map<string, Set<string>> {
  const directoriesByPackage = new Map<string, Set<string>>();
  for (const shippedPath of shippedPaths) {
    const packageDirectory = PACKAGE_DIRECTORY.exec(shippedPath)?.[0];
    if (packageDirectory === undefined) continue;
    const directories = directoriesByPackage.get(packageDirectory) ?? new Set<string>();
    let directory = path.dirname(shippedPath);
    while (directory.startsWith(packageDirectory)) {
      directories.add(directory);
      directory = path.dirname(directory);
    }
    directoriesByPackage.set(packageDirectory, directories);
  }
  return directoriesByPackage;
}

function readLicenceTexts(directory: string): string[] {
  return readdirSync(directory)
    .filter((fileName) => LICENCE_FILE_NAME.test(fileName))
    .sort()
    .map((fileName) => readFileSync(path.join(directory, fileName), 'utf8'));
}

function readManifest(packageDirectory: string): PackageManifest {
  return JSON.parse(readFileSync(path.join(packageDirectory, 'package.json'), 'utf8'));
}

/**
 * Reads the licence files of the packages that hold `shippedPaths`, including those of code that
 * a package vendors. A package without one takes that of a shipped package from its repository.
 */
export function readPackageNotices(shippedPaths: readonly string[]): PackageNotice[] {
  const directoriesByPackage = groupDirectoriesByPackage(shippedPaths);
  const packages = [...directoriesByPackage.keys()].sort().map((directory) => ({
    directory,
    manifest: readManifest(directory),
    rootTexts: readLicenceTexts(directory),
  }));

  function findRepositoryTexts(repositoryUrl: string | undefined): string[] {
    if (repositoryUrl === undefined) return [];
    const sibling = packages.find(
      ({ manifest, rootTexts }) =>
        manifest.repository?.url === repositoryUrl && rootTexts.length > 0,
    );
    return sibling?.rootTexts ?? [];
  }

  return packages.map(({ directory, manifest, rootTexts }) => {
    const ownTexts =
      rootTexts.length > 0 ? rootTexts : findRepositoryTexts(manifest.repository?.url);
    const vendoredTexts = [...directoriesByPackage.get(directory)!]
      .filter((subdirectory) => subdirectory !== directory)
      .sort()
      .flatMap(readLicenceTexts);
    return {
      name: manifest.name,
      licenceId: manifest.license,
      texts: [...ownTexts, ...vendoredTexts],
    };
  });
}

import { execFileSync } from 'node:child_process';
import path from 'node:path';

import { readBundle } from '../ci/readBundle';

function runAutolinking<Result>(command: string, platform: string): Result {
  const args = ['expo-modules-autolinking', command, '--platform', platform, '--json'];
  return JSON.parse(execFileSync('npx', args, { encoding: 'utf8' }));
}

function findLinkedDirectories(platform: string): string[] {
  const expoModules = runAutolinking<Record<string, { path: string }>>('search', platform);
  const { dependencies } = runAutolinking<{ dependencies: Record<string, { root: string }> }>(
    'react-native-config',
    platform,
  );
  return [
    ...Object.values(expoModules).map((expoModule) => expoModule.path),
    ...Object.values(dependencies).map(({ root }) => root),
  ];
}

/** Returns each module of both phone bundles, and the manifest of each natively linked package. */
export function findShippedPaths(exportDirectory: string): string[] {
  return ['ios', 'android'].flatMap((platform) => [
    ...readBundle(exportDirectory, platform).modules.map(({ modulePath }) =>
      path.resolve(modulePath),
    ),
    ...findLinkedDirectories(platform).map((directory) => path.join(directory, 'package.json')),
  ]);
}

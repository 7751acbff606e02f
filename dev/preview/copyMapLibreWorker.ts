import { cpSync, readdirSync } from 'node:fs';
import path from 'node:path';

// Metro does not emit maplibre-gl's worker, so the preview serves it from its public directory.
const sourceDirectory = path.join(
  path.dirname(require.resolve('maplibre-gl/package.json')),
  'dist',
);
const outputDirectory = path.join(__dirname, 'public', 'maplibre');

for (const fileName of readdirSync(sourceDirectory)) {
  if (/^maplibre-gl-(worker|shared)\.mjs$/.test(fileName)) {
    cpSync(path.join(sourceDirectory, fileName), path.join(outputDirectory, fileName));
  }
}

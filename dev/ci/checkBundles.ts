import assert from 'node:assert/strict';
import { readFileSync, statSync } from 'node:fs';
import path from 'node:path';

import { readBundle, type BundledModule } from './readBundle';

const MAX_BYTECODE_BYTES = 8_000_000;
/** Three weights of Inter, two of Barlow Condensed, and two icon fonts. */
const EXPECTED_FONT_COUNT = 7;
const TOOLING_PATH =
  /^\/?(dev|e2e|bench|park-data)\/|__tests__|node_modules\/(maplibre-gl|react-native-web)\//;
const NETWORK_CALL = /\b(fetch\(|XMLHttpRequest|WebSocket\()/;

/** Everything in the bundle that can make a request. MapLibre and the stores do so natively. */
const REVIEWED_NETWORK_SOURCES = [
  // Asks the configured tile provider for its TileJSON.
  'adapters/createTileService.ts',
  // These implement fetch itself, or load development bundles and route loaders.
  'node_modules/react-native/',
  'node_modules/whatwg-fetch/',
  'node_modules/expo/',
  'node_modules/@expo/metro-runtime/',
  'node_modules/expo-router/',
  // These make requests only through the APIs in HOSTED_SERVICE_API.
  'node_modules/expo-iap/',
  'node_modules/expo-notifications/',
  'node_modules/react-native-svg/',
  // Mentions fetch in a comment.
  'node_modules/minisearch/',
];
const HOSTED_SERVICE_API =
  /PushToken|AutoServerRegistration|kitApi|verifyPurchaseWithProvider|Svg(Css|From)?Uri/;

const exportDirectory = process.argv[2];

function checkNetworkUse(platform: string, modules: BundledModule[]): void {
  const unexpectedModules = modules.filter(({ modulePath, content }) => {
    const isOurs = !modulePath.includes('node_modules/');
    const isReviewed = REVIEWED_NETWORK_SOURCES.some((prefix) => modulePath.startsWith(prefix));
    return (
      (NETWORK_CALL.test(content) && !isReviewed) || (isOurs && HOSTED_SERVICE_API.test(content))
    );
  });
  assert.deepEqual(
    unexpectedModules.map(({ modulePath }) => modulePath),
    [],
    `The ${platform} bundle can reach an unreviewed host.`,
  );
}

function checkFonts(platform: string): void {
  const metadata = JSON.parse(readFileSync(path.join(exportDirectory, 'metadata.json'), 'utf8'));
  const assets: { ext: string }[] = metadata.fileMetadata[platform].assets;
  const fontCount = assets.filter(({ ext }) => ext === 'ttf').length;
  assert.equal(fontCount, EXPECTED_FONT_COUNT, `The ${platform} bundle has ${fontCount} fonts.`);
}

function checkBundle(platform: string): void {
  const { bytecodePath, modules } = readBundle(exportDirectory, platform);
  const modulePaths = modules.map(({ modulePath }) => modulePath);

  assert.ok(
    modulePaths.includes('adapters/createStoreBilling.ts'),
    `The ${platform} bundle lacks the store billing adapter.`,
  );
  assert.deepEqual(
    modulePaths.filter((modulePath) => TOOLING_PATH.test(modulePath)),
    [],
    `The ${platform} bundle holds tooling.`,
  );

  checkNetworkUse(platform, modules);
  checkFonts(platform);

  const { size } = statSync(bytecodePath);
  assert.ok(
    size < MAX_BYTECODE_BYTES,
    `The ${platform} bytecode is ${size} bytes; the limit is ${MAX_BYTECODE_BYTES}.`,
  );
  console.log(
    `${platform}: ${(size / 1e6).toFixed(2)} MB of bytecode, ${modules.length} modules, none from dev/.`,
  );
}

checkBundle('ios');
checkBundle('android');

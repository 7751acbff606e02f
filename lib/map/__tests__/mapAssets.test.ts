import { readdirSync, readFileSync, statSync } from 'node:fs';
import { join } from 'node:path';

import type { FeatureCollection } from 'geojson';

import { getDistanceM } from '@/lib/geo/getDistanceM';
import { LANGUAGES } from '@/lib/i18n/languages';
import { loadParkData } from '@/lib/park/loadParkData';

import { GLYPH_RANGES, MAP_FONTS, type LayerFileName } from '../assetNames';
import { CAMERA_OPTIONS } from '../cameraOptions';
import { clampPosition } from '../clampPosition';
import { getMetresPerPoint } from '../mercator';
import { toDrawableText } from '../toDrawableText';

const ASSET_DIRECTORY = join(__dirname, '../../../assets');
const MAX_TOTAL_BYTES = 10_000_000;
/** The side of a disc's collision box, in points. */
const DISC_BOX_SIZE = 34;

const { trails, pois } = loadParkData();

function readProperties(name: LayerFileName): Record<string, string>[] {
  const collection: FeatureCollection = JSON.parse(
    readFileSync(join(ASSET_DIRECTORY, `park/map/${name}.geojson`), 'utf8'),
  );
  return collection.features.map(({ properties }) => properties ?? {});
}

function measureBytes(path: string): number {
  const stats = statSync(path);
  return stats.isFile()
    ? stats.size
    : readdirSync(path).reduce((sum, name) => sum + measureBytes(join(path, name)), 0);
}

describe('the bundled map', () => {
  test('stays under 10 MB with the park data, glyphs and icons', () => {
    const sizes = ['park', 'glyphs', 'map-icons'].map((name) =>
      measureBytes(join(ASSET_DIRECTORY, name)),
    );
    expect(sizes.reduce((sum, size) => sum + size)).toBeLessThan(MAX_TOTAL_BYTES);
  });

  test('has a pressable line for every trail', () => {
    const lines = [...readProperties('trail-lanes'), ...readProperties('paths')];
    const trailIds = lines.flatMap((properties) => properties.trailIds?.split(',') ?? []);
    expect(new Set(trailIds)).toEqual(new Set(trails.map(({ id }) => id)));
  });

  test.each(MAP_FONTS)('has every glyph range of the %s font', (font) => {
    const fileNames = readdirSync(join(ASSET_DIRECTORY, 'glyphs', font));
    expect(new Set(fileNames)).toEqual(new Set(GLYPH_RANGES.map((range) => `${range}.pbf`)));
  });

  test('needs no glyph outside the bundled ranges, in any language', () => {
    const records = LANGUAGES.map((language) => loadParkData(language)).flatMap((park) => [
      ...park.trails,
      ...park.pois,
    ]);
    const labels = [...records, ...readProperties('labels')].map(({ name }) => name);
    expect(labels.filter((label) => toDrawableText(label) !== label)).toEqual([]);
  });

  test('lets the camera reach every POI and trail', () => {
    const positions = [...pois, ...trails.flatMap(({ geometry }) => geometry)];
    const unreachable = positions.filter(
      (position) =>
        getDistanceM(position, clampPosition(position, CAMERA_OPTIONS.centerBounds)) > 0,
    );
    expect(unreachable).toEqual([]);
  });

  test('separates every pair of POIs at the closest zoom', () => {
    const minDistanceM =
      Math.SQRT2 * DISC_BOX_SIZE * getMetresPerPoint(pois[0].lat, CAMERA_OPTIONS.maxZoom);
    const crowded = pois.filter((poi) =>
      pois.some((other) => other !== poi && getDistanceM(poi, other) < minDistanceM),
    );
    expect(crowded.map(({ id }) => id)).toEqual([]);
  });
});

describe('toDrawableText', () => {
  test.each([
    ['Kattila – Kurjolampi', 'Kattila – Kurjolampi'],
    ['Lunch 🔥', 'Lunch'],
    ['Va\u0308a\u0308ra\u0308', 'Väärä'],
    ['Озеро', ''],
  ])('turns %j into %j', (text, expected) => {
    expect(toDrawableText(text)).toBe(expected);
  });
});

import { validateStyleMin, type StyleSpecification } from '@maplibre/maplibre-gl-style-spec';
import latest from '@maplibre/maplibre-gl-style-spec/dist/latest.json';

import { FAKE_MAP_FILES } from '@/dev/mapAssets.fake';
import { buildAllMapSources, type MapVariant } from '@/dev/testing/buildAllMapSources';

import { MAP_FONTS } from '../assetNames';
import { createCollection, getCorners } from '../geoJson';
import { MAP_PALETTES } from '../mapPalettes';
import { PARK_CENTER } from '../parkBounds';
import { buildBaseStyle } from '../style/buildBaseStyle';
import { buildRouteSource } from '../style/buildRouteSources';
import { buildSavedPlaceSource } from '../style/buildSavedPlaceSource';
import { MAP_SLOTS, type MapLayer, type MapSource } from '../styleTypes';
import { MAP_STYLE_IDS } from '../types';

type SupportTable = Record<string, Record<string, string> | undefined>;

/** The MapLibre Native versions that MapLibre React Native 11.5 links. */
const NATIVE_VERSIONS = { ios: '6.31.0', android: '13.6.1' };
const FEATURE_OPERATORS = ['get', 'has'];
const OPERATORS: Record<string, { 'sdk-support': SupportTable }> = latest.expression_name.values;

const VARIANTS: MapVariant[] = (['light', 'dark'] as const).flatMap((mode) =>
  [null, ...MAP_STYLE_IDS].flatMap((styleId) =>
    [false, true].map((hasSelection) => ({ mode, styleId, hasSelection })),
  ),
);
const ALL_LAYERS = VARIANTS.flatMap((variant) =>
  buildAllMapSources(variant).flatMap(({ layers }) => layers),
);

function toStyle(sources: MapSource[]): StyleSpecification {
  const style = buildBaseStyle(FAKE_MAP_FILES.glyphUrlTemplate, '#FFFFFF');
  for (const source of sources) {
    if (source.type === 'geojson')
      style.sources[source.id] = { type: 'geojson', data: source.data };
    else if (source.type === 'image')
      style.sources[source.id] = {
        type: 'image',
        url: 'file:///image',
        coordinates: getCorners(source.bounds),
      };
    else style.sources[source.id] = { type: source.type, tiles: source.tileUrls };
    style.layers.push(
      ...source.layers.map(({ slot, ...layer }) => ({ ...layer, source: source.id }) as never),
    );
  }
  return style;
}

function findOperators(value: unknown): string[] {
  if (!Array.isArray(value)) return [];
  return [...(value[0] in OPERATORS ? [value[0]] : []), ...value.flatMap(findOperators)];
}

/** Lists what `layer` needs of a renderer, each with its row of the specification's support table. */
function listRequirements(
  layer: MapLayer,
): [name: string, versions: Record<string, string> | undefined][] {
  const properties = (['paint', 'layout'] as const).flatMap((group) =>
    Object.entries(layer[group] ?? {}).map(([name, value]) => {
      const table: SupportTable = latest[`${group}_${layer.type}`][name]['sdk-support'];
      const isDataDriven = findOperators(value).some((operator) =>
        FEATURE_OPERATORS.includes(operator),
      );
      return [name, table[isDataDriven ? 'data-driven styling' : 'basic functionality']] as const;
    }),
  );
  const operators = findOperators([
    layer.filter,
    ...Object.values({ ...layer.paint, ...layer.layout }),
  ]).map((name) => [name, OPERATORS[name]['sdk-support']['basic functionality']] as const);
  return [...properties, ...operators].map(([name, versions]) => [
    `${layer.id}: ${name}`,
    versions,
  ]);
}

/** An unsupported feature has a link to an issue, or nothing, in place of a version. */
function isSupported(minVersion: string | undefined, version: string): boolean {
  return (
    /^\d/.test(minVersion ?? '') && minVersion!.localeCompare(version, 'en', { numeric: true }) <= 0
  );
}

function findUnsupported(layers: MapLayer[], platform: keyof typeof NATIVE_VERSIONS): string[] {
  return layers
    .flatMap(listRequirements)
    .filter(([, versions]) => !isSupported(versions?.[platform], NATIVE_VERSIONS[platform]))
    .map(([name]) => name);
}

describe('the map style', () => {
  test.each(VARIANTS)('is valid for %j', (variant) => {
    expect(validateStyleMin(toStyle(buildAllMapSources(variant)))).toEqual([]);
  });

  test.each(['ios', 'android'] as const)(
    'uses only what MapLibre Native supports on %s',
    (platform) => {
      expect(findUnsupported(ALL_LAYERS, platform)).toEqual([]);
    },
  );

  test('the support check rejects a property that only the web has', () => {
    const layer: MapLayer = {
      id: 'web',
      slot: 'pois',
      type: 'symbol',
      layout: { 'icon-overlap': 'always' },
    };
    expect(findUnsupported([layer], 'ios')).toEqual(['web: icon-overlap']);
  });

  test('gives every label exactly one bundled font', () => {
    const labelLayouts = ALL_LAYERS.flatMap((layer) =>
      layer.type === 'symbol' && layer.layout?.['text-field'] ? [layer.layout] : [],
    );
    expect(new Set(labelLayouts.map((layout) => String(layout['text-font'])))).toEqual(
      new Set(MAP_FONTS),
    );
  });

  test.each(MAP_STYLE_IDS)('gives each slot to one source on %s', (styleId) => {
    const slots = buildAllMapSources({ styleId }).flatMap(({ layers }) => [
      ...new Set(layers.map(({ slot }) => slot)),
    ]);
    expect(slots).toHaveLength(new Set(slots).size);
  });

  test('keeps the property names of a layer in every variant, because native resets none', () => {
    const signatures = ALL_LAYERS.map(
      ({ id, paint, layout }) => `${id}: ${Object.keys({ ...paint, ...layout }).sort()}`,
    );
    expect(new Set(signatures).size).toBe(new Set(ALL_LAYERS.map(({ id }) => id)).size);
  });

  test.each(MAP_STYLE_IDS)(
    'draws %s tiles over the built-in lakes and under the trails',
    (styleId) => {
      const sources = buildAllMapSources({ styleId });
      const getDepth = (source?: MapSource): number => MAP_SLOTS.indexOf(source!.layers[0].slot);
      const tileDepth = getDepth(sources.find((source) => 'tileUrls' in source));

      expect(tileDepth).toBeGreaterThan(getDepth(sources.find(({ id }) => id === 'water')));
      expect(tileDepth).toBeLessThan(getDepth(sources.find(({ id }) => id === 'paths')));
    },
  );

  test('marks a saved POI so that it opens as the POI', () => {
    const bookmark = { ...PARK_CENTER, id: 'saved', name: 'Hut', poiId: 'hut' };
    const { data } = buildSavedPlaceSource([bookmark], MAP_PALETTES.light);
    expect(data.features[0].properties).toEqual({ poiId: 'hut', label: 'Hut' });
  });

  test('leaves out a route line of one position', () => {
    const source = buildRouteSource({ routeLines: [[PARK_CENTER]] }, MAP_PALETTES.light);
    expect(source).toMatchObject({ data: createCollection([]) });
  });
});

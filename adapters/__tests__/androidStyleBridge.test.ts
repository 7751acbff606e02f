import { readFileSync } from 'node:fs';
import { join } from 'node:path';

import { buildAllMapSources } from '@/dev/testing/buildAllMapSources';
import type { MapLayer } from '@/lib/map/styleTypes';
import { MAP_STYLE_IDS } from '@/lib/map/types';

// The bridge reads each constant with one typed getter, which throws on the UI thread if the value
// has another type. The style specification allows more, such as a number for `icon-padding`.
const BRIDGE_SOURCE = readFileSync(
  join(
    __dirname,
    '../../node_modules/@maplibre/maplibre-react-native/android/src/main/java',
    'org/maplibre/reactnative/components/layer/style/MLRNStyleFactory.kt',
  ),
  'utf8',
);

const VALUE_TYPE_BY_GETTER: Record<string, string> = {
  getBoolean: 'boolean',
  getFloat: 'number',
  getFloatArray: 'array',
  getImageStringValue: 'string',
  // The library's JavaScript converts a colour string to an integer.
  getInt: 'string',
  getString: 'string',
  getStringArray: 'array',
};

/** Returns the name of the getter that reads a constant `propertyName`, if the bridge has one. */
function findGetterName(propertyName: string): string | undefined {
  const setterName = `set-${propertyName}`.replace(/-(.)/g, (_, letter) => letter.toUpperCase());
  const pattern = new RegExp(`fun ${setterName}\\(.*?styleValue\\.(get(?!Expression)\\w+)`, 's');
  return pattern.exec(BRIDGE_SOURCE)?.[1];
}

function isReadable(propertyName: string, value: unknown): boolean {
  const getterName = findGetterName(propertyName);
  if (getterName === undefined) return false;
  const isExpression = Array.isArray(value) && typeof value[0] === 'string';
  const valueType = Array.isArray(value) ? 'array' : typeof value;
  return isExpression || VALUE_TYPE_BY_GETTER[getterName] === valueType;
}

function findUnreadableProperties(layers: MapLayer[]): string[] {
  return layers.flatMap(({ id, paint, layout }) =>
    Object.entries({ ...paint, ...layout })
      .filter(([name, value]) => !isReadable(name, value))
      .map(([name]) => `${id}: ${name}`),
  );
}

describe("MapLibre React Native's Android bridge", () => {
  test.each(MAP_STYLE_IDS)('can read every property of the %s style', (styleId) => {
    const layers = buildAllMapSources({ styleId }).flatMap((source) => source.layers);
    expect(findUnreadableProperties(layers)).toEqual([]);
  });

  test('cannot read a number as icon-padding', () => {
    const layer: MapLayer = {
      id: 'disc',
      slot: 'pois',
      type: 'symbol',
      layout: { 'icon-padding': 1 },
    };
    expect(findUnreadableProperties([layer])).toEqual(['disc: icon-padding']);
  });
});

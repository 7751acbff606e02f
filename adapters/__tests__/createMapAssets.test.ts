import { Asset } from 'expo-asset';
import { File, Paths } from 'expo-file-system';

import { GLYPH_RANGES, MAP_FONTS } from '@/lib/map/assetNames';

import { createMapAssets } from '../createMapAssets';

// Only Metro can require these files. Here each module is its own name.
jest.mock('../mapAssetModules', () => {
  const createModules = (prefix: string): object =>
    new Proxy({}, { get: (_, name: string) => prefix + name });
  return {
    LAYER_MODULES: createModules(''),
    GLYPH_MODULES: new Proxy({}, { get: (_, font: string) => createModules(`${font}-`) }),
  };
});

/** Writes a file that holds the module's name, as unpacking the asset would. */
function unpackAsset(name: unknown): Asset {
  const file = new File(Paths.cache, `ExponentAsset-${name}`);
  file.write(String(name));
  return { downloadAsync: async () => ({ localUri: file.uri }) } as Asset;
}

beforeEach(() => {
  jest.spyOn(Asset, 'fromModule').mockImplementation(unpackAsset);
});

describe('createMapAssets', () => {
  test('gives each layer as the URI of its file', async () => {
    const { layerUris } = await createMapAssets().loadFiles();
    expect(await new File(layerUris.water).text()).toBe('water');
  });

  test('copies every glyph range to the path that the template gives it', async () => {
    const { glyphUrlTemplate } = await createMapAssets().loadFiles();
    for (const font of MAP_FONTS) {
      for (const range of GLYPH_RANGES) {
        const uri = glyphUrlTemplate.replace('{fontstack}', font).replace('{range}', range);
        expect(await new File(uri).text()).toBe(`${font}-${range}`);
      }
    }
  });

  test('loads again over the files of an earlier launch', async () => {
    const files = await createMapAssets().loadFiles();
    await expect(createMapAssets().loadFiles()).resolves.toEqual(files);
  });
});

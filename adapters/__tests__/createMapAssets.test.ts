import { File } from 'expo-file-system';

import { GLYPH_RANGES, MAP_FONTS } from '@/lib/map/assetNames';

import { createMapAssets } from '../createMapAssets';

// Only Metro can require these files. Here each module is its own name.
jest.mock('../mapAssetModules', () => {
  const createModules = (prefix: string): object =>
    new Proxy({}, { get: (_, name: string) => prefix + name });
  return {
    LAYER_MODULES: { water: 'water' },
    ICON_MODULES: { pin: 'pin' },
    HILLSHADE_MODULE: 'hillshade',
    GLYPH_MODULES: new Proxy({}, { get: (_, font: string) => createModules(`${font}-`) }),
  };
});

// As in an Android release build: a URI is a resource name, and `fromModule` marks an image as
// downloaded under that name. A download writes a file that holds the name.
jest.mock('expo-asset', () => {
  const fileSystem = jest.requireActual('expo-file-system');
  class Asset {
    uri: string;
    localUri: string | null = null;

    constructor({ uri }: { uri: string }) {
      this.uri = uri;
    }

    static fromModule(uri: string): Asset {
      const isImage = ['hillshade', 'pin'].includes(uri);
      return Object.assign(new Asset({ uri }), { localUri: isImage ? uri : null });
    }

    async downloadAsync(): Promise<Asset> {
      if (this.localUri !== null) return this;
      const file = new fileSystem.File(fileSystem.Paths.cache, `ExponentAsset-${this.uri}`);
      file.write(this.uri);
      return Object.assign(this, { localUri: file.uri });
    }
  }
  return { Asset };
});

describe('createMapAssets', () => {
  test('gives each layer as the URI of its file', async () => {
    const { layerUris } = await createMapAssets().loadFiles();
    expect(await new File(layerUris.water).text()).toBe('water');
  });

  test('gives the images as files, not as drawable resources', async () => {
    const { hillshadeUri, iconUris } = await createMapAssets().loadFiles();
    expect(await new File(hillshadeUri).text()).toBe('hillshade');
    expect(await new File(iconUris.pin).text()).toBe('pin');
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

import type { MapStyleId } from '@/lib/map/types';

export const TILE_PROVIDER_IDS = ['vector', 'satellite'] as const;
export type TileProviderId = (typeof TILE_PROVIDER_IDS)[number];

export interface TileProvider {
  id: TileProviderId;
  sourceType: 'vector' | 'raster';
  tileJsonUrl: string;
  /** The hosted style from which MapLibre builds an offline pack. */
  packStyleUrl: string;
  packMaxZoom: number;
  /** A download that exceeds this size is stopped. */
  packMaxBytes: number;
  /** Shown on the map while the provider's tiles are. */
  credit: string;
  creditUrl: string;
}

/** Identifies the app in requests to the providers, as their terms ask. */
export const TILE_USER_AGENT = 'Kaarna (Nuuksio hiking map)';

// Expo inlines a variable only when it is written out as `process.env.EXPO_PUBLIC_NAME`.
export const TILE_PROVIDERS: Record<TileProviderId, TileProvider> = {
  vector: {
    id: 'vector',
    sourceType: 'vector',
    tileJsonUrl:
      process.env.EXPO_PUBLIC_VECTOR_TILEJSON_URL || 'https://tiles.openfreemap.org/planet',
    packStyleUrl:
      process.env.EXPO_PUBLIC_VECTOR_PACK_STYLE_URL ||
      'https://tiles.openfreemap.org/styles/liberty',
    // The OpenMapTiles schema ends at zoom 14.
    packMaxZoom: 14,
    // OpenFreeMap's limit for one download.
    packMaxBytes: 50_000_000,
    credit: process.env.EXPO_PUBLIC_VECTOR_CREDIT || 'OpenFreeMap © OpenMapTiles',
    creditUrl: process.env.EXPO_PUBLIC_VECTOR_CREDIT_URL || 'https://openfreemap.org',
  },
  satellite: {
    id: 'satellite',
    sourceType: 'raster',
    tileJsonUrl:
      process.env.EXPO_PUBLIC_SATELLITE_TILEJSON_URL ||
      'https://tiles.versatiles.org/tiles/satellite-raster/tiles.json',
    packStyleUrl:
      process.env.EXPO_PUBLIC_SATELLITE_PACK_STYLE_URL ||
      'https://tiles.versatiles.org/assets/styles/satellite/nooverlay.json',
    // The highest zoom at which the park stays under 3,000 tiles.
    packMaxZoom: 15,
    // Half of the free space that a download requires.
    packMaxBytes: 150_000_000,
    credit: process.env.EXPO_PUBLIC_SATELLITE_CREDIT || '© versatiles.org/sources',
    creditUrl: process.env.EXPO_PUBLIC_SATELLITE_CREDIT_URL || 'https://versatiles.org/sources/',
  },
};

/** Topo and street draw the same vector tiles, so they share a provider and an offline area. */
export function getTileProvider(styleId: MapStyleId): TileProvider {
  return styleId === 'satellite' ? TILE_PROVIDERS.satellite : TILE_PROVIDERS.vector;
}

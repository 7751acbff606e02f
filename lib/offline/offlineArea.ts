import { z } from 'zod';

import { MAP_STYLE_IDS, type MapStyleId } from '@/lib/map/types';
import { defineStoredCollection } from '@/lib/persistence/defineStoredCollection';
import { getTileProvider, TILE_PROVIDER_IDS } from '@/lib/tiles/tileProviders';
import { tileSourceSchema } from '@/lib/tiles/tileSource';

const offlineAreaSchema = z.object({
  /** The provider's id, which is also the name of the native pack. */
  id: z.enum(TILE_PROVIDER_IDS),
  /** The style for which the area was downloaded. The provider's other styles use it too. */
  style: z.enum(MAP_STYLE_IDS),
  bytes: z.number().nonnegative(),
  status: z.enum(['downloading', 'ready', 'failed']),
  downloadedAt: z.iso.datetime().nullable(),
  /** Set when ready. A pack's tiles are found only under the URLs they were downloaded from. */
  source: tileSourceSchema.nullable(),
  /** Set when failed. */
  failure: z.enum(['unreachable', 'stalled', 'too_large', 'interrupted', 'missing']).nullable(),
});

export type OfflineArea = z.infer<typeof offlineAreaSchema>;
export type OfflineAreaFailure = NonNullable<OfflineArea['failure']>;

export const storedOfflineAreas = defineStoredCollection({
  key: 'offlineAreas',
  schema: offlineAreaSchema,
});

export function toFailedArea(area: OfflineArea, failure: OfflineAreaFailure): OfflineArea {
  return { ...area, status: 'failed', failure, bytes: 0, downloadedAt: null, source: null };
}

export function createDownloadingArea(style: MapStyleId): OfflineArea {
  const { id } = getTileProvider(style);
  return {
    id,
    style,
    status: 'downloading',
    bytes: 0,
    downloadedAt: null,
    source: null,
    failure: null,
  };
}

import type { Poi } from '@/lib/park/types';

import { MAP_ICON_SCALE } from '../assetNames';
import { createCollection, createPointFeature } from '../geoJson';
import type { MapPalette } from '../mapPalettes';
import type { MapSource } from '../styleTypes';
import { createDiscLayout } from './createDiscLayout';
import { createTextPaint, matchProperty } from './expressions';

export const PRESSABLE_POI_LAYER_IDS = ['pois', 'selected-poi'];

const SELECTED_SCALE = 1.3;

/** The POIs as discs. Where two collide, the one with the lower `rank` is drawn. */
export function buildPoiSource(
  pois: readonly Poi[],
  palette: MapPalette,
  selectedPoiId = '',
): MapSource {
  const features = pois.map((poi) =>
    createPointFeature(poi, {
      poiId: poi.id,
      name: poi.name,
      // A lake's name is already on its water.
      label: poi.category === 'lake' ? '' : poi.name,
      category: poi.category,
      rank: poi.rank,
    }),
  );
  const layer = {
    slot: 'pois',
    type: 'symbol',
    paint: createTextPaint(palette.label, palette.halo),
  } as const;
  const layout = createDiscLayout(['get', 'category']);
  return {
    id: 'pois',
    type: 'geojson',
    data: createCollection(features),
    layers: [
      {
        ...layer,
        id: 'pois',
        filter: ['!=', ['get', 'poiId'], selectedPoiId],
        layout: { ...layout, 'symbol-sort-key': ['get', 'rank'] },
      },
      {
        ...layer,
        id: 'selected-poi',
        filter: matchProperty('poiId', selectedPoiId),
        layout: {
          ...layout,
          'icon-size': SELECTED_SCALE / MAP_ICON_SCALE,
          'icon-allow-overlap': true,
          'text-field': ['get', 'name'],
          'text-size': 13,
          'text-radial-offset': 1.6,
        },
      },
    ],
  };
}

import type { LatLon } from '@/lib/geo/types';

import { createCollection, createPointFeature } from '../geoJson';
import type { MapPalette } from '../mapPalettes';
import type { MapSource } from '../styleTypes';
import { toDrawableText } from '../toDrawableText';
import { createDiscLayout } from './createDiscLayout';
import { createTextPaint } from './expressions';

export const SAVED_PLACE_LAYER_ID = 'saved-places';

export function buildSavedPlaceSource(
  savedPlaces: readonly (LatLon & { id: string; name: string; poiId?: string })[],
  palette: MapPalette,
): MapSource {
  const features = savedPlaces.map((savedPlace) =>
    createPointFeature(savedPlace, {
      // A bookmarked POI covers its own disc, and still opens as the POI.
      ...(savedPlace.poiId ? { poiId: savedPlace.poiId } : { savedPlaceId: savedPlace.id }),
      label: toDrawableText(savedPlace.name),
    }),
  );
  return {
    id: 'saved-places',
    type: 'geojson',
    data: createCollection(features),
    layers: [
      {
        id: SAVED_PLACE_LAYER_ID,
        slot: 'saved-places',
        type: 'symbol',
        layout: createDiscLayout('saved'),
        paint: createTextPaint(palette.label, palette.halo),
      },
    ],
  };
}

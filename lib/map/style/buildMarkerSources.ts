import type { LatLon } from '@/lib/geo/types';

import { MAP_ICON_SCALE } from '../assetNames';
import { CAMERA_OPTIONS } from '../cameraOptions';
import { createCollection, createPointFeature } from '../geoJson';
import { LOCATION_COLORS } from '../mapPalettes';
import { getMetresPerPoint } from '../mercator';
import type { MapLayer, MapSource } from '../styleTypes';
import type { UserLocationMarker } from '../types';

const { maxZoom } = CAMERA_OPTIONS;

// The layers are constants and read the feature, so an update sends the map only one point.
const LOCATION_LAYERS: MapLayer[] = [
  {
    id: 'location-accuracy',
    slot: 'location',
    type: 'circle',
    paint: {
      'circle-radius': [
        'interpolate',
        ['exponential', 2],
        ['zoom'],
        0,
        0,
        maxZoom,
        ['get', 'radiusAtMaxZoom'],
      ],
      'circle-color': ['get', 'color'],
      'circle-opacity': 0.14,
      'circle-stroke-color': ['get', 'color'],
      'circle-stroke-opacity': 0.35,
      'circle-stroke-width': 1,
      'circle-pitch-alignment': 'map',
    },
  },
  {
    id: 'location-heading',
    slot: 'location',
    type: 'symbol',
    filter: ['has', 'headingDeg'],
    layout: {
      'icon-image': 'heading',
      'icon-size': 1 / MAP_ICON_SCALE,
      'icon-rotate': ['get', 'headingDeg'],
      'icon-rotation-alignment': 'map',
      'icon-allow-overlap': true,
      'icon-ignore-placement': true,
    },
  },
  {
    id: 'location-glow',
    slot: 'location',
    type: 'circle',
    paint: {
      'circle-radius': 18,
      'circle-color': ['get', 'color'],
      'circle-opacity': 0.4,
      'circle-blur': 0.7,
    },
  },
  {
    id: 'location-dot',
    slot: 'location',
    type: 'circle',
    paint: {
      'circle-radius': 7.5,
      'circle-color': ['get', 'color'],
      'circle-stroke-color': '#FFFFFF',
      'circle-stroke-width': 3,
    },
  },
];

const CURSOR_LAYERS: MapLayer[] = [
  {
    id: 'cursor',
    slot: 'cursor',
    type: 'circle',
    paint: {
      'circle-radius': 6,
      'circle-color': '#111412',
      'circle-stroke-color': '#FFFFFF',
      'circle-stroke-width': 2.5,
    },
  },
];

export function buildLocationSource(marker: UserLocationMarker | null): MapSource {
  const feature =
    marker &&
    createPointFeature(marker, {
      color: marker.isStale ? LOCATION_COLORS.stale : LOCATION_COLORS.current,
      radiusAtMaxZoom: (marker.accuracyM ?? 0) / getMetresPerPoint(marker.lat, maxZoom),
      ...(marker.headingDeg !== null && { headingDeg: marker.headingDeg }),
    });
  return {
    id: 'location',
    type: 'geojson',
    data: createCollection(feature ? [feature] : []),
    layers: LOCATION_LAYERS,
  };
}

export function buildCursorSource(cursor: LatLon | null): MapSource {
  const features = cursor ? [createPointFeature(cursor)] : [];
  return { id: 'cursor', type: 'geojson', data: createCollection(features), layers: CURSOR_LAYERS };
}

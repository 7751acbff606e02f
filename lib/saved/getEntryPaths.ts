import type { LatLon } from '@/lib/geo/types';
import { decodeTrackGeometry } from '@/lib/gpx/trackGeometry';
import { getSavedWaypoints } from '@/lib/measure/getSavedWaypoints';
import { getRoutingEngine } from '@/lib/routing/getRoutingEngine';

import type { SavedEntry } from './savedEntries';

/** Returns the lines that `entry` draws: none for a place, or for a route that no longer exists. */
export function getEntryPaths(entry: SavedEntry): LatLon[][] {
  switch (entry.kind) {
    case 'trail':
      return entry.trail ? [entry.trail.geometry] : [];
    case 'place':
      return [];
    case 'measurement': {
      const route = getRoutingEngine().measureWaypoints(getSavedWaypoints(entry.record));
      return route.status === 'ok' ? [route.geometry] : [];
    }
    case 'track':
      return decodeTrackGeometry(entry.record.segments).segments;
  }
}

import type { MapOverlay } from '@/lib/map/types';

import type { Destination, Directions } from './types';

/** Marks `destination`, and draws the way there if `directions` is given. */
export function buildDestinationOverlay(
  destination: Destination,
  directions: Directions | null,
): MapOverlay {
  const { lat, lon, poiId } = destination;
  const marker: MapOverlay = poiId ? { selectedPoiId: poiId } : { pins: [{ lat, lon, label: '' }] };
  if (directions === null) return marker;

  const { position, remaining } = directions;
  if (remaining.status !== 'ok') return { ...marker, dashedLines: [[position, destination]] };
  const { geometry } = remaining.route;
  return { ...marker, routeLines: [geometry], dashedLines: [[position, geometry[0]]] };
}

import type { LatLon } from '@/lib/geo/types';
import { getSavedWaypoints } from '@/lib/measure/getSavedWaypoints';
import type { Waypoint } from '@/lib/routing/types';

import type { SavedMeasurement, SavedPlaceDraft } from './savedRecords';

/** A POI matches by id, because a later data build may move it. */
export function isSamePlace(first: SavedPlaceDraft, second: SavedPlaceDraft): boolean {
  return first.poiId || second.poiId ? first.poiId === second.poiId : isSamePosition(first, second);
}

export function hasWaypoints(
  measurement: SavedMeasurement,
  waypoints: readonly Waypoint[],
): boolean {
  return isSameSequence(getSavedWaypoints(measurement), waypoints, isSameWaypoint);
}

export function isSameMeasurement(first: SavedMeasurement, second: SavedMeasurement): boolean {
  return hasWaypoints(first, getSavedWaypoints(second));
}

function isSameWaypoint(first: Waypoint, second: Waypoint): boolean {
  return (
    isSamePosition(first, second) &&
    isSameSequence(first.shapingPoints ?? [], second.shapingPoints ?? [], isSamePosition)
  );
}

function isSamePosition(first: LatLon, second: LatLon): boolean {
  return first.lat === second.lat && first.lon === second.lon;
}

function isSameSequence<Item>(
  first: readonly Item[],
  second: readonly Item[],
  isSameItem: (first: Item, second: Item) => boolean,
): boolean {
  return (
    first.length === second.length && first.every((item, index) => isSameItem(item, second[index]))
  );
}

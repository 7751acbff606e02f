import { getDistanceM } from '@/lib/geo/getDistanceM';
import type { Poi } from '@/lib/park/types';
import type { Route } from '@/lib/routing/types';

/** On a thumbnail that frames a loop, one symbol is about this fraction of the loop's length. */
const MIN_SPACING_FRACTION = 0.06;

/** Returns `pois` without those whose symbol would overlap an earlier one on a thumbnail of `route`. */
export function selectSpacedPois(route: Route, pois: readonly Poi[]): Poi[] {
  const minSpacingM = route.distanceM * MIN_SPACING_FRACTION;
  const selection: Poi[] = [];
  for (const poi of pois) {
    if (selection.every((other) => getDistanceM(poi, other) >= minSpacingM)) selection.push(poi);
  }
  return selection;
}

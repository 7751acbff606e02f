import { usePark } from '@/components/ui/usePark';
import { findPoi } from '@/lib/park/findPoi';
import type { Poi } from '@/lib/park/types';

/** Returns the bundled POI `poiId`. Check a stored id with `findPoi` first. */
export function usePoi(poiId: string): Poi {
  const poi = findPoi(usePark(), poiId);
  if (!poi) throw new Error(`The park data has no POI with poiId "${poiId}".`);
  return poi;
}

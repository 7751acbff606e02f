import { findTrail } from '@/lib/park/findTrail';
import type { ParkData } from '@/lib/park/types';

import type { SavedTrail } from './savedRecords';

/** Returns the name from a rename, or else the trail's own name in the language of `park`. */
export function getSavedTrailName(
  park: ParkData,
  { name, trailId }: Pick<SavedTrail, 'name' | 'trailId'>,
): string {
  return name ?? findTrail(park, trailId)?.name ?? trailId;
}

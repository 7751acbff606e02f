import { usePark } from '@/components/ui/usePark';
import type { Destination } from '@/lib/hike/types';
import { findPoi } from '@/lib/park/findPoi';

/** Returns a POI's name in the current language, which may differ from the stored name's. */
export function useDestinationName({ name, poiId }: Destination): string {
  const park = usePark();
  return poiId === null ? name : (findPoi(park, poiId)?.name ?? name);
}

import { usePark } from '@/components/ui/usePark';
import { findTrail } from '@/lib/park/findTrail';
import type { Trail } from '@/lib/park/types';

/** Returns the bundled trail `trailId`. Check a stored id with `findTrail` first. */
export function useTrail(trailId: string): Trail {
  const trail = findTrail(usePark(), trailId);
  if (!trail) throw new Error(`The park data has no trail with trailId "${trailId}".`);
  return trail;
}

import { useState } from 'react';

import { getDestinationCameraTarget } from '@/lib/hike/getDestinationCameraTarget';
import type { Destination, Directions } from '@/lib/hike/types';
import { isFarFromPark } from '@/lib/location/isFarFromPark';
import type { CameraTarget } from '@/lib/map/types';

interface DestinationCamera {
  cameraTarget: CameraTarget;
  frameDirections(): void;
}

/** A camera target, and the state for which it was computed. */
interface Framing {
  destination: Destination;
  hasNearbyFix: boolean;
  hasArrived: boolean;
  cameraTarget: CameraTarget;
}

/** Frames a new destination, the first fix near the park and the arrival, but no other update. */
export function useDestinationCamera(
  destination: Destination,
  directions: Directions | null,
): DestinationCamera {
  const hasNearbyFix = directions !== null && !isFarFromPark(directions.position);
  const hasArrived = directions?.remaining.status === 'arrived';

  const createFraming = (): Framing => ({
    destination,
    hasNearbyFix,
    hasArrived,
    cameraTarget: getDestinationCameraTarget(destination, directions),
  });
  const [framing, setFraming] = useState(createFraming);
  if (
    destination !== framing.destination ||
    (hasNearbyFix && !framing.hasNearbyFix) ||
    (hasArrived && !framing.hasArrived)
  ) {
    setFraming(createFraming());
  }

  return { cameraTarget: framing.cameraTarget, frameDirections: () => setFraming(createFraming()) };
}

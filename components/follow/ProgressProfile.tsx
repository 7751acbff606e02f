import { useMemo, type ReactElement } from 'react';

import { ElevationProfile } from '@/components/trails/ElevationProfile';
import type { FollowedRoute } from '@/lib/follow/followedRoute';
import type { Guidance } from '@/lib/follow/getGuidance';
import { hasElevations } from '@/lib/gpx/trackGeometry';

const PROFILE_HEIGHT = 96;

interface ProgressProfileProps {
  route: FollowedRoute;
  guidance: Guidance;
}

/** The route's profile in the direction of travel, with the hiker on it. */
export function ProgressProfile({
  route,
  guidance: { isReversed, progressM },
}: ProgressProfileProps): ReactElement | null {
  const path = useMemo(
    () => (isReversed ? [...route.path].reverse() : route.path),
    [route, isReversed],
  );
  if (!hasElevations(path)) return null;
  return <ElevationProfile path={path} height={PROFILE_HEIGHT} progressM={progressM} />;
}

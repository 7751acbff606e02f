import type { ReactElement } from 'react';

import { FollowButton } from '@/components/follow/FollowButton';
import { ExportGpxButton } from '@/components/gpx/ExportGpxButton';
import { ButtonRow } from '@/components/ui/ButtonRow';
import type { Route, Waypoint } from '@/lib/routing/types';

interface RouteButtonsProps {
  name: string;
  route: Route;
  waypoints: Waypoint[];
}

/** Follow and GPX export, for a planned route. */
export function RouteButtons({ name, route, waypoints }: RouteButtonsProps): ReactElement {
  return (
    <ButtonRow>
      <FollowButton name={name} path={route.geometry} />
      <ExportGpxButton name={name} path={route.geometry} waypoints={waypoints} />
    </ButtonRow>
  );
}

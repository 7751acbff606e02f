import { useTranslation } from 'react-i18next';

import type { WayToRoute } from '@/lib/follow/findWayToRoute';
import { getCompassPoint } from '@/lib/geo/getCompassPoint';
import { useFormatter } from '@/lib/i18n/useFormatter';

/** Returns the directions to the route in words. */
export function useWayToRouteText(way: WayToRoute | null): string {
  const { t } = useTranslation(['follow', 'hike']);
  const { formatDistance } = useFormatter();
  if (!way) return t('wayToRoute.unknown');
  return t(way.isAlongTrails ? 'wayToRoute.alongTrails' : 'wayToRoute.straight', {
    distance: formatDistance(way.distanceM),
    direction: t(`hike:compassPoints.${getCompassPoint(way.bearingDeg)}`),
  });
}

import { useMemo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ElevationProfile } from '@/components/trails/ElevationProfile';
import { RouteStats } from '@/components/trails/RouteStats';
import { ListCard } from '@/components/ui/ListCard';
import { Sheet } from '@/components/ui/Sheet';
import { getRouteCameraTarget } from '@/lib/measure/getRouteCameraTarget';
import { getRouteOverlay } from '@/lib/measure/getRouteOverlay';
import { measureSlots } from '@/lib/measure/measureSlots';
import { getFilledWaypoints, MIN_WAYPOINT_COUNT } from '@/lib/measure/waypointSlots';
import { getRoutingEngine } from '@/lib/routing/getRoutingEngine';
import { measureStore } from '@/lib/stores/measureStore';
import { useAppStore } from '@/lib/stores/useAppStore';

import { ExtendRouteButtons } from './ExtendRouteButtons';
import { MeasureActions } from './MeasureActions';
import { MeasureHeaderActions } from './MeasureHeaderActions';
import { MeasureMessage } from './MeasureMessage';
import { openWaypointPicker } from './openWaypointPicker';
import { RouteButtons } from './RouteButtons';
import { RouteDetails } from './RouteDetails';
import { SuggestLoopRow } from './SuggestLoopRow';
import { useMeasureMapPress } from './useMeasureMapPress';
import { useWaypointNames } from './useWaypointNames';
import { WaypointRow } from './WaypointRow';
import { WaypointTimeline } from './WaypointTimeline';

const MINI_PROFILE_HEIGHT = 92;

/** The Measure sheet with the pass. Two waypoints show as an A and B card, more as a timeline. */
export function MeasureEditor(): ReactElement {
  const { t } = useTranslation('measure');
  const { getRouteName } = useWaypointNames();
  const slots = useAppStore(measureStore, (state) => state.slots);
  const [hasStatsLayout, setHasStatsLayout] = useState(false);
  const pressOutcome = useMeasureMapPress();
  const { route, legsBySlot, failure } = useMemo(
    () => measureSlots(getRoutingEngine(), slots),
    [slots],
  );
  const overlay = useMemo(() => getRouteOverlay(slots, route), [slots, route]);
  if (route === null && hasStatsLayout) setHasStatsLayout(false);

  const waypoints = getFilledWaypoints(slots);
  const isTwoPoint = slots.length === MIN_WAYPOINT_COUNT;
  // The map stays still while the hiker picks points on it, except to frame a finished A to B.
  const isCameraHeld =
    pressOutcome !== null && !(pressOutcome === 'applied' && isTwoPoint && route);
  const cameraTarget = useMemo(
    () => (isCameraHeld ? null : getRouteCameraTarget(slots, route)),
    [isCameraHeld, slots, route],
  );
  const walkableRoute = route && route.distanceM > 0 ? route : null;
  const routeButtons = walkableRoute && (
    <RouteButtons name={getRouteName(slots)} route={walkableRoute} waypoints={waypoints} />
  );

  return (
    <Sheet
      title={t('title')}
      headerActions={<MeasureHeaderActions />}
      overlay={overlay}
      // The first figures make the sheet taller, so framing their route waits for their layout.
      cameraTarget={route && !hasStatsLayout ? null : cameraTarget}
      actions={waypoints.length > 0 && <MeasureActions slots={slots} route={walkableRoute} />}
      details={
        walkableRoute && (
          <>
            {isTwoPoint && routeButtons}
            <RouteDetails route={walkableRoute} />
            <SuggestLoopRow />
          </>
        )
      }
    >
      <MeasureMessage slots={slots} failure={failure} pressOutcome={pressOutcome} />
      {isTwoPoint && (
        <ListCard>
          {slots.map((_, index) => (
            <WaypointRow
              key={index}
              slots={slots}
              index={index}
              endIcon="chevron-forward"
              onPress={() => openWaypointPicker(index)}
            />
          ))}
        </ListCard>
      )}
      {route && (
        <View onLayout={() => setHasStatsLayout(true)}>
          <RouteStats metrics={route} />
        </View>
      )}
      {walkableRoute && (
        <ElevationProfile path={walkableRoute.geometry} height={MINI_PROFILE_HEIGHT} />
      )}
      {!isTwoPoint && routeButtons}
      {!isTwoPoint && <WaypointTimeline isEditable slots={slots} legsBySlot={legsBySlot} />}
      {route && <ExtendRouteButtons />}
      {waypoints.length === 0 && <SuggestLoopRow />}
    </Sheet>
  );
}

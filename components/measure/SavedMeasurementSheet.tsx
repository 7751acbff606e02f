import { useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useHasPass } from '@/components/pass/useHasPass';
import { DeleteSavedButton } from '@/components/saved/DeleteSavedButton';
import { RenameSavedButton } from '@/components/saved/RenameSavedButton';
import { ElevationProfile } from '@/components/trails/ElevationProfile';
import { LockedProfile } from '@/components/trails/LockedProfile';
import { RouteStats } from '@/components/trails/RouteStats';
import { Button } from '@/components/ui/Button';
import { Note } from '@/components/ui/Note';
import { Sheet } from '@/components/ui/Sheet';
import { getRouteCameraTarget } from '@/lib/measure/getRouteCameraTarget';
import { getRouteOverlay } from '@/lib/measure/getRouteOverlay';
import { getSavedWaypoints } from '@/lib/measure/getSavedWaypoints';
import { measureSlots } from '@/lib/measure/measureSlots';
import { getRoutingEngine } from '@/lib/routing/getRoutingEngine';
import type { SavedMeasurement } from '@/lib/saved/savedRecords';
import { savedStore } from '@/lib/stores/savedStore';
import { useAppStore } from '@/lib/stores/useAppStore';

import { RouteButtons } from './RouteButtons';
import { RouteDetails } from './RouteDetails';
import { useOpenMeasure } from './useOpenMeasure';
import { WaypointTimeline } from './WaypointTimeline';

function MeasurementRecordSheet({ measurement }: { measurement: SavedMeasurement }): ReactElement {
  const { t } = useTranslation('measure');
  const hasPass = useHasPass();
  const openMeasure = useOpenMeasure();
  const { id, name, minutes } = measurement;
  const waypoints = useMemo(() => getSavedWaypoints(measurement), [measurement]);
  const { route, legsBySlot } = useMemo(
    () => measureSlots(getRoutingEngine(), waypoints),
    [waypoints],
  );
  const overlay = useMemo(() => getRouteOverlay(waypoints, route), [waypoints, route]);
  const cameraTarget = useMemo(() => getRouteCameraTarget(waypoints, route), [waypoints, route]);

  return (
    <Sheet
      eyebrow={t('savedMeasurement.eyebrow')}
      title={name}
      headerActions={<RenameSavedButton kind="measurement" id={id} name={name} />}
      overlay={overlay}
      cameraTarget={cameraTarget}
      actions={
        <Button
          variant={hasPass ? 'primary' : 'secondary'}
          icon={hasPass ? 'material:ruler' : 'lock-closed-outline'}
          label={t('savedMeasurement.open')}
          onPress={() => openMeasure(waypoints)}
        />
      }
    >
      <RouteStats metrics={measurement} savedMinutes={minutes} />
      {!route && (
        <Note tone="warning" icon="alert-circle-outline" text={t('savedMeasurement.notOnMap')} />
      )}
      {route && (hasPass ? <ElevationProfile path={route.geometry} /> : <LockedProfile />)}
      {route && hasPass && <RouteButtons name={name} route={route} waypoints={waypoints} />}
      <WaypointTimeline slots={waypoints} legsBySlot={hasPass ? legsBySlot : []} />
      {route && hasPass && <RouteDetails route={route} />}
      <DeleteSavedButton kind="measurement" id={id} name={name} />
    </Sheet>
  );
}

/** Shows the figures that a measurement was saved with, with or without the pass. */
export function SavedMeasurementSheet({
  savedMeasurementId,
}: {
  savedMeasurementId: string;
}): ReactElement | null {
  const measurement = useAppStore(savedStore, ({ measurements }) =>
    measurements.find(({ id }) => id === savedMeasurementId),
  );
  return measurement ? <MeasurementRecordSheet measurement={measurement} /> : null;
}

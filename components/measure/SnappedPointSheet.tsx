import { useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useSavePlace } from '@/components/saved/useSavePlace';
import { MarkingLabel } from '@/components/trails/MarkingLabel';
import { Button } from '@/components/ui/Button';
import { ButtonRow } from '@/components/ui/ButtonRow';
import { Sheet } from '@/components/ui/Sheet';
import { StatRow } from '@/components/ui/StatRow';
import { usePark } from '@/components/ui/usePark';
import { formatDegrees } from '@/lib/geo/formatCoordinates';
import { useFormatter } from '@/lib/i18n/useFormatter';
import type { CameraTarget } from '@/lib/map/types';
import { setSlot } from '@/lib/measure/waypointSlots';
import { findTrail } from '@/lib/park/findTrail';
import type { NetworkPoint } from '@/lib/routing/types';
import { measureStore } from '@/lib/stores/measureStore';
import { useAppStore } from '@/lib/stores/useAppStore';

import { SaveButton } from './SaveButton';
import { useOpenMeasure } from './useOpenMeasure';
import { useWaypointNames } from './useWaypointNames';

export function SnappedPointSheet({
  point: { coordinate, edge },
}: {
  point: NetworkPoint;
}): ReactElement {
  const { t } = useTranslation('measure');
  const { formatMetres } = useFormatter();
  const park = usePark();
  const openMeasure = useOpenMeasure();
  const editSlots = useAppStore(measureStore, (state) => state.editSlots);
  const waypoint = { lat: coordinate.lat, lon: coordinate.lon, name: null };
  const name = useWaypointNames().getWaypointName(waypoint);
  const trail = edge.trailId ? findTrail(park, edge.trailId) : undefined;
  const saveToggle = useSavePlace({ ...coordinate, name, trailId: edge.trailId });
  const overlay = useMemo(() => ({ pins: [{ ...coordinate, label: '' }] }), [coordinate]);
  const cameraTarget = useMemo(
    (): CameraTarget => ({ type: 'center', center: coordinate }),
    [coordinate],
  );

  function setMeasurementEnd(end: 'first' | 'last'): void {
    editSlots((slots) => setSlot(slots, end === 'first' ? 0 : slots.length - 1, waypoint));
    openMeasure();
  }

  return (
    <Sheet
      eyebrow={t('point.title')}
      title={name}
      subtitle={trail && <MarkingLabel trail={trail} />}
      overlay={overlay}
      cameraTarget={cameraTarget}
      actions={<SaveButton label={t('point.save')} {...saveToggle} />}
    >
      <StatRow
        stats={[
          { label: t('point.latitude'), value: formatDegrees(coordinate.lat) },
          { label: t('point.longitude'), value: formatDegrees(coordinate.lon) },
          { label: t('point.altitude'), value: formatMetres(coordinate.ele) },
        ]}
      />
      <ButtonRow>
        <Button
          variant="secondary"
          icon="material:alpha-a-circle-outline"
          label={t('point.setStart')}
          onPress={() => setMeasurementEnd('first')}
        />
        <Button
          variant="secondary"
          icon="material:alpha-b-circle-outline"
          label={t('point.setEnd')}
          onPress={() => setMeasurementEnd('last')}
        />
      </ButtonRow>
    </Sheet>
  );
}

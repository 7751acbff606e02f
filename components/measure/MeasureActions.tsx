import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useSaveMeasurement } from '@/components/saved/useSaveMeasurement';
import { useMovingMinutes } from '@/components/trails/useMovingMinutes';
import { Button } from '@/components/ui/Button';
import { ButtonRow } from '@/components/ui/ButtonRow';
import { roundMinutes } from '@/lib/estimates/roundMinutes';
import { createSlots, getFilledWaypoints, type WaypointSlots } from '@/lib/measure/waypointSlots';
import type { Route } from '@/lib/routing/types';
import { measureStore } from '@/lib/stores/measureStore';
import { useAppStore } from '@/lib/stores/useAppStore';

import { SaveButton } from './SaveButton';
import { useWaypointNames } from './useWaypointNames';

const NO_METRICS = { distanceM: 0, ascentM: 0, descentM: 0 };

/** The docked Clear and Save buttons. Save is disabled without a `route`. */
export function MeasureActions({
  slots,
  route,
}: {
  slots: WaypointSlots;
  route: Route | null;
}): ReactElement {
  const { t } = useTranslation('measure');
  const { getRouteName } = useWaypointNames();
  const editSlots = useAppStore(measureStore, (state) => state.editSlots);
  const { distanceM, ascentM, descentM } = route ?? NO_METRICS;
  const minutes = roundMinutes(useMovingMinutes({ distanceM, ascentM }));
  const saveToggle = useSaveMeasurement(
    route && {
      name: getRouteName(slots),
      waypoints: getFilledWaypoints(slots),
      distanceM,
      ascentM,
      descentM,
      minutes,
    },
  );
  return (
    <ButtonRow>
      <Button
        variant="secondary"
        label={t('clear')}
        onPress={() => editSlots(() => createSlots())}
      />
      <SaveButton label={t('save')} isDisabled={route === null} {...saveToggle} />
    </ButtonRow>
  );
}

import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '@/components/ui/AppText';
import { Note } from '@/components/ui/Note';
import type { SlotsMeasurement } from '@/lib/measure/measureSlots';
import {
  getWaypointLabel,
  MAX_WAYPOINT_COUNT,
  type WaypointSlots,
} from '@/lib/measure/waypointSlots';

import { OffTrailNote } from './OffTrailNote';
import type { PressOutcomeType } from './useMeasureMapPress';

interface MeasureMessageProps extends Pick<SlotsMeasurement, 'failure'> {
  slots: WaypointSlots;
  pressOutcome: PressOutcomeType | null;
}

/** Says why a press or a route failed, or which waypoint is to be set next. */
export function MeasureMessage({
  slots,
  failure,
  pressOutcome,
}: MeasureMessageProps): ReactElement | null {
  const { t } = useTranslation('measure');
  if (pressOutcome === 'off_trail') return <OffTrailNote />;
  if (pressOutcome === 'limit_reached') {
    return (
      <Note
        tone="error"
        icon="alert-circle-outline"
        text={t('limitReached', { max: MAX_WAYPOINT_COUNT })}
      />
    );
  }
  if (failure) {
    const labels = {
      from: getWaypointLabel(failure.fromIndex),
      to: getWaypointLabel(failure.toIndex),
    };
    const isDisconnected = failure.status === 'disconnected';
    return (
      <Note
        tone="error"
        icon="material:transit-connection-variant"
        title={t(isDisconnected ? 'disconnected' : 'offTrail')}
        text={t(isDisconnected ? 'disconnectedDetail' : 'offTrailStop', labels)}
      />
    );
  }
  const emptyIndex = slots.indexOf(null);
  if (emptyIndex < 0) return null;
  return (
    <AppText variant="support" color="textSecondary">
      {t('hint', { label: getWaypointLabel(emptyIndex) })}
    </AppText>
  );
}

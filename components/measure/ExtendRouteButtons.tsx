import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { ButtonRow } from '@/components/ui/ButtonRow';
import {
  appendReturnToStart,
  isClosedRoute,
  MAX_WAYPOINT_COUNT,
} from '@/lib/measure/waypointSlots';
import { measureStore } from '@/lib/stores/measureStore';
import { useAppStore } from '@/lib/stores/useAppStore';

import { openWaypointPicker } from './openWaypointPicker';

export function ExtendRouteButtons(): ReactElement {
  const { t } = useTranslation('measure');
  const { slots, editSlots } = useAppStore(measureStore, (state) => state);
  if (slots.length >= MAX_WAYPOINT_COUNT) {
    return (
      <AppText variant="caption" color="textMuted">
        {t('limitReached', { max: MAX_WAYPOINT_COUNT })}
      </AppText>
    );
  }
  return (
    <ButtonRow>
      <Button
        isCompact
        variant="accent"
        icon="add"
        label={t('addStop')}
        onPress={() => openWaypointPicker()}
      />
      {!isClosedRoute(slots) && (
        <Button
          isCompact
          variant="accent"
          icon="repeat"
          label={t('returnToStart')}
          onPress={() => editSlots(appendReturnToStart)}
        />
      )}
    </ButtonRow>
  );
}

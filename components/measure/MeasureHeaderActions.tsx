import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { IconButton } from '@/components/ui/IconButton';
import { MIN_WAYPOINT_COUNT, reverseSlots } from '@/lib/measure/waypointSlots';
import { measureStore } from '@/lib/stores/measureStore';
import { useAppStore } from '@/lib/stores/useAppStore';

/** Undo and reverse, each shown only while it has an effect. */
export function MeasureHeaderActions(): ReactElement {
  const { t } = useTranslation('measure');
  const { slots, history, editSlots, undoEdit } = useAppStore(measureStore, (state) => state);
  return (
    <>
      {history.length > 0 && (
        <IconButton icon="arrow-undo-outline" label={t('undo')} onPress={undoEdit} />
      )}
      {slots.some((slot) => slot !== null) && (
        <IconButton
          icon="swap-vertical"
          label={t(slots.length === MIN_WAYPOINT_COUNT ? 'swap' : 'reverse')}
          onPress={() => editSlots(reverseSlots)}
        />
      )}
    </>
  );
}

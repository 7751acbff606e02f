import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useHasPass } from '@/components/pass/useHasPass';
import { Screen } from '@/components/ui/Screen';
import { getSlotPrompt } from '@/lib/measure/getSlotPrompt';
import { addSlot, setSlot } from '@/lib/measure/waypointSlots';
import type { Waypoint } from '@/lib/routing/types';
import { measureStore } from '@/lib/stores/measureStore';
import { useAppStore } from '@/lib/stores/useAppStore';

import { PlanningLockedScreen } from './PlanningLockedScreen';
import { useOpenMeasure } from './useOpenMeasure';
import { WaypointPicker } from './WaypointPicker';

/** Sets the slot that the `index` parameter names. Without a valid `index` it adds a slot. */
export function PickWaypointScreen(): ReactElement {
  const { t } = useTranslation('measure');
  const hasPass = useHasPass();
  const openMeasure = useOpenMeasure();
  const { slots, editSlots, resetSheet } = useAppStore(measureStore, (state) => state);
  const index = Number(useLocalSearchParams<{ index?: string }>().index);
  const isAdding = slots[index] === undefined;
  const title = t(isAdding ? 'addStop' : getSlotPrompt(slots, index));

  /** A null `slot` is filled by the next press on the map. */
  function applySlot(slot: Waypoint | null): void {
    editSlots((current) => (isAdding ? addSlot(current, slot) : setSlot(current, index, slot)));
    if (slot === null) resetSheet();
    openMeasure();
  }

  if (!hasPass) return <PlanningLockedScreen title={title} />;
  return (
    <Screen title={title} isScrollable={false}>
      <WaypointPicker onPick={applySlot} onPickOnMap={() => applySlot(null)} />
    </Screen>
  );
}

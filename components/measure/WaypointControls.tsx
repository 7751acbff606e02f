import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { IconButton } from '@/components/ui/IconButton';
import { getWaypointLabel, removeSlot, swapSlots } from '@/lib/measure/waypointSlots';
import { measureStore } from '@/lib/stores/measureStore';
import { useAppStore } from '@/lib/stores/useAppStore';

import { openWaypointPicker } from './openWaypointPicker';

interface WaypointControlsProps {
  index: number;
  slotCount: number;
  /** Receives the waypoint's new index, or null once it is removed. */
  onIndexChange(index: number | null): void;
}

/** Buttons in place of dragging, so that a screen reader can also reorder waypoints. */
export function WaypointControls({
  index,
  slotCount,
  onIndexChange,
}: WaypointControlsProps): ReactElement {
  const { t } = useTranslation('measure');
  const editSlots = useAppStore(measureStore, (state) => state.editSlots);
  const label = getWaypointLabel(index);

  function moveWaypoint(targetIndex: number): void {
    editSlots((slots) => swapSlots(slots, index, targetIndex));
    onIndexChange(targetIndex);
  }

  function removeWaypoint(): void {
    editSlots((slots) => removeSlot(slots, index));
    onIndexChange(null);
  }

  return (
    <View style={styles.controls}>
      <Button
        isCompact
        variant="secondary"
        label={t('changeStop')}
        onPress={() => openWaypointPicker(index)}
      />
      <View style={styles.icons}>
        <IconButton
          variant="plain"
          icon="arrow-up"
          label={t('moveUp', { label })}
          isDisabled={index === 0}
          onPress={() => moveWaypoint(index - 1)}
        />
        <IconButton
          variant="plain"
          icon="arrow-down"
          label={t('moveDown', { label })}
          isDisabled={index === slotCount - 1}
          onPress={() => moveWaypoint(index + 1)}
        />
        <IconButton
          variant="plain"
          icon="trash-outline"
          color="errorText"
          label={t('removeStop', { label })}
          onPress={removeWaypoint}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  controls: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between' },
  icons: { flexDirection: 'row' },
});

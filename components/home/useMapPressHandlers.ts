import { useMemo } from 'react';

import { playSelectionHaptic } from '@/components/ui/haptics';
import type { MapPress } from '@/lib/map/types';
import { useServices } from '@/lib/services/ServicesContext';
import { mapStore, type MapPressHandler } from '@/lib/stores/mapStore';
import { sheetStore, type SheetRoute } from '@/lib/stores/sheetStore';

interface MapPressHandlers {
  handlePress: MapPressHandler;
  handleLongPress: MapPressHandler;
}

function getSheetForPress({ savedPlaceId, poiId, trailIds }: MapPress): SheetRoute | null {
  if (savedPlaceId) return { type: 'savedPlace', savedPlaceId };
  if (poiId) return { type: 'poi', poiId };
  if (trailIds.length === 1) return { type: 'trail', trailId: trailIds[0] };
  if (trailIds.length > 1) return { type: 'trailChoice', trailIds };
  return null;
}

/** Opens the sheet for what was pressed, unless the open sheet takes the presses itself. */
export function useMapPressHandlers(): MapPressHandlers {
  const services = useServices();
  return useMemo(() => {
    function dispatchPress(press: MapPress, sheet: SheetRoute | null): void {
      const { pressHandler } = mapStore.getStore(services).getState();
      if (pressHandler) pressHandler(press);
      else sheetStore.getStore(services).getState().replaceDetailSheets(sheet);
    }
    return {
      handlePress: (press) => dispatchPress(press, getSheetForPress(press)),
      handleLongPress(press) {
        playSelectionHaptic();
        dispatchPress(press, { type: 'point', position: press.position });
      },
    };
  }, [services]);
}

import { useEffect } from 'react';

import type { CameraTarget, MapOverlay } from '@/lib/map/types';
import { useServices } from '@/lib/services/ServicesContext';
import { mapStore } from '@/lib/stores/mapStore';

import { useMapOverlay } from './useMapOverlay';

interface SheetMapEffects {
  overlay: MapOverlay | undefined;
  cameraTarget: CameraTarget | null | undefined;
  /** Each increment frames `cameraTarget` again. */
  collapseCount: number;
  isMeasured: boolean;
  coveredHeight: number;
}

/** Tells the map what a mounted sheet draws, how much it covers and what to frame. */
export function useSheetMapEffects({
  overlay,
  cameraTarget,
  collapseCount,
  isMeasured,
  coveredHeight,
}: SheetMapEffects): void {
  const { setSheetHeight, moveCamera } = mapStore.getStore(useServices()).getState();

  useMapOverlay(overlay);

  useEffect(() => {
    if (isMeasured) setSheetHeight(coveredHeight);
  }, [isMeasured, coveredHeight, setSheetHeight]);

  useEffect(() => {
    if (isMeasured && cameraTarget) moveCamera({ ...cameraTarget });
  }, [isMeasured, cameraTarget, collapseCount, moveCamera]);
}

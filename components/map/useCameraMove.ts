import { useEffect, useRef, useState } from 'react';
import { useReducedMotion } from 'react-native-reanimated';
import { useSafeAreaFrame } from 'react-native-safe-area-context';

import { createCameraMove } from '@/lib/map/createCameraMove';
import type { CameraTarget } from '@/lib/map/types';
import type { CameraMove } from '@/lib/services/MapView';
import { useServices } from '@/lib/services/ServicesContext';
import { mapStore } from '@/lib/stores/mapStore';

/** A sheet reports its height a few frames after it opens; until then its target is framed again. */
export const REFRAME_WINDOW_MS = 700;

/** Turns the camera requests of `mapStore` into moves within the free part of the map. */
export function useCameraMove(): CameraMove | null {
  const store = mapStore.getStore(useServices());
  const { width, height } = useSafeAreaFrame();
  const isMotionReduced = useReducedMotion();
  const [cameraMove, setCameraMove] = useState<CameraMove | null>(null);
  const latestRequest = useRef<{ target: CameraTarget | null; reframeDeadlineMs: number }>({
    target: null,
    reframeDeadlineMs: 0,
  });

  useEffect(() => {
    function updateMove(hasLayoutChanged: boolean): void {
      const { cameraTarget, topBarHeight, sheetHeight, isTrackingLocation } = store.getState();
      if (!cameraTarget) return;
      if (cameraTarget !== latestRequest.current.target) {
        latestRequest.current = {
          target: cameraTarget,
          reframeDeadlineMs: Date.now() + REFRAME_WINDOW_MS,
        };
      } else {
        const canReframe =
          isTrackingLocation || Date.now() < latestRequest.current.reframeDeadlineMs;
        if (!hasLayoutChanged || !canReframe) return;
      }
      const layout = { size: { width, height }, topBarHeight, sheetHeight };
      setCameraMove(createCameraMove(cameraTarget, layout, isMotionReduced));
    }

    updateMove(true);
    return store.subscribe((state, previousState) =>
      updateMove(
        state.sheetHeight !== previousState.sheetHeight ||
          state.topBarHeight !== previousState.topBarHeight,
      ),
    );
  }, [store, width, height, isMotionReduced]);

  return cameraMove;
}

import { useEffect } from 'react';

import { mapStore, type MapPressHandler } from '@/lib/stores/mapStore';
import { useAppStore } from '@/lib/stores/useAppStore';

/** Sends the map's presses and long presses to `handler` while the caller is mounted. */
export function useMapPressHandler(handler: MapPressHandler): void {
  const setPressHandler = useAppStore(mapStore, (state) => state.setPressHandler);
  useEffect(() => {
    setPressHandler(handler);
    return () => setPressHandler(null);
  }, [handler, setPressHandler]);
}

import type { MapStyleId } from '@/lib/map/types';
import { settingsStore } from '@/lib/stores/settingsStore';
import { useAppStore } from '@/lib/stores/useAppStore';

export function useMapStyleId(): MapStyleId {
  return useAppStore(settingsStore, (state) => state.settings.mapStyle);
}

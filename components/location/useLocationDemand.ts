import { useIsFocused } from 'expo-router';
import { useEffect } from 'react';

import { locationStore } from '@/lib/stores/locationStore';
import { useAppStore } from '@/lib/stores/useAppStore';

/** Asks for the GPS while `isEnabled` and the screen has focus. Tab screens stay mounted. */
export function useLocationDemand(isEnabled = true): void {
  const isFocused = useIsFocused();
  const addConsumer = useAppStore(locationStore, (state) => state.addConsumer);
  useEffect(
    () => (isEnabled && isFocused ? addConsumer() : undefined),
    [addConsumer, isEnabled, isFocused],
  );
}

import { useEffect } from 'react';

import { useHasPass } from '@/components/pass/useHasPass';
import { selectCanLocate } from '@/lib/location/locationSelectors';
import { batteryStore, selectLocationUpdateMode } from '@/lib/stores/batteryStore';
import { useIsForeground } from '@/lib/stores/deviceStore';
import { locationStore } from '@/lib/stores/locationStore';
import { useAppStore } from '@/lib/stores/useAppStore';

/** Android's quick settings switch location on and off without any event reaching the app. */
const ACCESS_POLL_INTERVAL_MS = 10_000;

/** Runs the GPS only in the foreground, with the pass, and while a visible component needs it. */
export function LocationMonitor(): null {
  const hasPass = useHasPass();
  const isForeground = useIsForeground();
  const mode = useAppStore(batteryStore, selectLocationUpdateMode);
  const hasConsumers = useAppStore(locationStore, (state) => state.consumerCount > 0);
  const canLocate = useAppStore(locationStore, selectCanLocate);
  const permission = useAppStore(locationStore, (state) => state.access?.permission);
  const refreshAccess = useAppStore(locationStore, (state) => state.refreshAccess);
  const startUpdates = useAppStore(locationStore, (state) => state.startUpdates);
  const clearFix = useAppStore(locationStore, (state) => state.clearFix);
  const isNeeded = hasPass && isForeground && hasConsumers;

  useEffect(() => {
    if (isForeground) void refreshAccess();
  }, [isForeground, refreshAccess]);

  useEffect(() => {
    if (!isNeeded) return undefined;
    const timer = setInterval(refreshAccess, ACCESS_POLL_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [isNeeded, refreshAccess]);

  // `permission` restarts the watch, because a native request keeps the precision it began with.
  useEffect(
    () => (isNeeded && canLocate ? startUpdates(mode) : undefined),
    [canLocate, isNeeded, mode, permission, startUpdates],
  );

  useEffect(() => {
    if (!hasPass || !canLocate) clearFix();
  }, [canLocate, clearFix, hasPass]);

  return null;
}

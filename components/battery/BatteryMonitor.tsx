import { useEffect } from 'react';

import { batteryStore } from '@/lib/stores/batteryStore';
import { useIsForeground } from '@/lib/stores/deviceStore';
import { useAppStore } from '@/lib/stores/useAppStore';

/** Reads the battery while the app is in the foreground. */
export function BatteryMonitor(): null {
  const isForeground = useIsForeground();
  const startUpdates = useAppStore(batteryStore, (state) => state.startUpdates);
  useEffect(() => (isForeground ? startUpdates() : undefined), [isForeground, startUpdates]);
  return null;
}

import { isBatteryCritical } from '@/lib/battery/getBatterySeverity';
import type { LocationUpdateMode } from '@/lib/location/types';
import type { BatteryStatus } from '@/lib/services/BatteryService';

import { defineStore } from './defineStore';
import { settingsStore } from './settingsStore';

/** Android sends no event for most level changes. A level rarely drops 1% in less than this. */
export const BATTERY_POLL_INTERVAL_MS = 60_000;

interface BatteryState extends BatteryStatus {
  /** Resets when the level becomes critical, and when it rises above the warning threshold. */
  isWarningDismissed: boolean;
  dismissWarning(): void;
  /** Keeps the status up to date until the returned function is called. */
  startUpdates(): () => void;
}

export const batteryStore = defineStore<BatteryState>((set, get, services) => {
  async function refreshStatus(): Promise<void> {
    const status = await services.battery.getStatus();
    const { batteryWarnPct } = settingsStore.getStore(services).getState().settings;
    const hasRecovered = status.levelPct !== null && status.levelPct > batteryWarnPct;
    const hasBecomeCritical =
      isBatteryCritical(status.levelPct) && !isBatteryCritical(get().levelPct);
    set(hasRecovered || hasBecomeCritical ? { ...status, isWarningDismissed: false } : status);
  }

  return {
    levelPct: null,
    isCharging: false,
    isWarningDismissed: false,
    dismissWarning: () => set({ isWarningDismissed: true }),
    startUpdates() {
      void refreshStatus();
      const timer = setInterval(refreshStatus, BATTERY_POLL_INTERVAL_MS);
      const unsubscribe = services.battery.onChange(refreshStatus);
      return () => {
        clearInterval(timer);
        unsubscribe();
      };
    },
  };
});

export function selectLocationUpdateMode({ levelPct }: BatteryStatus): LocationUpdateMode {
  return isBatteryCritical(levelPct) ? 'power_saving' : 'normal';
}

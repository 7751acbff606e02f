import { createStore, type StoreApi } from 'zustand/vanilla';

import type { BatteryService, BatteryStatus } from '@/lib/services/BatteryService';

export interface FakeBatteryControls extends BatteryStatus {
  /** False imitates Android, which sends no event for most level changes. */
  isReportingChanges: boolean;
}

export interface FakeBattery extends BatteryService {
  controls: StoreApi<FakeBatteryControls>;
}

export function createFakeBattery(): FakeBattery {
  const controls = createStore<FakeBatteryControls>(() => ({
    levelPct: 82,
    isCharging: false,
    isReportingChanges: true,
  }));

  return {
    controls,
    async getStatus() {
      const { levelPct, isCharging } = controls.getState();
      return { levelPct, isCharging };
    },
    onChange: (listener) =>
      controls.subscribe(({ isReportingChanges }) => {
        if (isReportingChanges) listener();
      }),
  };
}

import * as Battery from 'expo-battery';

import type { BatteryService } from '@/lib/services/BatteryService';

export function createBatteryService(): BatteryService {
  return {
    async getStatus() {
      const { batteryLevel, batteryState } = await Battery.getPowerStateAsync();
      return {
        // The level is -1 if unknown, and a 32-bit float: 20% arrives as 0.20000000298.
        levelPct: batteryLevel < 0 ? null : Math.round(batteryLevel * 100),
        isCharging: batteryState === Battery.BatteryState.CHARGING,
      };
    },

    onChange(listener) {
      const subscriptions = [
        Battery.addBatteryLevelListener(listener),
        Battery.addBatteryStateListener(listener),
      ];
      return () => subscriptions.forEach((subscription) => subscription.remove());
    },
  };
}

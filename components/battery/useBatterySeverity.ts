import { getBatterySeverity, type BatterySeverity } from '@/lib/battery/getBatterySeverity';
import { batteryStore } from '@/lib/stores/batteryStore';
import { settingsStore } from '@/lib/stores/settingsStore';
import { useAppStore } from '@/lib/stores/useAppStore';

export function useBatterySeverity(): BatterySeverity {
  const warnPct = useAppStore(settingsStore, (state) => state.settings.batteryWarnPct);
  return useAppStore(batteryStore, (state) => getBatterySeverity(state.levelPct, warnPct));
}

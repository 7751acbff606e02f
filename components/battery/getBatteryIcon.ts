import type { IconName } from '@/components/ui/Icon';
import type { BatterySeverity } from '@/lib/battery/getBatterySeverity';

/** Above this level the full glyph is closer than the half-full one. */
const FULL_LEVEL_PCT = 75;

export function getBatteryIcon(
  levelPct: number,
  severity: BatterySeverity,
  isCharging: boolean,
): IconName {
  if (isCharging) return 'battery-charging-outline';
  if (severity !== 'normal') return 'battery-dead-outline';
  return levelPct > FULL_LEVEL_PCT ? 'battery-full-outline' : 'battery-half-outline';
}

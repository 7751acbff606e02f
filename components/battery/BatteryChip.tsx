import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { MapChip } from '@/components/ui/MapChip';
import { batteryStore } from '@/lib/stores/batteryStore';
import { useAppStore } from '@/lib/stores/useAppStore';

import { getBatteryIcon } from './getBatteryIcon';
import { useBatterySeverity } from './useBatterySeverity';

const SEVERITY_COLORS = {
  normal: 'textPrimary',
  low: 'warningText',
  critical: 'errorText',
} as const;

/** The battery level in the map's top bar. It opens the battery tips. */
export function BatteryChip(): ReactElement | null {
  const { t } = useTranslation('battery');
  const level = useAppStore(batteryStore, (state) => state.levelPct);
  const isCharging = useAppStore(batteryStore, (state) => state.isCharging);
  const severity = useBatterySeverity();
  if (level === null) return null;

  return (
    <MapChip
      icon={getBatteryIcon(level, severity, isCharging)}
      label={t('chip', { level })}
      accessibilityLabel={t(isCharging ? 'levelCharging' : 'level', { level })}
      color={SEVERITY_COLORS[severity]}
      onPress={() => router.navigate('/settings/battery-tips')}
    />
  );
}

import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/ui/Banner';
import { batteryStore } from '@/lib/stores/batteryStore';
import { useAppStore } from '@/lib/stores/useAppStore';

import { useBatterySeverity } from './useBatterySeverity';

/** Warns at or below the hiker's battery threshold. It opens the battery tips. */
export function BatteryBanner(): ReactElement | null {
  const { t } = useTranslation('battery');
  const level = useAppStore(batteryStore, (state) => state.levelPct);
  const isDismissed = useAppStore(batteryStore, (state) => state.isWarningDismissed);
  const dismissWarning = useAppStore(batteryStore, (state) => state.dismissWarning);
  const severity = useBatterySeverity();
  if (severity === 'normal' || isDismissed) return null;

  return (
    <Banner
      icon="battery-dead-outline"
      tone={severity === 'critical' ? 'error' : 'warning'}
      text={t('warning', { level })}
      accessibilityHint={t('tipsHint')}
      onPress={() => router.navigate('/settings/battery-tips')}
      onDismiss={dismissWarning}
    />
  );
}

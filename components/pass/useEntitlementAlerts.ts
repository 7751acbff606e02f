import { router, usePathname } from 'expo-router';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';

import { playWarningHaptic } from '@/components/ui/haptics';
import { getEntitlementAlert } from '@/lib/entitlement/getEntitlementAlert';
import { getTrialRemainingMinutes } from '@/lib/entitlement/trialTime';
import { useServices } from '@/lib/services/ServicesContext';
import { entitlementStore } from '@/lib/stores/entitlementStore';
import { toastStore } from '@/lib/stores/toastStore';

/** Longer than other toasts, because the hiker did nothing to prompt it. */
const ALERT_DURATION_MS = 10_000;

/** Shows a toast on any screen when the trial is about to end or the features lock. */
export function useEntitlementAlerts(): void {
  const { t } = useTranslation('pass');
  const services = useServices();
  // The Pass screen states the same, and the toast would cover its buttons.
  const isPassScreenOpen = usePathname() === '/pass';

  useEffect(
    () =>
      entitlementStore.getStore(services).subscribe(({ entitlement }, previous) => {
        const alert = getEntitlementAlert(previous.entitlement, entitlement);
        if (!alert || isPassScreenOpen) return;
        playWarningHaptic();
        toastStore
          .getStore(services)
          .getState()
          .showToast({
            message: t(`alerts.${alert}`, { minutes: getTrialRemainingMinutes(entitlement) }),
            action: { label: t('alerts.action'), onPress: () => router.navigate('/pass') },
            durationMs: ALERT_DURATION_MS,
          });
      }),
    [isPassScreenOpen, services, t],
  );
}

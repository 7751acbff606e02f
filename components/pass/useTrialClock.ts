import { useEffect } from 'react';

import { useIsForeground } from '@/lib/stores/deviceStore';
import { entitlementStore } from '@/lib/stores/entitlementStore';
import { useAppStore } from '@/lib/stores/useAppStore';

/** Runs the clock during a trial. Timers pause in the background, so each return restarts it. */
export function useTrialClock(): void {
  const isForeground = useIsForeground();
  const isTrialRunning = useAppStore(
    entitlementStore,
    (state) => state.entitlement.state === 'trial',
  );
  const startTrialClock = useAppStore(entitlementStore, (state) => state.startTrialClock);

  useEffect(() => {
    if (isForeground && isTrialRunning) return startTrialClock();
  }, [isForeground, isTrialRunning, startTrialClock]);
}

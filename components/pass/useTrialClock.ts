import { useEffect } from 'react';

import { getNextCheckDelayMs } from '@/lib/entitlement/trialTime';
import { useIsForeground } from '@/lib/stores/deviceStore';
import { entitlementStore } from '@/lib/stores/entitlementStore';
import { useAppStore } from '@/lib/stores/useAppStore';

/** Checks a running trial on each return to the foreground, every minute, and at its expiry. */
export function useTrialClock(): void {
  const isForeground = useIsForeground();
  const entitlement = useAppStore(entitlementStore, (state) => state.entitlement);
  const checkTrial = useAppStore(entitlementStore, (state) => state.checkTrial);

  useEffect(() => {
    if (isForeground) void checkTrial();
  }, [isForeground, checkTrial]);

  // Each check replaces `entitlement`, which schedules the next one.
  useEffect(() => {
    if (entitlement.state !== 'trial') return;
    const timer = setTimeout(() => void checkTrial(), getNextCheckDelayMs(entitlement));
    return () => clearTimeout(timer);
  }, [entitlement, checkTrial]);
}

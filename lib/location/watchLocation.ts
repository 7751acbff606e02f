import type { LocationService } from '@/lib/services/LocationService';

import type { LocationFix, LocationUpdateMode } from './types';
import { isUpdateDue } from './updatePolicy';

/** A receiver with a view of the sky normally has its first fix within this time. */
export const FIRST_FIX_TIMEOUT_MS = 30_000;
/** A failed native watch stays silent, so it is replaced after this delay. */
export const RETRY_DELAY_MS = 10_000;

interface LocationListeners {
  onUpdate(fix: LocationFix): void;
  /** The watch failed or has no first fix yet. It keeps trying. */
  onTimeout(): void;
}

/** Reports the fixes that the update policy of `mode` accepts, until the result is called. */
export function watchLocation(
  location: LocationService,
  mode: LocationUpdateMode,
  { onUpdate, onTimeout }: LocationListeners,
): () => void {
  let previousFix: LocationFix | null = null;
  let isStopped = false;
  let retryTimer: ReturnType<typeof setTimeout> | undefined;
  const firstFixTimer = setTimeout(onTimeout, FIRST_FIX_TIMEOUT_MS);

  function handleFix(fix: LocationFix): void {
    if (isStopped || !isUpdateDue(previousFix, fix, mode)) return;
    clearTimeout(firstFixTimer);
    previousFix = fix;
    onUpdate(fix);
  }

  function handleError(): void {
    if (isStopped) return;
    onTimeout();
    clearTimeout(retryTimer);
    retryTimer = setTimeout(() => {
      stopNativeWatch();
      stopNativeWatch = location.watchPosition(mode, handleFix, handleError);
    }, RETRY_DELAY_MS);
  }

  let stopNativeWatch = location.watchPosition(mode, handleFix, handleError);

  return () => {
    isStopped = true;
    clearTimeout(firstFixTimer);
    clearTimeout(retryTimer);
    stopNativeWatch();
  };
}

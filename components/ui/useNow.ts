import { useEffect, useState } from 'react';

import { useIsForeground } from '@/lib/stores/deviceStore';

/** Times are shown to the minute, so this keeps them at most a quarter of a minute behind. */
const TICK_INTERVAL_MS = 15_000;

/** Returns the current time in Unix epoch milliseconds, and re-renders as it advances. */
export function useNow(): number {
  const isForeground = useIsForeground();
  const [nowMs, setNowMs] = useState(Date.now);

  useEffect(() => {
    if (!isForeground) return undefined;
    const updateNow = (): void => setNowMs(Date.now());
    // The first update makes up for the time spent in the background.
    const firstTimer = setTimeout(updateNow, 0);
    const timer = setInterval(updateNow, TICK_INTERVAL_MS);
    return () => {
      clearTimeout(firstTimer);
      clearInterval(timer);
    };
  }, [isForeground]);

  return nowMs;
}

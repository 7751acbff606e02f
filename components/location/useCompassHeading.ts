import { useIsFocused } from 'expo-router';
import { useEffect, useState } from 'react';

import { getTurnDeg } from '@/lib/geo/getTurnDeg';
import { useServices } from '@/lib/services/ServicesContext';
import { useIsForeground } from '@/lib/stores/deviceStore';

/** The compass reports up to 20 times a second; smaller turns are not worth a map update. */
const MIN_HEADING_CHANGE_DEG = 10;

/** Returns the compass heading while `isEnabled` and the screen is visible, otherwise null. */
export function useCompassHeading(isEnabled: boolean): number | null {
  const { location } = useServices();
  const isFocused = useIsFocused();
  const isForeground = useIsForeground();
  const isWatching = isEnabled && isFocused && isForeground;
  const [headingDeg, setHeadingDeg] = useState<number | null>(null);

  useEffect(() => {
    if (!isWatching) return undefined;
    let shownDeg: number | null = null;
    return location.watchHeading((nextDeg) => {
      if (shownDeg !== null && Math.abs(getTurnDeg(shownDeg, nextDeg)) < MIN_HEADING_CHANGE_DEG)
        return;
      shownDeg = nextDeg;
      setHeadingDeg(nextDeg);
    });
  }, [isWatching, location]);

  return isWatching ? headingDeg : null;
}

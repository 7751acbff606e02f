import { useEffect, useMemo, useState } from 'react';

import { usePark } from '@/components/ui/usePark';
import { describeLoops, type DescribedLoop } from '@/lib/loops/describeLoops';
import { suggestLoops } from '@/lib/loops/suggestLoops';
import type { LoopRequest } from '@/lib/loops/types';
import { getRoutingEngine } from '@/lib/routing/getRoutingEngine';
import type { Waypoint } from '@/lib/routing/types';
import { settingsStore } from '@/lib/stores/settingsStore';
import { useAppStore } from '@/lib/stores/useAppStore';

/** The search blocks JavaScript, so it starts after the loading state has been drawn. */
const SEARCH_DELAY_MS = 50;

/** Returns the loops for the hiker's answers at the pace in the settings, or null while searching. */
export function useLoopSuggestions({
  start,
  movingMinutes,
  feature,
}: Omit<LoopRequest, 'paceKmh'> & { start: Waypoint }): DescribedLoop[] | null {
  const park = usePark();
  const paceKmh = useAppStore(settingsStore, (state) => state.settings.paceKmh);
  const request = useMemo(
    () => ({ start, movingMinutes, feature, paceKmh }),
    [start, movingMinutes, feature, paceKmh],
  );
  const [response, setResponse] = useState<{ request: LoopRequest; loops: DescribedLoop[] }>();

  useEffect(() => {
    const timer = setTimeout(() => {
      const engine = getRoutingEngine();
      const result = suggestLoops(park, engine, request);
      const loops = result.status === 'ok' ? result.loops : [];
      setResponse({ request, loops: describeLoops(park, engine, loops, request.start.name) });
    }, SEARCH_DELAY_MS);
    return () => clearTimeout(timer);
  }, [park, request]);

  return response?.request === request ? response.loops : null;
}

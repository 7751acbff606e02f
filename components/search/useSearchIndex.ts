import { useEffect, useMemo } from 'react';

import { usePark } from '@/components/ui/usePark';
import { loadParkData } from '@/lib/park/loadParkData';
import type { ParkData } from '@/lib/park/types';
import { createSearchIndex, type SearchIndex } from '@/lib/search/createSearchIndex';

const SIGN_LANGUAGE = 'fi';
const searchIndexes = new WeakMap<ParkData, SearchIndex>();

function getSearchIndex(park: ParkData): SearchIndex {
  const searchIndex =
    searchIndexes.get(park) ?? createSearchIndex(park, loadParkData(SIGN_LANGUAGE).pois);
  searchIndexes.set(park, searchIndex);
  return searchIndex;
}

/** Returns the index for the current language. It is built once, after the first render. */
export function useSearchIndex(): SearchIndex {
  const park = usePark();
  useEffect(() => {
    // A task of its own delays neither the screen's first frame nor the first keystroke.
    const timer = setTimeout(() => getSearchIndex(park));
    return () => clearTimeout(timer);
  }, [park]);
  return useMemo(
    () => ({ searchRecords: (query) => getSearchIndex(park).searchRecords(query) }),
    [park],
  );
}

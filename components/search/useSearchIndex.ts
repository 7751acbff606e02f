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

/** Returns the index for the current language, which is built once, on first use. */
export function useSearchIndex(): SearchIndex {
  return getSearchIndex(usePark());
}

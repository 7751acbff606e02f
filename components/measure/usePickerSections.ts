import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { useSearchIndex } from '@/components/search/useSearchIndex';
import { usePark } from '@/components/ui/usePark';
import type { Poi, PoiCategory } from '@/lib/park/types';
import type { SavedPlace } from '@/lib/saved/savedRecords';
import { tokenizeText } from '@/lib/search/tokenizeText';
import { savedStore } from '@/lib/stores/savedStore';
import { useAppStore } from '@/lib/stores/useAppStore';

export interface PickerSection {
  title: string;
  data: (Poi | SavedPlace)[];
}

/** Walks start and end at access points, so those come first. */
const CATEGORY_ORDER: readonly PoiCategory[] = [
  'parking',
  'transit',
  'campfire',
  'view',
  'lake',
  'hut',
  'nature_centre',
  'other',
];

function matchesWords(name: string, queryWords: readonly string[]): boolean {
  const nameWords = tokenizeText(name);
  return queryWords.every((queryWord) => nameWords.some((word) => word.includes(queryWord)));
}

/** Returns the saved places and POIs that match `query`; without one, all of them by category. */
export function usePickerSections(query: string): PickerSection[] {
  const { t } = useTranslation(['measure', 'pois']);
  const { pois } = usePark();
  const searchIndex = useSearchIndex();
  const savedPlaces = useAppStore(savedStore, (state) => state.places);

  return useMemo(() => {
    const queryWords = tokenizeText(query);
    const poiSections =
      queryWords.length === 0
        ? CATEGORY_ORDER.map((category) => ({
            title: t(`pois:category.${category}`),
            data: pois.filter((poi) => poi.category === category),
          }))
        : [
            {
              title: t('picker.places'),
              data: searchIndex
                .searchRecords(query)
                .flatMap((record) => (record.type === 'poi' ? [record.poi] : [])),
            },
          ];
    const savedSection = {
      title: t('picker.savedPlaces'),
      data: savedPlaces.filter(({ name }) => matchesWords(name, queryWords)),
    };
    return [savedSection, ...poiSections].filter(({ data }) => data.length > 0);
  }, [query, pois, savedPlaces, searchIndex, t]);
}

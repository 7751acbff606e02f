import { isMarkedTrail } from '@/lib/park/isMarkedTrail';
import type { ParkData, Poi, PoiCategory, Trail } from '@/lib/park/types';

/** The POI categories in the order that Explore lists them. */
export const EXPLORE_POI_CATEGORIES: PoiCategory[] = [
  'campfire',
  'view',
  'lake',
  'hut',
  'other',
  'nature_centre',
  'parking',
  'transit',
];

/** Each range includes its `minKm` and excludes its `maxKm`. */
export const LENGTH_RANGES = {
  any: { minKm: 0, maxKm: Infinity },
  short: { minKm: 0, maxKm: 3 },
  medium: { minKm: 3, maxKm: 5 },
  long: { minKm: 5, maxKm: Infinity },
};
export type LengthRangeId = keyof typeof LENGTH_RANGES;

export interface ExploreFilter {
  category: 'trails' | 'pois' | PoiCategory;
  /** Applies to trails. */
  lengthRangeId: LengthRangeId;
  /** Applies to POIs. */
  isHiddenOnly: boolean;
}

export const DEFAULT_EXPLORE_FILTER: ExploreFilter = {
  category: 'trails',
  lengthRangeId: 'any',
  isHiddenOnly: false,
};

export interface ExploreSection {
  key: 'markedTrails' | 'unmarkedPaths' | PoiCategory;
  data: (Trail | Poi)[];
}

function getTrailSections(trails: Trail[], { lengthRangeId }: ExploreFilter): ExploreSection[] {
  const { minKm, maxKm } = LENGTH_RANGES[lengthRangeId];
  const matchingTrails = trails.filter(({ lengthM }) => {
    // The displayed length has one decimal, and a trail shown as "3.0 km" is not under 3 km.
    const displayedKm = Math.round(lengthM / 100) / 10;
    return displayedKm >= minKm && displayedKm < maxKm;
  });
  return [
    { key: 'markedTrails', data: matchingTrails.filter(isMarkedTrail) },
    { key: 'unmarkedPaths', data: matchingTrails.filter((trail) => !isMarkedTrail(trail)) },
  ];
}

function getPoiSections(pois: Poi[], filter: ExploreFilter): ExploreSection[] {
  const matchingPois = pois.filter(({ hidden }) => hidden || !filter.isHiddenOnly);
  return EXPLORE_POI_CATEGORIES.filter(
    (category) => filter.category === 'pois' || filter.category === category,
  ).map((key) => ({ key, data: matchingPois.filter(({ category }) => category === key) }));
}

/** Returns the non-empty sections that `filter` selects, each in curated order. */
export function getExploreSections(
  { trails, pois }: Pick<ParkData, 'trails' | 'pois'>,
  filter: ExploreFilter,
): ExploreSection[] {
  const sections =
    filter.category === 'trails' ? getTrailSections(trails, filter) : getPoiSections(pois, filter);
  return sections.filter(({ data }) => data.length > 0);
}

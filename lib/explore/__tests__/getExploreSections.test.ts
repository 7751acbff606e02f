import { loadParkData } from '@/lib/park/loadParkData';

import {
  DEFAULT_EXPLORE_FILTER,
  getExploreSections,
  type ExploreFilter,
} from '../getExploreSections';

const park = loadParkData();

function getIds(filter: Partial<ExploreFilter>, source = park): string[] {
  const sections = getExploreSections(source, { ...DEFAULT_EXPLORE_FILTER, ...filter });
  return sections.flatMap(({ data }) => data.map(({ id }) => id));
}

test('lists marked trails before unmarked paths', () => {
  const sections = getExploreSections(park, DEFAULT_EXPLORE_FILTER);
  expect(sections.map(({ key }) => key)).toEqual(['markedTrails', 'unmarkedPaths']);
});

test('every trail is in exactly one length range', () => {
  const ids = (['short', 'medium', 'long'] as const).flatMap((lengthRangeId) =>
    getIds({ lengthRangeId }),
  );
  expect(ids.sort()).toEqual(park.trails.map(({ id }) => id).sort());
});

test('a trail displayed as 3.0 km is not under 3 km', () => {
  const source = { ...park, trails: [{ ...park.trails[0], lengthM: 2960 }] };
  expect(getIds({ lengthRangeId: 'short' }, source)).toEqual([]);
});

test('the pois category lists every POI', () => {
  expect(getIds({ category: 'pois' })).toHaveLength(park.pois.length);
});

test('isHiddenOnly keeps the hidden POIs of the category', () => {
  const expectedPois = park.pois.filter(({ category, hidden }) => category === 'lake' && hidden);
  expect(getIds({ category: 'lake', isHiddenOnly: true })).toEqual(
    expectedPois.map(({ id }) => id),
  );
});

test('omits empty sections', () => {
  const filter = { ...DEFAULT_EXPLORE_FILTER, category: 'parking', isHiddenOnly: true } as const;
  expect(getExploreSections(park, filter)).toEqual([]);
});

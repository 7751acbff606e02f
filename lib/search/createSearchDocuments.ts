import { isMarkedTrail } from '@/lib/park/isMarkedTrail';
import type { Poi, Trail } from '@/lib/park/types';

import { getPoiKeywords, getTrailKeywords } from './searchKeywords';
import { tokenizeText } from './tokenizeText';
import type { SearchablePark, SearchDocument, SearchRecord } from './types';

export function toTrailRecord(trail: Trail): SearchRecord {
  return { type: 'trail', id: trail.id, name: trail.name, trail };
}

/** Orders the records so that marked trails precede POIs and unmarked paths come last. */
export function createSearchDocuments(park: SearchablePark, signPois: Poi[]): SearchDocument[] {
  const signNames = new Map(signPois.map(({ id, name }) => [id, name]));
  const records = [
    ...park.trails.filter(isMarkedTrail).map(toTrailRecord),
    ...[...park.pois]
      .sort((first, second) => first.rank - second.rank)
      .map((poi): SearchRecord => ({ type: 'poi', id: poi.id, name: poi.name, poi })),
    ...park.trails.filter((trail) => !isMarkedTrail(trail)).map(toTrailRecord),
  ];
  return records.map((record, id) => ({
    id,
    record,
    displayName: tokenizeText(record.name).join(' '),
    names:
      record.type === 'poi'
        ? `${record.name} ${record.id} ${signNames.get(record.id) ?? ''}`
        : record.name,
    keywords: record.type === 'poi' ? getPoiKeywords(record.poi) : getTrailKeywords(record.trail),
  }));
}

import { isMarkedTrail } from '@/lib/park/isMarkedTrail';
import type { Poi, Trail } from '@/lib/park/types';

import { getPoiKeywordGroups, getTrailKeywordGroups } from './searchKeywords';
import { tokenizeText } from './tokenizeText';
import type { SearchablePark, SearchDocument, SearchRecord } from './types';

export function toTrailRecord(trail: Trail): SearchRecord {
  return { type: 'trail', id: trail.id, name: trail.name, trail };
}

function toTrailDocument(trail: Trail): SearchDocument {
  const nameWords = tokenizeText(trail.name);
  return {
    record: toTrailRecord(trail),
    joinedName: nameWords.join(''),
    nameWords,
    keywordGroups: getTrailKeywordGroups(trail),
  };
}

function toPoiDocument(poi: Poi, signName = ''): SearchDocument {
  const displayedWords = tokenizeText(poi.name);
  return {
    record: { type: 'poi', id: poi.id, name: poi.name, poi },
    joinedName: displayedWords.join(''),
    nameWords: [...displayedWords, ...tokenizeText(`${poi.id} ${signName}`)],
    keywordGroups: getPoiKeywordGroups(poi),
  };
}

/** Orders the documents by usefulness: marked trails, POIs by rank, then unmarked paths. */
export function createSearchDocuments(park: SearchablePark, signPois: Poi[]): SearchDocument[] {
  const signNames = new Map(signPois.map(({ id, name }) => [id, name]));
  return [
    ...park.trails.filter(isMarkedTrail).map(toTrailDocument),
    ...[...park.pois]
      .sort((first, second) => first.rank - second.rank)
      .map((poi) => toPoiDocument(poi, signNames.get(poi.id))),
    ...park.trails.filter((trail) => !isMarkedTrail(trail)).map(toTrailDocument),
  ];
}

import type { Poi } from '@/lib/park/types';

import { createSearchDocuments } from './createSearchDocuments';
import { createWordIndex } from './createWordIndex';
import { tokenizeText } from './tokenizeText';
import type { SearchablePark, SearchRecord } from './types';

export interface SearchIndex {
  /** Returns the records that match every word of `query`, best first. */
  searchRecords(query: string): SearchRecord[];
}

/** The kinds of match, best first. */
const MATCH_TIERS = { wholeName: 0, nameStart: 1, nameWord: 2, keyword: 3, typo: 4, none: 5 };

/** Indexes the trails and POIs of `park`. `signPois` are the same POIs with their Finnish names. */
export function createSearchIndex(park: SearchablePark, signPois: Poi[] = []): SearchIndex {
  const documents = createSearchDocuments(park, signPois);
  const names = createWordIndex(documents.map(({ nameWords }) => nameWords));
  const keywords = createWordIndex(documents.map(({ keywordGroups }) => keywordGroups));

  /** Widens the search only while nothing matches, since many lake names are two edits apart. */
  function findTypoMatches(term: string, isKnownPrefix: boolean): number[] {
    const wordIndexes = [names, keywords];
    const oneEditMatches = wordIndexes.flatMap((index) => index.findByOneEdit(term));
    if (isKnownPrefix) return oneEditMatches;
    const matches = oneEditMatches.concat(
      wordIndexes.flatMap((index) => index.findByMistypedPrefix(term)),
    );
    return matches.length > 0
      ? matches
      : wordIndexes.flatMap((index) => index.findByTwoEdits(term));
  }

  /** Returns the best tier at which each document matches `term`. */
  function getTermTiers(term: string): number[] {
    const nameMatches = names.findByPrefix(term);
    const keywordMatches = keywords.findByPrefix(term);
    const typoMatches = findTypoMatches(term, nameMatches.length + keywordMatches.length > 0);
    const tiers = new Array<number>(documents.length).fill(MATCH_TIERS.none);
    for (const index of typoMatches) tiers[index] = MATCH_TIERS.typo;
    for (const index of keywordMatches) tiers[index] = MATCH_TIERS.keyword;
    for (const index of nameMatches) tiers[index] = MATCH_TIERS.nameWord;
    return tiers;
  }

  return {
    searchRecords(query) {
      const terms = tokenizeText(query);
      if (terms.length === 0) return [];
      const joinedQuery = terms.join('');
      const tiersByTerm = terms.map(getTermTiers);

      function getTier(index: number): number {
        const { joinedName } = documents[index];
        if (joinedName === joinedQuery) return MATCH_TIERS.wholeName;
        if (joinedName.startsWith(joinedQuery)) return MATCH_TIERS.nameStart;
        return Math.max(...tiersByTerm.map((tiers) => tiers[index]));
      }

      return documents
        .map((_, index) => ({ index, tier: getTier(index) }))
        .filter(({ tier }) => tier !== MATCH_TIERS.none)
        .sort((first, second) => first.tier - second.tier || first.index - second.index)
        .map(({ index }) => documents[index].record);
    },
  };
}

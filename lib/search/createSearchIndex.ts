import MiniSearch, { type SearchResult } from 'minisearch';

import type { Poi } from '@/lib/park/types';

import { createSearchDocuments } from './createSearchDocuments';
import { tokenizeText } from './tokenizeText';
import type { SearchablePark, SearchDocument, SearchRecord } from './types';

export interface SearchIndex {
  /** Returns the records that match every word of `query`, best first. */
  searchRecords(query: string): SearchRecord[];
}

/** The kinds of match, best first. */
const MATCH_TIERS = { wholeName: 0, nameStart: 1, nameWords: 2, keywords: 3, typo: 4 };
/** The shortest terms that one edit, and two edits (such as swapped letters), leave recognisable. */
const MIN_ONE_EDIT_TERM_LENGTH = 5;
const MIN_TWO_EDIT_TERM_LENGTH = 7;

function getMaxEditDistance(term: string): number {
  if (term.length < MIN_ONE_EDIT_TERM_LENGTH) return 0;
  return term.length < MIN_TWO_EDIT_TERM_LENGTH ? 1 : 2;
}

function getMatchTier(
  result: SearchResult,
  document: SearchDocument,
  queryTerms: string[],
): number {
  const query = queryTerms.join(' ');
  if (document.displayName === query) return MATCH_TIERS.wholeName;
  if (document.displayName.startsWith(query)) return MATCH_TIERS.nameStart;
  const isPrefixOfAny = (terms: string[]): boolean =>
    queryTerms.every((queryTerm) => terms.some((term) => term.startsWith(queryTerm)));
  const nameTerms = result.terms.filter((term) => result.match[term].includes('names'));
  if (isPrefixOfAny(nameTerms)) return MATCH_TIERS.nameWords;
  return isPrefixOfAny(result.terms) ? MATCH_TIERS.keywords : MATCH_TIERS.typo;
}

/** Indexes the trails and POIs of `park`. `signPois` are the same POIs with their Finnish names. */
export function createSearchIndex(park: SearchablePark, signPois: Poi[] = []): SearchIndex {
  const documents = createSearchDocuments(park, signPois);
  const index = new MiniSearch<SearchDocument>({
    fields: ['names', 'keywords'],
    tokenize: (text) => [...new Set(tokenizeText(text))],
    processTerm: (term) => term,
    searchOptions: { prefix: true, combineWith: 'AND' },
  });
  index.addAll(documents);

  /** Allows two edits only if one finds nothing, since many lake names are two edits apart. */
  function findMatches(query: string): SearchResult[] {
    const results = index.search(query, { fuzzy: (term) => Math.min(getMaxEditDistance(term), 1) });
    return results.length > 0 ? results : index.search(query, { fuzzy: getMaxEditDistance });
  }

  return {
    searchRecords(query) {
      const queryTerms = tokenizeText(query);
      // Within a tier, document order (usefulness) ranks better than MiniSearch's term rarity.
      return findMatches(query)
        .map((result) => ({
          id: result.id,
          tier: getMatchTier(result, documents[result.id], queryTerms),
        }))
        .sort((first, second) => first.tier - second.tier || first.id - second.id)
        .map(({ id }) => documents[id].record);
    },
  };
}

import type { ParkData, Poi, Trail } from '@/lib/park/types';

export type SearchRecord =
  | { type: 'trail'; id: string; name: string; trail: Trail }
  | { type: 'poi'; id: string; name: string; poi: Poi };

export type SearchablePark = Pick<ParkData, 'trails' | 'pois'>;

export interface SearchDocument {
  record: SearchRecord;
  /** The words of the displayed name without separators, so that "isoholma" finds Iso-Holma. */
  joinedName: string;
  /** The words of every name: displayed, on the signs, and uninflected in the id. */
  nameWords: string[];
  /** Space-separated keywords. Many documents share each entry. */
  keywordGroups: string[];
}

import type { ParkData, Poi, Trail } from '@/lib/park/types';

export type SearchRecord =
  | { type: 'trail'; id: string; name: string; trail: Trail }
  | { type: 'poi'; id: string; name: string; poi: Poi };

export type SearchablePark = Pick<ParkData, 'trails' | 'pois'>;

export interface SearchDocument {
  /** The document's index in the list of documents. */
  id: number;
  record: SearchRecord;
  /** The normalized words of the displayed name. */
  displayName: string;
  /** Every name of the record: displayed, on the signs, and uninflected in its id. */
  names: string;
  keywords: string;
}

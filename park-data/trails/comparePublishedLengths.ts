import { measurePath } from '@/lib/geo/measurePath';
import type { NetworkTrail } from '../network/buildNetwork';
import { InputError } from '../sources/InputError';
import type { Sources } from '../sources/readSources';

/** Published lengths are rounded; a larger difference suggests a wrong course. */
const MAX_UNEXPLAINED_DIFFERENCE_PCT = 10;

export interface LengthComparison {
  trailId: string;
  lengthKm: number;
  publishedLengthsKm: number[];
  /** The difference from the closest published length, as a percentage of that length. */
  differencePct: number;
  note: string | undefined;
}

function findPublishedLengthsKm(facts: Sources['facts']['facts'], subject: string): number[] {
  const lengthsKm = facts
    .filter((fact) => fact.subject === subject)
    .flatMap(({ values }) => values.length_options_km ?? values.length_km ?? []);
  return [...new Set(lengthsKm)];
}

/** Compares each trail that has a `factsSubject`. Throws for an unexplained large difference. */
export function comparePublishedLengths(
  trails: readonly Pick<NetworkTrail, 'curation' | 'geometry'>[],
  facts: Sources['facts']['facts'],
): LengthComparison[] {
  return trails.flatMap(({ curation: { id, filePath, factsSubject, lengthNote }, geometry }) => {
    if (factsSubject === undefined) return [];
    const publishedLengthsKm = findPublishedLengthsKm(facts, factsSubject);
    if (publishedLengthsKm.length === 0) {
      throw new InputError(filePath, `trail "${id}": facts.json has no length for factsSubject`);
    }
    const lengthKm = measurePath(geometry).distanceM / 1000;
    const [differencePct] = publishedLengthsKm
      .map((publishedKm) => (100 * (lengthKm - publishedKm)) / publishedKm)
      .sort((first, second) => Math.abs(first) - Math.abs(second));
    if (Math.abs(differencePct) > MAX_UNEXPLAINED_DIFFERENCE_PCT && lengthNote === undefined) {
      throw new InputError(
        filePath,
        `trail "${id}": ${lengthKm.toFixed(2)} km differs by ${differencePct.toFixed(0)}% from the ` +
          `published ${publishedLengthsKm.join(' or ')} km; correct via or add a lengthNote`,
      );
    }
    return { trailId: id, lengthKm, publishedLengthsKm, differencePct, note: lengthNote };
  });
}

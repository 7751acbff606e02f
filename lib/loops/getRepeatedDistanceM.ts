import type { EdgeSpan } from '@/lib/routing/types';

/** Returns how many metres of `spans` cover ground that another of them also covers. */
export function getRepeatedDistanceM(spans: readonly EdgeSpan[]): number {
  const intervals = spans
    .map(({ edgeIndex, startOffsetM, endOffsetM }) => ({
      edgeIndex,
      lowM: Math.min(startOffsetM, endOffsetM),
      highM: Math.max(startOffsetM, endOffsetM),
    }))
    .sort((first, second) => first.edgeIndex - second.edgeIndex || first.lowM - second.lowM);

  let repeatedM = 0;
  let coveredUntilM = 0;
  intervals.forEach(({ edgeIndex, lowM, highM }, index) => {
    if (edgeIndex !== intervals[index - 1]?.edgeIndex) coveredUntilM = 0;
    repeatedM += Math.max(Math.min(highM, coveredUntilM) - lowM, 0);
    coveredUntilM = Math.max(coveredUntilM, highM);
  });
  return repeatedM;
}

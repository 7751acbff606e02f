import type { EdgeSpan } from './types';

/** Returns the path `spans`, walked from its end to its start. */
export function reverseSpans(spans: readonly EdgeSpan[]): EdgeSpan[] {
  return spans
    .map(({ edgeIndex, startOffsetM, endOffsetM }) => ({
      edgeIndex,
      startOffsetM: endOffsetM,
      endOffsetM: startOffsetM,
    }))
    .reverse();
}

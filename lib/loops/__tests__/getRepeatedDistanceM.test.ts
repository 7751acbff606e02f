import fc from 'fast-check';

import { getRepeatedDistanceM } from '../getRepeatedDistanceM';

it('equals the length walked minus the distinct metres covered', () => {
  const span = fc.record({
    edgeIndex: fc.nat(2),
    startOffsetM: fc.nat(20),
    endOffsetM: fc.nat(20),
  });
  fc.assert(
    fc.property(fc.array(span), (spans) => {
      const walkedMetres = spans.flatMap(({ edgeIndex, startOffsetM, endOffsetM }) =>
        Array.from(
          { length: Math.abs(endOffsetM - startOffsetM) },
          (_, index) => `${edgeIndex}:${Math.min(startOffsetM, endOffsetM) + index}`,
        ),
      );
      expect(getRepeatedDistanceM(spans)).toBe(walkedMetres.length - new Set(walkedMetres).size);
    }),
    { seed: 1 },
  );
});

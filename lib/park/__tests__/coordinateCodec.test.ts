import fc from 'fast-check';
import {
  decodeCoordinates,
  ELEVATION_UNITS_PER_METRE,
  encodeCoordinates,
  UNITS_PER_DEGREE,
} from '../coordinateCodec';

const pathArbitrary = fc.array(
  fc.record({
    lat: fc.integer({ min: -90e6, max: 90e6 }).map((units) => units / UNITS_PER_DEGREE),
    lon: fc.integer({ min: -180e6, max: 180e6 }).map((units) => units / UNITS_PER_DEGREE),
    ele: fc.integer({ min: -100, max: 3000 }).map((units) => units / ELEVATION_UNITS_PER_METRE),
  }),
);

test('a path decodes exactly, whatever precedes it in the array', () => {
  fc.assert(
    fc.property(pathArbitrary, pathArbitrary, (precedingPath, path) => {
      const deltas = [...encodeCoordinates(precedingPath), ...encodeCoordinates(path)];
      const startIndex = precedingPath.length;
      expect(decodeCoordinates(deltas, startIndex, startIndex + path.length)).toEqual(path);
    }),
    { seed: 1 },
  );
});

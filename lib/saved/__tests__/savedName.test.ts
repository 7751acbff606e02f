import * as fc from 'fast-check';

import { findNameProblem, getUniqueName } from '../savedName';

describe('findNameProblem', () => {
  it.each([
    ['', 'empty'],
    [' \t\u00A0', 'empty'],
    ['\u200B', 'empty'],
    ['a'.repeat(61), 'too_long'],
    [` ${'a'.repeat(60)} `, null],
    ['🌲'.repeat(60), null],
    ['a\u0308'.repeat(60), null],
  ])('returns the problem of %j', (text, expected) => {
    expect(findNameProblem(text)).toBe(expected);
  });
});

describe('getUniqueName', () => {
  it.each([
    ['  Lunch \n rock ', [], 'Lunch rock'],
    ['Camp', ['Camp'], 'Camp (2)'],
    ['Camp', ['Camp', 'Camp (2)'], 'Camp (3)'],
    ['Camp (2)', ['Camp', 'Camp (2)'], 'Camp (3)'],
    ['Camp (2026)', ['Camp (2026)'], 'Camp (2026) (2)'],
    ['Ma\u0308ki', ['Mäki'], 'Mäki (2)'],
    ['🌲'.repeat(60), ['🌲'.repeat(60)], `${'🌲'.repeat(56)} (2)`],
  ])('names %j beside %j', (text, takenNames, expected) => {
    expect(getUniqueName(text, new Set(takenNames))).toBe(expected);
  });

  it('gives every copy of any name a distinct valid name', () => {
    const texts = fc
      .string({ unit: 'grapheme', maxLength: 80, size: 'max' })
      .filter((text) => findNameProblem(text) !== 'empty');
    fc.assert(
      fc.property(texts, (text) => {
        const names = new Set<string>();
        for (let index = 0; index < 12; index++) names.add(getUniqueName(text, names));
        expect(names.size).toBe(12);
        expect([...names].filter(findNameProblem)).toEqual([]);
      }),
      { seed: 1 },
    );
  });
});

import { estimateCalories } from '../estimateCalories';
import { estimateMovingMinutes } from '../estimateMovingMinutes';
import { roundMinutes } from '../roundMinutes';

const HIKER = { paceKmh: 4.5, weightKg: 70 };

describe('estimateMovingMinutes', () => {
  it.each([
    [4500, 0, 4.5, 60],
    [4500, 100, 4.5, 70],
    [7000, 250, 3.5, 145],
    [0, 0, 5.5, 0],
  ])(
    'gives %d m with %d m of ascent at %d km/h %d minutes',
    (distanceM, ascentM, paceKmh, expected) => {
      expect(estimateMovingMinutes({ distanceM, ascentM }, paceKmh)).toBeCloseTo(expected);
    },
  );
});

describe('roundMinutes', () => {
  it.each([
    [2.4, 0],
    [2.5, 5],
    [62.4, 60],
    [63, 65],
  ])('rounds %d to %d', (minutes, expected) => {
    expect(roundMinutes(minutes)).toBe(expected);
  });
});

describe('estimateCalories', () => {
  it('uses 6 MET on level ground', () => {
    expect(estimateCalories({ distanceM: 4500, ascentM: 0 }, HIKER)).toBeCloseTo(6 * 70);
  });

  it('adds 0.5 MET for each 100 m of ascent per hour', () => {
    // 40 minutes for the distance and 20 for the ascent.
    expect(estimateCalories({ distanceM: 3000, ascentM: 200 }, HIKER)).toBeCloseTo(7 * 70);
  });

  it('does not exceed 9 MET', () => {
    expect(estimateCalories({ distanceM: 0, ascentM: 600 }, HIKER)).toBeCloseTo(9 * 70);
  });

  it('is 0 for a route of length 0', () => {
    expect(estimateCalories({ distanceM: 0, ascentM: 0 }, HIKER)).toBe(0);
  });
});

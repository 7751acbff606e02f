import fc from 'fast-check';

import { MIN_MAP_HEIGHT } from '@/lib/map/createCameraMove';

import {
  FULL_INDEX,
  getSheetStops,
  HALF_INDEX,
  isContentClipped,
  PEEK_INDEX,
} from '../getSheetStops';

const PHONE = {
  screenHeight: 800,
  topInset: 40,
  topBarHeight: 48,
  headerHeight: 100,
  detailsHeight: 0,
  dockHeight: 80,
};

test('short content fits the half stop', () => {
  expect(getSheetStops({ ...PHONE, contentHeight: 150 })[1]).toBe(330);
});

test('long content leaves the map visible at the half stop and clears the status bar at the full stop', () => {
  expect(getSheetStops({ ...PHONE, contentHeight: 2000 })).toEqual([180, 480, 752]);
});

test('the half stop leaves room for the map under a tall top bar', () => {
  const halfHeight = getSheetStops({ ...PHONE, contentHeight: 2000, topBarHeight: 220 })[1];
  expect(PHONE.screenHeight - 220 - halfHeight).toBe(MIN_MAP_HEIGHT);
});

test('the half stop keeps half of the screen under any top bar', () => {
  expect(getSheetStops({ ...PHONE, contentHeight: 2000, topBarHeight: 500 })[1]).toBe(400);
});

test('details count in the full stop only', () => {
  expect(getSheetStops({ ...PHONE, contentHeight: 150, detailsHeight: 200 })).toEqual([
    180, 330, 530,
  ]);
});

test.each([
  ['short content at the half stop', 150, 900, HALF_INDEX, false],
  ['long content at the half stop', 400, 0, HALF_INDEX, true],
  ['long content at the peek stop', 400, 0, PEEK_INDEX, false],
  ['short details at the full stop', 150, 200, FULL_INDEX, false],
  ['long details at the full stop', 150, 900, FULL_INDEX, true],
])('isContentClipped: %s', (_, contentHeight, detailsHeight, stopIndex, expected) => {
  expect(isContentClipped({ ...PHONE, contentHeight, detailsHeight }, stopIndex)).toBe(expected);
});

test('the stops always increase', () => {
  const height = fc.nat(2000);
  const measurements = fc.record({
    screenHeight: height,
    topInset: height,
    topBarHeight: height,
    headerHeight: height,
    contentHeight: height,
    detailsHeight: height,
    dockHeight: height,
  });
  fc.assert(
    fc.property(measurements, (values) => {
      const [peek, half, full] = getSheetStops(values);
      expect(0 < peek && peek < half && half < full).toBe(true);
    }),
    { seed: 1 },
  );
});

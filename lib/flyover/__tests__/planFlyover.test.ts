import { getDistanceM } from '@/lib/geo/getDistanceM';
import { getTurnDeg } from '@/lib/geo/getTurnDeg';
import { loadParkData } from '@/lib/park/loadParkData';

import { MAX_TURN_PER_FRAME_DEG, planFlyover } from '../planFlyover';

const { trails } = loadParkData();

test.each([
  [350, 10, 20],
  [10, 350, -20],
])('the turn from %d° to %d° is %d°', (fromDeg, toDeg, expectedDeg) => {
  expect(getTurnDeg(fromDeg, toDeg)).toBe(expectedDeg);
});

test("every flight runs from the trail's first vertex to its last", () => {
  for (const { geometry } of trails) {
    const frames = planFlyover(geometry);
    expect(frames[0].position).toEqual(geometry[0]);
    expect(getDistanceM(frames.at(-1).position, geometry.at(-1))).toBeLessThan(0.01);
  }
});

test('no flight turns faster than the limit', () => {
  const largestTurnsDeg = trails.map(({ geometry }) => {
    const frames = planFlyover(geometry);
    return Math.max(
      ...frames
        .slice(1)
        .map((frame, index) => Math.abs(getTurnDeg(frames[index].bearingDeg, frame.bearingDeg))),
    );
  });
  expect(Math.max(...largestTurnsDeg)).toBeLessThanOrEqual(MAX_TURN_PER_FRAME_DEG + 1e-9);
});

test('the camera looks along a straight path', () => {
  const eastboundPath = [
    { lat: 60.3, lon: 24.5, ele: 0 },
    { lat: 60.3, lon: 24.52, ele: 0 },
  ];
  expect(planFlyover(eastboundPath).at(-1).bearingDeg).toBeCloseTo(90, 0);
});

import { act, fireEvent, screen } from '@testing-library/react-native';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

import { advanceTime, renderApp } from '@/dev/testing/renderApp';
import { findTrail } from '@/lib/park/findTrail';
import { getTrailPoints } from '@/lib/park/getTrailPoints';
import { loadParkData } from '@/lib/park/loadParkData';

const park = loadParkData();
const trail = findTrail(park, 'haukankierros');

async function pressTrails(trailIds: string[], options = {}) {
  const app = await renderApp(options);
  act(() => app.services.map.press(trail.geometry[0], { trailIds }));
  await advanceTime();
  return app;
}

test('acceptance 2: a free user sees length and intermediate points, and the rest is locked', async () => {
  await pressTrails([trail.id]);

  expect(
    screen.getByLabelText(`Length: ${(trail.lengthM / 1000).toFixed(1)} km`),
  ).toBeOnTheScreen();
  for (const point of getTrailPoints(park, trail)) {
    const distance = (point.distanceFromStartM / 1000).toFixed(1);
    expect(screen.getByLabelText(`${point.name}, ${distance} km`)).toBeOnTheScreen();
  }
  for (const lockedLabel of ['Moving time', 'Up and down', 'kcal']) {
    expect(screen.getByLabelText(lockedLabel)).toHaveTextContent(lockedLabel);
  }
  expect(screen.queryByLabelText(/Elevation profile/)).toBeNull();
});

test('"Unlock with pass" opens the Pass screen', async () => {
  const app = await pressTrails([trail.id]);
  fireEvent.press(screen.getByRole('button', { name: 'Unlock with pass' }));
  await advanceTime();
  expect(app.getPathname()).toBe('/pass');
});

test('a pass holder sees the ascent, the descent and a spoken profile', async () => {
  await pressTrails([trail.id], { hasPass: true });
  const expectedLabel = `Up · ${Math.round(trail.descentM)} down: ${Math.round(trail.ascentM)} m`;
  expect(screen.getByLabelText(expectedLabel)).toBeOnTheScreen();
  expect(screen.getByLabelText(/Elevation profile.*Lowest \d+ m, highest \d+ m/)).toBeOnTheScreen();
});

test('dragging along the profile puts a marker on the map', async () => {
  const app = await pressTrails([trail.id], { hasPass: true });
  fireEvent(screen.getByLabelText(/Elevation profile/), 'layout', {
    nativeEvent: { layout: { width: 350 } },
  });

  await advanceTime();

  act(() =>
    fireGestureHandler(getByGestureTestId('profile-scrub'), [{ x: 200 }, { x: 100 }, { x: 0 }]),
  );

  const [marker] = app.services.map.getFeatures('cursor');
  expect(marker.geometry.coordinates).toEqual([trail.geometry[0].lon, trail.geometry[0].lat]);
});

test('where trails share a path, the hiker chooses', async () => {
  await pressTrails([trail.id, 'korpinkierros']);
  fireEvent.press(screen.getByRole('button', { name: /^Korpinkierros/ }));
  await advanceTime();
  expect(screen.getByRole('heading', { name: 'Korpinkierros' })).toBeOnTheScreen();
});

test('an unmarked trail says that it may be faint', async () => {
  await pressTrails([park.trails.find(({ marking }) => marking === 'none').id]);
  expect(screen.getByText(/no markers and may be faint/)).toBeOnTheScreen();
});

test('a trail shows the wheelchair access that its source gives', async () => {
  await pressTrails(['maahisenkierros']);
  expect(screen.getByText('Wheelchair accessible with an assistant')).toBeOnTheScreen();
});

test('a trail leads to its parking, and to its stop with the walk from there', async () => {
  await pressTrails([trail.id]);
  expect(screen.getByRole('button', { name: /^Drive: Haukkalampi/ })).toBeOnTheScreen();
  expect(screen.getByText(/Buses 245, 245A · \d\.\d km on foot/)).toBeOnTheScreen();
});

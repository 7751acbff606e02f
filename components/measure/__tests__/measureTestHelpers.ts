import { fireEvent, screen } from '@testing-library/react-native';

import { createFakeServices } from '@/dev/createFakeServices';
import { applyChange } from '@/dev/testing/appActions';
import { advanceTime, type App, renderApp } from '@/dev/testing/renderApp';
import type { LatLon } from '@/lib/geo/types';
import { findPoi } from '@/lib/park/findPoi';
import { findTrail } from '@/lib/park/findTrail';
import { loadParkData } from '@/lib/park/loadParkData';

export const park = loadParkData();
export const TRAIL_PATH = findTrail(park, 'haukankierros')!.geometry;
/** A stretch of the trail that has no shortcut. */
export const STRETCH = TRAIL_PATH.slice(10, 70);
export const [START, END] = [STRETCH[0], STRETCH[STRETCH.length - 1]];
export const PARKING = findPoi(park, 'haukkalampi-parking')!;
export const CAMPFIRE = findPoi(park, 'mustalampi-campfire')!;
export const LEAN_TO = findPoi(park, 'takala-lean-to')!;
/** A footpath by the lake Levo-Antias that joins no other. */
export const DISCONNECTED_POSITION = { lat: 60.326448, lon: 24.546643 };

export async function pressLastButton(name: string | RegExp): Promise<void> {
  fireEvent.press(screen.getAllByRole('button', { name }).at(-1)!);
  await advanceTime();
}

export function pressMap({ services }: App, position: LatLon, poiId?: string): Promise<void> {
  return applyChange(() => services.map.press(position, { poiId }));
}

export async function openMeasure(services = createFakeServices()): Promise<App> {
  const app = await renderApp({ services, hasPass: true, isOnline: false });
  await pressLastButton('Measure');
  return app;
}

export async function pickFromList(name: string): Promise<void> {
  fireEvent.changeText(screen.getByLabelText('Search places'), name);
  await pressLastButton(new RegExp(`^${name}`));
}

export function getWaypointLabels(): string[] {
  return screen
    .getAllByLabelText(/^Stop [A-T]:/)
    .map(({ props }) => (props['aria-label'] ?? props.accessibilityLabel).split(', ')[0]);
}

export function getFigureLabels(): string[] {
  return screen
    .getAllByLabelText(/^(Distance|Moving time|Up|Down):/)
    .map(({ props }) => props['aria-label']);
}

export async function planThreeWaypoints(): Promise<App> {
  const app = await openMeasure();
  await pressMap(app, PARKING, PARKING.id);
  await pressMap(app, CAMPFIRE, CAMPFIRE.id);
  await pressLastButton('Add stop');
  await pickFromList(LEAN_TO.name);
  return app;
}

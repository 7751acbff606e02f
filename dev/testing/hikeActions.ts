import { act, fireEvent, screen } from '@testing-library/react-native';

import { createFakeServices } from '../createFakeServices';
import type { FakeLocationControls } from '../location.fake';
import { getTestHike } from './hikeFixtures';
import { advanceTime, renderApp } from './renderApp';

type App = Awaited<ReturnType<typeof renderApp>>;

const { destination, path } = getTestHike();
export const START = path[0];
/** The texts of "Time to here" depend on the daylight. */
const MORNING = new Date('2027-05-15T09:41:00+03:00');

/** Launches the app with the pass, the permission and the hiker at the start of `path`. */
export function renderHike(
  location: Partial<FakeLocationControls> = {},
  options: { hasPass?: boolean; url?: string } = {},
): Promise<App> {
  jest.useFakeTimers({ now: MORNING });
  const services = createFakeServices();
  services.location.controls.setState({ permission: 'precise', position: START, ...location });
  return renderApp({ services, hasPass: true, isOnline: false, ...options });
}

export async function applyChange(change: () => void): Promise<void> {
  act(change);
  await advanceTime();
}

export async function pressButton(name: string | RegExp): Promise<void> {
  fireEvent.press(screen.getByRole('button', { name }));
  await advanceTime();
}

export function walkTo({ services }: App, distanceM: number): Promise<void> {
  return applyChange(() => services.location.moveAlongPath(path, distanceM));
}

export function setLocation(
  { services }: App,
  state: Partial<FakeLocationControls>,
): Promise<void> {
  return applyChange(() => services.location.controls.setState(state));
}

export function setForeground({ services }: App, isForeground: boolean): Promise<void> {
  return applyChange(() => services.appState.controls.setState({ isForeground }));
}

export function setBatteryLevel({ services }: App, levelPct: number | null): Promise<void> {
  return applyChange(() => services.battery.controls.setState({ levelPct }));
}

export async function openTimeToHere({ services }: App): Promise<void> {
  await applyChange(() => services.map.press(destination, { poiId: destination.id }));
  await pressButton('Time to here');
}

export function getWatchMode({ services }: App): FakeLocationControls['watchMode'] {
  return services.location.controls.getState().watchMode;
}

import { createFakeServices } from '../createFakeServices';
import type { FakeLocationControls } from '../location.fake';
import { applyChange, pressButton } from './appActions';
import { getTestHike } from './hikeFixtures';
import { type App, renderApp } from './renderApp';

const { destination, path } = getTestHike();
export const START = path[0];

/** Launches the app with the pass, the permission and the hiker at the start of `path`. */
export function renderHike(
  location: Partial<FakeLocationControls> = {},
  options: { hasPass?: boolean; url?: string } = {},
): Promise<App> {
  const services = createFakeServices();
  services.location.controls.setState({ permission: 'precise', position: START, ...location });
  return renderApp({ services, hasPass: true, isOnline: false, ...options });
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

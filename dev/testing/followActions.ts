import { act } from '@testing-library/react-native';

import { createFakeServices } from '@/dev/createFakeServices';
import type { FakeNotificationsState } from '@/dev/notifications.fake';
import { advanceTime, renderApp } from '@/dev/testing/renderApp';
import { offsetPosition } from '@/dev/testing/simulateWalk';
import { findTrail } from '@/lib/park/findTrail';
import { loadParkData } from '@/lib/park/loadParkData';
import type { LocalNotification } from '@/lib/services/NotificationService';

import { pressButton, setForeground } from './appActions';
import { type App } from './renderApp';

export const TRAIL = findTrail(loadParkData(), 'haukankierros')!;
export const WINTER_NOON = new Date('2026-12-21T12:00:00+02:00');

export async function startWalk(
  notifications: Partial<FakeNotificationsState> = {},
  { hasPass = true, time = WINTER_NOON } = {},
): Promise<App> {
  const services = createFakeServices();
  services.location.controls.setState({ position: TRAIL.geometry[0] });
  services.notifications.controls.setState(notifications);
  const app = await renderApp({ services, hasPass });
  jest.setSystemTime(time);
  await app.openSheet({ type: 'trail', trailId: TRAIL.id });
  await pressButton('Follow');
  await advanceTime(100);
  return app;
}

/** Walks to `distanceM` along the trail with the app in the background for `minutes`. */
export async function walkTo(app: App, distanceM: number, minutes = 20): Promise<void> {
  await setForeground(app, false);
  jest.setSystemTime(Date.now() + minutes * 60_000);
  app.services.location.moveAlongPath(TRAIL.geometry, distanceM);
  await setForeground(app, true);
}

export async function leaveRoute({ services }: App, fixCount = 6): Promise<void> {
  act(() =>
    services.location.controls.setState({ position: offsetPosition(TRAIL.geometry[0], 400, 0) }),
  );
  for (let index = 0; index < fixCount; index++) await advanceTime(10_000);
}

export function getPendingNotifications({ services }: App): LocalNotification[] {
  return services.notifications.controls.getState().pendingNotifications;
}

import { screen } from '@testing-library/react-native';
import { router } from 'expo-router';

import { applyChange, endPass, pressButton, setForeground } from '@/dev/testing/appActions';
import { startWalk } from '@/dev/testing/followActions';
import type { App } from '@/dev/testing/renderApp';

import { TURNAROUND_NOTIFICATION_ID } from '../useTurnaroundReminder';

const FOLLOW_SHEET_TEXT = 'Following runs while Kaarna is open';

function pressReminder({ services }: App): Promise<void> {
  return applyChange(() => services.notifications.pressNotification(TURNAROUND_NOTIFICATION_ID));
}

async function pressFromBackground(app: App): Promise<void> {
  await applyChange(() => router.navigate('/settings'));
  await setForeground(app, false);
  await pressReminder(app);
  await setForeground(app, true);
}

function pressFromColdStart(app: App): Promise<App> {
  screen.unmount();
  app.services.notifications.pressNotification(TURNAROUND_NOTIFICATION_ID);
  return app.restart();
}

describe('a press on the turnaround reminder', () => {
  test('opens the Follow sheet on the map, from the background', async () => {
    const app = await startWalk();
    await pressFromBackground(app);
    expect(app.getPathname()).toBe('/');
    expect(screen.getByText(FOLLOW_SHEET_TEXT)).toBeOnTheScreen();
  });

  test('opens the Follow sheet from a cold start', async () => {
    await pressFromColdStart(await startWalk());
    expect(screen.getByText(FOLLOW_SHEET_TEXT)).toBeOnTheScreen();
  });

  test('does not open the sheet again on the next launch', async () => {
    const app = await pressFromColdStart(await startWalk());
    await app.restart();
    expect(screen.queryByText(FOLLOW_SHEET_TEXT)).toBeNull();
  });

  test('opens the paused walk after the pass has ended', async () => {
    const app = await startWalk();
    await app.openSheet({ type: 'legend' });
    await endPass(app);
    await pressReminder(app);
    expect(screen.getByText('Following is paused')).toBeOnTheScreen();
  });

  test('keeps the current screen after the walk has ended', async () => {
    const app = await startWalk();
    await pressButton('End walk');
    await pressFromBackground(app);
    expect(app.getPathname()).toBe('/settings');
  });
});

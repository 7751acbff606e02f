import { act, fireEvent, screen } from '@testing-library/react-native';
import { router } from 'expo-router';

import { pressButton, pressControl } from '@/dev/testing/appActions';
import { renderApp } from '@/dev/testing/renderApp';
import { storedSettings } from '@/lib/settings/settings';

async function enterWeight(text: string): Promise<void> {
  await pressButton(/^Body weight/);
  fireEvent.changeText(screen.getByLabelText('Your weight'), text);
  await pressButton('Save');
}

/** Returns the label of the trail sheet's `statName` figure before and after `changeSetting`. */
async function compareTrailStat(
  statName: RegExp,
  changeSetting: () => Promise<void>,
): Promise<string[]> {
  const getLabel = (): string => screen.getByLabelText(statName).props['aria-label'];
  const app = await renderApp({ hasPass: true });
  await app.openSheet({ type: 'trail', trailId: 'haukankierros' });
  const labelBefore = getLabel();
  act(() => router.navigate('/settings'));
  await changeSetting();
  await pressButton('Back');
  return [labelBefore, getLabel()];
}

it('stores a weight typed as "72,5" in Finnish as 72.5 kg', async () => {
  const { services } = await renderApp({ url: '/settings' });
  await pressControl('Suomi', 'radio');
  await pressButton(/^Paino/);
  fireEvent.changeText(screen.getByLabelText('Painosi'), '72,5');
  await pressButton('Tallenna');

  expect(screen.getByText('72,5 kg')).toBeOnTheScreen();
  expect((await storedSettings.readValue(services)).weightKg).toBe(72.5);
});

it('keeps the old weight when the new one is out of range', async () => {
  const { services } = await renderApp({ url: '/settings' });
  await enterWeight('725');

  expect(screen.getByText('Enter a value from 20 to 250 kg. It is still 70 kg.')).toBeOnTheScreen();
  expect((await storedSettings.readValue(services)).weightKg).toBe(70);
});

it('doubles the calories of an open trail when the weight doubles', async () => {
  const labels = await compareTrailStat(/^kcal: /, () => enterWeight('140'));
  const [before, after] = labels.map((label) => Number(label.replace(/\D/g, '')));
  expect(after / before).toBeCloseTo(2, 1);
});

it('changes the moving time of an open trail with the pace', async () => {
  const [before, after] = await compareTrailStat(/^Moving time: /, () =>
    pressControl(/^Slow/, 'radio'),
  );
  expect(after).not.toBe(before);
});

it('shows the battery warning as soon as the threshold is raised above the level', async () => {
  const { services } = await renderApp();
  act(() => services.battery.controls.setState({ levelPct: 35 }));
  act(() => router.navigate('/settings'));
  await pressButton(/^Battery warning/);
  fireEvent.changeText(screen.getByLabelText('Warn me at'), '40');
  await pressButton('Save');
  await pressButton('Back');

  expect(screen.getByText(/^Battery 35% — dim screen/)).toBeOnTheScreen();
});

it('keeps the appearance after a restart', async () => {
  const app = await renderApp({ url: '/settings' });
  await pressControl('Dark', 'radio');
  await app.restart({ url: '/settings' });
  expect(screen.getByRole('radio', { name: 'Dark' })).toBeChecked();
});

it('opens a feedback draft', async () => {
  const { services } = await renderApp({ url: '/settings' });
  await pressButton(/^Send feedback/);
  expect(services.mail.controls.getState().drafts).toMatchObject([{ subject: 'Kaarna feedback' }]);
});

it.each([
  ['no_mail_app', /^No mail app is set up/],
  ['no_address', /^Feedback isn't available/],
  ['failure', /^Couldn't open your mail app/],
] as const)('explains the feedback result %s', async (result, message) => {
  const { services } = await renderApp({ url: '/settings' });
  services.mail.controls.setState({ result });
  await pressButton(/^Send feedback/);
  expect(screen.getByText(message)).toBeOnTheScreen();
});

it('shows licences, dates and the independence notice offline', async () => {
  await renderApp({ url: '/settings/credits', isOnline: false });
  expect(screen.getByText(/ODbL · August 2021/)).toBeOnTheScreen();
  expect(screen.getByText(/not affiliated with/)).toBeOnTheScreen();
});

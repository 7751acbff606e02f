import * as Linking from 'expo-linking';
import * as WebBrowser from 'expo-web-browser';

import { createLinkOpener } from '../createLinkOpener';

jest.mock('expo-linking', () => ({ openURL: jest.fn(), openSettings: jest.fn() }));
jest.mock('expo-web-browser', () => ({ openBrowserAsync: jest.fn() }));

test('a web page opens in the in-app browser', async () => {
  await createLinkOpener().openInAppBrowser('https://example.org/');
  expect(WebBrowser.openBrowserAsync).toHaveBeenCalledWith('https://example.org/');
});

test('a link that no app handles rejects', async () => {
  jest.mocked(Linking.openURL).mockRejectedValue(new Error('No Activity found'));
  await expect(createLinkOpener().openUrl('geo:60.3,24.5')).rejects.toThrow('No Activity found');
});

test("openSystemSettings opens the app's page in the system settings", async () => {
  await createLinkOpener().openSystemSettings();
  expect(Linking.openSettings).toHaveBeenCalledTimes(1);
});

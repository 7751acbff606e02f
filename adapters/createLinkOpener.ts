import * as Linking from 'expo-linking';
import * as WebBrowser from 'expo-web-browser';

import type { LinkOpener } from '@/lib/services/LinkOpener';

export function createLinkOpener(): LinkOpener {
  return {
    async openUrl(url) {
      await Linking.openURL(url);
    },
    async openInAppBrowser(url) {
      await WebBrowser.openBrowserAsync(url);
    },
    openSystemSettings: () => Linking.openSettings(),
  };
}

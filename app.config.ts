import type { ExpoConfig } from 'expo/config';
import { withEntitlementsPlist } from 'expo/config-plugins';

import locationPrompts from './lib/i18n/locales/locationPrompts.json';

const APPLICATION_ID = 'app.kaarna.nuuksio';

// The config loader cannot import TypeScript modules, so these repeat lib/theme/colors.ts.
const ACCENT_COLOR = '#AD5A33';
const LIGHT_BACKGROUND = '#F7F8F6';
const DARK_BACKGROUND = '#0C0E0D';

const config: ExpoConfig = {
  name: 'Kaarna',
  slug: 'kaarna',
  scheme: 'kaarna',
  version: '1.1.0',
  platforms: ['ios', 'android'],
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  icon: './assets/app/icon.png',
  locales: Object.fromEntries(
    Object.entries(locationPrompts).map(([language, prompt]) => [
      language,
      { ios: { NSLocationWhenInUseUsageDescription: prompt } },
    ]),
  ),
  ios: {
    bundleIdentifier: APPLICATION_ID,
    config: { usesNonExemptEncryption: false },
    infoPlist: {
      CFBundleAllowMixedLocalizations: true,
      // By default AsyncStorage stays out of backups, and a new phone would lose every saved record.
      RCTAsyncStorageExcludeFromBackup: false,
    },
  },
  android: {
    package: APPLICATION_ID,
    adaptiveIcon: {
      foregroundImage: './assets/app/adaptive-foreground.png',
      monochromeImage: './assets/app/adaptive-foreground.png',
      backgroundImage: './assets/app/adaptive-background.png',
    },
    // Without it, Android may deliver the turnaround reminder late.
    permissions: ['android.permission.SCHEDULE_EXACT_ALARM'],
    // The template and expo-file-system add the first three; expo-notifications links the push client.
    blockedPermissions: [
      'android.permission.READ_EXTERNAL_STORAGE',
      'android.permission.WRITE_EXTERNAL_STORAGE',
      'android.permission.SYSTEM_ALERT_WINDOW',
      'com.google.android.c2dm.permission.RECEIVE',
    ],
  },
  plugins: [
    ['expo-router', { sitemap: false }],
    '@maplibre/maplibre-react-native',
    'expo-iap',
    ['expo-localization', { supportedLocales: Object.keys(locationPrompts) }],
    [
      'expo-location',
      {
        locationWhenInUsePermission: locationPrompts.en,
        locationAlwaysAndWhenInUsePermission: false,
        locationAlwaysPermission: false,
        motionUsagePermission: false,
      },
    ],
    ['expo-notifications', { icon: './assets/app/notification.png', color: ACCENT_COLOR }],
    [
      'expo-splash-screen',
      {
        image: './assets/app/splash.png',
        imageWidth: 140,
        backgroundColor: LIGHT_BACKGROUND,
        dark: { backgroundColor: DARK_BACKGROUND },
      },
    ],
  ],
};

// expo-notifications always adds the push entitlement; local notifications do not need it.
export default withEntitlementsPlist(config, (entitlementsConfig) => {
  delete entitlementsConfig.modResults['aps-environment'];
  return entitlementsConfig;
});

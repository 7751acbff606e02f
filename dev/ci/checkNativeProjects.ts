import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import { existsSync, readFileSync } from 'node:fs';
import path from 'node:path';

import appConfig from '@/app.config';
import { LANGUAGES } from '@/lib/i18n/languages';
import locationPrompts from '@/lib/i18n/locales/locationPrompts.json';

const EXPECTED_ANDROID_PERMISSIONS = [
  'android.permission.ACCESS_COARSE_LOCATION',
  'android.permission.ACCESS_FINE_LOCATION',
  'android.permission.ACCESS_NETWORK_STATE',
  'android.permission.ACCESS_WIFI_STATE',
  'android.permission.INTERNET',
  'android.permission.POST_NOTIFICATIONS',
  'android.permission.RECEIVE_BOOT_COMPLETED',
  'android.permission.SCHEDULE_EXACT_ALARM',
  'android.permission.VIBRATE',
  'com.android.vending.BILLING',
];

const projectDirectory = process.argv[2];

function readProjectFile(relativePath: string): string {
  return readFileSync(path.join(projectDirectory, relativePath), 'utf8');
}

/** Returns the manifests of the app's dependencies, which Gradle merges into the app's own. */
function readLibraryManifests(): string[] {
  const packageDirectories = execFileSync('npm', ['ls', '--omit=dev', '--all', '--parseable'], {
    encoding: 'utf8',
  }).split('\n');
  return packageDirectories
    .map((directory) => path.join(directory, 'android/src/main/AndroidManifest.xml'))
    .filter((manifestPath) => existsSync(manifestPath))
    .map((manifestPath) => readFileSync(manifestPath, 'utf8'));
}

function getPermissionName(element: string): string | undefined {
  return /android:name="([^"]+)"/.exec(element)?.[1];
}

function checkAndroidProject(): void {
  assert.ok(
    readProjectFile('android/app/build.gradle').includes(
      `applicationId '${appConfig.android?.package}'`,
    ),
  );

  const manifests = [
    readProjectFile('android/app/src/main/AndroidManifest.xml'),
    ...readLibraryManifests(),
  ];
  const elements = manifests.join('').match(/<uses-permission[^>]*>/g) ?? [];
  const permissions = new Set(elements.map(getPermissionName));
  for (const element of elements) {
    if (element.includes('tools:node="remove"')) permissions.delete(getPermissionName(element));
  }
  assert.deepEqual([...permissions].sort(), EXPECTED_ANDROID_PERMISSIONS);
}

function checkIosProject(): void {
  const xcodeProject = readProjectFile('ios/Kaarna.xcodeproj/project.pbxproj');
  const bundleIdentifier = /PRODUCT_BUNDLE_IDENTIFIER = "?([^";]+)/.exec(xcodeProject)?.[1];
  assert.equal(bundleIdentifier, appConfig.ios?.bundleIdentifier);
  assert.match(readProjectFile('ios/Podfile'), /\$MLRN\.post_install/);
  assert.doesNotMatch(readProjectFile('ios/Kaarna/Kaarna.entitlements'), /<key>/);

  const infoPlist = readProjectFile('ios/Kaarna/Info.plist');
  assert.doesNotMatch(infoPlist, /UIBackgroundModes/);
  assert.match(infoPlist, /RCTAsyncStorageExcludeFromBackup<\/key>\s*<false\/>/);
  assert.deepEqual(infoPlist.match(/NS\w+UsageDescription/g), [
    'NSLocalNetworkUsageDescription',
    'NSLocationWhenInUseUsageDescription',
  ]);
  // expo-dev-client adds the local network prompt, and this build phase removes it from a release.
  assert.match(xcodeProject, /Strip Local Network Keys for Release/);

  for (const language of LANGUAGES) {
    const strings = readProjectFile(`ios/Kaarna/Supporting/${language}.lproj/InfoPlist.strings`);
    assert.ok(
      strings.includes(locationPrompts[language]),
      `No location prompt for language "${language}".`,
    );
  }
}

checkAndroidProject();
checkIosProject();
console.log('The native projects have the expected identifiers, permissions and prompts.');

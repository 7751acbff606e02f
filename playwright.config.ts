import { defineConfig } from '@playwright/test';

import { findChromium } from './e2e/support/findChromium';

const PORT = Number(process.env.PREVIEW_PORT ?? 8081);
const LARGE_PHONE = { width: 390, height: 844 };
const SMALL_PHONE = { width: 320, height: 568 };

const SCREENSHOT_VARIANTS = [
  { name: 'light-large', viewport: LARGE_PHONE, colorScheme: 'light', locale: 'en-GB' },
  { name: 'dark-large', viewport: LARGE_PHONE, colorScheme: 'dark', locale: 'en-GB' },
  { name: 'light-small', viewport: SMALL_PHONE, colorScheme: 'light', locale: 'en-GB' },
  { name: 'dark-small', viewport: SMALL_PHONE, colorScheme: 'dark', locale: 'en-GB' },
  { name: 'finnish-small', viewport: SMALL_PHONE, colorScheme: 'light', locale: 'fi-FI' },
  { name: 'double-text-large', viewport: LARGE_PHONE, colorScheme: 'light', locale: 'sv-FI' },
] as const;

export default defineConfig({
  // The map renders in software, and the first request builds the bundle.
  timeout: 300_000,
  expect: { timeout: 30_000 },
  workers: 1,
  reporter: 'list',
  use: {
    baseURL: `http://127.0.0.1:${PORT}`,
    actionTimeout: 30_000,
    timezoneId: 'Europe/Helsinki',
    launchOptions: {
      executablePath: findChromium(),
      args: [
        '--disable-background-networking',
        '--host-resolver-rules=MAP * ~NOTFOUND, EXCLUDE 127.0.0.1, EXCLUDE localhost',
      ],
    },
  },
  projects: [
    { name: 'flows', testDir: 'e2e/flows', use: { viewport: LARGE_PHONE, locale: 'en-GB' } },
    ...SCREENSHOT_VARIANTS.map(({ name, ...use }) => ({
      name,
      testDir: 'e2e/screenshots',
      use,
    })),
  ],
  webServer: {
    command: `npm run dev -- --port ${PORT}`,
    url: `http://127.0.0.1:${PORT}/status`,
    env: { BROWSER: 'none', EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
    reuseExistingServer: !process.env.CI,
    timeout: 180_000,
  },
});

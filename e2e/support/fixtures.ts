import { test as base, expect } from '@playwright/test';

import { AppDriver } from './AppDriver';
import { simulateLargeText } from './simulateLargeText';

const LOOPBACK_HOSTNAMES = ['127.0.0.1', 'localhost'];

export const test = base.extend<{ app: AppDriver; expectedErrorPattern: RegExp | null }>({
  expectedErrorPattern: [null, { option: true }],
  async app({ page, context, locale, expectedErrorPattern }, provideFixture, testInfo) {
    const problems: string[] = [];
    await context.route(
      (url) => url.protocol.startsWith('http') && !LOOPBACK_HOSTNAMES.includes(url.hostname),
      (route) => {
        problems.push(`Blocked request: ${route.request().url()}`);
        return route.abort();
      },
    );
    // Without Metro's sockets, a file saved during a run cannot reload the page.
    await context.routeWebSocket(/./, () => {});
    if (testInfo.project.name.startsWith('double-text'))
      await page.addInitScript(simulateLargeText);
    page.on('pageerror', (error) => problems.push(error.stack ?? error.message));
    page.on('console', (message) => {
      if (message.type() === 'error') problems.push(message.text().slice(0, 1000));
    });

    await provideFixture(new AppDriver(page, testInfo.project.name, locale?.slice(0, 2) ?? 'en'));

    expect(problems.filter((problem) => !expectedErrorPattern?.test(problem))).toEqual([]);
  },
});

export { expect };

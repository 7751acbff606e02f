import type { Page } from '@playwright/test';

import type { LatLon } from '@/lib/geo/types';
import { i18n } from '@/lib/i18n/i18n';
import type { SheetRoute } from '@/lib/stores/sheetStore';

interface OpenOptions {
  path?: string;
  hasPass?: boolean;
  isOnline?: boolean;
  /** The clock starts here and runs on. */
  time?: string;
}

/** A morning with hours of daylight left. */
const DEFAULT_TIME = '2027-05-15T09:41:00+03:00';
const LONG_PRESS_MS = 800;
/** A screen transition finishes within this time. */
const TRANSITION_MS = 400;
/** Software rendering drops frames, so stillness is counted in frames, not in time. */
const STABLE_FRAME_COUNT = 20;
const RENDER_FRAME_COUNT = 4;
/** The status bar and home bar of a 390 × 844 phone, and the status bar of a 320 × 568 one. */
const LARGE_PHONE_INSETS = { top: 47, bottom: 34 };
const SMALL_PHONE_INSETS = { top: 20, bottom: 0 };

/** Drives the browser preview. */
export class AppDriver {
  constructor(
    private readonly page: Page,
    private readonly projectName: string,
    private readonly language: string,
  ) {}

  async open({
    path = '/',
    hasPass = false,
    isOnline = false,
    time = DEFAULT_TIME,
  }: OpenOptions = {}) {
    const { page } = this;
    const session = await page.context().newCDPSession(page);
    const insets = page.viewportSize()!.height > 700 ? LARGE_PHONE_INSETS : SMALL_PHONE_INSETS;
    await session.send('Emulation.setSafeAreaInsetsOverride', { insets });
    await page.clock.setSystemTime(time);
    await page.goto(path, { timeout: 240_000 });
    await page.getByRole('button').first().waitFor();
    await this.waitForRender();
    if (isOnline) await this.setFake('network', { isOnline });
    if (hasPass) await page.evaluate(() => window.kaarna.buyPass());
  }

  async navigate(href: string) {
    await this.page.evaluate((target) => window.kaarna.navigate(target), href);
  }

  async openSheet(sheet: SheetRoute) {
    await this.page.evaluate((route) => window.kaarna.openSheet(route), sheet);
  }

  async setFake(name: string, state: Record<string, unknown>) {
    await this.page.evaluate(
      ([fakeName, fakeState]) => window.kaarna.fakes[fakeName].controls.setState(fakeState),
      [name, state] as const,
    );
  }

  /** Waits until React has no deferred render left: a background task runs only after its slices. */
  async waitForRender() {
    await this.page.evaluate(async (requiredFrameCount) => {
      // Layout events of one render start the next one in a later frame.
      for (let frameIndex = 0; frameIndex < requiredFrameCount; frameIndex++) {
        // The test clock fakes requestAnimationFrame, but a new observer reports in a real frame.
        const observer = await new Promise<ResizeObserver>((resolve) =>
          new ResizeObserver((_entries, source) => resolve(source)).observe(document.body),
        );
        observer.disconnect();
        await window.scheduler.postTask(() => {}, { priority: 'background' });
      }
    }, RENDER_FRAME_COUNT);
  }

  /** Waits until the map has loaded and neither it nor a sheet has moved for several frames. */
  async waitForMap() {
    await this.page.waitForFunction(() => window.kaarnaMap?.loaded(), null, { timeout: 90_000 });
    await this.page.evaluate(async (requiredFrameCount) => {
      let previousLayout = '';
      let stableFrameCount = 0;
      while (stableFrameCount < requiredFrameCount) {
        await new Promise(requestAnimationFrame);
        const headings = [...document.querySelectorAll('[role="heading"]')];
        const layout = headings.map((heading) => heading.getBoundingClientRect().y).join();
        const isStable =
          layout === previousLayout && window.kaarnaMap.loaded() && !window.kaarnaMap.isMoving();
        stableFrameCount = isStable ? stableFrameCount + 1 : 0;
        previousLayout = layout;
      }
    }, STABLE_FRAME_COUNT);
  }

  /** Presses the map at `position`, which must be visible. */
  async pressMap(position: LatLon, { isLong = false } = {}) {
    await this.waitForMap();
    const { x, y } = await this.page.evaluate(({ lat, lon }) => {
      const point = window.kaarnaMap.project([lon, lat]);
      const canvasBox = window.kaarnaMap.getCanvas().getBoundingClientRect();
      return { x: canvasBox.x + point.x, y: canvasBox.y + point.y };
    }, position);
    await this.page.mouse.click(x, y, { delay: isLong ? LONG_PRESS_MS : 0 });
  }

  translate(key: string, values: Record<string, unknown> = {}): string {
    return i18n.t(key, { ...values, lng: this.language });
  }

  /** Returns the button whose whole label is the text of `key` in the project's language. */
  getButton(key: string, values?: Record<string, unknown>) {
    return this.page.getByRole('button', { name: this.translate(key, values), exact: true });
  }

  async capture(name: string) {
    // Playwright scrolls clipped views to reach a target, which a phone never does.
    await this.page.evaluate(() => {
      for (const element of document.querySelectorAll('div')) {
        if (element.scrollTop > 0 && getComputedStyle(element).overflowY === 'hidden')
          element.scrollTop = 0;
      }
    });
    await this.waitForRender();
    const isMapVisible = await this.page.locator('.maplibregl-canvas').isVisible();
    if (isMapVisible) await this.waitForMap();
    await this.page.waitForTimeout(TRANSITION_MS);
    await this.waitForRender();
    await this.page.waitForFunction(() => [...document.images].every((image) => image.complete));
    await this.page.screenshot({ path: `screenshots/${this.projectName}/${name}.png` });
  }
}

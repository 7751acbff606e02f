import type { Page } from '@playwright/test';

/** Stores `envelopes` by key before the page loads. The preview's storage is `localStorage`. */
export async function seedStorage(page: Page, envelopes: Record<string, unknown>): Promise<void> {
  await page.addInitScript((entries) => {
    for (const [key, envelope] of entries) localStorage.setItem(key, JSON.stringify(envelope));
  }, Object.entries(envelopes));
}

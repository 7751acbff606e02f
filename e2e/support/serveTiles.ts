import { existsSync } from 'node:fs';
import path from 'node:path';

import type { Page } from '@playwright/test';
import sharp from 'sharp';

/** A directory of `{z}/{x}/{y}.pbf` OpenMapTiles tiles. Without it, every tile is empty. */
const TILE_DIRECTORY = process.env.SAMPLE_TILE_DIRECTORY;

/** Answers the page's vector tile requests on its own origin, and returns their URL template. */
export async function serveTiles(page: Page): Promise<string> {
  await page.context().route('**/sample-tiles/**', (route) => {
    const tilePath = route.request().url().split('/sample-tiles/')[1];
    const filePath = TILE_DIRECTORY && path.join(TILE_DIRECTORY, tilePath);
    return route.fulfill(filePath && existsSync(filePath) ? { path: filePath } : { status: 204 });
  });
  return `${new URL(page.url()).origin}/sample-tiles/{z}/{x}/{y}.pbf`;
}

/** Answers every raster tile request with a forest-coloured texture, which is not real imagery. */
export async function serveImagery(page: Page): Promise<string> {
  const noise = { type: 'gaussian', mean: 70, sigma: 30 } as const;
  const body = await sharp({
    create: { width: 256, height: 256, channels: 3, background: '#000', noise },
  })
    .tint('#3F5A35')
    .png()
    .toBuffer();
  await page
    .context()
    .route('**/sample-imagery/**', (route) => route.fulfill({ body, contentType: 'image/png' }));
  return `${new URL(page.url()).origin}/sample-imagery/{z}/{x}/{y}.png`;
}

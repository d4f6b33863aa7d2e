import type { AppDriver } from './appDriver';

/** Waits until the page shows `imageCount` images. */
export async function waitForImages({ page }: AppDriver, imageCount: number): Promise<void> {
  await page
    .locator('img:visible')
    .nth(imageCount - 1)
    .waitFor();
}

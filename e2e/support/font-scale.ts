import type { Page } from '@playwright/test';

/** Turns on the simulator's "200% font size" switch before the page loads. */
export async function enlargeFonts(page: Page): Promise<void> {
  await page.addInitScript(() => localStorage.setItem('rousebell-large-font', 'true'));
}

import { expect, type Page } from '@playwright/test';

/** Returns everything that the app has stored on the device, as one string. */
export function readDeviceStorage(page: Page): Promise<string> {
  return page.evaluate(() => Object.values(localStorage).join('\n'));
}

export async function waitUntilStored(page: Page, text: string): Promise<void> {
  await expect.poll(() => readDeviceStorage(page)).toContain(text);
}

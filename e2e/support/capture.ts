import { mkdir, writeFile } from 'node:fs/promises';
import path from 'node:path';

import { AxeBuilder } from '@axe-core/playwright';
import { expect, type Page, test } from '@playwright/test';

import { failApi } from './network';
import { ROOT_DIRECTORY } from '../../dev/scripts/environment';

const OUTPUT_DIRECTORY =
  process.env.SCREENSHOT_DIRECTORY ?? path.join(ROOT_DIRECTORY, 'screenshots');
const MAX_SCREENSHOT_ATTEMPTS = 5;

const ALL_VARIANTS = [
  { name: 'light-390', colorScheme: 'light', width: 390, height: 844 },
  { name: 'light-320', colorScheme: 'light', width: 320, height: 640 },
  { name: 'dark-320', colorScheme: 'dark', width: 320, height: 640 },
  { name: 'dark-390', colorScheme: 'dark', width: 390, height: 844 },
] as const;

const selectedNames = process.env.SCREENSHOT_VARIANTS?.split(',');
const variants = ALL_VARIANTS.filter(({ name }) => selectedNames?.includes(name) ?? true);

/** Returns the first screenshot that equals the one before it. A spinner never settles. */
async function takeSettledScreenshot(page: Page): Promise<Buffer> {
  let previous = await page.screenshot();
  for (let attempt = 1; attempt < MAX_SCREENSHOT_ATTEMPTS; attempt += 1) {
    const current = await page.screenshot();
    if (current.equals(previous)) break;
    previous = current;
  }
  return previous;
}

async function listAccessibilityViolations(page: Page): Promise<string[]> {
  const { violations } = await new AxeBuilder({ page })
    .options({ resultTypes: ['violations'] })
    // react-native-actions-sheet passes no label to the Modal that becomes a dialog on the web.
    .disableRules('aria-dialog-name')
    // Legacy mode stays in the page. The default opens a second one, which takes the focus.
    .setLegacyMode()
    .analyze();
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) =>
      nodes.map(({ html, failureSummary }) => `${id}: ${failureSummary} ${html.slice(0, 300)}`),
    );
}

/**
 * Saves the page's current state in each variant as `<feature>/<name>.<variant>.png`, and fails
 * the test on a serious accessibility violation.
 *
 * @param options.height A taller viewport, to show all of a screen that scrolls.
 */
export async function capture(
  page: Page,
  name: string,
  options: { height?: number } = {},
): Promise<void> {
  const directory = path.join(OUTPUT_DIRECTORY, path.basename(test.info().file, '.capture.ts'));
  await mkdir(directory, { recursive: true });
  const initialViewport = page.viewportSize();

  for (const { name: variantName, colorScheme, width, height } of variants) {
    await page.emulateMedia({ colorScheme });
    await page.setViewportSize({ width, height: options.height ?? height });
    const screenshot = await takeSettledScreenshot(page);
    await writeFile(path.join(directory, `${name}.${variantName}.png`), screenshot);
    if (width === 390) {
      const violations = await listAccessibilityViolations(page);
      expect.soft(violations, `accessibility of ${name}.${variantName}`).toEqual([]);
    }
  }

  await page.emulateMedia({ colorScheme: 'light' });
  if (initialViewport) await page.setViewportSize(initialViewport);
}

/** Captures a page whose `apiPath` is held, then the same page after that call has failed. */
export async function captureLoadingAndError(
  page: Page,
  name: string,
  apiPath: string | RegExp,
): Promise<void> {
  await expect(page.getByRole('progressbar', { name: 'Loading' })).toBeVisible();
  await capture(page, `${name}-loading`);

  // The app does not retry status 400, so the error shows at once.
  await failApi(page, apiPath, 400);
  await page.reload();
  await expect(page.getByText('That didn’t load')).toBeVisible();
  await capture(page, `${name}-error`);
}

import type { Page } from '@playwright/test';

// The two display sizes stop at the limits that `ui/Text` sets.
const SCALES_BY_FONT_SIZE = { 12: 2, 13: 2, 15: 2, 16: 2, 17: 2, 20: 2, 28: 1.5, 40: 1.3 };

/** Approximates the 200% text setting, which the browser preview does not have. */
export async function doubleTextSize(page: Page) {
  const rules = Object.entries(SCALES_BY_FONT_SIZE).map(
    ([size, scale]) => `[style*="font-size: ${size}px"] {
      font-size: ${Number(size) * scale}px !important;
      line-height: 1.35 !important;
    }`,
  );
  await page.addStyleTag({ content: rules.join('') });
}

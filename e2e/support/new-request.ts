import type { Page } from '@playwright/test';

import { getDateFromToday } from './builders';

export function getButton(page: Page, name: string | RegExp) {
  return page.getByRole('button', { name, exact: true });
}

/** Finds text on the top screen. The map step stays in the DOM under the details step. */
export function getVisibleText(page: Page, text: string | RegExp) {
  return page.getByText(text, { exact: true }).filter({ visible: true });
}

/** Returns a day of next month, which the calendar shows after one tap whatever today is. */
export function getDateNextMonth(dayOfMonth: number): string {
  const date = new Date(getDateFromToday(1));
  date.setUTCMonth(date.getUTCMonth() + 1, dayOfMonth);
  return date.toISOString().slice(0, 10);
}

/** Opens the calendar and taps `days` in the month of `getDateNextMonth`. */
export async function tapDaysNextMonth(page: Page, ...days: number[]) {
  await getButton(page, /^Check-in/).click();
  await getButton(page, 'Next month').click();
  for (const day of days) {
    await page.getByRole('dialog').getByText(String(day), { exact: true }).click();
  }
}

export async function pickDates(page: Page, checkInDay = 10, checkOutDay = 13) {
  await tapDaysNextMonth(page, checkInDay, checkOutDay);
  await getButton(page, 'Done').click();
  await page.getByRole('dialog').waitFor({ state: 'hidden' });
}

/** Drags the thumb from the middle of the slider to `radiusKm`. */
export async function dragRadius(page: Page, radiusKm: number) {
  const slider = page.getByRole('slider');
  await slider.hover();
  const { width, height } = await slider.evaluate((element) => element.getBoundingClientRect());
  const thumbSize = 28;
  const x = thumbSize / 2 + Math.sqrt((radiusKm - 1) / 49) * (width - thumbSize);
  await page.mouse.down();
  await slider.hover({ position: { x, y: height / 2 } });
  await page.mouse.up();
}

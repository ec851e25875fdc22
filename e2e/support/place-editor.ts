import type { Page } from '@playwright/test';

import { getDateFromToday } from './builders';

export async function dropPlacePin(page: Page): Promise<void> {
  await page.getByRole('button', { name: /^Drop a pin on the map/ }).click();
  await page.getByLabel('Map. Tap to place the pin.').click({ position: { x: 200, y: 340 } });
}

export async function fillRequiredPlaceFields(page: Page): Promise<void> {
  await page.getByRole('textbox', { name: 'Name' }).fill('Casa das Janelas');
  await dropPlacePin(page);
  await page.getByRole('button', { name: 'Use this spot' }).click();
  await page.getByRole('textbox', { name: 'Address' }).fill('Rua das Janelas 3, Lisboa');
}

/** Returns the given days of next month, all of which a calendar can block. */
export function getNextMonthDates(...days: number[]): string[] {
  const [year = 0, month = 0] = getDateFromToday(0).split('-').map(Number);
  return days.map((day) => new Date(Date.UTC(year, month, day)).toISOString().slice(0, 10));
}

export async function selectDays(page: Page, ...days: number[]): Promise<void> {
  for (const day of days) {
    await page.getByText(String(day), { exact: true }).filter({ visible: true }).click();
  }
}

import type { Page } from '@playwright/test';

import { readRecords } from './records';

interface RecordedPush {
  token: string;
  title: string;
  body: string;
  data: Record<string, string>;
}

/** Returns the pushes that the server has sent to the phone that `page` stands for. */
export async function readPushes(page: Page): Promise<RecordedPush[]> {
  const token = await page.evaluate(() => localStorage.getItem('preview/push-token'));
  const pushes = await readRecords<RecordedPush>('pushes.jsonl');
  return pushes.filter((push) => push.token === token);
}

export async function waitForRegistration(page: Page, trigger: () => Promise<void>): Promise<void> {
  const registration = page.waitForResponse(
    (response) => response.url().endsWith('/devices') && response.request().method() === 'POST',
  );
  await trigger();
  await registration;
}

/** Grants the permission from a screen that offers it. */
export function allowPush(page: Page): Promise<void> {
  const button = page.getByRole('button', { name: 'Turn on notifications' });
  return waitForRegistration(page, () => button.click());
}

export async function tapPush(page: Page, push: RecordedPush | undefined): Promise<void> {
  await page.evaluate(
    (detail) => window.dispatchEvent(new CustomEvent('push-tap', { detail })),
    push?.data,
  );
}

export async function receivePush(page: Page, push: RecordedPush | undefined): Promise<void> {
  await page.evaluate(
    (detail) => window.dispatchEvent(new CustomEvent('push-message', { detail })),
    push,
  );
}

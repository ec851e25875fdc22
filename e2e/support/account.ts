import { expect, type Page } from '@playwright/test';

import { readSignInMail } from './mail';
import { getButton } from './new-request';

export function getField(page: Page, label: string) {
  return page.getByRole('textbox', { name: label, exact: true });
}

export function getSheetButton(page: Page, name: string) {
  return page.getByRole('dialog').getByRole('button', { name, exact: true });
}

export async function signInWithPassword(page: Page, email: string, password: string) {
  await getField(page, 'E-mail').fill(email);
  await getField(page, 'Password').fill(password);
  await getButton(page, 'Sign in').click();
}

/** Asks for a sign-in mail on the welcome screen, and returns its link and code. */
export async function requestSignInMail(page: Page, email: string) {
  await getField(page, 'E-mail').fill(email);
  await getButton(page, 'E-mail me a sign-in link').click();
  await expect(page.getByRole('heading', { name: 'Check your e-mail' })).toBeVisible();
  return readSignInMail(email);
}

import type { Page } from '@playwright/test';

import { expect, expectOk, setOffline, test } from './support';
import { getMessageInput, getSendButton } from './support/chat';
import { readDeviceStorage, waitUntilStored } from './support/device-storage';

const ADDRESS = 'Rua dos Remédios 84, 1100-449 Lisboa';

function getOfflineBanner(page: Page) {
  return page.getByText('Offline', { exact: true }).filter({ visible: true });
}

async function restartOffline(page: Page, path: string): Promise<void> {
  await setOffline(page, true);
  await page.goto(path);
}

test('acceptance 11: Home opens offline with cached requests, and Book is disabled', async ({
  area,
  build,
  openApp,
}) => {
  const { traveller, responseId } = await build.createOfferedStay();
  const page = await openApp(traveller);
  await waitUntilStored(page, responseId);

  await restartOffline(page, '/');

  await expect(getOfflineBanner(page)).toBeVisible();
  await page.getByRole('button', { name: area.cityName }).click();
  await expect(page.getByRole('button', { name: 'Book Alfama Terrace' })).toBeDisabled();
  await expect(page.getByText('Connect to book, decline or cancel.')).toBeVisible();
});

test('a confirmed stay opens offline although its screens were never opened', async ({
  build,
  openApp,
}) => {
  const stay = await build.createBookedStay({ arrival_instructions: 'The key box is blue.' });
  await build.createMessage(stay.host, stay.responseId, 'Ring the top bell.');
  const page = await openApp(stay.traveller);
  await waitUntilStored(page, ADDRESS);
  await waitUntilStored(page, 'Ring the top bell.');

  await restartOffline(page, '/trips');
  await page.getByRole('button', { name: 'Alfama Terrace' }).click();

  await expect(page.getByText(ADDRESS)).toBeVisible();
  await expect(page.getByText('+351 961 234 567')).toBeVisible();
  await expect(page.getByText('The key box is blue.')).toBeVisible();
  await page.getByRole('button', { name: 'Message Inês' }).click();
  await expect(page.getByText('Ring the top bell.').filter({ visible: true })).toBeVisible();
});

test('a message drafted offline stays a draft after reconnecting', async ({ build, openApp }) => {
  const { traveller, responseId } = await build.createBookedStay();
  const page = await openApp(traveller, `/threads/${responseId}`);
  await getMessageInput(page).fill('We land at six.');
  await setOffline(page, true);
  await expect(getSendButton(page)).toBeDisabled();

  await setOffline(page, false);

  await expect(getSendButton(page)).toBeEnabled();
  await expect(getMessageInput(page)).toHaveValue('We land at six.');
});

test('reconnecting shows what happened while offline', async ({ build, openApp }) => {
  const { traveller, host, request } = await build.createPendingStay();
  const page = await openApp(traveller);
  await expect(page.getByText('No offers yet')).toBeVisible();
  await setOffline(page, true);
  await expect(getOfflineBanner(page)).toBeVisible();
  await build.createOffer(host, request);

  await setOffline(page, false);

  await expect(page.getByText('1 offer', { exact: true })).toBeVisible();
  await expect(getOfflineBanner(page)).toBeHidden();
});

test('sign-in is disabled offline', async ({ openApp }) => {
  const page = await openApp(null, '/', { beforeLoad: (page) => setOffline(page, true) });

  await expect(page.getByRole('button', { name: 'Sign in', exact: true })).toBeDisabled();
  await expect(page.getByText('Connect to the internet to sign in.')).toBeVisible();
});

test('contact details leave the device when the host cancels', async ({ build, openApp }) => {
  const { traveller, host, responseId, booking } = await build.createBookedStay();
  await build.createMessage(host, responseId, 'Call me on 961 234 567.');
  const page = await openApp(traveller);
  await waitUntilStored(page, ADDRESS);
  await waitUntilStored(page, 'Call me on 961 234 567.');

  const params = { path: { id: booking.id } };
  await expectOk(host.api.POST('/bookings/{id}/cancel', { params, body: {} }));

  await expect.poll(() => readDeviceStorage(page)).not.toMatch(/Remédios|961 ?234 ?567/);
});

test('a revoked session signs out and clears the device', async ({ build, openApp }) => {
  const { traveller } = await build.createBookedStay();
  const page = await openApp(traveller);
  await waitUntilStored(page, ADDRESS);
  await expectOk(traveller.api.POST('/auth/logout'));

  await page.reload();

  await expect(page.getByRole('button', { name: 'Sign in', exact: true })).toBeVisible();
  await expect.poll(() => readDeviceStorage(page)).not.toMatch(/Remédios|Alfama|Maya/);
});

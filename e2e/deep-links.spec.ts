import { expect, test } from './support';

test('a link opened while signed out opens after sign-in', async ({ build, openApp }) => {
  const { traveller, booking } = await build.createBookedStay();
  const page = await openApp(null, `/bookings/${booking.id}`);

  await page.getByRole('textbox', { name: 'E-mail' }).fill(traveller.email);
  await page.getByLabel('Password', { exact: true }).fill(traveller.password);
  await page.getByRole('button', { name: 'Sign in', exact: true }).click();

  await expect(page.getByText('Hosted by Inês')).toBeVisible();
  await page.getByRole('button', { name: 'Back' }).click();
  await expect(page.getByRole('heading', { name: 'Your requests' })).toBeVisible();
});

test('a link to a host screen switches the role, and Back leads to the Inbox', async ({
  build,
  openApp,
}) => {
  const { host, request } = await build.createPendingStay();
  const page = await openApp(host, `/respond/${request.id}`, { role: 'traveller' });

  await page.getByRole('button', { name: 'Back' }).click();

  await expect(page.getByRole('tab', { name: 'Inbox', selected: true })).toBeVisible();
});

test('a link to a traveller tab switches a host to the traveller role', async ({
  build,
  openApp,
}) => {
  const page = await openApp(await build.createUser(), '/trips', { role: 'host' });

  await expect(page.getByRole('tab', { name: 'Trips', selected: true })).toBeVisible();
});

test('a host starts on the Inbox', async ({ build, openApp }) => {
  const page = await openApp(await build.createUser(), '/', { role: 'host' });

  await expect(page.getByRole('tab', { name: 'Inbox', selected: true })).toBeVisible();
});

test('an unknown link leads back into the app', async ({ build, openApp }) => {
  const page = await openApp(await build.createUser(), '/nowhere');

  await page.getByRole('button', { name: 'Go to Staycall' }).click();

  await expect(page.getByRole('heading', { name: 'Your requests' })).toBeVisible();
});

test('an unknown link leads a signed-out visitor to sign-in', async ({ openApp }) => {
  const page = await openApp(null, '/nowhere');

  await page.getByRole('button', { name: 'Go to Staycall' }).click();

  await expect(page.getByRole('button', { name: 'Sign in', exact: true })).toBeVisible();
});

test('an unknown link leads a host to the Inbox', async ({ build, openApp }) => {
  const page = await openApp(await build.createUser(), '/nowhere', { role: 'host' });

  await page.getByRole('button', { name: 'Go to Staycall' }).click();

  await expect(page.getByRole('tab', { name: 'Inbox', selected: true })).toBeVisible();
});

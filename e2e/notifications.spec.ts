import { expect, test } from './support';
import { getSheetButton, signInWithPassword } from './support/account';
import { allowPush, readPushes, receivePush, tapPush, waitForRegistration } from './support/push';

test('acceptance check 6: the declined host receives a notification', async ({
  build,
  openApp,
}) => {
  const traveller = await build.createUser({ display_name: 'Maya' });
  const [bookedHost, declinedHost] = await Promise.all([build.createUser(), build.createUser()]);
  await Promise.all([build.createPlace(bookedHost), build.createPlace(declinedHost)]);
  const request = await build.createRequest(traveller);
  await build.createOffer(declinedHost, request);
  const counterId = await build.createOffer(bookedHost, request, { counterMinor: 7800 });
  const page = await openApp(declinedHost, '/inbox', { role: 'host' });
  await expect(page.getByRole('button', { name: /^Activity, 1 / })).toBeVisible();

  await build.createBooking(traveller, counterId);
  await page.getByRole('button', { name: /^Activity, 2 / }).click();

  await expect(page.getByRole('button', { name: /Maya booked another place/ })).toBeVisible();
});

test('opening Activity clears the bell', async ({ build, openApp }) => {
  const { traveller } = await build.createOfferedStay();
  const page = await openApp(traveller);

  await page.getByRole('button', { name: /^Activity, 1 / }).click();
  await expect(page.getByRole('button', { name: /^New · Alfama Terrace accepted/ })).toBeVisible();
  await page.getByRole('button', { name: 'Back' }).click();

  await expect(page.getByRole('button', { name: 'Activity', exact: true })).toBeVisible();
});

test('tab badges follow new requests and messages live', async ({ build, openApp }) => {
  const { traveller, host, responseId } = await build.createOfferedStay();
  const page = await openApp(host, '/inbox', { role: 'host' });
  await expect(page.getByRole('tab', { name: 'Inbox', exact: true })).toBeVisible();

  await build.createRequest(traveller);
  await build.createMessage(traveller, responseId, 'Is there a lift?');

  await expect(page.getByRole('tab', { name: /^Inbox, 1 / })).toBeVisible();
  await expect(page.getByRole('tab', { name: /^Messages, 1 / })).toBeVisible();
});

test('a tapped push opens its screen in the host role', async ({ build, openApp }) => {
  const { traveller, host } = await build.createPendingStay();
  const page = await openApp(host, '/settings/notifications', { role: 'traveller' });
  await allowPush(page);
  const request = await build.createRequest(traveller);

  await tapPush(page, (await readPushes(page))[0]);

  await expect(page).toHaveURL(new RegExp(`/respond/${request.id}`));
  await page.getByRole('button', { name: 'Back' }).click();
  await page.getByRole('button', { name: 'Back' }).click();
  await expect(page.getByRole('heading', { name: 'Inbox' })).toBeVisible();
});

test('a push that arrives in the foreground opens its thread', async ({ build, openApp }) => {
  const { traveller, host, responseId } = await build.createOfferedStay();
  const page = await openApp(traveller, '/settings/notifications');
  await allowPush(page);
  await build.createMessage(host, responseId, 'Welcome to Alfama');

  await receivePush(page, (await readPushes(page))[0]);
  await page.getByText('Welcome to Alfama').click();

  await expect(page).toHaveURL(new RegExp(`/threads/${responseId}`));
});

test('a request below the minimum budget is not pushed', async ({ build, openApp }) => {
  const { traveller, host } = await build.createPendingStay();
  const page = await openApp(host, '/settings/notifications', { role: 'host' });
  await allowPush(page);
  await page.getByRole('button', { name: /Minimum budget/ }).click();
  await page.getByRole('textbox', { name: 'Price per night' }).fill('60');
  await page.getByRole('button', { name: 'Save' }).click();
  await expect(page.getByText('From €60 a night')).toBeVisible();

  await build.createRequest(traveller, { budget_minor: 5900, currency: 'EUR' });
  await build.createRequest(traveller, { budget_minor: 6000, currency: 'EUR' });

  const pushes = await readPushes(page);
  expect(pushes.map((push) => push.body)).toEqual([expect.stringMatching(/^€60 a night/)]);
});

test('the next account on a phone gets its own pushes only', async ({ build, openApp }) => {
  const { traveller, host, responseId } = await build.createOfferedStay();
  const page = await openApp(traveller, '/settings/notifications');
  await allowPush(page);
  await page.getByRole('button', { name: 'Back' }).click();
  await page.getByRole('tab', { name: 'Profile' }).click();
  await page.getByRole('button', { name: 'Sign out' }).click();
  await getSheetButton(page, 'Sign out').click();
  await waitForRegistration(page, () => signInWithPassword(page, host.email, host.password));

  await build.createMessage(host, responseId, 'For Maya');
  await build.createRequest(await build.createUser({ display_name: 'Tomás' }));

  expect((await readPushes(page)).map((push) => push.title)).toEqual(['New request from Tomás']);
});

import { createEmailAddress, expect, expectOk, setOffline, test } from './support';
import { getField, getSheetButton, requestSignInMail, signInWithPassword } from './support/account';
import { getButton, getVisibleText } from './support/new-request';

test('a new user signs up, sets up a profile and lands on Home', async ({ openApp }) => {
  const page = await openApp(null, '/', { contextOptions: { locale: 'pt-PT' } });

  await getButton(page, 'Create an account').click();
  await getField(page, 'E-mail').fill(createEmailAddress());
  await getField(page, 'Password').fill('correct horse battery');
  await getButton(page, 'Create account').click();
  await expect(getButton(page, 'Country: Portugal')).toBeVisible();
  await getField(page, 'Display name').fill('Maya');
  await getField(page, 'Phone').fill('912 345 678');
  await getButton(page, 'Continue').click();

  await expect(page.getByText('No requests yet')).toBeVisible();
});

test('a wrong password is refused, and the right one then signs in', async ({ build, openApp }) => {
  const user = await build.createUser();
  const page = await openApp(null);

  await signInWithPassword(page, user.email, 'not my password');
  await expect(page.getByText('That e-mail and password don’t match.')).toBeVisible();
  await getField(page, 'Password').fill(user.password);
  await getButton(page, 'Sign in').click();

  await expect(page.getByText('No requests yet')).toBeVisible();
});

test('sign-in is disabled offline', async ({ openApp }) => {
  const page = await openApp(null);
  await expect(getButton(page, 'Sign in')).toBeEnabled();

  await setOffline(page, true);

  await expect(getButton(page, 'Sign in')).toBeDisabled();
  await expect(page.getByText('Connect to the internet to sign in.')).toBeVisible();
});

test('a mailed link takes a new address to profile setup, once', async ({ openApp, request }) => {
  const page = await openApp(null);
  const { link } = await requestSignInMail(page, createEmailAddress());
  await expect(await request.get(link)).toBeOK();

  await page.goto(link);
  await expect(page.getByRole('heading', { name: 'Tell us who you are' })).toBeVisible();

  const otherPhone = await openApp(null, link);
  await expect(otherPhone.getByText('It has expired or was already used.')).toBeVisible();
  await getButton(otherPhone, 'Back to sign in').click();
  await expect(getButton(otherPhone, 'Sign in')).toBeVisible();
});

test('a link replaces a session only after a confirmation', async ({ build, openApp }) => {
  const { link } = await requestSignInMail(await openApp(null), createEmailAddress());
  const user = await build.createUser();
  const page = await openApp(user, link);

  await getButton(page, 'Continue with the link').click();

  await expect(page.getByRole('heading', { name: 'Tell us who you are' })).toBeVisible();
  await expect.poll(async () => (await user.api.GET('/me')).response.status).toBe(401);
});

test('a first sign-in by code revokes the password and offers a new one', async ({
  build,
  openApp,
}) => {
  const user = await build.createUser();
  const page = await openApp(null);
  const { code } = await requestSignInMail(page, user.email);

  await getField(page, '6-digit code').fill(code);
  await getSheetButton(page, 'Set a password').click();
  await getField(page, 'New password').fill('another long phrase');
  await getButton(page, 'Save password').click();
  await expect(page.getByText('Your password is saved.')).toBeVisible();

  const otherPhone = await openApp(null);
  await signInWithPassword(otherPhone, user.email, 'another long phrase');
  await expect(otherPhone.getByText('No requests yet')).toBeVisible();
});

test('edited details show on Profile', async ({ build, openApp }) => {
  const page = await openApp(await build.createUser(), '/profile');

  await getButton(page, /^Personal details/).click();
  await getField(page, 'Display name').fill('Maya Costa');
  await getButton(page, 'Country: Portugal').click();
  await getField(page, 'Search countries').fill('united k');
  await page.getByRole('radio', { name: /^United Kingdom/ }).click();
  await page.getByRole('dialog').waitFor({ state: 'hidden' });
  await getField(page, 'Phone').fill('020 7946 0958');
  await getButton(page, 'Save').click();

  await expect(getVisibleText(page, 'Maya Costa')).toBeVisible();
  await expect(getVisibleText(page, '+44 20 7946 0958')).toBeVisible();
});

test('the role switch changes the tabs and survives a restart', async ({ build, openApp }) => {
  const page = await openApp(await build.createUser(), '/profile');

  await page.getByRole('radio', { name: /^Hosting/ }).click();
  await expect(page.getByRole('tab', { name: 'Inbox' })).toBeVisible();
  await expect(page.getByRole('tab', { name: 'Trips' })).toBeHidden();
  await page.goto('/');

  await expect(page.getByRole('heading', { name: 'Inbox', exact: true })).toBeVisible();
});

test('signing out returns to Welcome and revokes the token', async ({ build, openApp }) => {
  const user = await build.createUser();
  const page = await openApp(user, '/profile');

  await getButton(page, 'Sign out').click();
  await getSheetButton(page, 'Sign out').click();

  await expect(getButton(page, 'Sign in')).toBeVisible();
  await expect.poll(async () => (await user.api.GET('/me')).response.status).toBe(401);
});

test('a confirmed booking blocks deletion and is linked', async ({ build, openApp }) => {
  const { traveller, booking } = await build.createBookedStay();
  const page = await openApp(traveller, '/profile');

  await getButton(page, 'Delete account').click();
  await expect(page.getByText('You have a confirmed booking')).toBeVisible();
  await expect(getButton(page, 'Delete my account')).toBeDisabled();
  await getButton(page, /^Alfama Terrace/).click();

  await expect(page).toHaveURL(`/bookings/${booking.id}`);
});

test('deletion signs out and withdraws the host’s offer', async ({ build, openApp }) => {
  const { traveller, host, responseId } = await build.createOfferedStay();
  const page = await openApp(host, '/profile', { role: 'host' });

  await getButton(page, 'Delete account').click();
  await getButton(page, 'Delete my account').click();
  await getSheetButton(page, 'Delete for good').click();

  await expect(page.getByText('Your account is deleted.')).toBeVisible();
  await expect(getButton(page, 'Sign in')).toBeVisible();
  const params = { path: { id: responseId } };
  const offer = await expectOk(traveller.api.GET('/responses/{id}', { params }));
  expect(offer.state).toBe('withdrawn');
});

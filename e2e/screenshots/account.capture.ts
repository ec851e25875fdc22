import {
  capture,
  createEmailAddress,
  expect,
  expectOk,
  failApi,
  holdApi,
  setOffline,
  test,
} from '../support';
import { getField, requestSignInMail, signInWithPassword } from '../support/account';
import { getButton, getVisibleText } from '../support/new-request';

const LONG_NAME = 'Maria da Conceição Albuquerque Vasconcelos de Sousa e Mello';

test('welcome', async ({ openApp }) => {
  const page = await openApp(null);
  await expect(getButton(page, 'Sign in')).toBeVisible();
  await capture(page, 'welcome');

  await signInWithPassword(page, createEmailAddress(), 'not my password');
  await expect(page.getByText('don’t match')).toBeVisible();
  await capture(page, 'welcome-wrong-password');

  await setOffline(page, true);
  await expect(getButton(page, 'Sign in')).toBeDisabled();
  await capture(page, 'welcome-offline');
});

test('sign-up and profile setup', async ({ openApp }) => {
  const page = await openApp(null, '/sign-up');
  await expect(page.getByRole('link', { name: 'Terms of use' })).toBeVisible();
  await capture(page, 'sign-up');

  await getButton(page, 'Create account').click();
  await expect(page.getByText('Use at least 8 characters.')).toBeVisible();
  await capture(page, 'sign-up-invalid');

  const releaseCountries = await holdApi(page, '/countries');
  await getField(page, 'E-mail').fill(createEmailAddress());
  await getField(page, 'Password').fill('correct horse battery');
  await getButton(page, 'Create account').click();
  await expect(getButton(page, 'Continue')).toBeVisible();
  await capture(page, 'setup-loading');

  await releaseCountries();
  await expect(getField(page, 'Phone')).toBeVisible();
  await capture(page, 'setup');

  await getField(page, 'Display name').fill('Maya');
  await getField(page, 'Phone').fill('12');
  await getButton(page, 'Continue').click();
  await expect(page.getByText('Check the number.')).toBeVisible();
  await capture(page, 'setup-invalid');

  await getButton(page, /^Country/).click();
  await expect(page.getByRole('radio', { name: /^Albania/ })).toBeVisible();
  await capture(page, 'setup-countries');
});

test('sign-in code', async ({ build, openApp }) => {
  const user = await build.createUser();
  const page = await openApp(null);
  const { code } = await requestSignInMail(page, user.email);
  await getField(page, '6-digit code').fill('482');
  await capture(page, 'code');

  await getField(page, '6-digit code').fill(code === '482913' ? '482914' : '482913');
  await expect(page.getByText('That code isn’t right.')).toBeVisible();
  await capture(page, 'code-wrong');

  await getField(page, '6-digit code').fill(code);
  await expect(page.getByText('Your e-mail is confirmed')).toBeVisible();
  await capture(page, 'password-revoked');

  await getButton(page, 'Set a password').click();
  await page.getByRole('dialog').waitFor({ state: 'hidden' });
  await capture(page, 'password-set');
});

test('magic link', async ({ build, openApp }) => {
  const page = await openApp(await build.createUser(), '/magic-link?token=expired');
  await expect(getButton(page, 'Continue with the link')).toBeVisible();
  await capture(page, 'link-signed-in');

  const releaseVerification = await holdApi(page, '/auth/magic/verify');
  await getButton(page, 'Continue with the link').click();
  await expect(page.getByText('Signing you in…')).toBeVisible();
  await capture(page, 'link-loading');

  await releaseVerification();
  await expect(page.getByText('This link didn’t work')).toBeVisible();
  await capture(page, 'link-expired');
});

test('profile and settings', async ({ build, openApp }) => {
  const [user, host] = await Promise.all([build.createUser(), build.createUser()]);
  const place = await build.createPlace(host);
  await build.createPastStay(user, place, {
    daysSinceCheckOut: 2,
    travellerStars: 5,
    hostStars: 5,
  });
  const page = await openApp(user, '/profile');
  await expect(page.getByText('1 review as a guest')).toBeVisible();
  await capture(page, 'profile');
  await capture(page, 'profile-whole', { height: 1200 });

  await getButton(page, 'Password').click();
  await expect(getField(page, 'Current password')).toBeVisible();
  await capture(page, 'password-change');

  await getButton(page, 'Back').click();
  await getButton(page, 'About Staycall').click();
  await expect(page.getByText('GeoNames')).toBeVisible();
  await capture(page, 'about', { height: 1000 });

  await getButton(page, 'Back').click();
  await getButton(page, 'Delete account').click();
  await expect(getButton(page, 'Delete my account')).toBeEnabled();
  await capture(page, 'deletion');

  await getButton(page, 'Delete my account').click();
  await expect(getButton(page, 'Delete for good')).toBeVisible();
  await capture(page, 'deletion-confirmation');

  await getButton(page, 'Keep my account').click();
  await page.getByRole('dialog').waitFor({ state: 'hidden' });
  await getButton(page, 'Back').click();
  await getButton(page, 'Sign out').click();
  await expect(page.getByText('Sign out?')).toBeVisible();
  await capture(page, 'sign-out');
});

test('host with a booking', async ({ build, openApp }) => {
  const { host } = await build.createBookedStay();
  await expectOk(host.api.PATCH('/me', { body: { display_name: LONG_NAME } }));
  const page = await openApp(host, '/profile', { role: 'host' });
  await expect(getVisibleText(page, LONG_NAME)).toBeVisible();
  await capture(page, 'profile-host');

  await getButton(page, /^Personal details/).click();
  await expect(getField(page, 'Phone')).toBeVisible();
  await capture(page, 'personal-details');

  await getButton(page, 'Back').click();
  await getButton(page, 'Delete account').click();
  await expect(page.getByText('You have a confirmed booking')).toBeVisible();
  await capture(page, 'deletion-blocked');

  await getButton(page, 'Back').click();
  await setOffline(page, true);
  await expect(getVisibleText(page, 'Offline')).toBeVisible();
  await capture(page, 'profile-offline');
});

test('report and block', async ({ build, openApp }) => {
  const { traveller, responseId } = await build.createOfferedStay();
  const page = await openApp(traveller, `/offers/${responseId}`);
  await getButton(page, 'Report or block').click();
  await expect(getButton(page, /^Block Inês/)).toBeVisible();
  await capture(page, 'safety-menu');

  await getButton(page, /^Report this place/).click();
  await page.getByRole('radio', { name: 'False or misleading' }).click();
  await capture(page, 'report');

  await getButton(page, 'Close').click();
  await page.getByRole('dialog').waitFor({ state: 'hidden' });
  await getButton(page, 'Report or block').click();
  await getButton(page, /^Block Inês/).click();
  await expect(getButton(page, 'Block')).toBeVisible();
  await capture(page, 'block');
});

test('blocked people', async ({ build, openApp }) => {
  const { traveller, host } = await build.createOfferedStay();
  await expectOk(traveller.api.PUT('/blocked-users/{id}', { params: { path: { id: host.id } } }));
  const page = await openApp(traveller, '/profile');
  const restoreList = await failApi(page, '/blocked-users');
  await getButton(page, 'Blocked people').click();
  await expect(getButton(page, 'Try again')).toBeVisible();
  await capture(page, 'blocked-error');

  await restoreList();
  await getButton(page, 'Try again').click();
  await expect(getButton(page, 'Unblock Inês')).toBeVisible();
  await capture(page, 'blocked');

  await getButton(page, 'Unblock Inês').click();
  await expect(page.getByText('You haven’t blocked anyone')).toBeVisible();
  await capture(page, 'blocked-empty');
});

import { capture, expect, expectOk, failApi, holdApi, setOffline, test } from '../support';
import { captureLoadingAndError } from '../support/capture';
import { allowPush, readPushes, receivePush } from '../support/push';

const SETTINGS_API_PATH = '/notifications/preferences';
const LONG_PLACE_NAME = 'Miradouro de Santa Luzia Rooms with a Terrace over the Tagus';

test('activity of a traveller', async ({ build, openApp }) => {
  const traveller = await build.createUser({ display_name: 'Maya' });
  const host = await build.createUser({ display_name: 'Inês' });
  const terrace = await build.createPlace(host, { name: 'Alfama Terrace' });
  const rooms = await build.createPlace(host, { name: LONG_PLACE_NAME });
  await build.createPastStay(traveller, terrace, { daysSinceCheckOut: 2, hostStars: 5 });
  await expectOk(traveller.api.POST('/notifications/read', { body: {} }));
  const request = await build.createRequest(traveller);
  await build.createOffer(host, request, { place: rooms, counterMinor: 7800 });
  await build.createOffer(host, request, { place: terrace });

  const page = await openApp(traveller, '/activity');
  await expect(page.getByText(/sent a counter-offer/)).toBeVisible();
  await capture(page, 'activity-traveller');

  await setOffline(page, true);
  await capture(page, 'activity-offline');
});

test('activity of a host', async ({ build, openApp }) => {
  const { traveller, host, booking } = await build.createBookedStay();
  const path = { id: booking.id };
  await expectOk(traveller.api.POST('/bookings/{id}/cancel', { params: { path }, body: {} }));
  await expectOk(host.api.POST('/notifications/read', { body: {} }));
  await build.createRequest(await build.createUser({ display_name: 'Tomás' }));

  const page = await openApp(host, '/inbox', { role: 'host' });
  await expect(page.getByRole('tab', { name: /^Inbox, 1 / })).toBeVisible();
  await capture(page, 'activity-badges');

  await page.getByRole('button', { name: /^Activity/ }).click();
  await expect(page.getByText('New request from Tomás')).toBeVisible();
  await capture(page, 'activity-host');
});

test('activity without content', async ({ build, openApp }) => {
  const user = await build.createUser();
  const emptyPage = await openApp(user, '/activity');
  await expect(emptyPage.getByText('No activity yet')).toBeVisible();
  await capture(emptyPage, 'activity-empty');

  const loadingPage = await openApp(user, '/activity', {
    beforeLoad: (page) => holdApi(page, '/notifications'),
  });
  await expect(loadingPage.getByRole('heading', { name: 'Activity' })).toBeVisible();
  await capture(loadingPage, 'activity-loading');

  const failedPage = await openApp(user, '/activity', {
    beforeLoad: (page) => failApi(page, '/notifications'),
  });
  await expect(failedPage.getByRole('button', { name: 'Try again' })).toBeVisible();
  await capture(failedPage, 'activity-error');
});

test('notification settings', async ({ build, openApp }) => {
  const { traveller, host, responseId } = await build.createOfferedStay();
  const page = await openApp(host, '/settings/notifications', {
    role: 'host',
    contextOptions: { timezoneId: 'Europe/Lisbon' },
  });
  await expect(page.getByRole('switch', { name: 'Offers' })).toBeVisible();
  await capture(page, 'notification-settings-not-allowed');

  await allowPush(page);
  await page.getByRole('button', { name: /Minimum budget/ }).click();
  await page.getByRole('textbox', { name: 'Price per night' }).fill('60');
  await capture(page, 'notification-settings-minimum-budget');

  await page.getByRole('button', { name: 'Save' }).click();
  await page.getByRole('switch', { name: 'Quiet hours' }).click();
  await page.getByRole('button', { name: /^From: / }).click();
  await expect(page.getByRole('radio', { name: '22:00' })).toBeVisible();
  await capture(page, 'notification-settings-quiet-from');

  await page.getByRole('button', { name: 'Close' }).click();
  await expect(page.getByRole('dialog')).toBeHidden();
  await capture(page, 'notification-settings', { height: 1000 });

  await setOffline(page, true);
  await capture(page, 'notification-settings-offline', { height: 1000 });

  await setOffline(page, false);
  await build.createMessage(traveller, responseId, 'Is there a lift?');
  await receivePush(page, (await readPushes(page))[0]);
  await expect(page.getByText('Is there a lift?')).toBeVisible();
  await capture(page, 'push-foreground');
});

test('notification settings before they have loaded', async ({ build, openApp }) => {
  const page = await openApp(await build.createUser(), '/settings/notifications', {
    beforeLoad: (newPage) => holdApi(newPage, SETTINGS_API_PATH),
  });
  await captureLoadingAndError(page, 'notification-settings', SETTINGS_API_PATH);
});

test('explanation before the permission', async ({ build, openApp }) => {
  const user = await build.createUser();
  for (const role of ['traveller', 'host'] as const) {
    const prompt = JSON.stringify({ state: { visibleRole: role, promptedRoles: [role] } });
    const page = await openApp(user, '/', {
      role,
      beforeLoad: (newPage) =>
        newPage.addInitScript(
          (state) => localStorage.setItem('account/push-prompt', state),
          prompt,
        ),
    });
    await expect(page.getByRole('button', { name: 'Not now' })).toBeVisible();
    await capture(page, `push-prompt-${role}`);
  }
});

import {
  capture,
  expect,
  expectOk,
  failApi,
  getDateFromToday,
  holdApi,
  setOffline,
  test,
} from '../support';
import { captureLoadingAndError } from '../support/capture';
import { createGuestHouse } from '../support/guest-house';

const NOTE = 'We arrive by train around 6 pm and would love somewhere quiet.';
const LONG_NAME = 'Maria Madalena de Albuquerque e Vasconcelos Figueiredo Pinto';

test('inbox without requests', async ({ build, openApp }) => {
  const host = await build.createUser({ display_name: 'Inês' });
  let releaseInbox = () => {};
  const page = await openApp(host, '/inbox', {
    role: 'host',
    beforeLoad: async (newPage) => {
      releaseInbox = await holdApi(newPage, '/inbox');
    },
  });
  await expect(page.getByRole('progressbar')).toBeVisible();
  await capture(page, 'inbox-loading');
  releaseInbox();
  await expect(page.getByText('No places yet')).toBeVisible();
  await capture(page, 'inbox-no-places');

  await build.createPlace(host, { active: false });
  await page.reload();
  await expect(page.getByText('Your place is paused')).toBeVisible();
  await capture(page, 'inbox-paused');

  await build.createPlace(host);
  await page.reload();
  await expect(page.getByText('You’re all caught up')).toBeVisible();
  await capture(page, 'inbox-empty');

  await failApi(page, '/inbox');
  await page.getByRole('radio', { name: 'Answered' }).click();
  await expect(page.getByRole('button', { name: 'Try again' })).toBeVisible({ timeout: 15_000 });
  await capture(page, 'inbox-error');
});

test('inbox with requests', async ({ build, openApp }) => {
  const host = await build.createUser({ display_name: 'Inês' });
  const flat = await build.createPlace(host, { name: 'Casa das Janelas', distanceKm: 1.2 });
  await build.createPlace(host, { name: 'Garden Studio', max_guests: 1, place_type: 'house' });
  const [maya, tomas, anika, maria] = await Promise.all([
    build.createUser(),
    build.createUser({ display_name: 'Tomás' }),
    build.createUser({ display_name: 'Anika' }),
    build.createUser({ display_name: LONG_NAME }),
  ]);
  await build.createPastStay(maya, flat, {
    daysSinceCheckOut: 20,
    travellerStars: 5,
    hostStars: 5,
  });
  await build.createRequest(maria, { budget_minor: 1_250_000_000, currency: 'IDR' });
  const urgentRequest = await build.createRequest(anika, {
    adults: 1,
    budget_minor: 6000,
    check_in: getDateFromToday(1),
    check_out: getDateFromToday(3),
  });
  const familyRequest = await build.createRequest(tomas, { budget_minor: 12000, children: 2 });
  await build.createRequest(maya, { note: NOTE });
  const responseId = await build.findResponseId(host, familyRequest);
  await build.createMessage(host, responseId, 'How old are the children?');
  await build.createMessage(tomas, responseId, 'Four and seven.');

  const page = await openApp(host, '/inbox', { role: 'host' });
  await expect(page.getByText('1 message')).toBeVisible();
  await capture(page, 'inbox-new', { height: 1100 });

  await page.getByRole('button', { name: /^Show requests for/ }).click();
  await expect(page.getByRole('radio', { name: 'Garden Studio' })).toBeVisible();
  await capture(page, 'inbox-place-filter');
  await page.getByRole('button', { name: 'Close', exact: true }).click();

  await page.getByRole('button', { name: 'Select' }).click();
  await page.getByRole('checkbox', { name: /Tomás/ }).click();
  await capture(page, 'inbox-selecting');
  await page.getByRole('button', { name: 'Pass 1 request' }).click();
  await expect(page.getByRole('button', { name: 'Yes, pass' })).toBeVisible();
  await capture(page, 'inbox-pass-confirmation');
  await page.getByRole('button', { name: 'Close', exact: true }).click();

  await build.createOffer(host, urgentRequest);
  await build.createOffer(host, familyRequest, { counterMinor: 13500 });
  await page.getByRole('radio', { name: 'Answered' }).click();
  await expect(page.getByText('1 offer')).toBeVisible();
  await capture(page, 'inbox-answered');

  await setOffline(page, true);
  await expect(page.getByRole('status').getByText('Offline')).toBeVisible();
  await capture(page, 'inbox-offline');
});

test('respond for one place', async ({ build, openApp }) => {
  const host = await build.createUser({ display_name: 'Inês' });
  const traveller = await build.createUser();
  const place = await build.createPlace(host, { name: 'Casa das Janelas', distanceKm: 1.2 });
  await build.createPastStay(traveller, place, {
    daysSinceCheckOut: 20,
    travellerStars: 5,
    hostStars: 5,
  });
  const request = await build.createRequest(traveller, { note: NOTE });
  const page = await openApp(host, `/respond/${request.id}`, { role: 'host' });
  await expect(page.getByText('Maya offers')).toBeVisible();
  await capture(page, 'respond');

  await page.getByRole('button', { name: /5\.0 · 1 stay/ }).click();
  await expect(page.getByRole('img', { name: 'Rated 5 out of 5' })).toBeVisible();
  await capture(page, 'guest-reviews');
  await page.getByRole('button', { name: 'Back' }).click();

  await page.getByRole('radio', { name: /^Counter/ }).click();
  await page.getByLabel('Your price per night').fill('85');
  await page.getByRole('button', { name: 'Send counter of €85' }).click();
  await expect(page.getByText(/That’s the traveller’s price/)).toBeVisible();
  await capture(page, 'respond-invalid');

  await page.getByLabel('Your price per night').fill('78');
  await capture(page, 'respond-counter');
  await setOffline(page, true);
  await expect(page.getByText(/Reconnect to answer/)).toBeVisible();
  await capture(page, 'respond-offline');
  await setOffline(page, false);

  await page.getByRole('button', { name: 'Send counter of €78' }).click();
  await expect(page.getByRole('button', { name: 'Send answer' })).toBeVisible();
  await capture(page, 'respond-confirmation');
  await page.getByRole('button', { name: 'Send answer' }).click();
  await expect(page.getByText('Answer sent')).toBeVisible();
  await capture(page, 'respond-answered');

  await expectOk(
    traveller.api.POST('/requests/{id}/cancel', { params: { path: { id: request.id } } }),
  );
  await page.reload();
  await expect(page.getByText('Request cancelled')).toBeVisible();
  await capture(page, 'respond-closed');
});

test('respond in another currency', async ({ build, openApp }) => {
  const host = await build.createUser({ display_name: 'Inês' });
  const traveller = await build.createUser({ display_name: LONG_NAME });
  await build.createPlace(host, { name: LONG_NAME });
  const request = await build.createRequest(traveller, {
    budget_minor: 1_250_000_000,
    currency: 'IDR',
  });
  const page = await openApp(host, `/respond/${request.id}`, { role: 'host' });
  await expect(page.getByText('This request is in IDR')).toBeVisible();
  await capture(page, 'respond-currency', { height: 1000 });
});

test('respond before it has loaded', async ({ build, openApp }) => {
  const { host, request } = await build.createPendingStay();
  const apiPath = `/inbox/${request.id}`;
  const page = await openApp(host, `/respond/${request.id}`, {
    beforeLoad: (newPage) => holdApi(newPage, apiPath),
  });
  await captureLoadingAndError(page, 'respond', apiPath);
});

test('respond for six rooms', async ({ build, openApp }) => {
  const host = await createGuestHouse(build);
  const request = await build.createRequest(await build.createUser(), { note: NOTE });
  const page = await openApp(host, `/respond/${request.id}`, { role: 'host' });
  await page.getByRole('checkbox', { name: 'Counter all' }).click();
  await page.getByLabel('Price per night for all').fill('95');
  await capture(page, 'respond-rooms-shared-price');

  await page.getByRole('checkbox', { name: 'Accept for Room 1' }).click();
  await page.getByLabel('Price per night for Room 2').fill('110');
  await page.getByRole('checkbox', { name: 'Pass for Room 3' }).click();
  await capture(page, 'respond-rooms', { height: 1500 });

  await page.getByRole('button', { name: 'Review 6 answers' }).click();
  await expect(page.getByRole('button', { name: 'Send answers' })).toBeVisible();
  await capture(page, 'respond-rooms-confirmation');
  await page.getByRole('button', { name: 'Send answers' }).click();
  await expect(page.getByText('6 answers sent')).toBeVisible();
  await capture(page, 'respond-rooms-answered');
});

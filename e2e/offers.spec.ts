import type { Page } from '@playwright/test';

import { expect, expectOk, failApi, type Schemas, test } from './support';
import { createTwoOffers } from './support/offers';
import { TEST_API_URL } from './support/settings';

const ADDRESS = 'Rua dos Remédios 84';

function getOfferCards(page: Page) {
  return page.getByTestId('offer-card');
}

function getVisibleText(page: Page, text: string | RegExp) {
  return page.getByText(text).filter({ visible: true });
}

async function bookOffer(page: Page, placeName: string) {
  await page.getByRole('button', { name: `Book ${placeName}` }).click();
  await page.getByRole('button', { name: 'Confirm booking' }).click();
}

test('acceptance 6: booking a counter declines the other offer and notifies its host', async ({
  build,
  openApp,
}) => {
  const { traveller, request, acceptingHost } = await createTwoOffers(build);
  const page = await openApp(traveller, `/requests/${request.id}`);

  await page.getByRole('button', { name: 'Book Casa das Janelas' }).click();
  await expect(page.getByText('€78 × 3 nights')).toBeVisible();
  await expect(page.getByText('Your other offer will be declined.')).toBeVisible();
  await page.getByRole('button', { name: 'Confirm booking' }).click();

  await expect(page).toHaveURL(/\/bookings\//);
  await expect(getVisibleText(page, /^€234$/).first()).toBeVisible();

  await page.getByRole('button', { name: 'Back', exact: true }).click();
  await expect(page.getByRole('button', { name: /Miradouro Rooms/ })).toContainText('Declined');

  const hostPage = await openApp(acceptingHost, '/activity', { role: 'host' });
  await expect(getVisibleText(hostPage, 'Maya booked another place')).toBeVisible();
});

test('acceptance 7: the address and phone appear only after booking', async ({
  build,
  openApp,
}) => {
  const { traveller, request } = await build.createOfferedStay();
  const privateDetails = new RegExp(`${ADDRESS}|961 ?234 ?567`);
  const page = await openApp(traveller, `/requests/${request.id}`);

  await expect(getOfferCards(page)).toHaveCount(1);
  await page.getByRole('link', { name: /Alfama Terrace/ }).click();
  await expect(page.getByText('Hosted by Inês')).toBeVisible();
  await expect(page.getByText(privateDetails)).toHaveCount(0);

  await page.getByRole('button', { name: 'Book', exact: true }).click();
  await page.getByRole('button', { name: 'Confirm booking' }).click();

  await expect(getVisibleText(page, ADDRESS)).toBeVisible();
  await expect(getVisibleText(page, '+351 961 234 567')).toBeVisible();
});

test('acceptance 8: booking a place withdraws its offer on an overlapping request', async ({
  build,
  openApp,
}) => {
  const { traveller, host, request } = await build.createOfferedStay();
  const secondTraveller = await build.createUser({ display_name: 'Tomás' });
  const secondRequest = await build.createRequest(secondTraveller);
  await build.createOffer(host, secondRequest);
  const secondPage = await openApp(secondTraveller, `/requests/${secondRequest.id}`);
  await expect(getOfferCards(secondPage)).toHaveCount(1);

  await bookOffer(await openApp(traveller, `/requests/${request.id}`), 'Alfama Terrace');

  const closedOffer = secondPage.getByRole('button', { name: /Alfama Terrace.*Withdrawn/ });
  await expect(closedOffer).toContainText('No longer available');
  await expect(getOfferCards(secondPage)).toHaveCount(0);
});

test('a traveller compares offers and books from Place detail', async ({
  build,
  openApp,
  area,
}) => {
  const { traveller } = await createTwoOffers(build);
  const page = await openApp(traveller);

  await page.getByRole('button', { name: new RegExp(`${area.cityName}.*2 offers`) }).click();
  await expect(getOfferCards(page).first()).toContainText('Countered · €7 less');

  await page.getByRole('button', { name: 'Type' }).click();
  await page.getByRole('radio', { name: 'Private room' }).click();
  await expect(getOfferCards(page)).toHaveText([/Miradouro Rooms/]);

  await page.getByRole('link', { name: /Miradouro Rooms/ }).click();
  await expect(page.getByText('€255 for 3 nights')).toBeVisible();
  await page.getByRole('button', { name: 'Book', exact: true }).click();
  await page.getByRole('button', { name: 'Confirm booking' }).click();

  await expect(page).toHaveURL(/\/bookings\//);
  await expect(page.getByRole('heading', { name: 'Miradouro Rooms' })).toBeVisible();
});

test('sorting by distance puts the nearest offer on top', async ({ build, openApp }) => {
  const { traveller, request } = await createTwoOffers(build);
  const page = await openApp(traveller, `/requests/${request.id}`);
  await expect(getOfferCards(page)).toHaveCount(2);

  await page.getByRole('radio', { name: 'Distance' }).click();

  // FlashList recycles its rows, so the DOM order is not the order on screen.
  const getTop = async (name: string) =>
    (await getOfferCards(page).filter({ hasText: name }).boundingBox())?.y ?? Number.NaN;
  await expect
    .poll(async () => (await getTop('Miradouro Rooms')) < (await getTop('Casa das Janelas')))
    .toBe(true);
});

test('a price tag on the map leads to its place', async ({ build, openApp }) => {
  const { traveller, request } = await createTwoOffers(build);
  const page = await openApp(traveller, `/requests/${request.id}`);

  await page.getByRole('button', { name: 'Map' }).click();
  await page.getByRole('button', { name: 'Miradouro Rooms, €85 a night' }).click();
  await page.getByRole('button', { name: /Accepted your price.*Miradouro Rooms/ }).click();

  await expect(page.getByRole('heading', { name: 'Miradouro Rooms' })).toBeVisible();
});

test('a declined offer moves to the closed offers', async ({ build, openApp }) => {
  const { traveller, request } = await createTwoOffers(build);
  const page = await openApp(traveller, `/requests/${request.id}`);

  await page.getByRole('button', { name: 'Decline Casa das Janelas' }).click();
  await page.getByRole('button', { name: 'Decline offer' }).click();

  await expect(getOfferCards(page)).toHaveText([/Miradouro Rooms/]);
  await page.getByRole('button', { name: '1 closed offer' }).click();
  await expect(page.getByText('You declined this offer')).toBeVisible();
});

test('cancelling a request declines its offers and allows posting again', async ({
  build,
  openApp,
}) => {
  const { traveller, request } = await build.createOfferedStay();
  const page = await openApp(traveller, `/requests/${request.id}`);
  await expect(getOfferCards(page)).toHaveCount(1);

  await page.getByRole('button', { name: 'Cancel request' }).click();
  await page.getByRole('dialog').getByRole('button', { name: 'Cancel request' }).click();

  await expect(page.getByText('You cancelled this request')).toBeVisible();
  await expect(page.getByRole('button', { name: /Alfama Terrace/ })).toContainText('Declined');
  await page.getByRole('button', { name: 'Post again', exact: true }).click();
  await expect(page).toHaveURL('/requests/new/details');
});

test('losing the booking race shows the reason in the sheet', async ({ build, openApp }) => {
  const { traveller, host, request } = await build.createOfferedStay();
  const rival = await build.createUser();
  const rivalOfferId = await build.createOffer(host, await build.createRequest(rival));
  const page = await openApp(traveller, `/requests/${request.id}`);
  await page.getByRole('button', { name: 'Book Alfama Terrace' }).click();

  await build.createBooking(rival, rivalOfferId);
  await page.getByRole('button', { name: 'Confirm booking' }).click();

  await expect(
    page.getByRole('dialog').getByText('This place is no longer available'),
  ).toBeInViewport();
});

test('a double tap on Confirm makes one booking', async ({ build, openApp }) => {
  const { traveller, request } = await build.createOfferedStay();
  const page = await openApp(traveller, `/requests/${request.id}`);
  await page.getByRole('button', { name: 'Book Alfama Terrace' }).click();

  await page.getByRole('button', { name: 'Confirm booking' }).dblclick();

  await expect(page).toHaveURL(/\/bookings\//);
  const query = { role: 'traveller', group: 'confirmed' } as const;
  const { results } = await expectOk(traveller.api.GET('/bookings', { params: { query } }));
  expect(results).toHaveLength(1);
});

test('a server error shows above the sheet, which stays open for a retry', async ({
  build,
  openApp,
}) => {
  const { traveller, request } = await build.createOfferedStay();
  const page = await openApp(traveller, `/requests/${request.id}`);
  const restoreApi = await failApi(page, /\/book$/);

  await bookOffer(page, 'Alfama Terrace');

  // A click succeeds only when nothing covers the toast.
  await page.getByRole('alert').getByRole('button').click();
  await restoreApi();
  await page.getByRole('button', { name: 'Confirm booking' }).click();
  await expect(page).toHaveURL(/\/bookings\//);
});

test('a list of 2,000 offers mounts only the rows near the screen', async ({ build, openApp }) => {
  const offerCount = 2000;
  const pageSize = 1000;
  const { traveller, request } = await build.createOfferedStay();
  const params = { path: { id: request.id } };
  const { results } = await expectOk(traveller.api.GET('/requests/{id}/responses', { params }));
  const offers = Array.from({ length: offerCount }).flatMap((_, index): Schemas['Offer'][] =>
    results.map((offer) => ({
      ...offer,
      id: `offer-${index}`,
      place: { ...offer.place, id: `place-${index}`, name: `Place ${index + 1}` },
    })),
  );
  const page = await openApp(traveller, `/requests/${request.id}`, {
    beforeLoad: (newPage) =>
      newPage.route(`${TEST_API_URL}/requests/${request.id}/responses?*`, (route) => {
        const start = Number(new URL(route.request().url()).searchParams.get('cursor'));
        const end = start + pageSize;
        return route.fulfill({
          headers: { 'Access-Control-Allow-Origin': '*' },
          json: { results: offers.slice(start, end), next: end < offerCount ? String(end) : null },
        });
      }),
  });
  await expect(page.getByText('Place 1', { exact: true })).toBeVisible();

  await expect(async () => {
    await page.getByTestId('offer-list').evaluate((list) => {
      list.scrollTop = list.scrollHeight;
    });
    await expect(page.getByText('Place 2000')).toBeVisible({ timeout: 500 });
  }).toPass();

  expect(await getOfferCards(page).count()).toBeLessThan(15);
});

import {
  capture,
  expect,
  expectOk,
  failApi,
  getDateFromToday,
  holdApi,
  offsetCoordinate,
  runJsonCommand,
  setOffline,
  test,
} from '../support';
import type { Area } from '../support/area';
import type { createBuilders } from '../support/builders';
import { captureLoadingAndError } from '../support/capture';
import { createPhotoFiles } from '../support/photos';
import { TEST_API_URL } from '../support/settings';
import { doubleTextSize } from '../support/text-size';

const LONG_NAME = 'The Very Sunny Penthouse Above the Old Cathedral Rose Garden';
const LOAD_ERROR_TIMEOUT_MS = 15_000;

/** Creates a request that reached eight places: three offers, a question and two passes. */
async function createBusyRequest(build: ReturnType<typeof createBuilders>, area: Area) {
  const traveller = await build.createUser();
  const host = await build.createUser({ display_name: 'Inês' });
  const casa = await build.createPlace(host, {
    name: 'Casa das Janelas',
    description:
      'A bright two-bedroom flat on the second floor of a tiled townhouse, with tall windows over a quiet lane. The tram stops at the corner and the market is five minutes downhill.',
    bedroom_count: 2,
    bed_count: 3,
    amenities: ['wifi', 'kitchen', 'washer', 'air_conditioning', 'balcony', 'self_check_in'],
    ...offsetCoordinate(area, 1, 1.5),
  });
  const createPlace = (name: string, northKm: number, eastKm: number, fields = {}) =>
    build.createPlace(host, { name, ...offsetCoordinate(area, northKm, eastKm), ...fields });
  const rooms = await createPlace('Miradouro Rooms', 2.5, -1, { place_type: 'private_room' });
  const villa = await createPlace('Villa Laranjeira', -0.5, -3, { place_type: 'house' });
  const hotel = await createPlace('Hotel do Cais', 2, 2, { place_type: 'hotel_room' });
  const cabin = await createPlace('Monsanto Cabin', 3, -3, { place_type: 'cabin' });
  const hostel = await createPlace('Tram 28 Hostel', 1, 0, { place_type: 'shared_room' });
  await createPlace('Graça Loft', 1, 1);
  await createPlace('Estrela Studio', 0, -2);

  const request = await build.createRequest(traveller, {
    radius_km: 5,
    note: 'We arrive by train around 6 pm and would love somewhere quiet.',
  });
  const responseId = await build.createOffer(host, request, { place: casa, counterMinor: 7800 });
  await build.createOffer(host, request, { place: rooms });
  await build.createOffer(host, request, { place: villa, counterMinor: 11_000 });
  const hotelResponseId = await build.findResponseId(host, request, hotel);
  await build.createMessage(host, hotelResponseId, 'Would two single beds suit you?');
  for (const place of [cabin, hostel]) {
    const path = { id: await build.findResponseId(host, request, place) };
    await expectOk(host.api.POST('/responses/{id}/pass', { params: { path } }));
  }
  return { traveller, host, casa, rooms, request, responseId };
}

test('Home without requests', async ({ build, openApp }) => {
  const traveller = await build.createUser();
  let releaseApi = async () => {};
  const page = await openApp(traveller, '/', {
    beforeLoad: async (newPage) => (releaseApi = await holdApi(newPage, '/requests')),
  });
  await expect(page.getByRole('heading', { name: 'Your requests' })).toBeVisible();
  await capture(page, 'home-loading');
  await releaseApi();
  await expect(page.getByText('No requests yet')).toBeVisible();
  await capture(page, 'home-empty');

  const failingPage = await openApp(traveller, '/', {
    beforeLoad: (newPage) => failApi(newPage, '/requests'),
  });
  await expect(failingPage.getByText('That didn’t load')).toBeVisible({
    timeout: LOAD_ERROR_TIMEOUT_MS,
  });
  await capture(failingPage, 'home-error');
});

test('Home with a request in each state', async ({ build, openApp, area }) => {
  const { traveller, host, rooms } = await createBusyRequest(build, area);
  const dates = { check_in: getDateFromToday(40), check_out: getDateFromToday(42) };
  const bookedRequest = await build.createRequest(traveller, { ...dates, budget_minor: 7000 });
  await build.createBooking(
    traveller,
    await build.createOffer(host, bookedRequest, { place: rooms }),
  );
  const expired = await runJsonCommand<{ request_id: string }>(
    'create_expired_request',
    `--traveller=${traveller.email}`,
    `--place=${rooms.id}`,
  );

  const page = await openApp(traveller);
  await expect(page.getByText('3 offers')).toBeVisible();
  await capture(page, 'home');
  await setOffline(page, true);
  await expect(page.getByText('Offline')).toBeVisible();
  await capture(page, 'home-offline');
  await setOffline(page, false);

  await page.goto(`/requests/${expired.request_id}`);
  await expect(page.getByText('This request expired')).toBeVisible();
  await capture(page, 'request-expired');
});

test('Request detail with offers', async ({ build, openApp, area }) => {
  const { traveller, request, responseId } = await createBusyRequest(build, area);
  const page = await openApp(traveller, `/requests/${request.id}`);
  const closeSheet = async () => {
    await page.getByRole('button', { name: 'Close', exact: true }).click();
    await expect(page.getByRole('dialog')).toBeHidden();
  };
  await expect(page.getByText('Casa das Janelas')).toBeVisible();
  await capture(page, 'request');

  for (const [buttonName, screenshotName] of [
    ['Request details', 'request-terms'],
    ['1 place is chatting', 'request-questions'],
    ['Type', 'request-type-filter'],
    ['Book Casa das Janelas', 'book-confirm'],
    ['Decline Casa das Janelas', 'decline-confirm'],
    ['Cancel request', 'cancel-confirm'],
  ] as const) {
    await page.getByRole('button', { name: buttonName }).click();
    await expect(page.getByRole('button', { name: 'Close', exact: true })).toBeInViewport();
    await capture(page, screenshotName);
    await closeSheet();
  }

  await page.getByRole('button', { name: '2 places passed' }).click();
  await expect(page.getByText('Monsanto Cabin')).toBeVisible();
  await capture(page, 'request-unfolded', { height: 1900 });

  await setOffline(page, true);
  await page.getByRole('heading', { name: '3 offers' }).scrollIntoViewIfNeeded();
  await capture(page, 'request-offline');
  await setOffline(page, false);

  await page.getByRole('button', { name: 'Map' }).click();
  await expect(page.getByRole('button', { name: 'Miradouro Rooms, €85 a night' })).toBeVisible();
  await capture(page, 'offer-map');

  await build.createBooking(traveller, responseId);
  await page.goto(`/requests/${request.id}`);
  await expect(page.getByText('Villa Laranjeira')).toBeVisible();
  await expect(page.getByText('You booked this stay')).toBeVisible();
  await capture(page, 'request-booked');
});

test('Request detail without offers', async ({ build, openApp }) => {
  const { traveller, request } = await build.createPendingStay();
  let releaseApi = async () => {};
  const page = await openApp(traveller, `/requests/${request.id}`, {
    beforeLoad: async (newPage) => (releaseApi = await holdApi(newPage, /^\/requests/)),
  });
  await expect(page.getByRole('heading', { name: 'Your request', exact: true })).toBeVisible();
  await capture(page, 'request-loading');
  await releaseApi();
  await expect(page.getByText('Sent to 1 place')).toBeVisible();
  await capture(page, 'request-waiting');

  await page.getByRole('button', { name: 'Cancel request' }).click();
  await page.getByRole('dialog').getByRole('button', { name: 'Cancel request' }).click();
  await expect(page.getByText('You cancelled this request')).toBeVisible();
  await expect(page.getByRole('dialog')).toBeHidden();
  await capture(page, 'request-cancelled');
});

test('Place detail', async ({ build, openApp, area }) => {
  const { traveller, host, casa, responseId } = await createBusyRequest(build, area);
  const guest = await build.createUser({ display_name: 'Anika' });
  await build.createPastStay(guest, casa, {
    daysSinceCheckOut: 3,
    travellerStars: 5,
    hostStars: 5,
  });
  const page = await openApp(traveller, `/offers/${responseId}`);
  await expect(page.getByText('Anika')).toBeVisible();
  await capture(page, 'place');
  await capture(page, 'place-whole', { height: 1900 });
  await page.getByText('Anika').scrollIntoViewIfNeeded();
  await capture(page, 'place-scrolled');

  await page.getByRole('button', { name: 'Book', exact: true }).click();
  const params = { path: { id: casa.id } };
  await expectOk(host.api.PATCH('/places/{id}', { params, body: { active: false } }));
  await page.getByRole('button', { name: 'Confirm booking' }).click();
  await expect(page.getByText('This place is no longer available')).toBeVisible();
  await capture(page, 'book-conflict');
  await page.getByRole('button', { name: 'Go back' }).click();
  await expect(page.getByRole('dialog')).toBeHidden();
  await capture(page, 'place-withdrawn');
});

test('a place with photos', async ({ build, openApp }) => {
  const { traveller, host, place, request } = await build.createOfferedStay();
  const page = await openApp(traveller);
  for (const file of await createPhotoFiles(page, 3)) {
    const upload = await page.request.post(`${TEST_API_URL}/places/${place.id}/photos`, {
      headers: { Authorization: `Bearer ${host.token}` },
      multipart: { file },
    });
    await expect(upload).toBeOK();
  }

  await page.goto(`/requests/${request.id}`);
  await expect(page.getByTestId('offer-card').locator('img')).toBeVisible();
  await capture(page, 'photo-request');
  await page.getByRole('link', { name: /Alfama Terrace/ }).click();
  await expect(page.getByText('1 / 3')).toBeVisible();
  await capture(page, 'photo-place');
  await page.getByRole('img', { name: 'Photo 2 of 3' }).scrollIntoViewIfNeeded();
  await expect(page.getByText('2 / 3')).toBeVisible();
});

test('a long name and a large amount', async ({ build, openApp }) => {
  const traveller = await build.createUser();
  const host = await build.createUser({ display_name: 'Inês' });
  await build.createPlace(host, { name: LONG_NAME, place_type: 'hotel_room' });
  const request = await build.createRequest(traveller, {
    currency: 'IDR',
    budget_minor: 1_100_000_000,
    children: 2,
    check_in: getDateFromToday(1),
    check_out: getDateFromToday(8),
  });
  await build.createOffer(host, request, { counterMinor: 1_250_000_000 });

  const page = await openApp(traveller);
  await expect(page.getByText('1 offer')).toBeVisible();
  await capture(page, 'long-home');
  await page.getByText('1 offer').click();
  await expect(page.getByText(LONG_NAME)).toBeVisible();
  await capture(page, 'long-request');
  await page.getByText(LONG_NAME).click();
  await expect(page.getByText('Hosted by Inês')).toBeVisible();
  await capture(page, 'long-place');
  await page.getByRole('button', { name: 'Book', exact: true }).click();
  await expect(page.getByRole('button', { name: 'Confirm booking' })).toBeInViewport();
  await capture(page, 'long-book-confirm');
});

test('200% text', async ({ build, openApp, area }) => {
  const { traveller } = await createBusyRequest(build, area);
  const page = await openApp(traveller);
  await expect(page.getByText('3 offers')).toBeVisible();
  await doubleTextSize(page);
  await capture(page, 'large-text-home');
  await page.getByText('3 offers').click();
  await expect(page.getByText('Casa das Janelas')).toBeVisible();
  await capture(page, 'large-text-request', { height: 1400 });
  await page.getByText('Casa das Janelas').click();
  await expect(page.getByText('Hosted by Inês')).toBeVisible();
  await capture(page, 'large-text-place', { height: 1400 });
  await page.getByRole('button', { name: 'Book', exact: true }).click();
  await expect(page.getByRole('button', { name: 'Confirm booking' })).toBeInViewport();
  await capture(page, 'large-text-book-confirm');
});

for (const [screenName, apiPath] of [
  ['place', /^\/responses\/[^/]+$/],
  ['offer-list', /\/responses$/],
  ['offer-map', /\/responses$/],
] as const) {
  test(`${screenName} while loading and after an error`, async ({ build, openApp }) => {
    const { traveller, request, responseId } = await build.createOfferedStay();
    const paths = {
      place: `/offers/${responseId}`,
      'offer-list': `/requests/${request.id}`,
      'offer-map': `/requests/${request.id}/map`,
    };
    const page = await openApp(traveller, paths[screenName], {
      beforeLoad: (phone) => holdApi(phone, apiPath),
    });
    await captureLoadingAndError(page, screenName, apiPath);
  });
}

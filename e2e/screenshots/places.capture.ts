import type { Page } from '@playwright/test';

import {
  capture,
  expect,
  expectOk,
  failApi,
  holdApi,
  setOffline,
  test,
  type Schemas,
} from '../support';
import { createPhotoFiles, DAMAGED_PHOTO, pickPhotos } from '../support/photos';
import {
  dropPlacePin,
  fillRequiredPlaceFields,
  getNextMonthDates,
  selectDays,
} from '../support/place-editor';
import { TEST_API_URL } from '../support/settings';

const EDITOR_HEIGHT = 3100;
const LONG_NAME = 'The Very Quiet Garden Apartment behind the Old Tram Terminus';

/** Changes a reply, for states that need another site's calendar. */
async function extendReply<Body>(page: Page, apiPath: string, extend: (body: Body) => Body) {
  await page.route(`${TEST_API_URL}${apiPath}`, async (route) => {
    const response = await route.fetch();
    await route.fulfill({ response, json: extend(await response.json()) });
  });
}

test('loading and error', async ({ build, openApp }) => {
  const host = await build.createUser();
  const { id } = await build.createPlace(host);
  const paths = {
    list: '/places',
    editor: `/places/${id}`,
    calendar: `/places/${id}/calendar`,
    sync: `/places/${id}/calendar-sync`,
  };
  for (const [name, path] of Object.entries(paths)) {
    const page = await openApp(host, path, { beforeLoad: (page) => holdApi(page, /^\/places/) });
    await expect(page.getByRole('progressbar', { name: 'Loading' })).toBeVisible();
    await capture(page, `${name}-loading`);
  }
  const page = await openApp(host, '/places', {
    beforeLoad: (page) => failApi(page, '/places', 400),
  });
  await expect(page.getByRole('button', { name: 'Try again' })).toBeVisible();
  await capture(page, 'list-error');
});

test('list', async ({ build, openApp }) => {
  const host = await build.createUser();
  const page = await openApp(host, '/places');
  await expect(page.getByText('No places yet')).toBeVisible();
  await capture(page, 'list-empty');

  await build.createPlace(host);
  await page.reload();
  await expect(page.getByText('Keep your nights up to date')).toBeVisible();
  await capture(page, 'list-one-place');

  await build.createPlace(host, { name: LONG_NAME, place_type: 'house', active: false });
  const cardsPage = await openApp(host, '/places');
  await expect(cardsPage.getByText('1 active · 1 paused')).toBeVisible();
  await capture(cardsPage, 'list-cards');

  for (const number of [1, 2, 3, 4]) {
    await build.createPlace(host, { name: `Miradouro Room ${number}`, place_type: 'private_room' });
  }
  const rowsPage = await openApp(host, '/places');
  await expect(rowsPage.getByText('Miradouro Room 4')).toBeVisible();
  await capture(rowsPage, 'list-rows');
  await rowsPage.getByRole('textbox').fill('Sintra');
  await expect(rowsPage.getByText('No places match')).toBeVisible();
  await capture(rowsPage, 'list-no-match');
});

test('new place', async ({ build, openApp }) => {
  const page = await openApp(await build.createUser(), '/places/new');
  await expect(page.getByText('About the place')).toBeVisible();
  await capture(page, 'new', { height: EDITOR_HEIGHT });
  await page.getByRole('button', { name: 'Add place' }).click();
  await expect(page.getByText('Give your place a name.')).toBeVisible();
  await capture(page, 'new-invalid');

  await dropPlacePin(page);
  await capture(page, 'pin-picker');
  await page.getByRole('button', { name: 'Close' }).click();
  await page.getByRole('button', { name: /^Check-in from/ }).click();
  await expect(page.getByRole('radio', { name: '16:00' })).toBeVisible();
  await capture(page, 'time-sheet');
});

test('photos', async ({ build, openApp }) => {
  const page = await openApp(await build.createUser(), '/places/new');
  await fillRequiredPlaceFields(page);
  await pickPhotos(page, [...(await createPhotoFiles(page, 4)), DAMAGED_PHOTO]);
  await page.getByRole('button', { name: 'Photo 3' }).click();
  await expect(page.getByText('Make it the cover')).toBeVisible();
  await capture(page, 'photo-sheet');
  await page.getByRole('button', { name: 'Close' }).click();

  const releaseUploads = await holdApi(page, /\/photos$/);
  await page.getByRole('button', { name: 'Add place' }).click();
  await expect(page.getByText('Uploading photo 1 of 5')).toBeVisible();
  await capture(page, 'photos-uploading');
  await releaseUploads();
  await expect(page.getByText(/1 photo didn’t upload/)).toBeVisible();
  await capture(page, 'photos-failed');
});

test('editor', async ({ build, openApp }) => {
  const { host, place } = await build.createBookedStay({
    amenities: ['wifi', 'kitchen', 'balcony'],
    arrival_instructions: 'Second floor. The key box is left of the green door.',
  });
  const page = await openApp(host, `/places/${place.id}`);
  await expect(page.getByText('The pin is fixed')).toBeVisible();
  await capture(page, 'editor', { height: EDITOR_HEIGHT });

  await page.getByRole('switch').click();
  await page.getByRole('button', { name: 'Save changes' }).click();
  await expect(page.getByText('Pause this place?')).toBeVisible();
  await capture(page, 'editor-pause');
  await page.getByRole('button', { name: 'Cancel' }).click();
  await setOffline(page, true);
  await expect(page.getByText('Pause this place?')).toBeHidden();
  await capture(page, 'editor-offline');
});

test('calendar', async ({ build, openApp }) => {
  const [traveller, host] = await Promise.all([build.createUser(), build.createUser()]);
  const { id } = await build.createPlace(host);
  const [checkIn, checkOut] = getNextMonthDates(5, 9);
  const request = await build.createRequest(traveller, { check_in: checkIn, check_out: checkOut });
  await build.createBooking(traveller, await build.createOffer(host, request));
  const body = { dates_to_block: getNextMonthDates(12, 13, 14) };
  await expectOk(host.api.PATCH('/places/{id}/blocked-dates', { params: { path: { id } }, body }));

  async function openWithImportedDays(...days: number[]) {
    const blocks = getNextMonthDates(...days).map((date) => ({ date, reason: 'feed' as const }));
    const page = await openApp(host, `/places/${id}/calendar`, {
      beforeLoad: (page) =>
        extendReply<Schemas['PlaceCalendar']>(page, `/places/${id}/blocked-dates`, (calendar) => ({
          ...calendar,
          blocked_dates: [...calendar.blocked_dates, ...blocks],
        })),
    });
    await page.getByRole('button', { name: 'Next month' }).click();
    return page;
  }

  const page = await openWithImportedDays(22, 23, 24, 25);
  await capture(page, 'calendar');
  await selectDays(page, 13, 17);
  await capture(page, 'calendar-selection');
  await capture(await openWithImportedDays(8, 9, 10), 'calendar-conflict');
});

test('calendar sync', async ({ build, openApp }) => {
  const host = await build.createUser();
  const { id } = await build.createPlace(host);
  const path = `/places/${id}/calendar-sync`;
  const emptyPage = await openApp(host, path);
  await expect(emptyPage.getByText('Copy link')).toBeVisible();
  await capture(emptyPage, 'sync-empty');
  await emptyPage.getByRole('button', { name: 'Connect a calendar' }).click();
  await emptyPage.getByRole('button', { name: 'Connect', exact: true }).click();
  await expect(emptyPage.getByText(/^Paste the whole link/)).toBeVisible();
  await capture(emptyPage, 'sync-add');

  const syncedAt = new Date(Date.now() - 5 * 60_000).toISOString();
  const result = { is_sync_requested: false, last_attempt_at: syncedAt, last_success_at: syncedAt };
  const feeds: Schemas['CalendarFeed'][] = [
    { ...result, id: '1', hostname: 'airbnb.com', last_error: null, night_count: 14 },
    { ...result, id: '2', hostname: 'ical.booking.com', last_error: 'http_error', night_count: 6 },
  ];
  const page = await openApp(host, path, {
    beforeLoad: (page) =>
      extendReply<Schemas['CalendarSync']>(page, path, (sync) => ({ ...sync, feeds })),
  });
  await expect(page.getByText('Sync failed')).toBeVisible();
  await capture(page, 'sync', { height: 950 });
});

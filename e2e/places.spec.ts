import { expect, expectOk, failApi, setOffline, test, type TestUser } from './support';
import { createPhotoFiles, DAMAGED_PHOTO, pickPhotos } from './support/photos';
import { fillRequiredPlaceFields, getNextMonthDates, selectDays } from './support/place-editor';
import { TEST_API_URL } from './support/settings';

async function fetchPlaces(host: TestUser) {
  const { results } = await expectOk(host.api.GET('/places'));
  return Promise.all(
    results.map(({ id }) => expectOk(host.api.GET('/places/{id}', { params: { path: { id } } }))),
  );
}

test('a host adds a first place with photos', async ({ build, openApp, area }) => {
  const host = await build.createUser();
  const page = await openApp(host, '/places');
  await page.getByRole('button', { name: 'Add a place' }).first().click();

  await pickPhotos(page, await createPhotoFiles(page, 3));
  await fillRequiredPlaceFields(page);
  await page.getByRole('button', { name: 'Increase Guests' }).click();
  await page.getByRole('checkbox', { name: 'Wi-Fi' }).click();
  await page.getByRole('button', { name: 'Add place' }).click();
  await page.getByRole('button', { name: 'Not now' }).click();

  const card = page.getByRole('button', { name: /^Casa das Janelas Apartment/ });
  await expect(card).toContainText(`Apartment · sleeps 3 · ${area.cityName}`);
  await expect(card.locator('img')).toHaveJSProperty('naturalWidth', 800);
  const [place] = await fetchPlaces(host);
  expect(place).toMatchObject({ amenities: ['wifi'], photos: [{}, {}, {}] });
});

test('a photo that fails leaves one place, and the editor open', async ({ build, openApp }) => {
  const host = await build.createUser();
  const page = await openApp(host, '/places/new');
  await pickPhotos(page, [DAMAGED_PHOTO, ...(await createPhotoFiles(page, 1))]);
  await fillRequiredPlaceFields(page);

  await page.getByRole('button', { name: 'Add place' }).click();
  await expect(page.getByText(/^Photo 1: We can’t read this file/)).toBeVisible();
  await page.getByRole('button', { name: /^Photo 1/ }).click();
  await page.getByRole('button', { name: 'Remove photo' }).click();
  await page.getByRole('button', { name: 'Save changes' }).click();

  await expect(page.getByText('Casa das Janelas was added.')).toBeVisible();
  expect(await fetchPlaces(host)).toMatchObject([{ photos: [{}] }]);
});

test('a host reorders and removes stored photos', async ({ build, openApp }) => {
  const host = await build.createUser();
  const { id } = await build.createPlace(host);
  const page = await openApp(host, `/places/${id}`);
  await pickPhotos(page, await createPhotoFiles(page, 3));
  await page.getByRole('button', { name: 'Save changes' }).click();
  await page.getByRole('button', { name: /^Alfama Terrace/ }).click();
  const [first, , third] = (await fetchPlaces(host)).flatMap((place) => place.photos);

  await page.getByRole('button', { name: 'Photo 3' }).click();
  await page.getByRole('button', { name: 'Make it the cover' }).click();
  await page.getByRole('button', { name: 'Photo 3' }).click();
  await page.getByRole('button', { name: 'Remove photo' }).click();
  await page.getByRole('button', { name: 'Save changes' }).click();

  await expect(page.getByRole('heading', { name: 'My places' })).toBeVisible();
  expect(await fetchPlaces(host)).toMatchObject([{ photos: [third, first] }]);
});

test('an edit survives a server error and shows in the list', async ({ build, openApp }) => {
  const host = await build.createUser();
  const { id } = await build.createPlace(host);
  const page = await openApp(host, '/places');
  await page.getByRole('button', { name: /^Alfama Terrace/ }).click();
  await page.getByRole('textbox', { name: 'Name' }).fill('Alfama Rooftop');
  const restoreApi = await failApi(page, `/places/${id}`);
  await page.getByRole('button', { name: 'Save changes' }).click();
  await expect(page.getByText(/Something went wrong/)).toBeVisible();

  await restoreApi();
  await page.getByRole('button', { name: 'Save changes' }).click();

  await expect(page.getByRole('button', { name: /^Alfama Rooftop/ })).toBeVisible();
});

test('leaving with unsaved changes asks first', async ({ build, openApp }) => {
  const host = await build.createUser();
  await build.createPlace(host);
  const page = await openApp(host, '/places');
  await page.getByRole('button', { name: /^Alfama Terrace/ }).click();
  await page.getByRole('textbox', { name: 'Name' }).fill('Never saved');

  await page.getByRole('button', { name: 'Back' }).click();
  await page.getByRole('button', { name: 'Discard' }).click();

  await expect(page.getByRole('button', { name: /^Alfama Terrace/ })).toBeVisible();
});

test('pausing a place withdraws its offer', async ({ build, openApp }) => {
  const { traveller, host, place, responseId } = await build.createOfferedStay();
  const page = await openApp(host, `/places/${place.id}`);

  await page.getByRole('switch', { name: 'Receive requests' }).click();
  await page.getByRole('button', { name: 'Save changes' }).click();
  await page.getByRole('button', { name: 'Save and pause' }).click();

  await expect(page.getByRole('button', { name: /^Alfama Terrace/ })).toContainText('Paused');
  const params = { path: { id: responseId } };
  const response = await expectOk(traveller.api.GET('/responses/{id}', { params }));
  expect(response.state).toBe('withdrawn');
});

test('a host duplicates a place and deletes the copy', async ({ build, openApp }) => {
  const host = await build.createUser();
  const { id } = await build.createPlace(host);
  const page = await openApp(host, `/places/${id}`);

  await page.getByRole('button', { name: /^Duplicate/ }).click();
  await page.getByRole('button', { name: 'Make a copy' }).click();
  await expect(page.getByRole('textbox', { name: 'Name' })).toHaveValue('Alfama Terrace (copy)');
  await page.getByRole('button', { name: 'Delete place' }).click();
  await page.getByRole('button', { name: 'Delete', exact: true }).click();

  await expect(page.getByText('1 active', { exact: true })).toBeVisible();
  await expect(page.getByRole('button', { name: /^Alfama Terrace/ })).toHaveCount(1);
});

test('a host blocks a range and frees one night of it', async ({ build, openApp }) => {
  const host = await build.createUser();
  const { id } = await build.createPlace(host);
  const page = await openApp(host, '/places');
  await page.getByRole('button', { name: 'Calendar of Alfama Terrace' }).click();
  await page.getByRole('button', { name: 'Next month' }).click();

  await selectDays(page, 10, 12);
  await page.getByRole('button', { name: 'Block 3 nights' }).click();
  await expect(page.getByText('3 nights · Blocked by you')).toBeVisible();
  await selectDays(page, 11);
  await page.getByRole('button', { name: 'Free 1 night' }).click();

  await expect(page.getByText('1 night · Blocked by you')).toHaveCount(2);
  const params = { path: { id } };
  const calendar = await expectOk(host.api.GET('/places/{id}/blocked-dates', { params }));
  expect(calendar.blocked_dates.map(({ date }) => date)).toEqual(getNextMonthDates(10, 12));
});

test('offline, the calendar shows but cannot change', async ({ build, openApp }) => {
  const host = await build.createUser();
  const { id } = await build.createPlace(host);
  const page = await openApp(host, `/places/${id}/calendar`);
  await page.getByRole('button', { name: 'Next month' }).click();

  await setOffline(page, true);
  await selectDays(page, 10);

  await expect(page.getByRole('button', { name: 'Block 1 night' })).toBeDisabled();
  await expect(page.getByText('You can change nights once you’re back online.')).toBeVisible();
});

test('a failing feed shows its error', async ({ build, openApp }) => {
  const host = await build.createUser();
  const { id } = await build.createPlace(host);
  const page = await openApp(host, `/places/${id}/calendar-sync`);
  // The test server's own loopback address, which the importer refuses without connecting.
  const feedUrl = `https://127.0.0.1:${new URL(TEST_API_URL).port}/calendar.ics`;

  await page.getByRole('button', { name: 'Connect a calendar' }).click();
  await page.getByRole('textbox', { name: 'Calendar link' }).fill(feedUrl);
  await page.getByRole('button', { name: 'Connect', exact: true }).click();

  await expect(page.getByText('Sync failed')).toBeVisible();
  await expect(page.getByText('This link doesn’t lead to a public, secure address.')).toBeVisible();
});

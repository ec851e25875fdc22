import type { Page } from '@playwright/test';

import { expect, expectOk, test } from './support';
import {
  dragRadius,
  getButton,
  getDateNextMonth,
  getVisibleText,
  pickDates,
} from './support/new-request';

const MAP_PATH = '/requests/new/map';
const BUDGET_LABEL = 'Your price per night';
const NOTE_LABEL = 'Add a note for hosts (optional)';

async function openDetails(page: Page) {
  await getButton(page, 'Next').click();
  await pickDates(page);
}

test.describe('with places at 2, 8 and 20 km', () => {
  let blockNight: (date: string) => Promise<unknown>;

  test.beforeEach(async ({ build }) => {
    const host = await build.createUser({ display_name: 'Inês' });
    const { id } = await build.createPlace(host, { distanceKm: 2 });
    await build.createPlace(host, { distanceKm: 8 });
    await build.createPlace(host, { distanceKm: 20 });
    blockNight = (date) =>
      expectOk(
        host.api.PATCH('/places/{id}/blocked-dates', {
          params: { path: { id } },
          body: { dates_to_block: [date] },
        }),
      );
  });

  test('10 km reaches 2 places, whatever the budget', async ({ build, openApp }) => {
    const page = await openApp(await build.createUser(), MAP_PATH);
    await expect(page.getByText('1 place in range')).toBeVisible();
    await dragRadius(page, 10);
    await expect(page.getByText('2 places in range')).toBeVisible();
    await openDetails(page);
    await page.getByLabel(BUDGET_LABEL).fill('85');
    await expect(page.getByText('Reaches 2 places')).toBeVisible();

    await page.getByLabel(BUDGET_LABEL).fill('5');

    await expect(page.getByText('€15 for 3 nights')).toBeVisible();
    await expect(page.getByText('Reaches 2 places')).toBeVisible();
    await expect(getButton(page, 'Send request')).toBeEnabled();
  });

  test('a place blocked on one of the nights is not counted', async ({ build, openApp }) => {
    await blockNight(getDateNextMonth(12));
    const page = await openApp(await build.createUser(), MAP_PATH);
    await expect(page.getByText('1 place in range')).toBeVisible();
    await dragRadius(page, 10);

    await openDetails(page);

    await expect(page.getByText('Reaches 1 place', { exact: true })).toBeVisible();
  });

  test('zero reach disables Send and shows the hint', async ({ build, openApp }) => {
    await blockNight(getDateNextMonth(10));
    const page = await openApp(await build.createUser(), MAP_PATH);

    await openDetails(page);

    await expect(page.getByText('Reaches 0 places')).toBeVisible();
    await expect(page.getByText('Widen the distance to reach a place')).toBeVisible();
    await expect(getButton(page, 'Send request')).toBeDisabled();
  });

  test('dragging the pin updates the count', async ({ build, openApp }) => {
    const page = await openApp(await build.createUser(), MAP_PATH);
    await expect(page.getByText('1 place in range')).toBeVisible();
    const pin = page.getByTestId('map-pin');
    await pin.hover();
    const { x, y } = await pin.evaluate((element) => element.getBoundingClientRect());

    // 5 km is 150 points here, so the pin ends between the two nearest places.
    await page.mouse.down();
    await page.mouse.move(x + 22, y + 28 - 150, { steps: 20 });
    await page.mouse.up();

    await expect(page.getByText('2 places in range')).toBeVisible();
  });

  test('Send opens the request, and Back returns to Home', async ({ build, openApp, area }) => {
    const traveller = await build.createUser();
    const page = await openApp(traveller);
    await getButton(page, 'Post a stay').first().click();
    await openDetails(page);
    await page.getByLabel(BUDGET_LABEL).fill('85,50');
    await page.getByLabel(NOTE_LABEL).fill('We arrive by train.');

    await getButton(page, 'Send request').dblclick();

    await expect(page.getByText('Sent to 1 place').first()).toBeVisible();
    const { results } = await expectOk(traveller.api.GET('/requests'));
    expect(results).toMatchObject([
      { lat: area.lat, radius_km: 5, budget_minor: 8550, note: 'We arrive by train.' },
    ]);
    await expect(page).toHaveURL(`/requests/${results[0]?.id}`);
    await getButton(page, 'Not now').click();
    await getButton(page, 'Back').click();
    await expect(page.getByRole('heading', { name: 'Your requests' })).toBeVisible();
  });

  for (const timezoneId of ['America/Los_Angeles', 'Pacific/Auckland']) {
    test(`the picked dates are sent unchanged from ${timezoneId}`, async ({ build, openApp }) => {
      const traveller = await build.createUser();
      const page = await openApp(traveller, MAP_PATH, { contextOptions: { timezoneId } });
      await openDetails(page);
      await expect(getButton(page, /^Check-in: \w+ 10 /)).toBeVisible();
      await page.getByLabel(BUDGET_LABEL).fill('85');

      await getButton(page, 'Send request').click();

      await expect(page.getByText('Sent to 1 place').first()).toBeVisible();
      expect((await expectOk(traveller.api.GET('/requests'))).results).toMatchObject([
        { check_in: getDateNextMonth(10), check_out: getDateNextMonth(13) },
      ]);
    });
  }
});

test('one tap widens the radius to the nearest place', async ({ build, openApp }) => {
  await build.createPlace(await build.createUser(), { distanceKm: 11.5 });
  const page = await openApp(await build.createUser(), MAP_PATH);
  await openDetails(page);
  await expect(page.getByText('Reaches 0 places')).toBeVisible();

  await getButton(page, 'Widen to 12 km').click();

  await expect(page.getByText('Within 12 km of your pin')).toBeVisible();
  await expect(page.getByText('Reaches 1 place', { exact: true })).toBeVisible();
  await expect(getButton(page, 'Send request')).toBeEnabled();
});

test('Post again prefills the form at the same price', async ({ build, openApp }) => {
  await build.createPlace(await build.createUser());
  const traveller = await build.createUser();
  const { id } = await build.createRequest(traveller, { budget_minor: 8550 });
  await expectOk(traveller.api.POST('/requests/{id}/cancel', { params: { path: { id } } }));
  const page = await openApp(traveller);

  await getButton(page, /Post again/).click();

  await expect(page.getByLabel(BUDGET_LABEL)).toHaveValue('85.50');
  await expect(page.getByText('Reaches 1 place', { exact: true })).toBeVisible();
});

test('city search finds "Lisboa" and drops the pin there', async ({ build, openApp }) => {
  const page = await openApp(await build.createUser(), MAP_PATH, { location: null });
  await getButton(page, 'Jump to a city').click();
  await page.getByLabel('City name').fill('LISBÔA');

  await getButton(page, 'Lisbon, Portugal').click();

  await expect(page.getByRole('heading', { name: 'Near Lisbon' })).toBeVisible();
});

test('with location denied the pin is dropped by hand', async ({ build, openApp }) => {
  const page = await openApp(await build.createUser(), MAP_PATH, { location: null });
  await expect(page.getByLabel('Map scale: 2,000 km')).toBeVisible();
  await expect(getButton(page, 'Next')).toBeDisabled();

  await page.getByRole('img', { name: /^Map\./ }).click();

  await expect(page.getByTestId('map-pin')).toBeVisible();
  await expect(getButton(page, 'Next')).toBeEnabled();
});

test.describe('the draft', () => {
  async function fillDraft(page: Page) {
    await expect(page.getByTestId('map-pin')).toBeVisible();
    await dragRadius(page, 25);
    await openDetails(page);
    await getButton(page, 'Increase Children').click();
    await page.getByLabel(BUDGET_LABEL).fill('85');
    await page.getByLabel(NOTE_LABEL).fill('Quiet, please');
  }

  async function expectFilledDraft(page: Page) {
    await expect(getVisibleText(page, 'Within 25 km of your pin')).toBeVisible();
    await expect(getVisibleText(page, '€255 for 3 nights')).toBeVisible();
    await expect(getButton(page, 'Decrease Children')).toBeEnabled();
    await expect(page.getByLabel(NOTE_LABEL)).toHaveValue('Quiet, please');
  }

  test('survives going back to the map', async ({ build, openApp }) => {
    const page = await openApp(await build.createUser(), MAP_PATH);
    await fillDraft(page);

    await getButton(page, /Edit the pin/).click();
    await getButton(page, 'Next').click();

    await expectFilledDraft(page);
  });

  test('survives a restart', async ({ build, openApp }) => {
    const page = await openApp(await build.createUser(), MAP_PATH);
    await fillDraft(page);

    await page.reload();

    await expectFilledDraft(page);
  });
});

import { capture, expect, expectOk, failApi, holdApi, setOffline, test } from '../support';
import {
  dragRadius,
  getButton,
  getVisibleText,
  pickDates,
  tapDaysNextMonth,
} from '../support/new-request';
import { doubleTextSize } from '../support/text-size';

const MAP_PATH = '/requests/new/map';
const PLACE_COUNT = 12;

test.beforeEach(async ({ build }) => {
  const host = await build.createUser({ display_name: 'Inês' });
  for (let index = 0; index < PLACE_COUNT; index += 1) {
    await build.createPlace(host, { distanceKm: 2.5 + index / 10 });
  }
});

test('map step', async ({ build, openApp }) => {
  const page = await openApp(await build.createUser(), MAP_PATH);
  await expect(page.getByText('12 places in range')).toBeVisible();
  await capture(page, 'map');

  await dragRadius(page, 1);
  await expect(getButton(page, 'Widen to 3 km')).toBeVisible();
  await capture(page, 'map-zero-reach');

  await failApi(page, '/requests/reach');
  await dragRadius(page, 30);
  await expect(page.getByText('Couldn’t count places')).toBeVisible();
  await capture(page, 'map-count-error');

  await setOffline(page, true);
  await expect(page.getByText('Map unavailable')).toBeVisible();
  await capture(page, 'map-offline-grid');
});

test('map step without location', async ({ build, openApp }) => {
  const page = await openApp(await build.createUser(), MAP_PATH, { location: null });
  await expect(page.getByText('Where to?')).toBeVisible();
  await capture(page, 'map-world');

  await getButton(page, 'Use my location').click();
  await expect(getButton(page, 'Not now')).toBeVisible();
  await capture(page, 'location-permission');
  await getButton(page, 'Not now').click();

  await getButton(page, 'Jump to a city').click();
  await expect(page.getByLabel('City name')).toBeVisible();
  await capture(page, 'city-search-empty');
  await page.getByLabel('City name').fill('port');
  await expect(getButton(page, 'Porto, Portugal')).toBeVisible();
  await capture(page, 'city-search');
});

test('details step', async ({ build, openApp }) => {
  const page = await openApp(await build.createUser(), MAP_PATH, {
    beforeLoad: async (blankPage) => void (await holdApi(blankPage, '/geo/pin')),
  });
  await getButton(page, 'Next').click();
  await expect(page.getByText('Step 2 of 2')).toBeVisible();
  await capture(page, 'details-loading');

  await page.unrouteAll({ behavior: 'ignoreErrors' });
  const restorePinApi = await failApi(page, '/geo/pin');
  await page.reload();
  await expect(getButton(page, 'Try again')).toBeVisible();
  await capture(page, 'details-error');

  await restorePinApi();
  await getButton(page, 'Try again').click();
  await expect(getVisibleText(page, '12 places in range')).toBeVisible();
  await capture(page, 'details-empty');

  await getButton(page, 'Send request').click();
  await expect(page.getByText('Pick your check-in', { exact: true })).toBeVisible();
  await capture(page, 'dates-empty');
  await getButton(page, 'Close').click();
  await expect(page.getByRole('dialog')).toBeHidden();
  await capture(page, 'details-invalid');

  await tapDaysNextMonth(page, 12, 15);
  await capture(page, 'dates');
  await getButton(page, 'Done').click();
  await page.getByLabel('Your price per night').fill('85');
  await expect(page.getByText('Reaches 12 places')).toBeVisible();
  await capture(page, 'details');

  await getButton(page, /^Currency/).click();
  await expect(page.getByRole('radio', { name: /Euro/ })).toBeVisible();
  await capture(page, 'currency');
  await page.getByLabel('Search currencies').fill('IDR');
  await page.getByRole('radio', { name: /Rupiah/ }).click();
  await page.getByLabel('Your price per night').fill('12 500 000');
  await setOffline(page, true);
  await expect(page.getByText(/Your draft is saved/)).toBeVisible();
  await capture(page, 'details-offline', { height: 1000 });
});

test('details step shortly before the deadline', async ({ area, build, openApp }) => {
  const traveller = await build.createUser();
  const query = { lat: area.lat, lng: area.lng };
  const { earliest_check_in, earliest_expires_at } = await expectOk(
    traveller.api.GET('/geo/pin', { params: { query } }),
  );
  const page = await openApp(traveller, MAP_PATH);
  await page.clock.setSystemTime(Date.parse(earliest_expires_at) - 3.5 * 3_600_000);
  await getButton(page, 'Next').click();
  await getButton(page, /^Check-in/).click();
  const checkInDay = String(new Date(earliest_check_in).getUTCDate());
  await page.getByRole('dialog').getByText(checkInDay, { exact: true }).click();
  await getButton(page, 'Close').click();
  await expect(page.getByRole('dialog')).toBeHidden();
  await expect(page.getByText('Closes in 3 h')).toBeVisible();
  await capture(page, 'details-deadline');
});

test('details step with zero reach', async ({ build, openApp }) => {
  const page = await openApp(await build.createUser(), MAP_PATH);
  await expect(page.getByText('12 places in range')).toBeVisible();
  await dragRadius(page, 2);
  await getButton(page, 'Next').click();
  await pickDates(page);
  await expect(page.getByText('Reaches 0 places')).toBeVisible();
  await capture(page, 'details-zero-reach');
});

test('200% text', async ({ build, openApp }) => {
  const page = await openApp(await build.createUser(), MAP_PATH);
  await expect(page.getByText('12 places in range')).toBeVisible();
  await doubleTextSize(page);
  await capture(page, 'large-text-map');
  await getButton(page, 'Next').click();
  await tapDaysNextMonth(page, 12, 15);
  await capture(page, 'large-text-dates');
  await getButton(page, 'Done').click();
  await page.getByLabel('Your price per night').fill('85');
  await expect(page.getByText('Reaches 12 places')).toBeVisible();
  await capture(page, 'large-text-details', { height: 1500 });
});

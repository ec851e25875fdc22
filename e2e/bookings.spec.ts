import { expect, expectOk, getDateFromToday, test } from './support';

const ADDRESS = 'Rua dos Remédios 84, 1100-449 Lisboa';

test('a traveller cancels from Trips, and the contact details are hidden again', async ({
  build,
  openApp,
}) => {
  const { traveller, host } = await build.createBookedStay();
  const page = await openApp(traveller, '/trips');
  await page.getByRole('button', { name: /Alfama Terrace/ }).click();
  await expect(page.getByText(ADDRESS)).toBeVisible();

  await page.getByRole('button', { name: 'Cancel booking' }).click();
  await page.getByLabel('Reason (optional)').fill('Our flight was cancelled.');
  await page.getByRole('button', { name: 'Yes, cancel booking' }).click();

  await expect(page.getByText('You cancelled this booking')).toBeVisible();
  await expect(page.getByText(ADDRESS)).toHaveCount(0);
  await page.getByRole('button', { name: 'Back' }).click();
  await expect(page.getByText('No trips booked')).toBeVisible();

  const hostPage = await openApp(host, '/inbox?tab=bookings', { role: 'host' });
  await hostPage.getByRole('tab', { name: 'Cancelled' }).click();
  await hostPage.getByRole('button', { name: /Maya/ }).click();
  await expect(hostPage.getByText('“Our flight was cancelled.”')).toBeVisible();
});

test('a host cancels and keeps the nights blocked', async ({ build, openApp, area }) => {
  const { traveller, host, booking } = await build.createBookedStay();
  const page = await openApp(host, `/bookings/${booking.id}`, { role: 'host' });

  await page.getByRole('button', { name: 'Cancel booking' }).click();
  await page.getByRole('switch', { name: 'Keep these nights blocked' }).click();
  await page.getByRole('button', { name: 'Yes, cancel booking' }).click();

  await expect(page.getByText('You cancelled this booking')).toBeVisible();
  const body = {
    lat: area.lat,
    lng: area.lng,
    radius_km: 10,
    check_in: getDateFromToday(14),
    check_out: getDateFromToday(17),
    adults: 2,
    children: 0,
  };
  const reach = await expectOk(traveller.api.POST('/requests/reach', { body }));
  expect(reach.reach_count).toBe(0);
});

test('a traveller whose host cancelled posts the stay again', async ({ build, openApp }) => {
  const { traveller, host, booking } = await build.createBookedStay();
  const params = { path: { id: booking.id } };
  await expectOk(host.api.POST('/bookings/{id}/cancel', { params, body: {} }));
  const page = await openApp(traveller, `/bookings/${booking.id}`);
  await expect(page.getByText('Inês cancelled this booking')).toBeVisible();

  await page.getByRole('button', { name: 'Post again' }).click();

  await expect(page.getByText('€255 for 3 nights')).toBeVisible();
  await expect(page.getByText('Reaches 1 place')).toBeVisible();
});

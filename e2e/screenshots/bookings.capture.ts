import { capture, expect, failApi, holdApi, setOffline, test } from '../support';
import { captureLoadingAndError } from '../support/capture';
import { doubleTextSize } from '../support/text-size';

const ARRIVAL_INSTRUCTIONS =
  'The key is in the lockbox left of the green door, code 4821. We are on the second floor.';

test('trips without bookings', async ({ build, openApp }) => {
  let releaseBookings = () => {};
  const page = await openApp(await build.createUser(), '/trips', {
    beforeLoad: async (newPage) => {
      releaseBookings = await holdApi(newPage, '/bookings');
    },
  });
  await expect(page.getByRole('progressbar')).toBeVisible();
  await capture(page, 'trips-loading');
  releaseBookings();
  await expect(page.getByText('No trips booked')).toBeVisible();
  await capture(page, 'trips-empty');

  await failApi(page, '/bookings');
  await page.getByRole('tab', { name: 'Past' }).click();
  await expect(page.getByRole('button', { name: 'Try again' })).toBeVisible({ timeout: 15_000 });
  await capture(page, 'trips-error');
});

test('trips and host bookings', async ({ build, openApp }) => {
  const { traveller, host } = await build.createBookedStay();
  const loft = await build.createPlace(host, { name: 'Ribeira Loft', place_type: 'house' });
  await build.createPastStay(traveller, loft, { daysSinceCheckOut: 30, travellerStars: 5 });
  await build.createPastStay(traveller, loft, { daysSinceCheckOut: 0 });

  const page = await openApp(traveller, '/trips');
  await expect(page.getByText('How was Ribeira Loft?')).toBeVisible();
  await capture(page, 'trips', { height: 1000 });
  await page.getByRole('tab', { name: 'Past' }).click();
  await expect(page.getByRole('button', { name: /Completed/ })).toBeVisible();
  await capture(page, 'trips-past');

  const hostPage = await openApp(host, '/inbox?tab=bookings', { role: 'host' });
  await expect(hostPage.getByText('How was hosting Maya?')).toBeVisible();
  await capture(hostPage, 'host-bookings');
});

test('booking detail and cancellation', async ({ build, openApp }) => {
  const { traveller, host, booking } = await build.createBookedStay({
    arrival_instructions: ARRIVAL_INSTRUCTIONS,
  });
  const page = await openApp(traveller, `/bookings/${booking.id}`);
  await expect(page.getByText('Inês, your host')).toBeVisible();
  await capture(page, 'booking', { height: 1150 });
  await setOffline(page, true);
  await expect(page.getByRole('status').getByText('Offline')).toBeVisible();
  await capture(page, 'booking-offline');
  await setOffline(page, false);

  const hostPage = await openApp(host, `/bookings/${booking.id}`, { role: 'host' });
  await expect(hostPage.getByText('Maya, your guest')).toBeVisible();
  await capture(hostPage, 'booking-host', { height: 1250 });
  await hostPage.getByRole('button', { name: 'Cancel booking' }).click();
  await hostPage.getByLabel('Reason (optional)').fill('A pipe burst in the bathroom. I am sorry.');
  await capture(hostPage, 'booking-cancel-sheet');
  await hostPage.getByRole('button', { name: 'Yes, cancel booking' }).click();

  await expect(page.getByText('Inês cancelled this booking')).toBeVisible();
  await capture(page, 'booking-cancelled');
});

test('reviews', async ({ build, openApp }) => {
  const traveller = await build.createUser();
  const place = await build.createPlace(await build.createUser({ display_name: 'Inês' }));
  const emptyPage = await openApp(traveller, '/reviews');
  await expect(emptyPage.getByText('No reviews yet')).toBeVisible();
  await capture(emptyPage, 'reviews-empty');

  await build.createPastStay(traveller, place, {
    daysSinceCheckOut: 30,
    travellerStars: 4,
    hostStars: 5,
  });
  const bookingId = await build.createPastStay(traveller, place, { daysSinceCheckOut: 2 });
  const page = await openApp(traveller, `/bookings/${bookingId}`);
  await expect(page.getByText('Messages with Inês')).toBeVisible();
  await capture(page, 'booking-completed');

  await page.getByRole('button', { name: 'Review', exact: true }).click();
  await page.getByRole('button', { name: 'Send review' }).click();
  await expect(page.getByText('Choose from 1 to 5 stars.')).toBeVisible();
  await capture(page, 'review-form-invalid');
  await page.getByRole('radio', { name: '4 stars' }).click();
  await page
    .getByLabel('Your review (optional)')
    .fill('Bright, quiet and a short walk to the tram.');
  await capture(page, 'review-form');
  await page.getByRole('button', { name: 'Send review' }).click();
  await expect(page.getByText('Your review', { exact: true })).toBeVisible();
  await capture(page, 'booking-reviewed');

  const closedPage = await openApp(traveller, `/bookings/${bookingId}/review`);
  await expect(closedPage.getByText('You’ve reviewed this stay')).toBeVisible();
  await capture(closedPage, 'review-form-closed');

  const listPage = await openApp(traveller, '/reviews');
  await expect(listPage.getByText(/Host of Alfama Terrace/)).toBeVisible();
  await capture(listPage, 'reviews-received');
  await listPage.getByRole('radio', { name: 'By you' }).click();
  await expect(listPage.getByText(/Published when both sides review/)).toBeVisible();
  await capture(listPage, 'reviews-written');
});

test('booking while loading and after an error', async ({ build, openApp }) => {
  const { traveller, booking } = await build.createBookedStay();
  const path = `/bookings/${booking.id}`;
  const page = await openApp(traveller, path, { beforeLoad: (phone) => holdApi(phone, path) });
  await captureLoadingAndError(page, 'booking', path);
});

test('200% text', async ({ build, openApp }) => {
  const { traveller, place } = await build.createBookedStay();
  await build.createPastStay(traveller, place, { daysSinceCheckOut: 2 });
  const page = await openApp(traveller, '/trips');
  await expect(page.getByText('How was Alfama Terrace?')).toBeVisible();
  await doubleTextSize(page);
  await capture(page, 'large-text-trips', { height: 1200 });
  await page.getByRole('button', { name: /Confirmed/ }).click();
  await expect(page.getByText('Inês, your host')).toBeVisible();
  await capture(page, 'large-text-booking', { height: 1800 });
  await page.getByRole('button', { name: 'Back' }).click();
  await page.getByRole('button', { name: /How was Alfama Terrace/ }).click();
  await expect(page.getByRole('button', { name: 'Send review' })).toBeVisible();
  await capture(page, 'large-text-review-form', { height: 1200 });
});

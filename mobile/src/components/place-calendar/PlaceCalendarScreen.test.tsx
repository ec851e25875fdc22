import { screen, userEvent } from '@testing-library/react-native';

import type { BlockReason, PlaceCalendar } from '@/services/place-calendar';
import { buildErrorResponse, mockApi, renderScreen } from '@/testing';
import { buildOwnPlace, buildPlaceCalendar } from '@/testing/places';

import { PlaceCalendarScreen } from './PlaceCalendarScreen';

function blockJuneDays(reason: BlockReason, ...days: number[]) {
  return days.map((day) => ({ date: `2027-06-${day}`, reason }));
}

function renderCalendar(fields: Partial<PlaceCalendar> = {}) {
  mockApi('get', '/places/:id', buildOwnPlace());
  mockApi('get', '/places/:id/blocked-dates', buildPlaceCalendar(fields));
  const updateCalls = mockApi('patch', '/places/:id/blocked-dates', buildPlaceCalendar());
  const options = { route: 'places/[id]/calendar', url: '/places/place-1/calendar' };
  return { updateCalls, ...renderScreen(<PlaceCalendarScreen />, options) };
}

async function selectDays(...days: number[]) {
  for (const day of days) await userEvent.press(await screen.findByText(String(day)));
}

it('a range blocks both of its ends and skips booked nights', async () => {
  const { updateCalls } = renderCalendar({ blocked_dates: blockJuneDays('booking', 11) });

  await selectDays(10, 12);
  await userEvent.press(screen.getByRole('button', { name: 'Block 2 nights' }));

  await screen.findByText('2 nights blocked.');
  expect(updateCalls[0]?.body).toEqual({ dates_to_block: ['2027-06-10', '2027-06-12'] });
});

it('freeing a range sends only the nights that the host blocked', async () => {
  const { updateCalls } = renderCalendar({
    blocked_dates: [...blockJuneDays('host', 10), ...blockJuneDays('feed', 11)],
  });

  await selectDays(10, 12);
  await userEvent.press(screen.getByRole('button', { name: 'Free 1 night' }));

  await screen.findByText('1 night freed.');
  expect(updateCalls[0]?.body).toEqual({ dates_to_unblock: ['2027-06-10'] });
});

it('a booked night has no action and says why', async () => {
  renderCalendar({ blocked_dates: blockJuneDays('booking', 11) });

  await selectDays(11);

  expect(screen.getByText('Booked nights stay until the booking is cancelled.')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: /^(Block|Free) / })).toBeNull();
});

it('a failed save keeps the selection', async () => {
  renderCalendar();
  mockApi('patch', '/places/:id/blocked-dates', buildErrorResponse(500));

  await selectDays(10);
  await userEvent.press(screen.getByRole('button', { name: 'Block 1 night' }));

  await screen.findByText(/Something went wrong/);
  expect(screen.getByRole('button', { name: 'Block 1 night' })).toBeEnabled();
});

it('the month lists each run of nights with its source', async () => {
  renderCalendar({
    blocked_dates: [...blockJuneDays('host', 10, 11, 13), ...blockJuneDays('feed', 20, 21, 22)],
  });

  expect(await screen.findByText('2 nights · Blocked by you')).toBeOnTheScreen();
  expect(screen.getByText('1 night · Blocked by you')).toBeOnTheScreen();
  expect(screen.getByText('3 nights · Imported')).toBeOnTheScreen();
});

it('a listed booking opens its detail', async () => {
  const { getPathname } = renderCalendar({
    bookings: [
      { id: 'b1', check_in: '2027-06-10', check_out: '2027-06-13', traveller_name: 'Maya' },
    ],
  });

  await userEvent.press(await screen.findByText('3 nights · Maya, checks out 13 Jun'));

  expect(getPathname()).toBe('/bookings/b1');
});

it('an imported night that is also booked raises a warning', async () => {
  renderCalendar({
    blocked_dates: [...blockJuneDays('booking', 11), ...blockJuneDays('feed', 11)],
  });

  expect(await screen.findByText('Possible double booking')).toBeOnTheScreen();
});

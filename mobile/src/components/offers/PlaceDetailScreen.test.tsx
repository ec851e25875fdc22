import { screen, userEvent } from '@testing-library/react-native';

import type { ResponseDetail } from '@/services/responses';
import { buildPage, mockApi, pressButton, renderScreen } from '@/testing';
import { buildOfferDetail, buildPlaceDetail } from '@/testing/offers';

import { PlaceDetailScreen } from './PlaceDetailScreen';

async function renderPlace(overrides: Partial<ResponseDetail> = {}) {
  mockApi('get', '/responses/:id', buildOfferDetail(overrides));
  mockApi('get', '/responses/:id/reviews', buildPage([]));
  const view = renderScreen(<PlaceDetailScreen responseId="response-1" />);
  await screen.findByText('No guest has reviewed this place yet.');
  return view;
}

it.each([
  'Hosted by Inês',
  '2 bedrooms',
  'Wi-Fi',
  'Check-in from 15:00',
  'About 1 km from your pin',
  '€234 for 3 nights',
])('shows "%s"', async (text) => {
  await renderPlace();

  expect(screen.getByText(text)).toBeOnTheScreen();
});

it('labels each photo with its position', async () => {
  const photos = ['a', 'b'].map((id) => ({
    id,
    thumbnail_url: `https://api.example/${id}-small.jpg`,
    large_url: `https://api.example/${id}.jpg`,
  }));

  await renderPlace({ place: buildPlaceDetail({ photos }) });

  expect(screen.getByRole('img', { name: 'Photo 2 of 2' })).toBeOnTheScreen();
});

it('replaces Book with the reason once the offer is withdrawn', async () => {
  await renderPlace({ state: 'withdrawn', close_reason: 'place_booked', allowed_actions: [] });

  expect(screen.getByText('No longer available')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Book' })).toBeNull();
});

it('leads from a withdrawn offer to the request', async () => {
  const { getPathname } = await renderPlace({
    state: 'withdrawn',
    close_reason: 'place_booked',
    allowed_actions: [],
  });

  await pressButton('See your request');

  expect(getPathname()).toBe('/requests/request-1');
});

it('leads to the booking once the place is booked', async () => {
  const { getPathname } = await renderPlace({
    state: 'booked',
    booking_id: 'booking-1',
    allowed_actions: [],
  });

  await userEvent.press(screen.getByRole('button', { name: 'View booking' }));

  expect(getPathname()).toBe('/bookings/booking-1');
});

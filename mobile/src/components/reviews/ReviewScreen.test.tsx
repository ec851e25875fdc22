import { fireEvent, screen, userEvent } from '@testing-library/react-native';

import type { Booking } from '@/services/bookings';
import { buildErrorResponse, mockApi, pressButton, renderScreen } from '@/testing';
import { buildBooking, buildOwnReview } from '@/testing/bookings';

import { ReviewScreen } from './ReviewScreen';

function renderReview(overrides: Partial<Booking> = { allowed_actions: ['review'] }) {
  mockApi('get', '/bookings/booking-1', buildBooking({ state: 'completed', ...overrides }));
  renderScreen(<ReviewScreen />, {
    route: 'bookings/[id]/review',
    url: '/bookings/booking-1/review',
  });
}

async function sendFourStars() {
  await userEvent.press(await screen.findByRole('radio', { name: '4 stars' }));
  fireEvent.changeText(screen.getByLabelText('Your review (optional)'), 'A lovely terrace.');
  await userEvent.press(screen.getByRole('button', { name: 'Send review' }));
}

it('states when the review will be published', async () => {
  renderReview();

  expect(
    await screen.findByText('Published when both sides review or on 27 July 2099'),
  ).toBeOnTheScreen();
});

it('asks a host about the guest', async () => {
  renderReview({ role: 'host', allowed_actions: ['review'] });

  expect(await screen.findByRole('heading', { name: 'How was hosting Maya?' })).toBeOnTheScreen();
});

it('requires stars', async () => {
  renderReview();

  await pressButton('Send review');

  expect(await screen.findByText('Choose from 1 to 5 stars.')).toBeOnTheScreen();
});

it('sends the stars and the text', async () => {
  const calls = mockApi('post', '/bookings/booking-1/reviews', buildOwnReview());
  renderReview();

  await sendFourStars();

  await screen.findByText('Review sent');
  expect(calls.map((call) => call.body)).toEqual([{ stars: 4, body: 'A lovely terrace.' }]);
});

it('keeps the text when the server fails', async () => {
  mockApi('post', '/bookings/booking-1/reviews', buildErrorResponse(500));
  renderReview();

  await sendFourStars();

  await screen.findByText(/went wrong/);
  expect(screen.getByDisplayValue('A lovely terrace.')).toBeOnTheScreen();
});

it.each([
  [[buildOwnReview()], 'You’ve reviewed this stay'],
  [[], 'This stay can’t be reviewed now'],
])('explains why there is no form, case %#', async (reviews, expected) => {
  renderReview({ allowed_actions: [], reviews });

  expect(await screen.findByRole('heading', { name: expected })).toBeOnTheScreen();
});

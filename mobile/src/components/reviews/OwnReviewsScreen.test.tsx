import { screen, userEvent } from '@testing-library/react-native';

import { buildPage, mockApi, renderScreen } from '@/testing';
import { buildOwnReview } from '@/testing/bookings';

import { OwnReviewsScreen } from './OwnReviewsScreen';

const RECEIVED_REVIEW = buildOwnReview({
  author_id: 'user-2',
  author_name: 'Inês',
  subject: 'guest',
  published_at: '2099-07-27T00:00:00Z',
});

beforeEach(() => {
  mockApi('get', '/me/reviews', ({ query }) =>
    buildPage([query.direction === 'written' ? buildOwnReview() : RECEIVED_REVIEW]),
  );
  renderScreen(<OwnReviewsScreen />, { route: 'reviews', url: '/reviews' });
});

it('offers to report a received review', async () => {
  expect(await screen.findByRole('button', { name: 'Report Inês’s review' })).toBeOnTheScreen();
});

it('says when an own unpublished review will be published', async () => {
  await userEvent.press(await screen.findByRole('radio', { name: 'By you' }));

  expect(await screen.findByText(/both sides review or on 27 July 2099/)).toBeOnTheScreen();
});

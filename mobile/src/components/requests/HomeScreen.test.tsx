import { screen, userEvent, waitFor } from '@testing-library/react-native';

import type { StayRequest } from '@/services/requests';
import { buildErrorResponse, buildPage, mockApi, renderScreen } from '@/testing';
import { buildBadges } from '@/testing/notifications';
import { buildOffer, buildPlaceDetail, buildStayRequest } from '@/testing/offers';

import { HomeScreen } from './HomeScreen';

const REQUEST_WITH_OFFERS = buildStayRequest({
  counts: { offer_count: 3, accepted_count: 3, answered_count: 9, best_total_minor: 23_400 },
});
const EXPIRED_REQUEST = buildStayRequest({
  id: 'request-2',
  state: 'expired',
  city_name: 'Sintra',
  allowed_actions: ['repost'],
});
const BOOKED_REQUEST = buildStayRequest({
  id: 'request-3',
  state: 'booked',
  allowed_actions: [],
  booking: {
    id: 'booking-1',
    state: 'confirmed',
    place: buildPlaceDetail({ name: 'Ribeira Loft' }),
    nightly_minor: 7000,
    total_minor: 21_000,
  },
});

function renderHome(requests: StayRequest[]) {
  mockApi('get', '/requests', buildPage(requests));
  const offerCalls = mockApi('get', '/requests/:id/responses', buildPage([buildOffer()]));
  return { offerCalls, ...renderScreen(<HomeScreen />) };
}

beforeEach(() => {
  mockApi('get', '/badges', buildBadges());
});

it('starts a request from the empty state', async () => {
  const { getPathname } = renderHome([]);

  await screen.findByText('No requests yet');
  await userEvent.press(screen.getByRole('button', { name: 'Post a stay' }));

  expect(getPathname()).toBe('/requests/new/map');
});

it('shows a skeleton and no empty state while loading', async () => {
  renderHome([]);

  expect(screen.getByLabelText('Loading')).toBeOnTheScreen();
  expect(screen.queryByText('No requests yet')).toBeNull();
  await screen.findByText('No requests yet');
});

it('heads each state once', async () => {
  renderHome([
    buildStayRequest(),
    buildStayRequest({ id: 'request-4' }),
    BOOKED_REQUEST,
    EXPIRED_REQUEST,
  ]);

  await screen.findByText('Sintra');

  for (const name of ['Open', 'Booked', 'Expired']) {
    expect(screen.getAllByRole('heading', { name })).toHaveLength(1);
  }
});

it('shows the offers, answers and best total of an open request', async () => {
  renderHome([REQUEST_WITH_OFFERS]);

  expect(await screen.findByText('3 offers')).toBeOnTheScreen();
  expect(screen.getByText('9 of 24 places answered')).toBeOnTheScreen();
  expect(screen.getByText('Best total €234')).toBeOnTheScreen();
});

it('prefetches the offers of an answered request', async () => {
  const { offerCalls } = renderHome([REQUEST_WITH_OFFERS]);

  await waitFor(() => expect(offerCalls).toHaveLength(1));

  expect(offerCalls[0]?.query).toEqual({ group: 'offers', sort: 'price' });
});

it('opens a tapped request', async () => {
  const { getPathname } = renderHome([BOOKED_REQUEST]);

  await userEvent.press(await screen.findByText('Ribeira Loft'));

  expect(getPathname()).toBe('/requests/request-3');
});

it('offers Post again only where the server allows it', async () => {
  renderHome([BOOKED_REQUEST, EXPIRED_REQUEST]);

  expect(await screen.findByRole('button', { name: /^Post again/ })).toHaveAccessibleName(/Sintra/);
});

it('loads the requests on a retry after an error', async () => {
  mockApi('get', '/requests', buildErrorResponse(400, { code: 'invalid' }));
  renderScreen(<HomeScreen />);
  const retryButton = await screen.findByRole('button', { name: 'Try again' });

  mockApi('get', '/requests', buildPage([EXPIRED_REQUEST]));
  await userEvent.press(retryButton);

  expect(await screen.findByText('Sintra')).toBeOnTheScreen();
});

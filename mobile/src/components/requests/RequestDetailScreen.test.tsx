import { screen, userEvent, waitFor } from '@testing-library/react-native';

import type { StayRequest } from '@/services/requests';
import type { Offer } from '@/services/responses';
import {
  buildErrorResponse,
  buildPage,
  mockApi,
  pressButton,
  renderScreen,
  setOnline,
} from '@/testing';
import { buildOffer, buildOfferDetail, buildPlaceDetail, buildStayRequest } from '@/testing/offers';

import { RequestDetailScreen } from './RequestDetailScreen';

const ACCEPTED_OFFER = buildOffer({
  id: 'response-2',
  state: 'accepted',
  counter_minor: null,
  nightly_minor: 8500,
  total_minor: 25_500,
  place: buildPlaceDetail({ id: 'place-2', name: 'Miradouro Rooms' }),
});

function renderRequest(request: StayRequest, responsesByGroup: Record<string, Offer[]> = {}) {
  mockApi('get', '/requests/:id', request);
  const listCalls = mockApi('get', '/requests/:id/responses', ({ query }) =>
    buildPage(responsesByGroup[query.group ?? ''] ?? []),
  );
  return { listCalls, ...renderScreen(<RequestDetailScreen requestId={request.id} />) };
}

function renderTwoOffers() {
  const request = buildStayRequest({ counts: { offer_count: 2, answered_count: 2 } });
  return renderRequest(request, { offers: [buildOffer(), ACCEPTED_OFFER] });
}

describe('an open request', () => {
  it('says how many places it reached while none has answered', async () => {
    renderRequest(buildStayRequest({ reach_count: 16_000 }));

    expect(await screen.findByText('Sent to 16,000 places')).toBeOnTheScreen();
    expect(screen.getByText('0 of 16,000 places answered')).toBeOnTheScreen();
  });

  it('suggests posting again once every place has passed', async () => {
    renderRequest(
      buildStayRequest({ reach_count: 2, counts: { passed_count: 2, answered_count: 2 } }),
    );

    expect(await screen.findByRole('button', { name: 'Post again' })).toBeOnTheScreen();
  });

  it('shows a counter with its difference from the budget and its total', async () => {
    renderTwoOffers();

    expect(await screen.findByText('Countered · €7 less')).toBeOnTheScreen();
    expect(screen.getByText('€234 total')).toBeOnTheScreen();
  });

  it('asks the server to sort', async () => {
    const { listCalls } = renderTwoOffers();

    await userEvent.press(await screen.findByRole('radio', { name: 'Rating' }));

    await waitFor(() =>
      expect(listCalls.at(-1)?.query).toEqual({ group: 'offers', sort: 'rating' }),
    );
  });

  it('keeps passed places folded until the fold is opened', async () => {
    const passed = buildOffer({ state: 'passed', allowed_actions: [] });
    renderRequest(buildStayRequest({ counts: { passed_count: 1 } }), { passed: [passed] });
    await screen.findByText('Sent to 24 places');
    expect(screen.queryByText('Casa das Janelas')).toBeNull();

    await pressButton('1 place passed');

    expect(await screen.findByText('Casa das Janelas')).toBeOnTheScreen();
  });

  it('opens the thread of a place that asked a question', async () => {
    const question = buildOffer({ state: 'pending', unread_count: 1, allowed_actions: [] });
    const { getPathname } = renderRequest(buildStayRequest({ counts: { question_count: 1 } }), {
      questions: [question],
    });

    await pressButton(/Casa das Janelas/);

    expect(getPathname()).toBe('/threads/response-1');
  });

  it('opens the thread of a question from the button above the offers', async () => {
    const question = buildOffer({ state: 'pending', allowed_actions: [] });
    const request = buildStayRequest({ counts: { offer_count: 1, question_count: 1 } });
    const { getPathname } = renderRequest(request, {
      offers: [ACCEPTED_OFFER],
      questions: [question],
    });
    await pressButton('1 place is chatting with you');

    await pressButton(/Casa das Janelas/);

    expect(getPathname()).toBe('/threads/response-1');
  });

  it('shows the full terms from the header', async () => {
    renderRequest(buildStayRequest({ note: 'We arrive late.' }));

    await pressButton('Request details');

    expect(await screen.findByText('We arrive late.')).toBeOnTheScreen();
  });

  it('disables Book offline and says why', async () => {
    renderTwoOffers();
    const bookButton = await screen.findByRole('button', { name: 'Book Casa das Janelas' });

    setOnline(false);

    expect(bookButton).toBeDisabled();
    expect(screen.getByText('Connect to book, decline or cancel.')).toBeOnTheScreen();
  });

  it('declines an offer only after a confirmation', async () => {
    const calls = mockApi(
      'post',
      '/responses/:id/decline',
      buildOfferDetail({ state: 'declined' }),
    );
    renderTwoOffers();
    await pressButton('Decline Casa das Janelas');
    expect(calls).toHaveLength(0);

    await pressButton('Decline offer');

    expect(await screen.findByText('Offer declined')).toBeOnTheScreen();
    expect(calls[0]?.params).toEqual({ id: 'response-1' });
  });

  it('says how many offers a cancellation declines', async () => {
    renderTwoOffers();
    await screen.findByText('Miradouro Rooms');

    await pressButton('Cancel request');

    expect(await screen.findByText(/^Your 2 offers will be declined/)).toBeOnTheScreen();
  });
});

describe('Book confirm', () => {
  it('states the nights, the price and what happens to the other offer', async () => {
    renderTwoOffers();

    await pressButton('Book Casa das Janelas');

    expect(await screen.findByText('€78 × 3 nights')).toBeOnTheScreen();
    expect(screen.getByText('Your other offer will be declined.')).toBeOnTheScreen();
  });

  it('books once on a double tap and opens the booking', async () => {
    let releaseResponse = () => {};
    const released = new Promise<void>((resolve) => (releaseResponse = resolve));
    const calls = mockApi('post', '/responses/:id/book', () =>
      released.then(() => ({ id: 'booking-1' })),
    );
    const { getPathname } = renderTwoOffers();
    await pressButton('Book Casa das Janelas');

    await pressButton('Confirm booking');
    await pressButton('Confirm booking');
    releaseResponse();

    await waitFor(() => expect(getPathname()).toBe('/bookings/booking-1'));
    expect(calls).toHaveLength(1);
  });

  it('replaces Confirm with the reason after a 409', async () => {
    mockApi('post', '/responses/:id/book', buildErrorResponse(409, { code: 'place_unavailable' }));
    renderTwoOffers();
    await pressButton('Book Casa das Janelas');

    await pressButton('Confirm booking');

    expect(await screen.findByText('This place is no longer available')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Confirm booking' })).toBeNull();
  });
});

describe('a closed request', () => {
  const expiredRequest = buildStayRequest({
    state: 'expired',
    allowed_actions: ['repost'],
    counts: { closed_count: 1 },
  });
  const closed = [buildOffer({ state: 'declined', close_reason: 'request_expired' })];

  it('gives the reason for each closed offer', async () => {
    renderRequest(expiredRequest, { closed });

    expect(await screen.findByText('Request expired · €78')).toBeOnTheScreen();
  });

  it('has Post again and no Cancel', async () => {
    renderRequest(expiredRequest, { closed });
    await screen.findByText('Casa das Janelas');

    expect(screen.getByRole('button', { name: 'Post again' })).toBeEnabled();
    expect(screen.queryByRole('button', { name: 'Cancel request' })).toBeNull();
  });
});

it('says that a request of another account is not here', async () => {
  mockApi('get', '/requests/:id', buildErrorResponse(404, { code: 'not_found' }));

  renderScreen(<RequestDetailScreen requestId="request-9" />);

  expect(await screen.findByText('This is no longer here')).toBeOnTheScreen();
});

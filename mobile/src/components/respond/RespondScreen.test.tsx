import { fireEvent, screen, userEvent } from '@testing-library/react-native';

import type { HostResponse, PendingResponse } from '@/services/inbox';
import { buildErrorResponse, buildPage, mockApi, renderScreen, setOnline } from '@/testing';
import { buildHostResponse, buildInboxRequest, listPendingResponses } from '@/testing/inbox';

import { RespondScreen } from './RespondScreen';

const PAGE_SIZE = 20;

function mockRequest(responses: HostResponse[], id = 'request-1') {
  mockApi('get', '/inbox', buildPage([buildInboxRequest({ id: 'request-2' })]));
  mockApi('get', `/inbox/${id}`, buildInboxRequest({ id, responses }));
  mockApi('get', `/inbox/${id}/pending-responses`, listPendingResponses(responses));
  mockApi('get', `/inbox/${id}/responses`, ({ query }) => {
    const endIndex = Number(query.cursor ?? 0) + PAGE_SIZE;
    const next = endIndex < responses.length ? String(endIndex) : null;
    return buildPage(responses.slice(endIndex - PAGE_SIZE, endIndex), next);
  });
}

async function renderRespond(
  responses = [buildHostResponse(1)],
  lastPendingOverrides: Partial<PendingResponse> = {},
) {
  mockRequest(responses);
  const pendingResponses = listPendingResponses(responses);
  Object.assign(pendingResponses.at(-1) ?? {}, lastPendingOverrides);
  mockApi('get', '/inbox/request-1/pending-responses', pendingResponses);
  const calls = mockApi('post', '/inbox/answers');
  const view = renderScreen(<RespondScreen />, {
    route: 'respond/[requestId]',
    url: '/respond/request-1',
    role: 'host',
  });
  await screen.findByText('Tomás offers');
  return { calls, ...view };
}

async function press(role: 'button' | 'radio' | 'checkbox', name: string | RegExp) {
  await userEvent.press(await screen.findByRole(role, { name }));
}

async function enterCounter(text: string) {
  await press('radio', /^Counter/);
  fireEvent.changeText(screen.getByLabelText('Your price per night'), text);
}

describe('one place', () => {
  it('sends a counter in minor units', async () => {
    const { calls } = await renderRespond();

    await enterCounter('78,50');
    await press('button', 'Send counter of €78.50');
    await press('button', 'Send answer');

    await screen.findByText('Answer sent');
    expect(calls.map((call) => call.body)).toEqual([
      { answers: [{ response_id: 'response-1', action: 'counter', counter_minor: 7850 }] },
    ]);
  });

  it.each([
    ['85', /That’s the traveller’s price/],
    ['0', 'Enter a price above zero.'],
    ['', 'Enter a price.'],
  ])('rejects the counter "%s"', async (text, expected) => {
    await renderRespond();

    await enterCounter(text);
    await press('button', /^Send counter/);

    expect(await screen.findByText(expected)).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Send answer' })).toBeNull();
  });

  it.each([
    [9500, '95'],
    [8500, ''],
  ])('prefills a last counter of %i as "%s"', async (lastCounterMinor, expected) => {
    await renderRespond([buildHostResponse(1, { last_counter_minor: lastCounterMinor })]);

    await press('radio', /^Counter/);

    expect(screen.getByLabelText('Your price per night')).toHaveDisplayValue(expected);
  });

  it('keeps the price when the server fails', async () => {
    await renderRespond();
    mockApi('post', '/inbox/answers', buildErrorResponse(500));

    await enterCounter('78');
    await press('button', 'Send counter of €78');
    await press('button', 'Send answer');

    expect(await screen.findAllByText(/went wrong/)).not.toHaveLength(0);
    expect(screen.getByDisplayValue('78', { includeHiddenElements: true })).toBeOnTheScreen();
  });

  it('shows why the request closed when an answer comes too late', async () => {
    await renderRespond();
    mockApi('post', '/inbox/answers', buildErrorResponse(409, { code: 'request_booked' }));
    mockRequest([buildHostResponse(1, { state: 'declined', close_reason: 'booked_elsewhere' })]);

    await press('radio', /^Accept/);
    await press('button', 'Accept at €85');
    await press('button', 'Send answer');

    expect(await screen.findByText('Tomás booked another place.')).toBeOnTheScreen();
  });

  it('leads to the next new request once answered', async () => {
    const { getPathname } = await renderRespond([buildHostResponse(1, { state: 'accepted' })]);
    mockRequest([buildHostResponse(2)], 'request-2');

    await press('button', 'Next request');

    await screen.findByRole('radio', { name: /^Accept/ });
    expect(getPathname()).toBe('/respond/request-2');
  });

  it('leads on after an answer when only the pending list fails to refresh', async () => {
    await renderRespond();
    mockRequest([buildHostResponse(1, { state: 'accepted' })]);
    mockApi('get', '/inbox/request-1/pending-responses', buildErrorResponse(429));

    await press('radio', /^Accept/);
    await press('button', 'Accept at €85');
    await press('button', 'Send answer');

    expect(await screen.findByRole('button', { name: 'Next request' })).toBeOnTheScreen();
  });

  it('warns when the request is in another currency than the place', async () => {
    await renderRespond([buildHostResponse(1)], { place_currency: 'GBP' });

    expect(screen.getByText(/You price in GBP/)).toBeOnTheScreen();
  });

  it('disables answering while offline', async () => {
    await renderRespond();
    await press('radio', /^Accept/);

    setOnline(false);

    expect(await screen.findByText(/Reconnect to answer/)).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Accept at €85' })).toBeDisabled();
  });

  it('leads from a booked response to its booking', async () => {
    const { getPathname } = await renderRespond([
      buildHostResponse(1, { state: 'booked', booking_id: 'booking-1' }),
    ]);

    await press('button', 'View booking');

    expect(getPathname()).toBe('/bookings/booking-1');
  });
});

describe('several places', () => {
  it('leaves a place without a choice pending', async () => {
    const { calls } = await renderRespond([buildHostResponse(1), buildHostResponse(2)]);

    await press('checkbox', 'Pass for Room 2');
    await press('button', 'Review 1 answer');
    await press('button', 'Send answer');

    await screen.findByText('Answer sent');
    expect(calls[0]?.body).toEqual({ answers: [{ response_id: 'response-2', action: 'pass' }] });
  });

  it('counters each place with its own last price', async () => {
    await renderRespond([
      buildHostResponse(1, { last_counter_minor: 9000 }),
      buildHostResponse(2, { last_counter_minor: 12000 }),
    ]);

    await press('checkbox', 'Counter all');
    await press('button', 'Review 2 answers');

    expect(await screen.findByText('€270 for 3 nights')).toBeOnTheScreen();
    expect(screen.getByText('€360 for 3 nights')).toBeOnTheScreen();
  });

  it('names the place whose price is missing', async () => {
    await renderRespond([buildHostResponse(1, { last_counter_minor: 9000 }), buildHostResponse(2)]);

    await press('checkbox', 'Counter all');
    await press('button', 'Review 2 answers');

    expect(await screen.findByText('Check the price for Room 2.')).toBeOnTheScreen();
  });

  it('warns about the currency of a place on a page that was not loaded', async () => {
    const responses = Array.from({ length: 90 }, (_, index) => buildHostResponse(index + 1));

    await renderRespond(responses, { place_currency: 'GBP' });

    expect(screen.getByText(/You price in GBP/)).toBeOnTheScreen();
  });

  it('answers for all 359 places, including pages that were not loaded', async () => {
    await renderRespond(Array.from({ length: 359 }, (_, index) => buildHostResponse(index + 1)));

    await press('checkbox', 'Accept all');
    await press('button', 'Review 359 answers');

    expect(await screen.findByText(/Room 6 and 353 more$/)).toBeOnTheScreen();
  });
});

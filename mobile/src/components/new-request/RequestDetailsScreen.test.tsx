import { act, fireEvent, screen, userEvent, waitFor } from '@testing-library/react-native';

import { endSession } from '@/services/session';
import { resetRequestDraft, useRequestDraft, type RequestDraft } from '@/stores/request-draft';
import { buildErrorResponse, mockApi, renderScreen, setOnline } from '@/testing';
import { buildPinDetails, buildReach, LISBON_PIN } from '@/testing/request-drafts';

import { RequestDetailsScreen } from './RequestDetailsScreen';
import { StayCard } from './StayCard';

// Counts the renders of a card that has nothing to do with the text fields.
jest.mock('./StayCard', () => ({ StayCard: jest.fn(jest.requireActual('./StayCard').StayCard) }));

const BUDGET_LABEL = 'Your price per night';
const NOTE_LABEL = 'Add a note for hosts (optional)';
const NO_DATES = { start: null, end: null };
const CREATED_REQUEST = { id: 'request-1', reach_count: 24 };

function renderDetails(draft: Partial<RequestDraft> = {}) {
  resetRequestDraft({
    pin: LISBON_PIN,
    dates: { start: '2099-07-10', end: '2099-07-13' },
    budget: '85',
    ...draft,
  });
  return renderScreen(<RequestDetailsScreen />, { url: '/requests/new/details' });
}

async function renderCountedDetails(draft?: Partial<RequestDraft>) {
  const view = renderDetails(draft);
  await screen.findByText(/^(Reaches 24 places|24 places in range)$/);
  return view;
}

function getSendButton() {
  return screen.getByRole('button', { name: 'Send request' });
}

// userEvent.press waits outside act(), where the count's timer and a sheet's animation would warn.
async function pressButton(label: string | RegExp) {
  const button = screen.getByLabelText(label);
  await act(async () => fireEvent.press(button));
}

async function pickDays(...days: string[]) {
  await pressButton(/^Check-in/);
  for (const day of days) fireEvent.press(await screen.findByText(day));
}

let reachCalls: ReturnType<typeof mockApi>;

beforeEach(() => {
  mockApi('get', '/geo/pin', buildPinDetails());
  mockApi('get', '/currencies', [
    { code: 'EUR', name: 'Euro', exponent: 2 },
    { code: 'JPY', name: 'Japanese Yen', exponent: 0 },
  ]);
  mockApi('post', '/requests/price-guide', { range: null });
  reachCalls = mockApi('post', '/requests/reach', buildReach(24));
});

describe('the reach count', () => {
  it('is requested with pin, radius, dates and party only', async () => {
    await renderCountedDetails({ note: 'Quiet, please' });

    expect(reachCalls[0]?.body).toEqual({
      ...LISBON_PIN,
      radius_km: 5,
      check_in: '2099-07-10',
      check_out: '2099-07-13',
      adults: 2,
      children: 0,
    });
  });

  it.each([BUDGET_LABEL, NOTE_LABEL])('stays current while typing in "%s"', async (label) => {
    await renderCountedDetails();

    fireEvent.changeText(screen.getByLabelText(label), '120');

    expect(getSendButton()).toBeEnabled();
  });

  it('disables Send until a changed party is counted', async () => {
    await renderCountedDetails();
    mockApi('post', '/requests/reach', buildReach(9));

    await pressButton('Increase Children');

    expect(getSendButton()).toBeDisabled();
    await screen.findByText('Reaches 9 places');
    expect(getSendButton()).toBeEnabled();
  });

  it('ignores a late reply for an earlier party', async () => {
    await renderCountedDetails();
    let sendLateReply = () => {};
    const slowCalls = mockApi('post', '/requests/reach', async () => {
      await new Promise<void>((resolve) => (sendLateReply = resolve));
      return buildReach(17);
    });
    await pressButton('Increase Adults');
    await waitFor(() => expect(slowCalls).toHaveLength(1));
    mockApi('post', '/requests/reach', () => {
      sendLateReply();
      return buildReach(3);
    });

    await pressButton('Increase Adults');

    await screen.findByText('Reaches 3 places');
    expect(screen.queryByText('Reaches 17 places')).toBeNull();
  });

  it('disables Send at zero and suggests widening', async () => {
    mockApi('post', '/requests/reach', buildReach(0, 12));

    renderDetails();

    expect(await screen.findByText('Widen the distance to reach a place')).toBeOnTheScreen();
    expect(getSendButton()).toBeDisabled();
  });

  it('suggests other dates when no radius helps', async () => {
    mockApi('post', '/requests/reach', buildReach(0));

    renderDetails();

    expect(await screen.findByText(/Try other dates or another pin/)).toBeOnTheScreen();
  });

  it('offers a retry after a failure', async () => {
    mockApi('post', '/requests/reach', buildErrorResponse(500));
    renderDetails();
    await screen.findByText('Couldn’t count places');
    mockApi('post', '/requests/reach', buildReach(24));

    await pressButton('Try again');

    expect(await screen.findByText('Reaches 24 places')).toBeOnTheScreen();
  });
});

describe('dates', () => {
  it('starts a new range on a third tap', async () => {
    await renderCountedDetails({ dates: NO_DATES });

    await pickDays('10', '12', '20');

    expect(useRequestDraft.getState().dates).toEqual({ start: '2099-07-20', end: null });
  });

  it('explains the earliest check-in', async () => {
    await renderCountedDetails({ dates: NO_DATES });

    await pickDays();

    expect(
      await screen.findByText(/earliest is tomorrow at your pin: Thu 2 Jul/),
    ).toBeOnTheScreen();
  });

  it.each([
    [NO_DATES, 'Pick your check-in and check-out.'],
    [{ start: '2099-07-01', end: '2099-07-04' }, 'The earliest check-in at your pin is Thu 2 Jul.'],
    [{ start: '2099-07-10', end: '2099-07-10' }, 'Check-out has to be after check-in.'],
    [{ start: '2099-07-10', end: '2099-08-10' }, 'A stay can be up to 30 nights.'],
    [{ start: '2100-06-29', end: '2100-07-02' }, 'Your stay has to end by 1 July 2100.'],
  ])('refuses %j and opens the calendar', async (dates, expected) => {
    await renderCountedDetails({ dates });

    await pressButton('Send request');

    expect(await screen.findByText('Your dates')).toBeOnTheScreen();
    expect(screen.getAllByText(expected)[0]).toBeOnTheScreen();
  });

  it('shows the deadline', async () => {
    await renderCountedDetails();

    expect(screen.getByText('Request closes 10 Jul, 00:00 local time')).toBeOnTheScreen();
  });

  it('warns when the deadline is under 6 hours away', async () => {
    const deadline = new Date(Date.now() + 5.5 * 3_600_000).toISOString();
    mockApi('get', '/geo/pin', buildPinDetails({ earliest_expires_at: deadline }));

    await renderCountedDetails({ dates: { start: '2099-07-02', end: '2099-07-03' } });

    expect(screen.getByText('Closes in 5 h')).toBeOnTheScreen();
  });
});

describe('the budget', () => {
  it('doubles the total when one night becomes two', async () => {
    await renderCountedDetails({ budget: '80', dates: { start: '2099-07-10', end: '2099-07-11' } });

    await pickDays('10', '12');

    expect(screen.getByText('€160 for 2 nights')).toBeOnTheScreen();
  });

  it('must be at least one major unit', async () => {
    await renderCountedDetails({ budget: '0,50' });

    await pressButton('Send request');

    expect(await screen.findByText('Offer at least €1 a night.')).toBeOnTheScreen();
  });

  it('is sent in the chosen currency', async () => {
    const calls = mockApi('post', '/requests', CREATED_REQUEST);
    await renderCountedDetails({ budget: '12 000' });
    await pressButton(/^Currency: EUR/);
    fireEvent.press(await screen.findByText('Japanese Yen'));

    await pressButton('Send request');

    await waitFor(() => expect(calls).toHaveLength(1));
    expect(calls[0]?.body).toMatchObject({ budget_minor: 12_000, currency: 'JPY' });
  });

  it("keeps a typed budget's currency for another pin", async () => {
    await renderCountedDetails({ budget: '' });
    expect(useRequestDraft.getState().currency).toBeNull();

    fireEvent.changeText(screen.getByLabelText(BUDGET_LABEL), '85');

    expect(useRequestDraft.getState().currency).toEqual({ currency: 'EUR', currency_exponent: 2 });
  });

  it('shows nearby prices without filling them in', async () => {
    const range = { low_minor: 7000, high_minor: 11_000, booking_count: 14 };
    mockApi('post', '/requests/price-guide', { range });

    renderDetails({ budget: '' });

    expect(await screen.findByText(/€70 to €110 a night/)).toBeOnTheScreen();
    expect(screen.getByLabelText(BUDGET_LABEL)).toHaveDisplayValue('');
  });

  it('says that places can counter when there are too few bookings', async () => {
    renderDetails();

    expect(await screen.findByText(/Places can answer with their own price/)).toBeOnTheScreen();
  });
});

describe('the draft', () => {
  it.each([BUDGET_LABEL, NOTE_LABEL])('typing in "%s" renders no other card', async (label) => {
    await renderCountedDetails();
    jest.mocked(StayCard).mockClear();

    await userEvent.type(screen.getByLabelText(label), '120');

    expect(StayCard).not.toHaveBeenCalled();
  });

  it('stays while offline, when Send is disabled with the reason', async () => {
    await renderCountedDetails();

    setOnline(false);

    expect(getSendButton()).toBeDisabled();
    expect(screen.getByText(/Your draft is saved/)).toBeOnTheScreen();
  });

  it('is cleared at sign-out', async () => {
    await renderCountedDetails({ note: 'Quiet, please' });

    await act(endSession);

    expect(useRequestDraft.getState()).toMatchObject({ pin: null, note: '' });
  });

  it('needs a pin first', async () => {
    const { getPathname } = renderDetails({ pin: null });

    await waitFor(() => expect(getPathname()).toBe('/requests/new/map'));
  });
});

describe('Send', () => {
  it('opens the request, says how far it went and clears the draft', async () => {
    mockApi('post', '/requests', CREATED_REQUEST);
    const { getPathname } = await renderCountedDetails();

    await pressButton('Send request');

    expect(await screen.findByText('Sent to 24 places')).toBeOnTheScreen();
    expect(getPathname()).toBe('/requests/request-1');
    expect(useRequestDraft.getState()).toMatchObject({ pin: null, budget: '' });
  });

  it('clears the draft also when the user left before the reply', async () => {
    let sendReply = () => {};
    const calls = mockApi('post', '/requests', async () => {
      await new Promise<void>((resolve) => (sendReply = resolve));
      return CREATED_REQUEST;
    });
    await renderCountedDetails();
    await pressButton('Send request');
    await waitFor(() => expect(calls).toHaveLength(1));
    await pressButton('Back');

    sendReply();

    await screen.findByText('Sent to 24 places');
    expect(useRequestDraft.getState().pin).toBeNull();
  });

  it('uses one idempotency key for five taps', async () => {
    const calls = mockApi('post', '/requests', CREATED_REQUEST);
    await renderCountedDetails();
    const button = getSendButton();

    await act(async () => Array.from({ length: 5 }, () => fireEvent.press(button)));

    await screen.findByText('Sent to 24 places');
    expect(new Set(calls.map((call) => call.headers.get('Idempotency-Key'))).size).toBe(1);
  });

  async function sendTwice(changeBetween: () => void) {
    const calls = mockApi('post', '/requests', buildErrorResponse(500));
    await renderCountedDetails();
    await pressButton('Send request');
    await waitFor(() => expect(calls).toHaveLength(1));
    await waitFor(() => expect(getSendButton()).toBeEnabled());
    changeBetween();
    await pressButton('Send request');
    await waitFor(() => expect(calls).toHaveLength(2));
    return calls.map((call) => call.headers.get('Idempotency-Key'));
  }

  it('repeats the key when a failed request is sent again', async () => {
    const [firstKey, secondKey] = await sendTwice(() => {});

    expect(secondKey).toBe(firstKey);
  });

  it('takes a new key when the request has changed', async () => {
    const [firstKey, secondKey] = await sendTwice(() =>
      fireEvent.changeText(screen.getByLabelText(BUDGET_LABEL), '90'),
    );

    expect(secondKey).not.toBe(firstKey);
  });

  it("shows the server's date error beside the dates and keeps the note", async () => {
    const error = { code: 'check_in_too_early', attr: 'check_in' };
    mockApi('post', '/requests', buildErrorResponse(400, error));
    await renderCountedDetails({ note: 'Quiet, please' });

    await pressButton('Send request');

    expect(await screen.findByText(/earliest check-in is tomorrow at your pin/)).toBeOnTheScreen();
    expect(screen.getByLabelText(NOTE_LABEL)).toHaveDisplayValue('Quiet, please');
  });

  it('recounts and keeps the form when the last place has gone', async () => {
    mockApi('post', '/requests', buildErrorResponse(409, { code: 'zero_reach' }));
    await renderCountedDetails();
    mockApi('post', '/requests/reach', buildReach(0, 9));

    await pressButton('Send request');

    expect(await screen.findByText(/No place has room any more/)).toBeOnTheScreen();
    expect(await screen.findByRole('button', { name: 'Widen to 9 km' })).toBeOnTheScreen();
    expect(screen.getByLabelText(BUDGET_LABEL)).toHaveDisplayValue('85');
  });
});

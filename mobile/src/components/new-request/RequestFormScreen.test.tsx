import { act, fireEvent, screen, userEvent, waitFor } from '@testing-library/react-native';

import { endSession } from '@/services/session';
import { useRequestDraft } from '@/stores/request-draft';
import { mockApi, pressButton, setOnline } from '@/testing';
import {
  BUDGET_LABEL,
  CREATED_REQUEST,
  getSendButton,
  mockDetailsApi,
  NOTE_LABEL,
  renderCountedDetails,
  renderDetails,
} from '@/testing/request-details';
import { buildPinDetails } from '@/testing/request-drafts';

import { StayCard } from './StayCard';

// Counts the renders of a card that has nothing to do with the text fields.
jest.mock('./StayCard', () => ({ StayCard: jest.fn(jest.requireActual('./StayCard').StayCard) }));

const NO_DATES = { start: null, end: null };

async function pickDays(...days: string[]) {
  await pressButton(/^Check-in/);
  for (const day of days) fireEvent.press(await screen.findByText(day));
}

beforeEach(() => {
  mockDetailsApi();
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

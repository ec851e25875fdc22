import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { useRequestDraft } from '@/stores/request-draft';
import { buildErrorResponse, mockApi, pressButton } from '@/testing';
import {
  BUDGET_LABEL,
  CREATED_REQUEST,
  getSendButton,
  mockDetailsApi,
  NOTE_LABEL,
  renderCountedDetails,
  renderDetails,
} from '@/testing/request-details';
import { buildReach, LISBON_PIN } from '@/testing/request-drafts';

let reachCalls: ReturnType<typeof mockApi>;

beforeEach(() => {
  reachCalls = mockDetailsApi();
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

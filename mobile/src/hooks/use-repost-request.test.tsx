import { screen, userEvent, waitFor } from '@testing-library/react-native';

import { Button } from '@/components/ui';
import { useRequestDraft } from '@/stores/request-draft';
import { buildErrorResponse, mockApi, renderScreen } from '@/testing';
import { LISBON_PIN } from '@/testing/request-drafts';

import { useRepostRequest } from './use-repost-request';

const REQUEST = {
  ...LISBON_PIN,
  radius_km: 12,
  check_in: '2099-07-10',
  check_out: '2099-07-13',
  adults: 3,
  children: 1,
  budget_minor: 8550,
  currency: 'GBP',
  currency_exponent: 2,
  note: 'Quiet, please',
};

function RepostButton() {
  return <Button {...useRepostRequest('request-1')} />;
}

async function pressRepost() {
  const view = renderScreen(<RepostButton />);
  await userEvent.press(screen.getByRole('button', { name: 'Post again' }));
  return view;
}

describe('useRepostRequest', () => {
  it('opens the details step with the same values and price', async () => {
    mockApi('get', '/requests/request-1', REQUEST);

    const { getPathname } = await pressRepost();

    await waitFor(() => expect(getPathname()).toBe('/requests/new/details'));
    expect(useRequestDraft.getState()).toEqual({
      pin: LISBON_PIN,
      radiusKm: 12,
      dates: { start: '2099-07-10', end: '2099-07-13' },
      adults: 3,
      children: 1,
      budget: '85.50',
      currency: { currency: 'GBP', currency_exponent: 2 },
      note: 'Quiet, please',
      lastSubmission: null,
    });
  });

  it('leaves out dates that have passed', async () => {
    mockApi('get', '/requests/request-1', { ...REQUEST, check_in: '2020-01-03' });

    const { getPathname } = await pressRepost();

    await waitFor(() => expect(getPathname()).toBe('/requests/new/details'));
    expect(useRequestDraft.getState().dates).toEqual({ start: null, end: null });
  });

  it('shows a toast when the request cannot be loaded', async () => {
    mockApi('get', '/requests/request-1', buildErrorResponse(404, { detail: 'Not found.' }));

    await pressRepost();

    expect(await screen.findByText('Not found.')).toBeOnTheScreen();
  });
});

it('is disabled offline', () => {
  renderScreen(<RepostButton />, { isOnline: false });

  expect(screen.getByRole('button', { name: 'Post again' })).toBeDisabled();
});

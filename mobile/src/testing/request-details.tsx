import { screen } from '@testing-library/react-native';

import { RequestFormScreen } from '@/components/new-request/RequestFormScreen';
import { resetRequestDraft, type RequestDraft } from '@/stores/request-draft';

import { mockApi } from './api-server';
import { renderScreen } from './render';
import { buildPinDetails, buildReach, LISBON_PIN } from './request-drafts';

export const BUDGET_LABEL = 'Your price per night';
export const NOTE_LABEL = 'Add a note for hosts (optional)';
export const CREATED_REQUEST = { id: 'request-1', reach_count: 24 };

export function renderDetails(draft: Partial<RequestDraft> = {}) {
  resetRequestDraft({
    pin: LISBON_PIN,
    dates: { start: '2099-07-10', end: '2099-07-13' },
    budget: '85',
    ...draft,
  });
  return renderScreen(<RequestFormScreen />, { url: '/requests/new/details' });
}

export async function renderCountedDetails(draft?: Partial<RequestDraft>) {
  const view = renderDetails(draft);
  await screen.findByText(/^(Reaches 24 places|24 places in range)$/);
  return view;
}

export function getSendButton() {
  return screen.getByRole('button', { name: 'Send request' });
}

/** Mocks what the details step loads, and returns the list of reach calls. */
export function mockDetailsApi() {
  mockApi('get', '/geo/pin', buildPinDetails());
  mockApi('get', '/currencies', [
    { code: 'EUR', name: 'Euro', exponent: 2 },
    { code: 'JPY', name: 'Japanese Yen', exponent: 0 },
  ]);
  mockApi('post', '/requests/price-guide', { range: null });
  return mockApi('post', '/requests/reach', buildReach(24));
}

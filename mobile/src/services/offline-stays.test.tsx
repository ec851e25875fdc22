import { act, waitFor } from '@testing-library/react-native';

import { buildPage, mockApi, renderScreen } from '@/testing';

import { useOfflineStays } from './offline-stays';
import { invalidateResources, queryClient } from './query-client';

const STAY = { id: 'b1', response_id: 'r1' };

function OfflineStays() {
  useOfflineStays();
  return null;
}

function mockConfirmedStays(role: string, stays: (typeof STAY)[]) {
  mockApi('get', '/bookings', ({ query }) => buildPage(query.role === role ? stays : []));
}

function readCache(): string {
  return JSON.stringify(queryClient.getQueriesData({}));
}

async function renderWithSavedStay() {
  mockConfirmedStays('traveller', [STAY]);
  renderScreen(<OfflineStays />);
  await waitFor(() => expect(readCache()).toContain('Door code 4711'));
  await waitFor(() => expect(queryClient.isFetching()).toBe(0));
}

let bookingRequests: unknown[];

beforeEach(() => {
  bookingRequests = mockApi('get', '/bookings/:id', { contact: { address: 'Rua Augusta 1' } });
  mockApi('get', '/responses/:id/thread', {});
  mockApi('get', '/responses/:id/messages', {
    results: [{ sequence: 1, body: 'Door code 4711' }],
    are_contacts_visible: true,
  });
});

it('saves the address of a confirmed stay whose screen was never opened', async () => {
  await renderWithSavedStay();

  expect(readCache()).toContain('Rua Augusta 1');
});

it('removes the address and messages when the stay is no longer confirmed', async () => {
  await renderWithSavedStay();
  mockConfirmedStays('traveller', []);

  await act(() => invalidateResources('bookings'));

  await waitFor(() => expect(readCache()).not.toMatch(/Rua Augusta 1|Door code 4711/));
});

it('saves only the next five stays of a host', async () => {
  const stays = Array.from({ length: 8 }, (_, index) => ({
    id: `b${index}`,
    response_id: `r${index}`,
  }));
  mockConfirmedStays('host', stays);

  renderScreen(<OfflineStays />);

  await waitFor(() => expect(readCache()).toContain('Rua Augusta 1'));
  await waitFor(() => expect(queryClient.isFetching()).toBe(0));
  expect(bookingRequests).toHaveLength(5);
});

it('does not refetch a recently saved booking when an event invalidates the bookings', async () => {
  await renderWithSavedStay();

  await act(() => invalidateResources('bookings'));

  expect(bookingRequests).toHaveLength(1);
});

import { useQueries } from '@tanstack/react-query';
import { useEffect } from 'react';

import { type Booking, type BookingSummary, getBookingOptions, useBookings } from './bookings';
import { getMessageHistoryOptions, type MessageHistory } from './messages';
import { flattenPages } from './pagination';
import { queryClient } from './query-client';
import { queryKeys } from './query-keys';
import { getThreadOptions } from './threads';

// A traveller has at most 10 confirmed stays. A host can have thousands, listed soonest first.
const MAX_SAVED_HOST_STAY_COUNT = 5;
const MIN_REFRESH_INTERVAL_MS = 5 * 60 * 1000;

// Most socket events invalidate every booking and thread, which would refetch all saved stays.
function isDueForRefresh(query: { state: { dataUpdatedAt: number } }): boolean {
  return Date.now() - query.state.dataUpdatedAt > MIN_REFRESH_INTERVAL_MS;
}

function listStayQueries({ id, response_id }: BookingSummary) {
  return [
    { ...getBookingOptions(id), enabled: isDueForRefresh },
    { ...getThreadOptions(response_id), enabled: isDueForRefresh },
    getMessageHistoryOptions(response_id),
  ];
}

/** Removes the cached bookings and messages that show contacts of a stay not in `confirmed`. */
function removeEndedStayContacts(confirmed: BookingSummary[]): void {
  const confirmedIds = new Set(confirmed.flatMap(({ id, response_id }) => [id, response_id]));
  const cache = queryClient.getQueryCache();
  const endedQueries = [
    ...cache.findAll({
      queryKey: queryKeys.bookings,
      predicate: ({ state }) => Boolean((state.data as Partial<Booking> | undefined)?.contact),
    }),
    ...cache.findAll({
      queryKey: queryKeys.messages,
      predicate: ({ state }) => Boolean((state.data as MessageHistory)?.areContactsVisible),
    }),
  ].filter(({ queryKey }) => !confirmedIds.has(String(queryKey.at(-1))));

  // A mounted screen refetches its own query, and the API then leaves the contacts out.
  const unusedQueries = endedQueries.filter((query) => !query.isActive());
  unusedQueries.forEach((query) => cache.remove(query));
  if (unusedQueries.length > 0) {
    // The list of threads quotes each one's last message.
    queryClient.removeQueries({ queryKey: [...queryKeys.threads, 'list'], type: 'inactive' });
  }
}

/**
 * Keeps each confirmed stay's booking and thread in the offline cache, whether or not their
 * screens were opened, and removes the contact details once the stay is cancelled or completed.
 */
export function useOfflineStays(): void {
  const { data: travellerPages } = useBookings('traveller', 'confirmed');
  const { data: hostPages } = useBookings('host', 'confirmed');

  const savedStays = [
    ...flattenPages(travellerPages),
    ...flattenPages(hostPages).slice(0, MAX_SAVED_HOST_STAY_COUNT),
  ];
  useQueries({ queries: savedStays.flatMap(listStayQueries) });

  useEffect(() => {
    if (!travellerPages || !hostPages) return;
    removeEndedStayContacts([...flattenPages(travellerPages), ...flattenPages(hostPages)]);
  }, [travellerPages, hostPages]);
}

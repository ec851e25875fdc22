import {
  infiniteQueryOptions,
  keepPreviousData,
  queryOptions,
  useInfiniteQuery,
  useMutation,
  useQuery,
} from '@tanstack/react-query';
import { useEffect } from 'react';

import { getBookingOptions } from './bookings';
import { api, unwrap } from './client';
import { cursorPaging } from './pagination';
import { invalidateResources, queryClient } from './query-client';
import { queryKeys } from './query-keys';
import type { operations } from './schema';
import type { Schemas } from './types';

/** A response in its traveller's list, in any state. */
export type Offer = Schemas['Offer'];
export type ResponseDetail = Schemas['ResponseDetail'];

type ResponseFilters = Omit<
  NonNullable<operations['list_request_responses']['parameters']['query']>,
  'cursor'
>;
export type OfferSort = NonNullable<ResponseFilters['sort']>;

export const DEFAULT_OFFER_SORT: OfferSort = 'price';

function getResponseOptions(id: string) {
  return queryOptions({
    queryKey: [...queryKeys.responses, 'detail', id],
    queryFn: ({ signal }) =>
      unwrap(api.GET('/responses/{id}', { params: { path: { id } }, signal })),
  });
}

export function useResponse(id: string) {
  return useQuery(getResponseOptions(id));
}

function getResponseListOptions(requestId: string, filters: ResponseFilters) {
  return infiniteQueryOptions({
    queryKey: [...queryKeys.responses, 'list', requestId, filters],
    ...cursorPaging,
    queryFn: ({ pageParam: cursor, signal }) =>
      unwrap(
        api.GET('/requests/{id}/responses', {
          params: { path: { id: requestId }, query: { ...filters, cursor } },
          signal,
        }),
      ),
  });
}

/** The previous results stay on screen while those for new `filters` load. */
export function useRequestResponses(requestId: string, filters: ResponseFilters) {
  return useInfiniteQuery({
    ...getResponseListOptions(requestId, filters),
    placeholderData: keepPreviousData,
  });
}

/** Keeps the request's offers in the cache, so that they open at once and offline. */
export function usePrefetchOffers({ id, counts }: Schemas['StayRequest']) {
  const { offer_count: offerCount, answered_count: answeredCount } = counts;
  useEffect(() => {
    const options = getResponseListOptions(id, { group: 'offers', sort: DEFAULT_OFFER_SORT });
    if (answeredCount > 0) void queryClient.prefetchInfiniteQuery(options);
  }, [id, offerCount, answeredCount]);
}

// A refusal means that the offer changed elsewhere, so both outcomes refresh.
function invalidateOffers() {
  void invalidateResources('requests', 'responses', 'bookings', 'threads', 'messages', 'badges');
}

export function useDeclineOffer() {
  return useMutation({
    mutationFn: (id: string) =>
      unwrap(api.POST('/responses/{id}/decline', { params: { path: { id } } })),
    onSuccess: (response) => {
      queryClient.setQueryData(getResponseOptions(response.id).queryKey, response);
    },
    onSettled: invalidateOffers,
  });
}

/** Booking the same response again returns the same booking, so a retry is safe. */
export function useBookOffer() {
  return useMutation({
    mutationFn: (id: string) =>
      unwrap(api.POST('/responses/{id}/book', { params: { path: { id } } })),
    onSuccess: (booking) => {
      queryClient.setQueryData(getBookingOptions(booking.id).queryKey, booking);
    },
    onSettled: invalidateOffers,
  });
}

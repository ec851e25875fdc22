import { useInfiniteQuery, useMutation } from '@tanstack/react-query';

import { api, unwrap } from './client';
import { cursorPaging } from './pagination';
import { invalidateResources } from './query-client';
import { queryKeys } from './query-keys';
import type { Schemas } from './types';

export type Review = Schemas['Review'];
export type OwnReview = Schemas['OwnReview'];
export type ReviewDirection = 'received' | 'written';

/** The published reviews of the place behind a response. */
export function usePlaceReviews(responseId: string) {
  return useInfiniteQuery({
    queryKey: [...queryKeys.reviews, 'place', responseId],
    ...cursorPaging,
    queryFn: ({ pageParam: cursor, signal }) =>
      unwrap(
        api.GET('/responses/{id}/reviews', {
          params: { path: { id: responseId }, query: { cursor } },
          signal,
        }),
      ),
  });
}

/** The published reviews of the traveller whose request reached the user's places. */
export function useGuestReviews(requestId: string) {
  return useInfiniteQuery({
    queryKey: [...queryKeys.reviews, 'guest', requestId],
    ...cursorPaging,
    queryFn: ({ pageParam: cursor, signal }) =>
      unwrap(
        api.GET('/inbox/{request_id}/reviews', {
          params: { path: { request_id: requestId }, query: { cursor } },
          signal,
        }),
      ),
  });
}

export function useOwnReviews(direction: ReviewDirection) {
  return useInfiniteQuery({
    queryKey: [...queryKeys.reviews, direction],
    ...cursorPaging,
    queryFn: ({ pageParam: cursor, signal }) =>
      unwrap(api.GET('/me/reviews', { params: { query: { direction, cursor } }, signal })),
  });
}

export function useCreateReview(bookingId: string) {
  return useMutation({
    mutationFn: (body: Schemas['ReviewInputRequest']) =>
      unwrap(api.POST('/bookings/{id}/reviews', { params: { path: { id: bookingId } }, body })),
    onSettled: () => {
      void invalidateResources('reviews', 'bookings', 'me', 'places');
    },
  });
}

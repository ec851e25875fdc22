import {
  infiniteQueryOptions,
  queryOptions,
  useInfiniteQuery,
  useMutation,
  useQuery,
} from '@tanstack/react-query';

import type { Role } from '@/stores/role';

import { api, unwrap } from './client';
import { cursorPaging } from './pagination';
import { invalidateResources, queryClient } from './query-client';
import { queryKeys } from './query-keys';
import type { Schemas } from './types';

export type Booking = Schemas['Booking'];
export type BookingSummary = Schemas['BookingSummary'];
export type BookingContact = Schemas['BookingContact'];
/** `confirmed` holds the current stays, then the upcoming ones. */
export type BookingGroup = 'confirmed' | 'past' | 'cancelled';

function getBookingListOptions(role: Role, group: BookingGroup) {
  return infiniteQueryOptions({
    queryKey: [...queryKeys.bookings, 'list', role, group],
    ...cursorPaging,
    queryFn: ({ pageParam: cursor, signal }) =>
      unwrap(api.GET('/bookings', { params: { query: { role, group, cursor } }, signal })),
  });
}

export function getBookingOptions(id: string) {
  return queryOptions({
    queryKey: [...queryKeys.bookings, 'detail', id],
    queryFn: ({ signal }) =>
      unwrap(api.GET('/bookings/{id}', { params: { path: { id } }, signal })),
  });
}

export function useBookings(role: Role, group: BookingGroup) {
  return useInfiniteQuery(getBookingListOptions(role, group));
}

export function useBooking(id: string) {
  return useQuery(getBookingOptions(id));
}

/** The first page of the stays that the user can review now. */
export function useBookingsAwaitingReview(role: Role) {
  return useQuery({
    queryKey: [...queryKeys.bookings, 'awaiting-review', role],
    queryFn: ({ signal }) =>
      unwrap(api.GET('/bookings/awaiting-review', { params: { query: { role } }, signal })),
    select: (page) => page.results,
  });
}

export function useCancelBooking(id: string) {
  return useMutation({
    mutationFn: (body: Schemas['CancellationInputRequest']) =>
      unwrap(api.POST('/bookings/{id}/cancel', { params: { path: { id } }, body })),
    onSuccess: (booking) => {
      queryClient.setQueryData(getBookingOptions(id).queryKey, booking);
    },
    // A refusal means that the booking changed elsewhere, so it refreshes too.
    onSettled: () => {
      void invalidateResources('bookings', 'requests', 'places', 'threads', 'messages');
    },
  });
}

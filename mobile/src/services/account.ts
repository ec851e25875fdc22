import { useMutation, useQuery } from '@tanstack/react-query';

import { api, unwrap } from './client';
import { setCurrentUser } from './me';
import { invalidateResources } from './query-client';
import { queryKeys } from './query-keys';
import { endSession } from './session';
import type { Schemas } from './types';

export type Country = Schemas['Country'];

export function useCountries() {
  return useQuery({
    queryKey: ['countries'],
    queryFn: ({ signal }) => unwrap(api.GET('/countries', { signal })),
    staleTime: Infinity,
  });
}

export function useAbout() {
  return useQuery({
    queryKey: ['about'],
    queryFn: ({ signal }) => unwrap(api.GET('/about', { signal })),
  });
}

export function useUpdateProfile() {
  return useMutation({
    mutationFn: (body: Schemas['PatchedProfileInputRequest']) => unwrap(api.PATCH('/me', { body })),
    onSuccess: (user) => {
      setCurrentUser(user);
      // The minimum budget is in the country's currency, and reviews show the name.
      void invalidateResources('notifications', 'reviews');
    },
  });
}

export function useChangePassword() {
  return useMutation({
    mutationFn: (body: Schemas['PasswordChangeInputRequest']) =>
      unwrap(api.PUT('/me/password', { body })),
    // A refusal may mean that the current password has become required since `/me` was loaded.
    onSettled: () => void invalidateResources('me'),
  });
}

/** The first page of the confirmed bookings, in either role, that block account deletion. */
export function useBlockingBookings() {
  return useQuery({
    queryKey: [...queryKeys.bookings, 'blocking-deletion'],
    queryFn: ({ signal }) =>
      unwrap(api.GET('/bookings', { params: { query: { group: 'confirmed' } }, signal })),
    select: (page) => page.results,
    refetchOnMount: 'always',
  });
}

export function useDeleteAccount() {
  return useMutation({
    mutationFn: async () => {
      await unwrap(api.DELETE('/me'));
      await endSession();
    },
    onError: () => void invalidateResources('bookings'),
  });
}

import { queryOptions, useMutation, useMutationState, useQuery } from '@tanstack/react-query';

import { api, unwrap } from './client';
import { toastError } from './error-messages';
import { queryClient } from './query-client';
import { queryKeys } from './query-keys';
import type { Schemas } from './types';

export type NotificationPreferences = Schemas['NotificationPreferences'];
export type PreferenceChanges = Schemas['PatchedPreferencesInputRequest'];

const UPDATE_KEY = ['update-notification-preferences'];

const preferencesQuery = queryOptions({
  queryKey: [...queryKeys.notifications, 'preferences'],
  queryFn: ({ signal }) => unwrap(api.GET('/notifications/preferences', { signal })),
});

export function useNotificationPreferences() {
  return useQuery(preferencesQuery);
}

/** Returns `saved` with the changes that are being sent, so that a failed change reverts. */
export function useOptimisticPreferences(saved: NotificationPreferences): NotificationPreferences {
  const pendingChanges = useMutationState({
    filters: { mutationKey: UPDATE_KEY, status: 'pending' },
    select: (mutation) => mutation.state.variables as PreferenceChanges,
  });
  return Object.assign({}, saved, ...pendingChanges);
}

export function useUpdateNotificationPreferences() {
  return useMutation({
    mutationKey: UPDATE_KEY,
    // Sends quick successive changes one at a time, in order.
    scope: { id: 'notification-preferences' },
    mutationFn: (body: PreferenceChanges) =>
      unwrap(api.PATCH('/notifications/preferences', { body })),
    async onSuccess(preferences) {
      await queryClient.cancelQueries(preferencesQuery);
      queryClient.setQueryData(preferencesQuery.queryKey, preferences);
    },
    onError: toastError,
  });
}

import { useInfiniteQuery, useMutation } from '@tanstack/react-query';

import { api, unwrap } from './client';
import { cursorPaging } from './pagination';
import { invalidateResources } from './query-client';
import { queryKeys } from './query-keys';
import type { Schemas } from './types';

export type Notification = Schemas['Notification'];
export type NotificationKind = Notification['kind'];

export function useNotifications() {
  return useInfiniteQuery({
    queryKey: [...queryKeys.notifications, 'list'],
    ...cursorPaging,
    queryFn: ({ pageParam, signal }) =>
      unwrap(api.GET('/notifications', { params: { query: { cursor: pageParam } }, signal })),
    // The cached pages do not record that the last visit marked them as read.
    refetchOnMount: 'always',
  });
}

/** Marks the notification with the given id and all older ones as read. */
export function useMarkNotificationsRead() {
  return useMutation({
    mutationFn: (newestId: string) =>
      unwrap(api.POST('/notifications/read', { body: { newest_id: newestId } })),
    onSuccess: () => invalidateResources('badges'),
  });
}

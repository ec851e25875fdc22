import { useIsFocused } from 'expo-router';
import { useEffect, useState } from 'react';

import { useIsOnline } from '@/hooks/use-is-online';
import { type Notification, useMarkNotificationsRead } from '@/services/notifications';

/**
 * Marks `notifications` as read while the screen shows them. Returns the ids of those that were
 * unread during this visit, so that they keep their highlight until the screen closes.
 */
export function useUnseenIds(notifications: Notification[]): string[] {
  const { mutate: markRead } = useMarkNotificationsRead();
  const isFocused = useIsFocused();
  const isOnline = useIsOnline();
  const [unseenIds, setUnseenIds] = useState<string[]>([]);

  const unreadIds = notifications.filter(({ read_at }) => read_at === null).map(({ id }) => id);
  const addedIds = unreadIds.filter((id) => !unseenIds.includes(id));
  if (addedIds.length > 0) setUnseenIds([...unseenIds, ...addedIds]);

  const [newestUnreadId] = unreadIds;
  useEffect(() => {
    if (newestUnreadId && isFocused && isOnline) markRead(newestUnreadId);
  }, [newestUnreadId, isFocused, isOnline, markRead]);

  return unseenIds;
}

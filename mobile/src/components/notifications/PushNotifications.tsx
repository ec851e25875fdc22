import { usePathname } from 'expo-router';
import { useEffect, useEffectEvent } from 'react';

import { useAdapters } from '@/adapters/context';
import type { PushMessage } from '@/adapters/push/types';
import { toast } from '@/lib/toast';
import { useBadges } from '@/services/badges';
import { useDeviceRegistration } from '@/services/push';
import { useAuthStore } from '@/stores/auth';

import { getTargetPath, openTarget, parsePushTarget } from './notification-target';
import { PushPermissionSheet } from './PushPermissionSheet';

function usePushMessages(): void {
  const { push } = useAdapters();
  const pathname = usePathname();

  const handleTap = useEffectEvent((data: unknown) => {
    const target = parsePushTarget(data);
    if (target) openTarget(target, pathname);
  });

  const handleForegroundMessage = useEffectEvent(({ title, body, data }: PushMessage) => {
    const target = parsePushTarget(data);
    // The open screen already shows the change.
    if (!target || getTargetPath(target) === pathname) return;
    toast.info(body, { title, onPress: () => openTarget(target) });
  });

  useEffect(() => push.subscribeToTaps((data) => handleTap(data)), [push]);
  useEffect(
    () => push.subscribeToForegroundMessages((message) => handleForegroundMessage(message)),
    [push],
  );
}

function useAppIconBadge(): void {
  const { push } = useAdapters();
  const { data: badges } = useBadges();

  useEffect(() => {
    if (!badges) return;
    const { traveller, host } = badges.unread_thread_counts;
    void push.setBadgeCount(badges.unread_notification_count + traveller + host);
  }, [badges, push]);
}

/** The next account on this phone must not read or open the previous one's messages. */
function useClearAtSignOut(): void {
  const { push } = useAdapters();

  useEffect(
    () => () => {
      if (useAuthStore.getState().token === null) void push.clearDelivered();
    },
    [push],
  );
}

/** Connects the signed-in account to the phone's push messages. Render it once. */
export function PushNotifications() {
  useDeviceRegistration();
  usePushMessages();
  useAppIconBadge();
  useClearAtSignOut();
  return <PushPermissionSheet />;
}

import { type Href, router } from 'expo-router';
import { z } from 'zod';

import { invalidateResources } from '@/services/query-client';
import { useRoleStore } from '@/stores/role';

/** The fields that a stored notification and the data of a push message share. */
const targetSchema = z.object({
  kind: z.string(),
  role: z.enum(['traveller', 'host']),
  request_id: z.string(),
  response_id: z.string().nullish(),
  booking_id: z.string().nullish(),
});

type NotificationTarget = z.infer<typeof targetSchema>;

export function parsePushTarget(data: unknown): NotificationTarget | undefined {
  return targetSchema.safeParse(data).data;
}

export function getTargetPath(target: NotificationTarget) {
  if (target.kind === 'message_received') return `/threads/${target.response_id}`;
  if (target.kind === 'review_published') return '/reviews';
  if (target.booking_id) return `/bookings/${target.booking_id}`;
  return `${target.role === 'host' ? '/respond' : '/requests'}/${target.request_id}`;
}

/** Switches to the target's role, and opens its screen unless `currentPath` is that screen. */
export function openTarget(target: NotificationTarget, currentPath?: string): void {
  const path = getTargetPath(target);
  useRoleStore.getState().setRole(target.role);
  // A push can be newer than the cache, when it arrived while the socket was closed.
  void invalidateResources('requests', 'responses', 'inbox', 'bookings', 'reviews', 'badges');
  if (path !== currentPath) router.push(path as Href);
}

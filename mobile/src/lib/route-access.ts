import type { Href } from 'expo-router';

import type { Role } from '@/stores/role';

/** The first segment of each signed-in route, with the role that it needs, if any. */
const ROLE_BY_SEGMENT = new Map<string, Role | null>([
  ['offers', 'traveller'],
  ['requests', 'traveller'],
  ['trips', 'traveller'],
  ['inbox', 'host'],
  ['places', 'host'],
  ['respond', 'host'],
  ['activity', null],
  ['bookings', null],
  ['messages', null],
  ['profile', null],
  ['reviews', null],
  ['settings', null],
  ['threads', null],
]);

function getFirstSegment(path: string): string {
  return path.split(/[/?#]/)[1] ?? '';
}

export function getRequiredRole(path: string): Role | null {
  return ROLE_BY_SEGMENT.get(getFirstSegment(path)) ?? null;
}

export function isSignedInPath(path: string): boolean {
  return ROLE_BY_SEGMENT.has(getFirstSegment(path));
}

/** Returns the first screen that `user` may open. The router ignores a move to a protected one. */
export function getStartPath(user: { is_profile_complete: boolean } | undefined): Href {
  if (!user) return '/sign-in';
  return user.is_profile_complete ? '/' : '/profile-setup';
}

/** Returns the route path of a link: `/trips` for `staycall://trips` or `https://host/trips`. */
export function getLinkPath(url: string): string {
  // In the app's own scheme the first segment takes the position of the host.
  // Expo Go puts "/--" between the development server's host and the path.
  const origin = /^(https?:\/\/[^/]*|exps?:\/\/[^/]*(\/--)?|[a-z+.-]+:\/\/)\/?/i;
  return url.replace(origin, '/');
}

import { queryOptions, useQuery } from '@tanstack/react-query';

import { useAuthStore } from '@/stores/auth';

import { api, formatAuthorization, unwrap } from './client';
import { queryClient } from './query-client';
import { queryKeys } from './query-keys';
import type { paths } from './schema';

export type CurrentUser = paths['/me']['get']['responses'][200]['content']['application/json'];

const currentUserQuery = queryOptions({
  queryKey: queryKeys.me,
  queryFn: ({ signal }) => unwrap(api.GET('/me', { signal })),
});

/** Returns the query of the signed-in user. Its data is loaded before any signed-in screen. */
export function useCurrentUser() {
  const hasToken = useAuthStore((state) => state.token !== null);
  return useQuery({ ...currentUserQuery, enabled: hasToken });
}

export function setCurrentUser(user: CurrentUser): void {
  queryClient.setQueryData(currentUserQuery.queryKey, user);
}

export function fetchUserByToken(token: string): Promise<CurrentUser> {
  return unwrap(api.GET('/me', { headers: { Authorization: formatAuthorization(token) } }));
}

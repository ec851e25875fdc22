import { QueryClient } from '@tanstack/react-query';

import { ApiError } from './api-error';
import { queryKeys, type QueryRoot } from './query-keys';

const STALE_TIME_MS = 30_000;
const MAX_RETRY_COUNT = 2;
// An unused query leaves the offline cache when it is collected. Timers overflow at 24.8 days.
const OFFLINE_GC_TIME_MS = 24 * 24 * 60 * 60 * 1000;

function shouldRetry(failureCount: number, error: Error): boolean {
  const isClientError = error instanceof ApiError && error.status < 500;
  return !isClientError && failureCount < MAX_RETRY_COUNT;
}

export const queryClient = new QueryClient({
  defaultOptions: {
    queries: {
      staleTime: STALE_TIME_MS,
      retry: shouldRetry,
      refetchOnReconnect: 'always',
      refetchOnWindowFocus: 'always',
    },
    // The default mode would queue an offline mutation and send it later, unseen by the user.
    mutations: { networkMode: 'always' },
  },
});

for (const queryKey of Object.values(queryKeys)) {
  queryClient.setQueryDefaults(queryKey, { gcTime: OFFLINE_GC_TIME_MS });
}

/** Marks every query under `roots` stale, and resolves when the mounted ones have refetched. */
export async function invalidateResources(...roots: QueryRoot[]): Promise<void> {
  await Promise.all(
    roots.map((root) => queryClient.invalidateQueries({ queryKey: queryKeys[root] })),
  );
}

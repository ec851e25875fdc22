import type { DehydratedState, InfiniteData } from '@tanstack/react-query';
import type { PersistedClient } from '@tanstack/react-query-persist-client';

import { queryClient } from './query-client';

type CachedQuery = DehydratedState['queries'][number];

// Android cannot read an AsyncStorage value above 2 MB, and a character takes up to 3 bytes.
const MAX_CACHE_LENGTH = 650_000;
const MAX_CACHED_PAGE_COUNT = 2;

function isInfiniteData(data: unknown): data is InfiniteData<unknown> {
  return typeof data === 'object' && data !== null && 'pages' in data && 'pageParams' in data;
}

function truncatePages(data: unknown): unknown {
  if (!isInfiniteData(data)) return data;
  return {
    pages: data.pages.slice(0, MAX_CACHED_PAGE_COUNT),
    pageParams: data.pageParams.slice(0, MAX_CACHED_PAGE_COUNT),
  };
}

function toStoredQuery(query: CachedQuery): CachedQuery {
  return {
    ...query,
    state: {
      ...query.state,
      data: truncatePages(query.state.data),
      status: 'success',
      error: null,
      fetchFailureCount: 0,
      fetchFailureReason: null,
    },
  };
}

/**
 * Serializes as many queries as fit in `MAX_CACHE_LENGTH`. Those in use, which include the user
 * and the confirmed stays, come first, smallest first. The rest follow, most recent first.
 */
export function serializeCache(client: PersistedClient): string {
  const entries = client.clientState.queries.map(toStoredQuery).map((query) => ({
    query,
    length: JSON.stringify(query).length,
    isInUse: Boolean(queryClient.getQueryCache().get(query.queryHash)?.getObserversCount()),
  }));
  const usedEntries = entries.filter(({ isInUse }) => isInUse).sort((a, b) => a.length - b.length);
  const unusedEntries = entries
    .filter(({ isInUse }) => !isInUse)
    .sort((a, b) => b.query.state.dataUpdatedAt - a.query.state.dataUpdatedAt);

  const queries: CachedQuery[] = [];
  let remainingLength = MAX_CACHE_LENGTH;
  for (const { query, length } of [...usedEntries, ...unusedEntries]) {
    if (length > remainingLength) continue;
    remainingLength -= length;
    queries.push(query);
  }
  return JSON.stringify({ ...client, clientState: { ...client.clientState, queries } });
}

import type { DehydratedState, InfiniteData } from '@tanstack/react-query';
import type { PersistedClient } from '@tanstack/react-query-persist-client';

type CachedQuery = DehydratedState['queries'][number];

// Android cannot read an AsyncStorage value above 2 MB, and a character takes up to 3 bytes.
const MAX_CACHE_LENGTH = 650_000;
const MAX_CACHED_PAGE_COUNT = 2;

/** Set this as the `meta` of a query that must outlast all others in a full offline cache. */
export const ESSENTIAL_QUERY_META = { isEssential: true };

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

function compareByPriority(first: CachedQuery, second: CachedQuery): number {
  const getRank = (query: CachedQuery) => (query.meta?.isEssential ? 1 : 0);
  return getRank(second) - getRank(first) || second.state.dataUpdatedAt - first.state.dataUpdatedAt;
}

/** Serializes the essential queries, then the most recent ones, up to `MAX_CACHE_LENGTH`. */
export function serializeCache(client: PersistedClient): string {
  const queries: CachedQuery[] = [];
  let remainingLength = MAX_CACHE_LENGTH;
  for (const query of client.clientState.queries.map(toStoredQuery).sort(compareByPriority)) {
    const { length } = JSON.stringify(query);
    if (length > remainingLength) continue;
    remainingLength -= length;
    queries.push(query);
  }
  return JSON.stringify({ ...client, clientState: { ...client.clientState, queries } });
}
